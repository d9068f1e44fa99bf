import type { Language } from './language.ts';

/** Returns `A, B ve C` or `A, B and C`. Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[], language: Language): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${language === 'tr' ? 've' : 'and'} ${items.at(-1)}`;
}
