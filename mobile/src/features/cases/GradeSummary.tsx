import type { CaseAttempt } from '@kerteriz/shared/cases';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CriteriaMeters } from '../practice/CriteriaMeters';
import { ScoreHeadline } from '../practice/ScoreHeadline';
import { findPreviousAttempt } from './progress';
import { useCaseAttempts } from './queries';

export function GradeSummary({ attempt }: { attempt: CaseAttempt }): ReactElement {
  const { t } = useTranslation('cases');
  const { title, grade, headline, criteria } = attempt;
  const previousAttempt = findPreviousAttempt(useCaseAttempts().data?.items ?? [], attempt);
  const comparison = previousAttempt && {
    previousScore: previousAttempt.grade,
    label: t('result.comparison', { previous: previousAttempt.grade, current: grade }),
  };
  return (
    <>
      <ScoreHeadline
        score={grade}
        scoreLabel={t('grade')}
        caption={title}
        headline={headline}
        comparison={comparison}
      />
      <CriteriaMeters criteria={criteria} getLabel={(criterion) => t(`criteria.${criterion}`)} />
    </>
  );
}
