import type { MockSession } from '@kerteriz/shared/interview';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ActionError } from '../../components/ActionError';
import { Button, CompassDial, IconTile, ScreenLayout, Text } from '../../components/ui';
import { useIsOnline } from '../../services/connectivity';
import { colors } from '../../theme';
import { InaudibleAlert } from './InaudibleAlert';
import { useCompleteSession } from './queries';
import { VoiceGlow } from './VoiceGlow';

const IDLE_PHASE_TILES = {
  offline: { icon: CloudOff, tone: 'dark' },
  failed: { icon: Hourglass, tone: 'warning' },
} as const;

interface GradingViewProps {
  session: MockSession;
  isUploading: boolean;
  onReopenTurns: (turnIndexes: number[]) => void;
  onClose: () => void;
}

/** Requests the verdict as soon as every answer has reached the server. */
export function GradingView({ session, isUploading, onReopenTurns, onClose }: GradingViewProps): ReactElement {
  const { t } = useTranslation(['interview', 'common']);
  const isOnline = useIsOnline();
  const completion = useCompleteSession(session.id);
  const requestVerdict = (): void => completion.run({ requiresAudibleAnswers: true });
  const handleUploadsFinished = useEffectEvent(requestVerdict);
  useEffect(() => {
    if (isOnline && !isUploading) handleUploadsFinished();
  }, [isOnline, isUploading]);

  function getPhase(): 'offline' | 'uploading' | 'grading' | 'failed' {
    if (!isOnline) return 'offline';
    if (isUploading) return 'uploading';
    return completion.hasFailed ? 'failed' : 'grading';
  }

  const phase = getPhase();
  return (
    <ScreenLayout
      title={t('verdict.title')}
      backIcon="close"
      onBack={onClose}
      backdrop={<VoiceGlow height="40%" />}
      footer={
        phase === 'failed' && !completion.error && <Button label={t('common:actions.retry')} onPress={requestVerdict} />
      }
    >
      <View className="grow" />
      <View role="status" aria-live="polite" className="items-center gap-3">
        <View className="items-center justify-center">
          <CompassDial size={104} />
          <View className="absolute">
            {phase === 'uploading' || phase === 'grading' ? (
              <ActivityIndicator aria-hidden size="large" color={colors.foreground} />
            ) : (
              <IconTile {...IDLE_PHASE_TILES[phase]} />
            )}
          </View>
        </View>
        <Text role="heading" variant="title" className="text-center">
          {t(`grading.${phase}`)}
        </Text>
        <Text color="secondary" className="text-center">
          {t('grading.message')}
        </Text>
      </View>
      {completion.error?.details.reason === 'inaudible_answer' ? (
        <InaudibleAlert session={session} onReopenTurns={onReopenTurns} onSkip={() => completion.run({})} />
      ) : (
        <ActionError action={completion} />
      )}
      <View className="grow-[2]" />
    </ScreenLayout>
  );
}
