import type { Language } from '@kerteriz/shared/locale';
import { foldText } from '@kerteriz/shared/text';
import { WORD_LISTS } from './lexicon.ts';
import { NUMBER_LEXICON } from './numberLexicon.ts';
import type { Quantity } from './quantities.ts';
import { getSurroundings } from './surroundings.ts';
import { hasStemIn, isFunctionWord, isPlural, type Term } from './terms.ts';

/** A quantity with what its sentence says about it. */
export interface Figure extends Quantity {
  /** Undefined when the wording allows both an exact value and a lower bound, as in `over 6 months`. */
  bound: 'exact' | 'lower' | 'upper' | undefined;
  /** Its part in a change (`from 12% to 4%`, `by 8%`), or the kind of a duration. */
  role: 'from' | 'to' | 'by' | 'for' | 'within' | undefined;
  /** What a plain number counts (`users` in `14 users`), or the month of a year. */
  countedTerms: Term[];
}

const CONTEXT_LENGTH = 36;
const MAX_COUNTED_TERM_COUNT = 4;
/** An ordinal can stand between a number and its noun: `28 fifth-grade pupils`. */
const COUNT_SEPARATOR_PATTERN = /^[\s+-]*(plus |\w{1,8}(st|nd|rd|th)-)?$/i;
const RANGE_CONNECTOR_PATTERN = /^,? ?([-–]|to|and|(down |up )?from|instead of|ile|ila|yerine) ?$/;
const TIME_UNIT_PATTERN = /^(year|quarter|month|week|day)$/;

// These patterns match the folded words around a quantity, with `#` in its position.
const LOWER_BOUND_PATTERN =
  /\b((?<!(turn\w*|spread|took) )over|more than|north of|minimum|asgari|a minimum of|at least|upwards of|above|exceeding|in excess of|en az) #|# ?(\+|-?plus\b)|# (\w+[niu] )?(fazla|cok|askin|asan|uzeri(?!nden)|ustu)|# (minimum|gecen|ve uzeri|or more)/;
const UPPER_BOUND_PATTERN =
  /\b(up to|under|(less|fewer) than|below|at most|as much as|as many as|a maximum of|nearly|almost|close to|neredeyse|en fazla|en cok|azami|maksimum) #|\bsub-#|# (\w+[aen] )?(varan|yakin\b|kadar|az\b)|# (kisa (bir )?sur|altin)/;
/** A number that names a standard, a version or a score counts nothing. */
const LABEL_PATTERN =
  /\b(iso|iatf|iec|ohsas|fssc|[it]frs|ias|tms|microsoft|dynamics|windows|java|boeing|aql|toefl|ibt|ielts|yds|gpa|a?gno|gano|ortalama(\w+|(?=:))):? #/;
