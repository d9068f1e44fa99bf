import type { Language } from '@kerteriz/shared/locale';
import { openSettings } from 'expo-linking';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ScreenLayout, Skeleton, useToast } from '../../components/ui';
import { TextModeOffer, type TextModeOfferProps } from './TextModeOffer';
import { useMicrophonePermission } from './useMicrophonePermission';
import { VoiceQuestion, type QuestionProps } from './VoiceQuestion';

interface MicrophoneGateProps extends QuestionProps {
  language: Language;
  textMode: TextModeOfferProps;
}

/** Draws the voice question once the microphone is allowed; otherwise explains and offers text mode. */
export function MicrophoneGate({ textMode, ...question }: MicrophoneGateProps): ReactElement {
  const { t } = useTranslation('interview');
  const showToast = useToast();
  const permission = useMicrophonePermission();
  if (permission === 'granted') {
    return <VoiceQuestion {...question} textModeOffer={<TextModeOffer {...textMode} variant="secondary" />} />;
  }

  const showSettings = (): void => void openSettings().catch(() => showToast(t('microphone.settingsFailed')));
  return (
    <ScreenLayout {...question.header} footer={permission === 'denied' && <TextModeOffer {...textMode} />}>
      {permission === 'pending' ? (
        <Skeleton count={1} />
      ) : (
        <EmptyState icon={MicOff} tone="warning" title={t('microphone.title')} message={t('microphone.message')}>
          <Button label={t('microphone.openSettings')} variant="dark" size="small" onPress={showSettings} />
        </EmptyState>
      )}
    </ScreenLayout>
  );
}
