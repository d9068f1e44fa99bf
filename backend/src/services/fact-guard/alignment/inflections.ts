import type { Language } from '@kerteriz/shared/locale';
import { isDictionaryForm } from '../lexicon.ts';

/** Patterns over a folded word, of which the first match counts. */
const INFLECTION_PATTERNS = {
  en: [
    ['genitive', /'s$/],
    ['gerund', /ing$/],
    ['adverb', /ly$/],
    ['plural', /[^isu]s$/],
  ],
  tr: [
    ['firstPerson', /([dt][iu](g[iu])?m|yorum|[aeiu]y[iu]m)$/],
    ['firstPersonPlural', /([dt][iu](k|g[iu]m[iu]z)|yoruz)$/],
    ['otherParticiple', /[dt][iu]g[iu]$/],
    ['passive', /[ln](d[iu]|m[iu]st[iu]r|[iu]yor(du)?)$/],
    ['converb', /([ae]r[ae]k|[iu]p|ken)$/],
    ['verbalNoun', /m[ae](si|k)$/],
    ['relative', /[dt][ae]ki$/],
    ['ablative', /[dt][ae]n$/],
    ['locative', /[dt][ae]$/],
    ['instrumental', /l[ae]$/],
    ['genitive', /[iu]n$/],
    ['accusative', /([iu]n|y|')[iu]$/],
    ['participle', /([ae]n|m[iu]s|c[ae]k)$/],
    ['adjective', /l[iu]k?$/],
    ['dative', /[ae]$/],
    ['possessive', /[iu]$/],
    ['plural', /l[ae]r$/],
  ],
} as const;

export type Inflection = (typeof INFLECTION_PATTERNS)[Language][number][0] | 'none';

export function getInflection(key: string, language: Language): Inflection {
  if (language === 'tr' && isDictionaryForm(key) && !/m[ae]k$|[dt][iu]m$|nd[ae]$/.test(key)) return 'none';
  return INFLECTION_PATTERNS[language].find(([, pattern]) => pattern.test(key))?.[0] ?? 'none';
}
