import { formatDate } from '@kerteriz/shared/locale';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../locales';
import { useUsage } from '../../services/api/accountQueries';

/** Returns "Resets on 1 February", or undefined until the usage has loaded. */
export function useResetText(): string | undefined {
  const { t } = useTranslation('billing');
  const language = useLanguage();
  const usage = useUsage().data;
  return usage && t('usage.resets', { date: formatDate(usage.resetDate, language) });
}
