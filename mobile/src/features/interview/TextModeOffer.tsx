import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionError } from '../../components/ActionError';
import { OnlineButton } from '../../components/OnlineButton';
import { Button, Text, type ButtonProps } from '../../components/ui';
import { useSwitchToTextMode } from './queries';

export interface TextModeOfferProps {
  sessionId: string;
  /** A session with a spoken answer stays a voice mock; only its remaining answers are typed. */
  hasAnswers: boolean;
  onTypeRemainingAnswers: () => void;
}

export function TextModeOffer({
  sessionId,
  hasAnswers,
  onTypeRemainingAnswers,
  variant,
}: TextModeOfferProps & Pick<ButtonProps, 'variant'>): ReactElement {
  const { t } = useTranslation('interview');
  const switchToText = useSwitchToTextMode(sessionId);
  const button = { label: t('microphone.useText'), icon: Keyboard, variant };
  return (
    <View className="gap-2">
      <ActionError action={switchToText} />
      {hasAnswers ? (
        <Button {...button} onPress={onTypeRemainingAnswers} />
      ) : (
        <OnlineButton {...button} isLoading={switchToText.isPending} onPress={switchToText.run} />
      )}
      <Text variant="caption" color="secondary" className="text-center">
        {t(hasAnswers ? 'microphone.stillCounts' : 'microphone.textIsFree')}
      </Text>
    </View>
  );
}
