import { needsAnswer, type MockSession } from '@kerteriz/shared/interview';
import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHardwareBack } from '../../components/useHardwareBack';
import { useAccount } from '../../services/session/useAccount';
import { getAnswerDraftName } from './answerDrafts';
import { ExitSheet } from './ExitSheet';
import { GradingView } from './GradingView';
import { MicrophoneGate } from './MicrophoneGate';
import { addPendingAnswer, usePendingAnswers, type Answer } from './pendingAnswers';
import { TextQuestion } from './TextQuestion';

/** Runs an unfinished session. Every question is already on the phone, so moving on waits for no request. */
export function OpenSession({ session }: { session: MockSession }): ReactElement {
  const { t } = useTranslation('interview');
  const { draftStore } = useAccount();
  const { id: sessionId, turns } = session;
  const pendingIndexes = usePendingAnswers().flatMap((pending) =>
    pending.sessionId === sessionId ? pending.turnIndex : [],
  );
  const [reopenedIndexes, setReopenedIndexes] = useState<number[]>([]);
  const [isFinishedEarly, setIsFinishedEarly] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const [isExiting, setIsExiting] = useState(false);

  const unansweredIndex = turns.findIndex(
    ({ status }, index) => !isFinishedEarly && status === 'unanswered' && !pendingIndexes.includes(index),
  );
  const turnIndex = reopenedIndexes[0] ?? unansweredIndex;
  const turn = turns[turnIndex];
  const hasAnswers = pendingIndexes.length > 0 || !turns.every(needsAnswer);
  const openExitSheet = (): void => setIsExiting(true);
  useHardwareBack(openExitSheet);

  function queueAnswer(answer: Answer): void {
    addPendingAnswer(draftStore, { sessionId, turnIndex, answer });
    setReopenedIndexes(reopenedIndexes.slice(1));
  }

  function renderStep(): ReactElement {
    if (!turn) {
      return (
        <GradingView
          session={session}
          isUploading={pendingIndexes.length > 0}
          onReopenTurns={setReopenedIndexes}
          onClose={openExitSheet}
        />
      );
    }
    const title = t('question.progress', { number: turnIndex + 1, total: turns.length });
    const question = {
      header: { title, backIcon: 'close', onBack: openExitSheet },
      turn,
      onAnswer: queueAnswer,
    } as const;
    if (session.mode === 'text' || isTyping) {
      return <TextQuestion key={turnIndex} {...question} draftName={getAnswerDraftName(sessionId, turnIndex)} />;
    }
    const textMode = { sessionId, hasAnswers, onTypeRemainingAnswers: () => setIsTyping(true) };
    return <MicrophoneGate {...question} language={session.language} textMode={textMode} />;
  }

  return (
    <>
      {/* The iOS back swipe would discard a recording without the exit sheet. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {renderStep()}
      <ExitSheet
        sessionId={sessionId}
        isOpen={isExiting}
        onClose={() => setIsExiting(false)}
        onFinishEarly={turn && hasAnswers ? () => setIsFinishedEarly(true) : undefined}
      />
    </>
  );
}
