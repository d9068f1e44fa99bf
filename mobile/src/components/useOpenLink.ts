import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { useToast } from './ui';

/** Returns a function that opens a URL in another app, or says that none can. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return (url) => void openURL(url).catch(() => showToast(t('states.linkFailed')));
}
