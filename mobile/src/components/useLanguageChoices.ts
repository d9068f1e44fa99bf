import { LANGUAGES, type Language } from '@kerteriz/shared/locale';
import { useTranslation } from 'react-i18next';
import type { Choice } from './ui';

export function useLanguageChoices(): Choice<Language>[] {
  const { t } = useTranslation();
  return LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }));
}
