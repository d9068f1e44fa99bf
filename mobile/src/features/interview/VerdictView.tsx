import type { MockSession, Verdict } from '@kerteriz/shared/interview';
import sortBy from 'lodash/sortBy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UpgradeButton } from '../../components/LockedView';
import { CoachButton } from '../../components/OnlineButton';
import { Screen } from '../../components/Screen';
import { Card, CoachNote, Section, Text } from '../../components/ui';
import { useHasFeature } from '../../services/api/accountQueries';
import { CriteriaMeters } from '../practice/CriteriaMeters';
import { ScoreHeadline } from '../practice/ScoreHeadline';
import { AudioPlayer } from '../speech/AudioPlayer';
import { AnswerCard } from './AnswerCard';
import { DeleteSessionButton } from './DeleteSessionButton';
import { DeliveryTiles } from './DeliveryTiles';
import { getSessionPath } from './queries';
import { RetrySheet } from './RetrySheet';

interface VerdictViewProps {
  session: MockSession;
  verdict: Verdict;
  score: number;
}

export function VerdictView({ session, verdict, score }: VerdictViewProps): ReactElement {
  const { t } = useTranslation('interview');
  const canRetry = useHasFeature('mockInterview');
  const [isRetrySheetOpen, setIsRetrySheetOpen] = useState(false);
  const { id, turns, previousScore } = session;
  const retryLabel = t(turns.length > 1 ? 'verdict.retry' : 'verdict.retryOnly');
  const answers = turns.flatMap((turn, turnIndex) => (turn.grade ? { turn, turnIndex, grade: turn.grade } : []));
  const comparison =
    previousScore === null
      ? undefined
      : { previousScore, label: t('verdict.comparison', { previous: previousScore, current: score }) };
  const retryButton = <CoachButton label={retryLabel} onPress={() => setIsRetrySheetOpen(true)} />;

  return (
    <Screen
      title={t('verdict.title')}
      backIcon="close"
      headerActions={<DeleteSessionButton sessionId={id} />}
      footer={canRetry ? retryButton : <UpgradeButton feature="mockInterview" />}
    >
      <ScoreHeadline
        score={score}
        scoreLabel={t('verdict.score')}
        headline={verdict.headline}
        comparison={comparison}
      />
      <AudioPlayer requestPath={`${getSessionPath(id)}/audio`} label={t('verdict.listen')} />
      {answers.length > 1 && (
        <CriteriaMeters criteria={verdict.criteria} getLabel={(criterion) => t(`criteria.${criterion}`)} />
      )}
      <DeliveryTiles delivery={verdict.delivery} />
      {sortBy(answers, ({ grade }) => grade.score).map((answer) => (
        <AnswerCard key={answer.turnIndex} {...answer} />
      ))}
      {verdict.notes.length > 0 && (
        <Section title={t('verdict.notes')}>
          {verdict.notes.map((note) => (
            <CoachNote key={note} text={note} isMuted />
          ))}
        </Section>
      )}
      <Section title={t('verdict.summary')}>
        <Card variant="filled">
          <Text variant="small" selectable>
            {session.verdictText}
          </Text>
        </Card>
      </Section>
      <RetrySheet
        sessionId={id}
        title={retryLabel}
        message={turns[verdict.weakestTurnIndex]?.question}
        isOpen={isRetrySheetOpen}
        onClose={() => setIsRetrySheetOpen(false)}
      />
    </Screen>
  );
}
