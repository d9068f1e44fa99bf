import { foldText } from '@kerteriz/shared/text';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
  millisecondsInWeek,
} from 'date-fns/constants';
import type { Clause, Sentence } from '../clauses.ts';
import {
  collectConcepts,
  hasClassOf,
  hasConceptOf,
  hasStemsOf,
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
  week: [millisecondsInWeek, 'millisecond'],
  day: [millisecondsInDay, 'millisecond'],
  hour: [millisecondsInHour, 'millisecond'],
  minute: [millisecondsInMinute, 'millisecond'],
  second: [millisecondsInSecond, 'millisecond'],
  point: [1, 'count'],
  tonne: [1000, 'kilogram'],
};

/** A lone `one` or `bir` is not parsed as a quantity, and still supports the digit. */
function restatesOne({ value, countedTerms }: Figure, { sentence }: EvidenceClause): boolean {
  const followsOne = ({ start }: Term): boolean =>
    /\b(one|bir)\s+$/i.test(sentence.text.slice(Math.max(0, start - 6), start));
  return (
    value === 1 && countedTerms.some((term) => hasConceptOf(collectConcepts(sentence.terms.filter(followsOne)), term))
  );
}

function hasSameAmount(first: Figure, second: Figure): boolean {
  const [firstFactor, firstUnit] = UNIT_CONVERSIONS[first.unit] ?? [1, first.unit];
  const [secondFactor, secondUnit] = UNIT_CONVERSIONS[second.unit] ?? [1, second.unit];
  return (
    firstUnit === secondUnit && Math.abs(first.value * firstFactor - second.value * secondFactor) < AMOUNT_TOLERANCE
  );
}

function statesSameFigure(figure: Figure, source: Figure, { terms }: Clause): boolean {
  if (!hasSameAmount(figure, source)) return false;
  const hasSameRole = !figure.role || !source.role || figure.role === source.role;
  const keepsUpperBound = (figure.bound === 'upper') === (source.bound === 'upper');
  const addsLowerBound = figure.bound === 'lower' && source.bound === 'exact';
  const sourceVerbs = terms.filter((term) => term.isVerb);
  return hasSameRole && keepsUpperBound && !addsLowerBound && countsSameThing(figure, source, sourceVerbs);
}

/** Returns true for `halved complaints` from `halved the response time to complaints`. */
function dropsDuration({ unit }: Figure, clause: Clause, source: Clause, sentence: Sentence): boolean {
  const statesDuration = ({ terms }: Clause): boolean =>
    terms.some((term) => hasStemIn(WORD_LISTS.durationWords, term));
  const statesDecrease = clause.terms.some((term) => hasGroup(term, 'decrease'));
  return unit === 'percent' && statesDecrease && statesDuration(source) && !statesDuration(sentence);
}

/** Returns true for `40 tickets a day` from `40 tickets a week`. */
function changesFrequency(clause: Clause, source: EvidenceClause): boolean {
  const [frequencies = [], sourceFrequencies = []] = [clause, source].map(({ terms }) =>
    terms.filter((term) => hasGroup(term, 'frequency')),
  );
  const hasBoth = frequencies.length > 0 && sourceFrequencies.length > 0;
  return hasBoth && !frequencies.some((term) => hasClassOf(source.concepts, term));
}

/** Returns true when `figure` takes the place of a smaller one: `signed 30 clients` from `called 30 clients and signed 6`. */
function replacesSmallerFigure(figure: Figure, sentence: Sentence, source: EvidenceClause): boolean {
  const isDropped = (other: Figure): boolean =>
    other.unit === figure.unit &&
    other.unit !== 'calendarYear' &&
    other.value < figure.value &&
    !other.role &&
    (other.countedTerms.length === 0 || countsSameThing(figure, other, [])) &&
    !sentence.figures.some((kept) => hasSameAmount(kept, other));
  const keptConcepts = collectConcepts(sentence.terms);
  return source.sentence.clauses.some((clause) =>
    clause.terms === source.terms
      ? clause.figures.some((other) => isDropped(other) && isPartOfWhole(other, source.sentence))
      : clause.figures.some(isDropped) &&
        selectTopicTerms(clause).some((term) => hasStemsOf(keptConcepts, term) && !hasStemsOf(source.concepts, term)),
  );
}

/** Returns true for `3` in `3 of 20 accounts` and `20 müşteriden 3'ü`. */
function isPartOfWhole(figure: Figure, { text }: Sentence): boolean {
  return /^ (out )?of /i.test(text.slice(figure.end, figure.end + 8)) || /['’]s?[iu]/.test(foldText(figure.text));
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
      !changesFrequency(clause, source) &&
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
