import { formatDate, type Language } from '@kerteriz/shared/locale';

/** Formats `timestamp` as a date and time in Europe/Istanbul, whatever the server's time zone is. */
export function formatIstanbulTime(timestamp: Date, language: Language): string {
  // The Swedish locale writes ISO 8601 without an offset, which formatDate prints as written.
  return formatDate(timestamp.toLocaleString('sv-SE', { timeZone: 'Europe/Istanbul' }), language, 'dateTime');
}
