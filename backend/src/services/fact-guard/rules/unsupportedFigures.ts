import { foldText } from '@kerteriz/shared/text';
import { secondsInDay, secondsInHour, secondsInMinute, secondsInWeek } from 'date-fns/constants';
import type { Clause, Sentence } from '../clauses.ts';
import {
  hasClassOf,
  hasStemsOf,
  restatesAny,
  selectTopicTerms,
  type Evidence,
  type EvidenceClause,
  type InventedFact,
} from '../evidence.ts';
import type { Figure } from '../figures.ts';
import { WORD_LISTS } from '../lexicon.ts';
import { hasGroup, hasStemIn, isMainVerb, type Term } from '../terms.ts';
import { countsSameThing } from './countedNouns.ts';
import { hasCloserClause } from './movedClaims.ts';

const AMOUNT_TOLERANCE = 1e-6;
const UNIT_CONVERSIONS: Record<string, [factor: number, baseUnit: string]> = {
  decade: [120, 'month'],
  year: [12, 'month'],
  quarter: [3, 'month'],
  week: [secondsInWeek, 'second'],
  day: [secondsInDay, 'second'],
  hour: [secondsInHour, 'second'],
  minute: [secondsInMinute, 'second'],
  millisecond: [0.001, 'second'],
  point: [1, 'count'],
  perMille: [0.1, 'percent'],
  tonne: [1000, 'kilogram'],
  gram: [0.001, 'kilogram'],
  kilometre: [1000, 'metre'],
};

/** A lone `one` or `bir` is not parsed as a quantity, and still supports the digit. */
function restatesOne({ value, unit }: Figure, { sentence }: EvidenceClause): boolean {
  return value === 1 && unit === 'count' && /\b(one|bir(i|ini)?)\b/i.test(sentence.text);
}

/** Returns `first` minus `second` in their base unit, or NaN when they have none in common. */
function subtractAmounts(first: Figure, second: Figure): number {
  const [firstFactor, firstUnit] = UNIT_CONVERSIONS[first.unit] ?? [1, first.unit];
  const [secondFactor, secondUnit] = UNIT_CONVERSIONS[second.unit] ?? [1, second.unit];
  return firstUnit === secondUnit ? first.value * firstFactor - second.value * secondFactor : NaN;
}

export function hasSameAmount(first: Figure, second: Figure): boolean {
  return Math.abs(subtractAmounts(first, second)) < AMOUNT_TOLERANCE;
}

function statesSameFigure(figure: Figure, source: Figure, { terms }: Clause): boolean {
  const verbs = terms.filter((term) => term.isVerb);
  // A count with no noun of its own can be a rank or a repetition: `50 downloads` from `downloaded 50 times`.
  const isUnitless = ({ unit, countedTerms }: Figure): boolean =>
    /^(count|ordinal|multiple)$/.test(unit) && countedTerms.every((term) => restatesAny(verbs, [term]));
  const isSameCount = figure.value === source.value && [figure.unit, source.unit].includes('count');
  if (!hasSameAmount(figure, source) && !(isSameCount && [figure, source].every(isUnitless))) return false;
  const hasSameRole = !figure.role || !source.role || figure.role === source.role;
  const keepsUpperBound = (figure.bound === 'upper') === (source.bound === 'upper');
  const addsLowerBound = figure.bound === 'lower' && source.bound === 'exact';
  return hasSameRole && keepsUpperBound && !addsLowerBound && countsSameThing(figure, source, verbs);
}

/** Returns true for `halved complaints` from `halved the response time to complaints`. */
function dropsDuration({ unit }: Figure, clause: Clause, source: Clause, sentence: Sentence): boolean {
  const statesDuration = ({ terms }: Clause): boolean =>
    terms.some((term) => hasStemIn(WORD_LISTS.durationWords, term));
  const statesDecrease = clause.terms.some((term) => hasGroup(term, 'decrease'));
  return unit === 'percent' && statesDecrease && statesDuration(source) && !statesDuration(sentence);
}

