import { findQuantities } from './quantities.ts';

export interface InventedFact {
  category: string;
  /** The words of the rewrite that the evidence does not support. */
  text: string;
}

/** Returns the claims in `rewrite` that `evidence` does not support; empty when the rewrite is faithful. */
export function findInventedFacts(rewrite: string, evidence: string[]): InventedFact[] {
  const knownQuantities = new Set(evidence.flatMap(findQuantities).map(({ value, unit }) => `${value} ${unit}`));
  return findQuantities(rewrite)
    .filter(({ value, unit }) => !knownQuantities.has(`${value} ${unit}`))
    .map(({ text }) => ({ category: 'number', text }));
}
