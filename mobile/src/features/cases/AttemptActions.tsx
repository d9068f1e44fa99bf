import type { CaseAttempt } from '@kerteriz/shared/cases';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UpgradeButton } from '../../components/LockedView';
import { Button } from '../../components/ui';
import { useHasFeature } from '../../services/api/accountQueries';
import { useAnswerDraft } from './answerDraft';

export function AttemptActions({ attempt }: { attempt: CaseAttempt }): ReactElement {
  const { t } = useTranslation('cases');
  const { hasDraft, setAnswer } = useAnswerDraft(attempt.caseId);
  if (!useHasFeature('casePractice')) return <UpgradeButton feature="casePractice" />;
  if (attempt.fixes.length === 0)
    return <Button label={t('result.otherCases')} onPress={() => router.dismissTo('/cases')} />;

  const reviseAnswer = (): void => {
    // An unsent draft is newer than the graded answer, so it is kept.
    if (!hasDraft) setAnswer(attempt.answer);
    router.replace(`/cases/${attempt.caseId}`);
  };
  return <Button label={t('result.retry')} onPress={reviseAnswer} />;
}