/** Returns true when `figure` takes the place of a smaller one: `signed 30 clients` from `called 30 clients and signed 6`. */
function replacesSmallerFigure(figure: Figure, sentence: Sentence, source: EvidenceClause): boolean {
  const isDropped = (other: Figure): boolean =>
    (other.unit === 'count' ? other.value < figure.value : subtractAmounts(other, figure) < 0) &&
    other.unit !== 'calendarYear' &&
    !/^(from|to|by)$/.test(other.role ?? '') &&
    !sentence.figures.some((kept) => kept.value === other.value || hasSameAmount(kept, other));
  return source.sentence.clauses.some((clause) =>
    clause.figures.filter(isDropped).some((other) => {
      const isSameClause = clause.terms === source.terms;
      if (isSameClause && isPartOfWhole(other, source.sentence)) return true;
      if (other.countedTerms[0] && (other.unit !== figure.unit || !countsSameThing(figure, other, []))) return false;
      const end = clause.figures.find(({ start }) => start > other.start)?.start ?? Infinity;
      const isSubject = (term: Term): boolean =>
        isSameClause ? term.start > other.start && term.start < end : !hasStemsOf(source.concepts, term);
      return restatesAny(selectTopicTerms(clause).filter(isSubject), sentence.terms);
    }),
  );
}

/** Returns true for `3` in `3 of 20 accounts` and `20 müşteriden 3'ü`. */
function isPartOfWhole({ text, end }: Figure, sentence: Sentence): boolean {
  return /^ (out )?of /i.test(sentence.text.slice(end, end + 8)) || /['’]s?[iu]|(si|u)n(de|[iu])/.test(foldText(text));
}

/** Returns true when `figure` of `source` also belongs to `other`, a clause of the same sentence. */
function extendsToClause({ unit, countedTerms }: Figure, source: Clause, other: Clause): boolean {
  if (other.figures.some((figure) => figure.unit === unit)) return false;
  const [verb, otherVerb] = [source, other].map(({ terms }) => terms.findLast((term) => term.isVerb));
  // The object stands before a verb of manner: `süreyi, önbellek ekleyerek %20 kısalttım`.
  if (otherVerb && !isMainVerb(otherVerb) && selectTopicTerms(source).every((term) => term.isVerb)) return true;
  if (countedTerms.length > 0) return !verb || !otherVerb;
  // `İktisat (Lisans), 2021`, `4 years in sales and HR`
  return /^(calendarYear|year|month)$/.test(unit) && !otherVerb;
}

function selectRivalClauses(figure: Figure, source: EvidenceClause, { clauses }: Evidence): EvidenceClause[] {
  return clauses.filter((other) => other.sentence !== source.sentence || !extendsToClause(figure, source, other));
}

/** Returns true for a figure that the lexicon lists as a phrase: `üç aylık` for `çeyreklik`. */
function isSupportedPhrase({ start, end }: Figure, { unitTerms }: Sentence, { concepts }: Evidence): boolean {
  return unitTerms.some(
    (term) => term.start === start && term.end === end && term.stemsByWord.length > 1 && hasClassOf(concepts, term),
  );
}

function isSupported(figure: Figure, clause: Clause, sentence: Sentence, evidence: Evidence): boolean {
  if (isSupportedPhrase(figure, sentence, evidence)) return true;
  // `participation` in `82% participation` is a subject and not a role.
  const topicTerms = [
    ...selectTopicTerms(clause),
    ...clause.terms.filter((term) => !term.isVerb && hasGroup(term, 'support', 'limitation')),
  ];
  return evidence.clauses.some(
    (source) =>
      (restatesOne(figure, source) || source.figures.some((other) => statesSameFigure(figure, other, source))) &&
      !dropsDuration(figure, clause, source, sentence) &&
      !replacesSmallerFigure(figure, sentence, source) &&
      !hasCloserClause(topicTerms, source, selectRivalClauses(figure, source, evidence)),
  );
}

/** Finds each number that the evidence lacks, or states with another unit, bound, role or subject. */
export function findUnsupportedFigures(sentence: Sentence, evidence: Evidence): InventedFact[] {
  return sentence.clauses.flatMap((clause) =>
    clause.figures
      .filter((figure) => !isSupported(figure, clause, sentence, evidence))
      .map(({ unit, text }) => ({ category: unit === 'calendarYear' ? 'date' : 'number', text })),
  );
}
