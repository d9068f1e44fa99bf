import { companyFollowEntity, type CompanySuggestion } from '@kerteriz/shared/signals';
import { playHaptic } from '../../components/ui';
import { useRecordWriter } from '../../services/sync/useRecordWriter';

/** Returns a function that queues a follow and returns false when the account is read-only. */
export function useFollowCompany(): (suggestion: CompanySuggestion) => boolean {
  const { createRecord } = useRecordWriter(companyFollowEntity);
  return ({ company, tickerCode }) => {
    const isQueued = createRecord({ company, tickerCode }) !== null;
    if (isQueued) playHaptic('accept');
    return isQueued;
  };
}
