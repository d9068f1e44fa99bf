import { hasSameAmount } from '../amounts.ts';
import { hasClassOf, restatesAny } from '../concepts.ts';
import type { Evidence, EvidenceClause } from '../evidence.ts';
import type { Figure } from '../figures.ts';
import { isDuration } from '../figureWording.ts';
import type { InventedFact } from '../inventedFact.ts';
import { WORD_LISTS } from '../wordLists.ts';
import { getClauseText, selectTopicTerms, type Clause, type Sentence } from '../sentences.ts';
import { hasGroup, hasStemIn, isChangeTerm, isMainVerb, isPhrase, type Term } from '../terms.ts';
import { hasCloserClause } from './closerClauses.ts';
import { countsSameThing } from './countedNouns.ts';
import { isTruncatedFigure, replacesDroppedFigure } from './droppedFigures.ts';
import type { FigureMention } from './figureMentions.ts';
import { isMovedFigure } from './movedFigures.ts';
import { listWidenedClauses } from './widenedClauses.ts';

function selectVerbs({ terms }: Clause): Term[] {
  return terms.filter((term) => term.isVerb);
}

/** A lone `one` or `bir` is not parsed as a quantity, and still supports the digit. */
function restatesOne({ value, unit }: Figure, { sentence }: EvidenceClause): boolean {
  return value === 1 && unit === 'count' && /\b(one|bir(i|ini)?)\b/i.test(sentence.text);
}

/** A count with no noun of its own can be a rank, a repetition, or a duration whose unit the sentence states once. */
function hasImpliedUnit({ figure, sentence }: FigureMention, source: Figure, verbs: Term[]): boolean {
  const isBare = ({ unit, countedTerms }: Figure): boolean =>
    /^(count|ordinal|multiple)$/.test(unit) && countedTerms.every((term) => restatesAny(verbs, [term]));
  if (figure.value !== source.value || ![figure.unit, source.unit].includes('count') || !isBare(figure)) return false;
  const durationUnits = new Set(sentence.figures.map(({ unit }) => unit).filter(isDuration));
  return isBare(source) || (durationUnits.size === 1 && durationUnits.has(source.unit));
}

function keepsBound(figure: Figure, source: Figure): boolean {
  // `up to 28%` and `to 28%` state the same end of a rise.
  if (figure.role === 'to' && source.role === 'to' && [figure.bound, source.bound].sort().join() === 'exact,upper')
    return true;
  if (figure.bound === 'lower') return (source.bound ?? 'lower') === 'lower';
  if (figure.bound === 'approximate' && source.bound === 'near') return true;
  const isCapped = ({ bound }: Figure): boolean => bound === 'upper' || bound === 'near';
  return isCapped(figure) === isCapped(source);
}

function keepsRole(figure: Figure, source: Figure, { terms, figures }: Clause): boolean {
  if (figure.role === source.role) return true;
  if ((figure.role && source.role) || [figure.role, source.role].includes('before')) return false;
  // Alone beside a verb of change, a figure is the size of the change: `cut turnover 48%`.
  const statesChange = terms.some((term) => isChangeTerm(term) || hasStemIn(WORD_LISTS.resultVerbs, term));
  const isAlone = figures.every((other) => other === figure || other.unit !== figure.unit);
  return !(statesChange && isAlone && (source.role === 'from' || source.role === 'to'));
}

/** Returns true for `halved complaints` from `halved the response time to complaints`. */
function dropsDuration({ unit }: Figure, clause: Clause, source: Clause, sentence: Sentence): boolean {
  const statesDuration = ({ terms }: Clause): boolean =>
    terms.some((term) => hasStemIn(WORD_LISTS.durationWords, term));
  const statesDecrease = clause.terms.some((term) => hasGroup(term, 'decrease'));
  return unit === 'percent' && statesDecrease && statesDuration(source) && !statesDuration(sentence);
}

/** Returns true when `figure` of `source` also belongs to `other`, a clause of the same sentence. */
function extendsToClause({ unit, start, countedTerms }: Figure, source: Clause, other: Clause): boolean {
  if (other.figures.some((figure) => figure.unit === unit)) return false;
  // A year that opens a sentence dates all of it.
  if (unit === 'calendarYear' && start <= 'In '.length) return true;
  const [verb, otherVerb] = [source, other].map((clause) => selectVerbs(clause).at(-1));
  // The object or the date stands before a verb of manner: `süreyi, önbellek ekleyerek %20 kısalttım`.
  if (
    otherVerb &&
    !isMainVerb(otherVerb) &&
    (unit === 'calendarYear' || selectTopicTerms(source).every((term) => term.isVerb))
  )
    return true;
  if (countedTerms.length > 0) return !verb || !otherVerb;
  // `İktisat (Lisans), 2021`, `4 years in sales and HR`
  return (unit === 'calendarYear' || isDuration(unit)) && !otherVerb;
}

/** Returns true for a figure that the lexicon lists as a phrase: `üç aylık` for `çeyreklik`. */
function isSupportedPhrase({ start, end }: Figure, { unitTerms }: Sentence, { concepts }: Evidence): boolean {
  return unitTerms.some(
    (term) => term.start === start && term.end === end && isPhrase(term) && hasClassOf(concepts, term),
  );
}

function isSupportedFigure(figure: Figure, clause: Clause, sentence: Sentence, evidence: Evidence): boolean {
  if (isSupportedPhrase(figure, sentence, evidence)) return true;
  const mention = { figure, sentence };
  // `participation` in `82% participation` is a subject and not a role.
  const topicTerms = [
    ...selectTopicTerms(clause),
    ...clause.terms.filter((term) => !term.isVerb && hasGroup(term, 'support', 'limitation')),
  ];
  const restatesFigure = (sourceFigure: Figure, source: EvidenceClause): boolean => {
    const sourceMention = { figure: sourceFigure, sentence: source.sentence };
    const sourceVerbs = selectVerbs(source);
    return (
      (hasSameAmount(figure, sourceFigure) ||
        hasImpliedUnit(mention, sourceFigure, [...sourceVerbs, ...selectVerbs(clause)])) &&
      keepsBound(figure, sourceFigure) &&
      keepsRole(figure, sourceFigure, clause) &&
      countsSameThing(figure, sourceFigure, sourceVerbs) &&
      !isTruncatedFigure(sourceMention, sentence) &&
      !isMovedFigure(mention, sourceMention)
    );
  };
  const sources = figure.value === 1 ? evidence.clauses : evidence.findFigureClauses(figure);
  return sources.some(
    (source) =>
      (restatesOne(figure, source) || source.figures.some((other) => restatesFigure(other, source))) &&
      !dropsDuration(figure, clause, source, sentence) &&
      !replacesDroppedFigure(mention, source) &&
      !hasCloserClause(
        topicTerms,
        source,
        evidence,
        (other) => other.sentence !== source.sentence || !extendsToClause(figure, source, other),
      ),
  );
}

/** Finds each number that the evidence lacks or states with another unit, bound, role or subject, and each dropped part. */
export function findUnsupportedFigures(sentence: Sentence, evidence: Evidence): InventedFact[] {
  const widenedClauses = listWidenedClauses(sentence, evidence);
  return sentence.clauses.flatMap((clause): InventedFact[] => {
    const figures = clause.figures.filter((figure) => !isSupportedFigure(figure, clause, sentence, evidence));
    if (figures.length === 0 && widenedClauses.includes(clause))
      return [{ category: 'number', text: getClauseText(clause, sentence) }];
    return figures.map(({ unit, text }) => ({ category: unit === 'calendarYear' ? 'date' : 'number', text }));
  });
}
