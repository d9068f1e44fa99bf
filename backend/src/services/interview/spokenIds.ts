import { containsNationalId } from '@kerteriz/shared/text';
import { NUMBER_LEXICON } from '../fact-guard/numberLexicon.ts';
import { splitTokens, type Token } from '../fact-guard/tokens.ts';

type Numeral = Token & { digits: string; isWord: boolean };

/** One fewer than a national ID has, because "twenty, three" reads as 23. */
const MIN_SPOKEN_DIGIT_COUNT = 10;
const SEPARATOR_PATTERN = /^[\s,.-]{1,3}$/;
/** "Double five" has one more digit than "five". */
const DICTATION_DIGITS = new Map([
  ['oh', '0'],
  ['double', '0'],
  ['triple', '00'],
]);

function readDigits({ key }: Token): string | undefined {
  if (/^\d+$/.test(key)) return key;
  if (NUMBER_LEXICON.scales.get(key) === 100) return '100';
  const value = NUMBER_LEXICON.numerals.get(key);
  return Number.isInteger(value) ? String(value) : DICTATION_DIGITS.get(key);
}

/** A word such as "thousand" ends a run, so an amount is never a long one. */
function findNumeralRuns(text: string): Numeral[][] {
  const runs: Numeral[][] = [];
  let runEnd = 0;
  for (const token of splitTokens(text)) {
    const continuesRun = runs.length > 0 && SEPARATOR_PATTERN.test(text.slice(runEnd, token.start));
    const digits = readDigits(token);
    if (digits !== undefined) {
      if (!continuesRun) runs.push([]);
      runs.at(-1)?.push({ ...token, digits, isWord: digits !== token.key });
    }
    const isHundredAnd = continuesRun && token.key === 'and' && runs.at(-1)?.at(-1)?.key === 'hundred';
    if (digits !== undefined || isHundredAnd) runEnd = token.end;
  }
  return runs;
}

/** Joins number words into groups, as in "dört yüz elli altı", and the groups into one digit string. */
function joinDigits(run: Numeral[]): string {
  const groups: string[] = [];
  for (const { digits, isWord } of run) {
    const group = isWord ? (groups.at(-1) ?? '') : '';
    const fillsZeros = Number(digits) > 0 && group.length > digits.length && group.endsWith('0'.repeat(digits.length));
    if (digits === '100' && /^[2-9]$/.test(group)) groups.splice(-1, 1, `${group}00`);
    else if (fillsZeros) groups.splice(-1, 1, group.slice(0, -digits.length) + digits);
    else groups.push(digits);
  }
  return groups.join('');
}

/** A run in digits may be a list of figures, so it needs valid check digits; a run in words does not. */
function isIdentifier(run: Numeral[]): boolean {
  const digits = joinDigits(run);
  const isSpoken = run.filter(({ isWord }) => isWord).length > run.length / 2;
  return isSpoken ? digits.length >= MIN_SPOKEN_DIGIT_COUNT : containsNationalId(digits.replace(/\B/g, ' '));
}

/** Replaces with an ellipsis each national ID that is dictated digit by digit or in groups. */
export function removeSpokenIds(text: string): string {
  return findNumeralRuns(text)
    .filter(isIdentifier)
    .reduceRight((result, run) => `${result.slice(0, run[0]?.start)}…${result.slice(run.at(-1)?.end)}`, text);
}
