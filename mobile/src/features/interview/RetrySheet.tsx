import type { MockMode } from '@kerteriz/shared/interview';
import { router } from 'expo-router';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionError } from '../../components/ActionError';
import { CoachButton } from '../../components/OnlineButton';
import { OptionCard, Sheet, type SheetProps } from '../../components/ui';
import { useRetryWeakestQuestion } from './queries';
import { useVoiceAllowance } from './useVoiceAllowance';

/** Text is preselected, because a voice retry of one question uses a whole voice mock. */
export function RetrySheet({
  sessionId,
  ...sheet
}: { sessionId: string } & Omit<SheetProps, 'children'>): ReactElement {
  const { t } = useTranslation('interview');
  const { isOffered, remainingCount } = useVoiceAllowance();
  const [mode, setMode] = useState<MockMode>('text');
  const start = useRetryWeakestQuestion(sessionId, ({ id }) => {
    sheet.onClose();
    router.push(`/interview/${id}`);
  });
  const startRetry = (): void => start.run(mode);
  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={t('setup.mode')} className="gap-2">
        <OptionCard
          icon={Keyboard}
          title={t('modes.text')}
          subtitle={t('microphone.textIsFree')}
          isSelected={mode === 'text'}
          onPress={() => setMode('text')}
        />
        {isOffered && remainingCount > 0 && (
          <OptionCard
            icon={Mic}
            title={t('modes.voice')}
            subtitle={t('verdict.retryVoiceCost', { remaining: remainingCount })}
            isSelected={mode === 'voice'}
            onPress={() => setMode('voice')}
          />
        )}
      </View>
      <ActionError action={{ ...start, retry: startRetry }} />
      <CoachButton label={t(`setup.start.${mode}`)} isLoading={start.isPending} onPress={startRetry} />
    </Sheet>
  );
}
