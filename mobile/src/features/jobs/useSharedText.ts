import { useDraft } from '../../services/storage/useDraft';

/** Text from another app. It stays on the phone until the new posting screen takes it. */
export function useSharedText(): ReturnType<typeof useDraft<string>> {
  return useDraft<string>('jobs.sharedText', '');
}
