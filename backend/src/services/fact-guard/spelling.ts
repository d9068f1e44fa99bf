import { foldText } from '@kerteriz/shared/text';
import { format } from 'date-fns/format';
import { replacePhrases } from './phrases.ts';

const ABBREVIATION_PERIOD_PATTERN =
  /\.(?<=\b(?:sr|jr|asst|mgr|dept|avg|approx|incl|ort|yrd|uzm|arş|öğr|gör|müh|üniv)\.)(?=\s)/gi;
/** `us` and `it` where they cannot be pronouns. */
const LOWER_CASE_ACRONYM_PATTERN = /(?<=\b(?:the|an|our) )(?:us|it)\b|(?<=\band )it(?= [a-z]{3,20}s\b)/g;
const NUMERIC_MONTH_PATTERN = /(?<![\d./])(0[1-9]|1[0-2])[./](?=(?:19|20)\d\d(?!\d))/g;
/** The article in `within a year`, which is a duration and not a frequency. */
const SINGLE_PERIOD_PATTERN =
  /\ban?(?<!half an?)(?:(?<=\b(?:in|within|for|under|over|than|to|from|spent)\s+an?)|(?= \w+ (?:a|per|before|ahead|early)\b))(?: single)?(?=\s+(?:year|month|week|day|hour)\b)/gi;
/** `m` is a million when it touches its number or the amount has a currency. */
const METRE_PATTERN =
  /(?<=(?<![\p{Sc}\d.,]|(?:TRY|TL|USD|EUR|GBP) )[\d.,]{1,9} )m(?![\p{L}\p{N}&]| (?:TL|tl|TRY|USD|EUR))/gu;
/** The end of a date range, where these words state that a job continues. */
const OPEN_END_PATTERN = /\b(?:present|now|current|h[aâ]len)\b(?<=\d{4}\s*(?:[-–—]|to|until)\s*(?:the\s+)?\S+)/gi;
const FRACTION_PATTERN = /(?<![\d/.,])([1-4])\/([2-5])(?![\d/]|[.,]\d)(?:(?= oran| of |['’])|(?<=by ...))/g;
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv'];
const ROMAN_NUMERAL_PATTERN = /(?:[iıİ]{1,3}|[iıİ]v)(?!\p{L})(?<=\b(?:level|phase|tier|faz|düzey|seviye)\s+[iıİv]+)/giu;

/** `had the chance to` after a verbal noun. After any other noun it is a fact: `satış fırsatı buldum`. */
const TURKISH_OPPORTUNITY_PATTERN =
  /(?<=m[ae] )(?:f[ıi]rsat[ıi]|imk[aâ]n[ıi]|[şs]ans[ıi]|olana[ğg][ıi])(?:m oldu|(?:n[ıi])? (?:buldum|yakalad[ıi]m|elde ettim))/giu;

/** Spells `Sr.`, `re-built`, `06/2022` and `twice a year` as `Sr`, `rebuilt`, `june 2022` and `semiannually`. */
export function normalizeSpelling(text: string): string {
  return replacePhrases(text)
    .replace(TURKISH_OPPORTUNITY_PATTERN, 'yaptım')
    .replace(ABBREVIATION_PERIOD_PATTERN, '')
    .replace(/\b(re)-/gi, '$1')
    .replace(/\ban? (year|month|hour) and a half/gi, '1.5 $1s')
    .replace(/(?<!half )\ba(?= (?:decade|dozen|hundred|thousand|million|billion)\b)/gi, 'one')
    .replace(
      FRACTION_PATTERN,
      (_, numerator: string, denominator: string) => `%${Math.round((100 * Number(numerator)) / Number(denominator))}`,
    )
    .replace(ROMAN_NUMERAL_PATTERN, (numeral) => String(ROMAN_NUMERALS.indexOf(foldText(numeral)) + 1))
    .replace(/(?<=[a-z\d])\/(?=(?:hour|day|week|month|year)\b)/gi, ' per ')
    .replace(/(?<=\b20\d\d[-–/])(?=(1[3-9]|[23]\d)\b)/g, '20')
    .replace(/\ben çok(?= %?\d)/giu, 'en fazla')
    .replace(/\ba(?<=\b(?:by|to|about|around|roughly|nearly|almost|over|than) a)(?= third(?![- ]party))/gi, 'one')
    .replace(SINGLE_PERIOD_PATTERN, 'one')
    .replace(METRE_PATTERN, 'metre')
    .replace(OPEN_END_PATTERN, (word) => (/^h/i.test(word) ? 'günümüz' : 'today'))
    .replace(LOWER_CASE_ACRONYM_PATTERN, (acronym) => acronym.toUpperCase())
    .replace(NUMERIC_MONTH_PATTERN, (_, month: string) =>
      format(new Date(0, Number(month) - 1), 'MMMM ').toLowerCase(),
    );
}
