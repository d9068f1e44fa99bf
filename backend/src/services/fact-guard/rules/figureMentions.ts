import { hasSameAmount } from '../amounts.ts';
import type { Figure } from '../figures.ts';
import type { Sentence } from '../sentences.ts';

export interface FigureMention {
  figure: Figure;
  sentence: Sentence;
}

/** Returns the figures of `sentence` that have the value or the amount of `figure`. */
export function listEqualFigures(figure: Figure, { figures }: Sentence): Figure[] {
  return figures.filter((other) => other.value === figure.value || hasSameAmount(other, figure));
}

export function isDroppedFigure(figure: Figure, sentence: Sentence): boolean {
  return listEqualFigures(figure, sentence).length === 0;
}
