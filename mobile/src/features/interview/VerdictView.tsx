import type { MockSession, Verdict } from '@kerteriz/shared/interview';
import sortBy from 'lodash/sortBy';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UpgradeButton } from '../../components/LockedView';
import { CoachButton } from '../../components/OnlineButton';
import { Screen } from '../../components/Screen';
import { Badge, CoachNote, IconButton, ScoreRing, Section, Text } from '../../components/ui';
import { useHasFeature, useIsReadOnly } from '../../services/api/accountQueries';
import { AudioPlayer } from '../speech/AudioPlayer';
import { AnswerCard } from './AnswerCard';
import { CriteriaMeters } from './CriteriaMeters';
import { DeleteSessionSheet } from './DeleteSessionSheet';
import { DeliveryTiles } from './DeliveryTiles';
import { getSessionPath } from './queries';
import { RetrySheet } from './RetrySheet';

export function VerdictView({
  session,
  verdict,
  score,
}: {
  session: MockSession;
  verdict: Verdict;
  score: number;
}): ReactElement {
  const { t } = useTranslation('interview');
  const canRetry = useHasFeature('mockInterview');
  const isReadOnly = useIsReadOnly();
  const [openSheet, setOpenSheet] = useState<'retry' | 'delete' | null>(null);
  const { id, turns, previousScore } = session;
  const closeSheet = (): void => setOpenSheet(null);
  const retryLabel = t(turns.length > 1 ? 'verdict.retry' : 'verdict.retryOnly');
  const answers = turns.flatMap((turn, turnIndex) => (turn.grade ? { turn, turnIndex, grade: turn.grade } : []));

  return (
    <Screen
      title={t('verdict.title')}
      backIcon="close"
      headerActions={
        <IconButton
          icon={Trash}
          label={t('deletion.action')}
          isDisabled={isReadOnly}
          onPress={() => setOpenSheet('delete')}
        />
      }
      footer={
        canRetry ? (
          <CoachButton label={retryLabel} onPress={() => setOpenSheet('retry')} />
        ) : (
          <UpgradeButton feature="mockInterview" />
        )
      }
    >
      <View className="flex-row flex-wrap items-center gap-4">
        <ScoreRing score={score} label={t('verdict.score')} size="extraLarge" />
        <Text role="heading" variant="heading" className="min-w-40 flex-1">
          {verdict.headline}
        </Text>
      </View>
      {previousScore !== null && (
        <Badge
          size="large"
          tone={score > previousScore ? 'success' : 'warning'}
          label={t('verdict.comparison', { previous: previousScore, current: score })}
          className="self-start"
        />
      )}
      <AudioPlayer requestPath={`${getSessionPath(id)}/audio`} label={t('verdict.listen')} />
      {answers.length > 1 && <CriteriaMeters criteria={verdict.criteria} />}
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
        <Text variant="small" color="secondary" selectable>
          {session.verdictText}
        </Text>
      </Section>
      <RetrySheet
        sessionId={id}
        title={retryLabel}
        message={turns[verdict.weakestTurnIndex]?.question}
        isOpen={openSheet === 'retry'}
        onClose={closeSheet}
      />
      <DeleteSessionSheet sessionId={id} isOpen={openSheet === 'delete'} onClose={closeSheet} />
    </Screen>
  );
}
