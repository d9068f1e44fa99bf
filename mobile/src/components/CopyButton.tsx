import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, playHaptic, useToast, type ButtonProps } from './ui';

export function CopyButton({
  text,
  ...buttonProps
}: { text: string } & Partial<Omit<ButtonProps, 'onPress'>>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  async function copyText(): Promise<void> {
    const isCopied = await setStringAsync(text).catch(() => false);
    playHaptic(isCopied ? 'select' : 'reject');
    showToast(t(isCopied ? 'states.copied' : 'states.copyFailed'));
  }
  return (
    <Button
      label={t('actions.copy')}
      icon={Copy}
      variant="secondary"
      size="small"
      {...buttonProps}
      onPress={copyText}
    />
  );
}
