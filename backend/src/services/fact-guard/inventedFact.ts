import { hasGroup, type Term } from './terms.ts';

export interface InventedFact {
  category: 'number' | 'date' | 'name' | 'title' | 'credential' | 'ownership' | 'scope' | 'claim';
  /** The words of the rewrite that the evidence does not support. */
  text: string;
}

export function createClaimFact(claim: Term): InventedFact {
  return { category: hasGroup(claim, 'leadership') ? 'ownership' : 'claim', text: claim.text };
}
