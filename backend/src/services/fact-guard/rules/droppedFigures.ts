import { subtractAmounts } from '../amounts.ts';
import { hasStemsOf, restatesAny } from '../concepts.ts';
import type { EvidenceClause } from '../evidence.ts';
import type { Figure } from '../figures.ts';
import { selectTopicTerms, type Clause, type Sentence } from '../sentences.ts';
import { getConnector } from '../spans.ts';
import type { Term } from '../terms.ts';
import { countsSameThing } from './countedNouns.ts';
import { isDroppedFigure, type FigureMention } from './figureMentions.ts';

/** Returns true when `sentence` keeps only one half of `Q4 2021`, `90-120` or `5 minutes 20 seconds`. */
export function isTruncatedFigure({ figure, sentence: { text, figures } }: FigureMention, sentence: Sentence): boolean {
  if (figure.unit === 'calendarYear')
    return figure.countedTerms.length > 0 && !restatesAny(figure.countedTerms, sentence.terms);
  const index = figures.indexOf(figure);
  return [figures[index - 1], figures[index + 1]].some(
    (other) =>
      other !== undefined &&
      isDroppedFigure(other, sentence) &&
      !Number.isNaN(subtractAmounts(other, figure)) &&
      /^[-– ]$/.test(getConnector(text, figure, other)),
  );
}

/** Returns true when stating `figure` for `other` would overstate a claim or change its date. */
function isOverstatedBy(other: Figure, figure: Figure): boolean {
  if (/^(from|to|by)$/.test(other.role ?? '')) return false;
  if (other.unit === 'calendarYear') return figure.unit === 'calendarYear';
  return other.unit === 'count' ? other.value < figure.value : subtractAmounts(other, figure) < 0;
}

/** Returns true when a figure takes the subject of a dropped one: `signed 30 clients` from `called 30 clients and signed 6`. */
export function replacesDroppedFigure({ figure, sentence }: FigureMention, source: EvidenceClause): boolean {
  const isReplaced = (other: Figure, clause: Clause): boolean => {
    if (!isOverstatedBy(other, figure) || !isDroppedFigure(other, sentence)) return false;
    const isSameClause = clause.terms === source.terms;
    const nouns = other.unit === 'calendarYear' ? [] : other.countedTerms;
    // A count of something else is replaced only when its noun is dropped too: `3 patients in a 24-bed unit`.
    if (nouns.length > 0 && (other.unit !== figure.unit || !countsSameThing(figure, other, [])))
      return isSameClause && figure.unit === 'count' && !restatesAny(nouns, sentence.terms);
    const end = clause.figures.find(({ start }) => start > other.start)?.start ?? Infinity;
    const isSubject = (term: Term): boolean =>
      isSameClause ? term.start > other.start && term.start < end : !hasStemsOf(source.concepts, term);
    return restatesAny(selectTopicTerms(clause).filter(isSubject), sentence.terms);
  };
  return source.sentence.clauses.some((clause) => clause.figures.some((other) => isReplaced(other, clause)));
}
