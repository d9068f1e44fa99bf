import { needsAnswer } from '@kerteriz/shared/interview';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useHasFeature, useIsReadOnly } from '../../services/api/accountQueries';
import { DeleteSessionButton } from './DeleteSessionButton';
import { LockedInterview } from './LockedInterview';
import { OpenSession } from './OpenSession';
import { useMockSession } from './queries';
import { QuestionPrompt } from './QuestionPrompt';
import { VerdictView } from './VerdictView';

export function SessionScreen(): ReactElement {
  const { t } = useTranslation('interview');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMockSession(id);
  const hasFeature = useHasFeature('mockInterview');
  const isReadOnly = useIsReadOnly();
  const session = query.data;

  if (session?.verdict && session.score !== null)
    return <VerdictView session={session} verdict={session.verdict} score={session.score} />;
  if (session && !hasFeature) return <LockedInterview headerActions={<DeleteSessionButton sessionId={id} />} />;
  if (session && !isReadOnly) return <OpenSession key={id} session={session} />;
  const nextTurn = session?.turns.find(needsAnswer);
  return (
    <Screen title={t('title')}>
      <QueryView query={query}>{() => nextTurn && <QuestionPrompt turn={nextTurn} variant="heading" />}</QueryView>
    </Screen>
  );
}
