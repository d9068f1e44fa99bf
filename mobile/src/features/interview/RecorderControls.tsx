import { formatDuration } from '@kerteriz/shared/speech';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Text } from '../../components/ui';
import { LevelBars } from './LevelBars';
import type { AnswerRecorder } from './useAnswerRecorder';

export function RecorderControls({ recorder }: { recorder: AnswerRecorder }): ReactElement {
  const { t } = useTranslation('interview');
  if (recorder.state === 'idle' || recorder.state === 'failed') {
    return <Button label={t('question.record')} icon={Mic} onPress={recorder.startRecording} />;
  }

  const time = formatDuration(1000 * recorder.elapsedSeconds);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <IconButton icon={RotateCcw} label={t('question.restart')} onPress={recorder.discardRecording} />
      <View
        accessible
        role="timer"
        aria-label={t('question.elapsed', { time })}
        className="flex-row items-center gap-2"
      >
        <LevelBars level={recorder.level} />
        <Text weight="semibold" style={{ fontVariant: ['tabular-nums'] }}>
          {time}
        </Text>
      </View>
      {/* The first second is disabled so that a double tap on the record button submits nothing. */}
      <Button
        label={t('question.finish')}
        icon={Check}
        isDisabled={recorder.elapsedSeconds < 1}
        onPress={recorder.finishRecording}
      />
    </View>
  );
}
