import type { MockSession } from '@kerteriz/shared/interview';
import { formatList } from '@kerteriz/shared/locale';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ActionError } from '../../components/ActionError';
import { Button, InlineAlert, ScreenLayout, Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { useIsOnline } from '../../services/connectivity';
import { colors } from '../../theme';
import { useCompleteSession } from './queries';
import { VoiceGlow } from './VoiceGlow';

interface GradingViewProps {
  session: MockSession;
  isUploading: boolean;
  onReopenTurns: (turnIndexes: number[]) => void;
  onClose: () => void;
}

function InaudibleAlert({
  session,
  onReopenTurns,
  onSkip,
}: Pick<GradingViewProps, 'session' | 'onReopenTurns'> & { onSkip: () => void }): ReactElement {
  const { t } = useTranslation('interview');
  const turnIndexes = session.turns.flatMap(({ status }, index) => (status === 'inaudible' ? index : []));
  const numbers = formatList(
    turnIndexes.map((index) => String(index + 1)),
    useLanguage(),
  );
  return (
    <InlineAlert icon={MicOff} title={t('grading.inaudibleTitle', { numbers })} message={t('grading.inaudibleMessage')}>
      {session.turns.some(({ status }) => status === 'answered') && (
        <Button label={t('grading.skip')} variant="secondary" size="small" className="grow" onPress={onSkip} />
      )}
      <Button
        label={t('grading.answerAgain')}
        variant="dark"
        size="small"
        className="grow"
        onPress={() => onReopenTurns(turnIndexes)}
      />
    </InlineAlert>
  );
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
        {(phase === 'uploading' || phase === 'grading') && (
          <ActivityIndicator aria-hidden size="large" color={colors.foreground} />
        )}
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