const ORDINAL_LABEL_PATTERN = /\b(year|grade|level|tier|phase|camera|terminal|faz|duzey|seviye) #/;
const TURKISH_ABLATIVE_PATTERN = /\S[dt][ae]n$/;
const TURKISH_DATIVE_PATTERN =
  /(['’]y?|(?<!sani)y|[iu]n|saat|yil|milyon|milyar|uc|dord|bes|sekiz|dokuz|otuz|kirk|mis|s[ae]n)[ae]$/;
const TURKISH_CASE_ENDING_PATTERN = /(y[aeiu]|l[ae]|[dt][ae]n|d[ae]|[dt][ae]ki|n[iu]n?|[iu]n[ae])$/;
/** `odalı` in `210 odalı otel` is what the number counts. */
const TURKISH_MEASURE_PATTERN = /l[iu]k?$/;

/** In `from 45% up to 80%`, `up to` is not a bound. */
function isEndOfRise(surroundings: string): boolean {
  return /\b(from|bring|bringing|brought|pushed|drove) (.* )?(?<!(by|of) )up to #|up to # from\b|\d'[dt][ae]n # kadar/.test(
    surroundings,
  );
}

function getBound(quantity: Quantity, surroundings: string): Figure['bound'] {
  if (quantity.unit === 'calendarYear') return 'exact';
  if (TIME_UNIT_PATTERN.test(quantity.unit) && surroundings.includes('over #')) return undefined;
  // `200 kadar` is an estimate, and `200'e kadar` a bound.
  const isEstimate = surroundings.includes('# kadar') && !TURKISH_DATIVE_PATTERN.test(foldText(quantity.text));
  if (isEstimate || isEndOfRise(surroundings)) return 'exact';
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
  if (/\bby #|\b(cut|shaved|trimmed|took) # (off|from)/.test(surroundings)) return 'by';
  if (getBound(quantity, surroundings) !== 'exact') return undefined;
  if (TURKISH_ABLATIVE_PATTERN.test(words)) return 'from';
  if (TURKISH_DATIVE_PATTERN.test(words)) return 'to';
  return /# (oraninda )?(art|azal|dus|kisal|yuksel|buyu|increase|reduction|decrease|growth)/.test(surroundings)
    ? 'by'
    : undefined;
}

function getDurationRole({ unit, text }: Quantity, surroundings: string): Figure['role'] {
  if (!TIME_UNIT_PATTERN.test(unit)) return undefined;
  if (/\bfor #|# (of an? |(\w+ )?okudu)/.test(surroundings)) return 'for';
  return /\b(with)?in #|# icinde/.test(surroundings) || /(ay|l)da$/i.test(text) ? 'within' : undefined;
}

function isCountable(term: Term): boolean {
  return !term.isVerb && (!term.isNeutral || hasStemIn(WORD_LISTS.countableWords, term));
}

function endsTurkishCount({ key, isDictionaryForm }: Term): boolean {
  return !isDictionaryForm && (TURKISH_CASE_ENDING_PATTERN.test(key) || TURKISH_MEASURE_PATTERN.test(key));
}

function findCountedTerms(
  sentence: string,
  quantity: Quantity,
  terms: Term[],
  surroundings: string,
  language: Language,
): Term[] {
  const previousTerms = terms.filter((term) => term.end <= quantity.start).slice(-1);
  if (quantity.unit === 'calendarYear')
    return previousTerms.filter((term) => quantity.start - term.end <= 2 && hasStemIn(WORD_LISTS.months, term));
  // Any other unit has a noun only as a measure: `a $40 million contract`, `5 yıllık deneyim`.
  const isMeasure = /\ban? # /.test(surroundings) || /l[ıiuü]k$/iu.test(quantity.text);
  if ((quantity.unit !== 'count' && !isMeasure) || LABEL_PATTERN.test(surroundings)) return [];

  const countedTerms = /\b((?<!instead )of( up to)?|sayisi\w*) #/.test(surroundings) ? previousTerms : [];
  let offset = quantity.end;
  for (const term of terms.filter(({ start }) => start >= quantity.end).slice(0, MAX_COUNTED_TERM_COUNT)) {
    const isConjoined = term.separator === ' ve ' && countedTerms.length > 0;
    if (isFunctionWord(term.key)) break;
    if (!isConjoined && !COUNT_SEPARATOR_PATTERN.test(sentence.slice(offset, term.start))) break;
    if (/(ing|ed)\b/.test(term.key) && offset > quantity.end && countedTerms.some(isPlural)) break;
    countedTerms.push(term);
    offset = term.end;
    if (sentence[quantity.end] === '-' && term.start === quantity.end + 1) break;
    if (isCountable(term) && (language === 'tr' ? endsTurkishCount(term) : isPlural(term) && countedTerms.length > 1))
      break;
  }
  return countedTerms.filter(isCountable);
}

/** Gives a bare number the unit of the other end of its range, as in `from 10 to 6 days`. */
function inheritUnit(sentence: string, figure: Figure, neighbours: (Figure | undefined)[]): Figure {
  const otherEnd = neighbours.find((other) => {
    if (!other || other.unit === 'calendarYear') return false;
    const connector = sentence.slice(Math.min(figure.end, other.end), Math.max(figure.start, other.start));
    const isBareEnd =
      figure.countedTerms.every(({ end }) => end < other.start) && RANGE_CONNECTOR_PATTERN.test(foldText(connector));
    return isBareEnd || [figure.role, other.role].sort().join() === 'from,to';
  });
  return otherEnd && figure.unit === 'count' ? { ...figure, unit: otherEnd.unit, countedTerms: [] } : figure;
}

/** Reads a unit that does not follow its number directly: `7+ years`, `three consecutive years`. */
function readDelayedUnit(figure: Figure): Figure {
  const [first, second] = figure.countedTerms.filter(({ start }) => start >= figure.end);
  const noun = first && !/\+|plus/.test(first.separator) && !isPlural(first) ? second : first;
  const unit = NUMBER_LEXICON.units.get(noun?.key.replace(/(l[iu]k|d[iu]r|i)$/, '') ?? '');
  const isDelayed =
    figure.unit === 'count' &&
    unit &&
    (noun === first || ((unit === 'hour' || TIME_UNIT_PATTERN.test(unit)) && !noun?.key.endsWith('k')));
  return isDelayed ? { ...figure, unit, countedTerms: [] } : figure;
}

export function describeFigures(sentence: string, quantities: Quantity[], terms: Term[], language: Language): Figure[] {
  const statesChange = terms.some((term) =>
    term.acceptedClasses.some(({ group }) => group === 'increase' || group === 'decrease'),
  );
  return quantities
    .map((quantity) => {
      const surroundings = getSurroundings(sentence, quantity, CONTEXT_LENGTH);
      const unit = quantity.unit === 'count' && ORDINAL_LABEL_PATTERN.test(surroundings) ? 'ordinal' : quantity.unit;
      return {
        ...quantity,
        unit,
        bound: getBound(quantity, surroundings),
        role: statesChange ? getRole(quantity, surroundings) : getDurationRole(quantity, surroundings),
        countedTerms: findCountedTerms(sentence, { ...quantity, unit }, terms, surroundings, language),
      };
    })
    .map(readDelayedUnit)
    .map((figure, index, figures) => {
      const step = figure.role === 'to' ? -1 : 1;
      return inheritUnit(sentence, figure, [figures[index + step], figures[index - step]]);
    });
}
