import { hasSameAmount } from '../amounts.ts';
import type { Figure } from '../figures.ts';
import type { Sentence } from '../sentences.ts';

export interface FigureMention {
  figure: Figure;
  sentence: Sentence;
}

function isEqualFigure(first: Figure, second: Figure): boolean {
  return first.value === second.value || (first.unit !== second.unit && hasSameAmount(first, second));
}

/** Returns the figures of `sentence` that have the value or the amount of `figure`. */
export function listEqualFigures(figure: Figure, { figures }: Sentence): Figure[] {
  return figures.filter((other) => isEqualFigure(other, figure));
}

export function isDroppedFigure(figure: Figure, { figures }: Sentence): boolean {
  return !figures.some((other) => isEqualFigure(other, figure));
}
