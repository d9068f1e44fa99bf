import { foldText } from '@kerteriz/shared/text';
import type { Clause, Sentence } from './clauses.ts';
import {
  collectConcepts,
  hasConceptOf,
  selectTopicTerms,
  type Evidence,
  type EvidenceClause,
  type InventedFact,
} from './evidence.ts';
import type { Figure } from './figures.ts';
import { WORD_LISTS } from './lexicon.ts';
import { hasCloserClause } from './movedClaims.ts';
import { hasGroup, hasStemIn, type Term } from './terms.ts';

const UNIT_CONVERSIONS: Record<string, [factor: number, baseUnit: string]> = {
  year: [12, 'month'],
  quarter: [3, 'month'],
  week: [7, 'day'],
  hour: [60, 'minute'],
  tonne: [1000, 'kilogram'],
};

/** Returns true for `four schools` from `four school classes`. The English plural marks what is counted. */
function countsOtherNoun(figure: Figure, source: Figure, sourceVerbs: Term[]): boolean {
  const [head, sourceHead] = [figure, source].map(({ countedTerms }) =>
    countedTerms.findLast(({ text }) => /[^s]s$/i.test(text)),
  );
  if (!head || !sourceHead) return false;
  return !supportsAnyTerm([sourceHead, ...sourceVerbs], [head]) && !supportsAnyTerm([head], [sourceHead]);
}

/** Returns true for `8 teams` and `8 ekip`, and false for `8 üyeli ekip`. */
function countsTeams({ countedTerms }: Figure): boolean {
  return /\bteams\b|(?<!l[iu] )\b(eki[pb]|takim)\w*$/.test(foldText(countedTerms.map(({ text }) => text).join(' ')));
}

/** A lone `one` or `bir` is not parsed as a quantity, and still supports the digit. */
function restatesOne({ value, countedTerms }: Figure, { sentence }: EvidenceClause): boolean {
  const followsOne = ({ start }: Term): boolean =>
    /\b(one|bir)\s+$/i.test(sentence.text.slice(Math.max(0, start - 6), start));
  return (
    value === 1 && countedTerms.some((term) => hasConceptOf(collectConcepts(sentence.terms.filter(followsOne)), term))
  );
}

function supportsAnyTerm(sourceTerms: Term[], terms: Term[]): boolean {
  const concepts = collectConcepts(sourceTerms);
  return terms.some((term) => hasConceptOf(concepts, term) || term.stems.some((stem) => concepts.has(stem)));
}

function countsSameThing(figure: Figure, source: Figure, sourceVerbs: Term[]): boolean {
  if (figure.countedTerms.length === 0 || source.countedTerms.length === 0) return true;
  if (countsOtherNoun(figure, source, sourceVerbs) || (countsTeams(figure) && !countsTeams(source))) return false;
  return (
    supportsAnyTerm(source.countedTerms, figure.countedTerms) ||
    supportsAnyTerm(figure.countedTerms, source.countedTerms)
  );
}

function formatAmount({ value, unit }: Figure): string {
  const [factor, baseUnit] = UNIT_CONVERSIONS[unit] ?? [1, unit];
  return `${value * factor} ${baseUnit}`;
}

function statesSameFigure(figure: Figure, source: Figure, { terms }: Clause): boolean {
  if (formatAmount(figure) !== formatAmount(source)) return false;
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

function isSupported(figure: Figure, clause: Clause, sentence: Sentence, evidence: Evidence): boolean {
  const topicTerms = selectTopicTerms(clause);
  return evidence.clauses.some(
    (source) =>
      (restatesOne(figure, source) || source.figures.some((other) => statesSameFigure(figure, other, source))) &&
      !dropsDuration(figure, clause, source, sentence) &&
      !hasCloserClause(topicTerms, source, evidence.clauses),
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
