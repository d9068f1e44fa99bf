import type { CaseAttemptSummary } from '@kerteriz/shared/cases';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/PagedList';
import { ScoreTrendCard } from '../practice/ScoreTrendCard';
import { AttemptRow } from './AttemptRow';

/** `attempts` must be newest first. */
export function AttemptHistory({ attempts }: { attempts: CaseAttemptSummary[] }): ReactElement {
  const { t } = useTranslation('cases');
  return (
    <>
      <ScoreTrendCard title={t('list.trend')} scores={attempts.map(({ grade }) => grade)} />
      <PagedList items={attempts} initialCount={12}>
        {(attempt) => <AttemptRow attempt={attempt} />}
      </PagedList>
    </>
  );
}
