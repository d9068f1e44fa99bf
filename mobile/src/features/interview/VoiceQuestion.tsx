import type { MockTurn } from '@kerteriz/shared/interview';
import type { Language } from '@kerteriz/shared/locale';
import { useKeepAwake } from 'expo-keep-awake';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, InlineAlert, ScreenLayout, Text } from '../../components/ui';
import type { ScreenHeaderProps } from '../../components/ui/ScreenHeader';
import type { Answer } from './pendingAnswers';
import { QuestionPrompt } from './QuestionPrompt';
import { RecorderControls } from './RecorderControls';
import { useAnswerRecorder } from './useAnswerRecorder';
import { useSpokenQuestion } from './useSpokenQuestion';
import { VoiceGlow } from './VoiceGlow';

export interface QuestionProps {
  header: ScreenHeaderProps;
  turn: MockTurn;
  onAnswer: (answer: Answer) => void;
}

interface VoiceQuestionProps extends QuestionProps {
  language: Language;
  /** Offered when the recorder fails. */
  textModeOffer: ReactNode;
}

export function VoiceQuestion({ header, turn, language, textModeOffer, onAnswer }: VoiceQuestionProps): ReactElement {
  const { t } = useTranslation('interview');
  const recorder = useAnswerRecorder(onAnswer);
  const speakQuestion = useSpokenQuestion(turn.question, language);
  // The screen lock would pause the recording in the middle of an answer.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const isRecorderInUse = recorder.state === 'recording' || recorder.state === 'paused';

  return (
    <ScreenLayout
      {...header}
      headerActions={
        <IconButton icon={Volume2} label={t('question.speak')} isDisabled={isRecorderInUse} onPress={speakQuestion} />
      }
      backdrop={<VoiceGlow level={recorder.level} height="48%" />}
      footer={<RecorderControls recorder={recorder} />}
    >
      {recorder.state === 'paused' && (
        <InlineAlert icon={Pause} title={t('question.pausedTitle')} message={t('question.pausedMessage')}>
          <Button
            label={t('question.resume')}
            variant="dark"
            size="small"
            className="grow"
            onPress={recorder.resumeRecording}
          />
        </InlineAlert>
      )}
      {recorder.state === 'failed' && (
        <>
          <InlineAlert icon={MicOff} title={t('question.failedTitle')} message={t('question.failedMessage')} />
          {textModeOffer}
        </>
      )}
      <View className="grow" />
      <QuestionPrompt turn={turn} variant="title" />
      <View className="grow-[3]" />
      <Text variant="caption" className="text-center">
        {t('question.privacy')}
      </Text>
    </ScreenLayout>
  );
}
