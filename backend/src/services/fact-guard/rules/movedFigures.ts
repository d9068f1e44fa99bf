import { subtractAmounts } from '../amounts.ts';
import { restatesAny, sharesStems } from '../concepts.ts';
import { getConnector } from '../spans.ts';
import { hasGroup, type Term } from '../terms.ts';
import { isDroppedFigure, listEqualFigures, type FigureMention } from './figureMentions.ts';

/** What stands on one side of a figure. `term` is undefined beside another figure and at the end of a sentence. */
interface Neighbour {
  term: Term | undefined;
  /** The function words and punctuation in between. */
  connector: string;
}

function getNeighbour({ figure, sentence }: FigureMention, side: 'before' | 'after'): Neighbour {
  const span = sentence.spans[sentence.spans.indexOf(figure) + (side === 'before' ? -1 : 1)];
  if (!span) return { term: undefined, connector: '.' };
  return { term: 'key' in span ? span : undefined, connector: getConnector(sentence.text, span, figure).trim() };
}

function hasSameTerm({ term }: Neighbour, other: Neighbour): boolean {
  return term && other.term ? sharesStems(term, other.term) : term === other.term;
}

function hasSameNeighbour(first: FigureMention, second: FigureMention, side: 'before' | 'after'): boolean {
  const [neighbour, other] = [getNeighbour(first, side), getNeighbour(second, side)];
  return neighbour.connector === other.connector && hasSameTerm(neighbour, other);
}

/** Returns true for `600 documents` from `documents under UCP 600`. */
function countsWithIdentifier(mention: FigureMention, source: FigureMention): boolean {
  const { unit, bound, role, countedTerms } = source.figure;
  if (
    unit !== 'count' ||
    bound !== 'exact' ||
    role ||
    !/^\d+$/.test(source.figure.text) ||
    countedTerms.length > 0 ||
    mention.figure.countedTerms.length === 0
  )
    return false;
  const { term: name, connector } = getNeighbour(source, 'before');
  if (
    !name ||
    connector !== '' ||
    name.isVerb ||
    name.isNeutral ||
    name.key.endsWith('ing') ||
    hasGroup(name, 'frequency')
  )
    return false;
  return !hasSameNeighbour(mention, source, 'before') && !restatesAny([name], mention.figure.countedTerms);
}

/** Returns true for `five years of Go` from `five years of Java and six months of Go`. */
function takesNounOf(other: FigureMention, mention: FigureMention, source: FigureMention): boolean {
  const isDropped = isDroppedFigure(other.figure, mention.sentence);
  const isSmaller = subtractAmounts(other.figure, source.figure) < 0;
  return (['before', 'after'] as const).some((side) => {
    const neighbour = getNeighbour(mention, side);
    const { term, connector } = neighbour;
    if (!term || term.isVerb || /[^a-z ]|^(and|ve)\b/.test(connector) || !hasSameNeighbour(mention, other, side))
      return false;
    if (hasSameTerm(neighbour, getNeighbour(source, side)) || restatesAny(source.figure.countedTerms, [term]))
      return false;
    return connector === '' ? isSmaller && (isDropped || side === 'after') : isSmaller || isDropped;
  });
}

function hasSamePosition(first: FigureMention, second: FigureMention): boolean {
  return hasSameNeighbour(first, second, 'before') && hasSameNeighbour(first, second, 'after');
}

function isSwappedWith(other: FigureMention, mention: FigureMention, source: FigureMention): boolean {
  const { sentence } = mention;
  return (
    hasSamePosition(mention, other) &&
    listEqualFigures(other.figure, sentence).some((figure) => hasSamePosition({ figure, sentence }, source))
  );
}

/** Returns true when the rewrite repeats the `source` figure, counts with it, or puts it in the position of another. */
export function isMovedFigure(mention: FigureMention, source: FigureMention): boolean {
  const { figure, sentence } = mention;
  const sourceFigures = listEqualFigures(figure, source.sentence);
  if (figure.unit !== 'calendarYear' && listEqualFigures(figure, sentence).length > sourceFigures.length) return true;
  if (hasSamePosition(mention, source)) return false;
  return (
    countsWithIdentifier(mention, source) ||
    source.sentence.figures
      .filter((other) => !sourceFigures.includes(other))
      .map((other) => ({ figure: other, sentence: source.sentence }))
      .some((other) => isSwappedWith(other, mention, source) || takesNounOf(other, mention, source))
  );
}
