import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import { parseISO } from 'date-fns/parseISO';
import type { Language, Localized } from './language.ts';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Europe/Istanbul has been UTC+3 all year since 2016. A fixed offset needs no time zone data on Hermes.
const ISTANBUL_OFFSET_MS = 3 * HOUR_MS;

const DATE_PATTERNS = {
  dayShortMonth: { tr: 'd MMM', en: 'd MMM' },
  dayMonth: { tr: 'd MMMM', en: 'd MMMM' },
  dayMonthYear: { tr: 'd MMMM yyyy', en: 'd MMMM yyyy' },
  dayMonthWeekday: { tr: 'd MMMM EEEE', en: 'EEEE d MMMM' },
  dateTime: { tr: 'd MMMM EEEE, HH.mm', en: 'EEEE d MMMM, HH:mm' },
  month: { tr: 'LLLL', en: 'LLLL' },
  monthYear: { tr: 'MMMM yyyy', en: 'MMMM yyyy' },
  shortMonthYear: { tr: 'MMM yyyy', en: 'MMM yyyy' },
  weekday: { tr: 'EEEE', en: 'EEEE' },
  time: { tr: 'HH.mm', en: 'HH:mm' },
} satisfies Record<string, Localized>;

export type DateStyle = keyof typeof DATE_PATTERNS;

/**
 * Formats a timestamp in the local time zone, or a `YYYY-MM-DD` or `YYYY-MM` value as written.
 * The backend passes `getIstanbulDate(timestamp)`, because its own time zone is not the user's.
 */
export function formatDate(date: Date | string, language: Language, style: DateStyle = 'dayMonth'): string {
  const value = typeof date === 'string' ? parseISO(date) : date;
  return format(value, DATE_PATTERNS[style][language], { locale: language === 'tr' ? tr : enGB });
}

/** Returns the `YYYY-MM-DD` calendar date of `timestamp` in Europe/Istanbul. */
export function getIstanbulDate(timestamp: Date): string {
  return new Date(timestamp.getTime() + ISTANBUL_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the `YYYY-MM` month of `timestamp` in Europe/Istanbul. */
export function getIstanbulMonth(timestamp: Date): string {
  return getIstanbulDate(timestamp).slice(0, 7);
}

/** Returns the number of days from one `YYYY-MM-DD` date to another; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return Math.round((Date.parse(endDate) - Date.parse(startDate)) / DAY_MS);
}
