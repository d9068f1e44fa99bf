import { formatDate, type DateStyle, type Language } from '@kerteriz/shared/locale';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from './index';

/** An older date would be ambiguous without its year. */
const MAX_RECENT_MONTHS = 10;

/** Returns "Today", a recent date in `recentStyle`, or the month and year of an older one. */
export function formatPastDate(isoDate: string, language: Language, recentStyle: DateStyle): string {
  const date = parseISO(isoDate);
  if (isToday(date)) return i18n.t('states.today');
  const isRecent = differenceInMonths(new Date(), date) <= MAX_RECENT_MONTHS;
  return formatDate(date, language, isRecent ? recentStyle : 'monthYear');
}
