import { detectLanguage, foldText } from '@kerteriz/shared/text';
import { findLexiconEntry, WORD_LISTS } from './lexicon.ts';
import type { Quantity } from './quantities.ts';
import { hasStemIn, type Term } from './terms.ts';

/** A quantity with what its sentence says about it. */
export interface Figure extends Quantity {
  /** Undefined when the wording allows both an exact value and a lower bound, as in `over 6 months`. */
  bound: 'exact' | 'lower' | 'upper' | undefined;
  /** Its part in a change: `from 12% to 4%`, `by 8%`. */
  role: 'from' | 'to' | 'by' | undefined;
  /** What a plain number counts: `users` in `14 users`. */
  countedTerms: Term[];
}

const CONTEXT_LENGTH = 24;
const LANGUAGE_CONTEXT_LENGTH = 80;
const MAX_COUNTED_TERM_COUNT = 3;
/** An ordinal can stand between a number and its noun: `28 fifth-grade pupils`. */
const COUNT_SEPARATOR_PATTERN = /^[\s+-]*(\w{1,8}(st|nd|rd|th)-)?$/i;
const TIME_UNIT_PATTERN = /^(year|quarter|month|week|day)$/;

// These patterns match the folded words around a quantity, with `#` in its position.
const LOWER_BOUND_PATTERN =
  /\b(over|more than|a minimum of|at least|upwards of|above|exceeding|in excess of|en az) #|# ?(\+|-?plus\b)|# (fazla|askin|asan|uzeri|ustu|or more)/;
const UPPER_BOUND_PATTERN =
  /\b(up to|under|less than|fewer than|below|at most|as much as|as many as|a maximum of|nearly|almost|close to|neredeyse|en fazla) #|# (varan|yakin|kadar|az\b|altin)/;
const TURKISH_ABLATIVE_PATTERN = /\S[dt][ae]n$/;
const TURKISH_DATIVE_PATTERN =
  /(['’]y?|(?<!sani)y|gun|saat|yil|milyon|milyar|bin|uc|dord|bes|sekiz|dokuz|otuz|kirk|mis|s[ae]n)[ae]$/;
const TURKISH_CASE_ENDING_PATTERN = /(y[aeiu]|l[ae]|[dt][ae]n|d[ae]|n[iu]n?)$/;
/** `odalı` in `210 odalı otel` is what the number counts. */
const TURKISH_MEASURE_PATTERN = /l[iu]k?$/;

function getSurroundings(sentence: string, { start, end }: Quantity): string {
  const before = sentence.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  return foldText(`${before}#${sentence.slice(end, end + CONTEXT_LENGTH)}`).replace(/\s+/g, ' ');
}

/** In `from 45% up to 80%`, `up to` is not a bound. */
function isEndOfRise(surroundings: string): boolean {
  return /\bfrom .* up to #|up to # from\b/.test(surroundings);
}

function getBound(quantity: Quantity, surroundings: string): Figure['bound'] {
  if (quantity.unit === 'calendarYear') return 'exact';
  if (TIME_UNIT_PATTERN.test(quantity.unit) && surroundings.includes('over #')) return undefined;
  if (isEndOfRise(surroundings)) return 'exact';
  if (UPPER_BOUND_PATTERN.test(surroundings)) return 'upper';
  return LOWER_BOUND_PATTERN.test(surroundings) ? 'lower' : 'exact';
}

function getRole(quantity: Quantity, surroundings: string): Figure['role'] {
  const words = foldText(quantity.text);
  if (quantity.unit === 'calendarYear') return undefined;
  // "iki katına" and "yarıya" state the size of a change in the dative.
  if (quantity.unit === 'multiple' || /^(yari|hal[fv])/.test(words)) return undefined;
  if (/\bfrom #/.test(surroundings)) return 'from';
  if (isEndOfRise(surroundings) || /(?<!up )\bto #|# (seviye|duzey)\w*[ae]\b/.test(surroundings)) return 'to';
  if (/\bby #/.test(surroundings)) return 'by';
  if (getBound(quantity, surroundings) !== 'exact') return undefined;
  if (TURKISH_ABLATIVE_PATTERN.test(words)) return 'from';
  if (TURKISH_DATIVE_PATTERN.test(words)) return 'to';
  return /# (oraninda )?(art|azal|dus|kisal|yuksel|buyu|increase|reduction|decrease|growth)/.test(surroundings)
    ? 'by'
    : undefined;
}

function isCountable(term: Term): boolean {
  return !term.isVerb && (!term.isNeutral || hasStemIn(WORD_LISTS.countableWords, term));
}

function endsTurkishCount({ text, stemsByWord }: Term): boolean {
  const key = foldText(text);
  const isDictionaryWord = findLexiconEntry(stemsByWord, 0)?.stems.join(' ') === key;
  return TURKISH_CASE_ENDING_PATTERN.test(key) || (TURKISH_MEASURE_PATTERN.test(key) && !isDictionaryWord);
}

function findCountedTerms(sentence: string, quantity: Quantity, terms: Term[], surroundings: string): Term[] {
  const nextIndex = terms.findIndex((term) => term.start >= quantity.end);
  const previousTerm = /\b(of|sayisi\w*) #/.test(surroundings)
    ? terms.findLast((term) => term.end <= quantity.start)
    : undefined;
  const countedTerms = previousTerm ? [previousTerm] : [];
  // `grade` and `mobile` end like Turkish cases.
  const isTurkish =
    detectLanguage(
      sentence.slice(Math.max(0, quantity.start - LANGUAGE_CONTEXT_LENGTH), quantity.end + LANGUAGE_CONTEXT_LENGTH),
      'tr',
    ) === 'tr';
  let offset = quantity.end;
  for (const term of nextIndex < 0 ? [] : terms.slice(nextIndex, nextIndex + MAX_COUNTED_TERM_COUNT)) {
    if (!COUNT_SEPARATOR_PATTERN.test(sentence.slice(offset, term.start))) break;
    countedTerms.push(term);
    offset = term.end;
    if (sentence[quantity.end] === '-' && term.start === quantity.end + 1) break;
    if (isTurkish && isCountable(term) && endsTurkishCount(term)) break;
  }
  return countedTerms.filter(isCountable);
}

/** Gives a bare number the unit of the other end of its range, as in `from 10 to 6 days`. */
function inheritUnit(figure: Figure, index: number, figures: Figure[]): Figure {
  const step = figure.role === 'from' ? 1 : -1;
  const otherEnd = [figures[index + step], figures[index - step]].find(
    (other) => [figure.role, other?.role].sort().join() === 'from,to',
  );
  return otherEnd && figure.unit === 'count' ? { ...figure, unit: otherEnd.unit, countedTerms: [] } : figure;
}

export function describeFigures(sentence: string, quantities: Quantity[], terms: Term[]): Figure[] {
  const statesChange = terms.some((term) =>
    term.acceptedClasses.some(({ group }) => group === 'increase' || group === 'decrease'),
  );
  return quantities
    .map((quantity) => {
      const surroundings = getSurroundings(sentence, quantity);
      return {
        ...quantity,
        bound: getBound(quantity, surroundings),
        role: statesChange ? getRole(quantity, surroundings) : undefined,
        countedTerms: quantity.unit === 'count' ? findCountedTerms(sentence, quantity, terms, surroundings) : [],
      };
    })
    .map(inheritUnit);
}
