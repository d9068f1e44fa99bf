import { calendarDateSchema } from '@kerteriz/shared/api';
import { formatDate, type Language } from '@kerteriz/shared/locale';

/** Fields that hold ids, timestamps and enum values rather than what the user typed. */
const TECHNICAL_FIELD_PATTERN =
  /^(id|type|kind|section|stage|status|outcome|source|origin|language)$|(Id|Type|Kind|At)$/;

/** Returns the texts, numbers and dates in `value` at any depth. */
export function collectTypedText(value: unknown, language: Language): string[] {
  const date = calendarDateSchema.safeParse(value).data;
  if (date) return [formatDate(date, language, 'dayMonthYear')];
  if (typeof value === 'string' || typeof value === 'number') return value === '' ? [] : [String(value)];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([name, child]) =>
    TECHNICAL_FIELD_PATTERN.test(name) ? [] : collectTypedText(child, language),
  );
}
