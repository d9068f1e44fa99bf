import uniqBy from 'lodash/uniqBy.js';
import { findAddedItems } from './addedItems.ts';
import { findAddedPlurals } from './addedPlurals.ts';
import { parseSentences } from './clauses.ts';
import { findDroppedQualifiers } from './droppedQualifiers.ts';
import { findDroppedRestrictions } from './droppedRestrictions.ts';
import { parseEvidence, type InventedFact } from './evidence.ts';
import { findMovedClaims } from './movedClaims.ts';
import { findMovedLevels } from './movedLevels.ts';
import { findMovedModifiers } from './movedModifiers.ts';
import { findSwappedRelations } from './swappedRelations.ts';
import { findUnsupportedActions } from './unsupportedActions.ts';
import { findUnsupportedFigures } from './unsupportedFigures.ts';
import { findUnsupportedTerms } from './unsupportedTerms.ts';

export type { InventedFact };
export type FactGuard = (rewrite: string) => InventedFact[];

const RULES = [
  findUnsupportedTerms,
  findUnsupportedFigures,
  findAddedItems,
  findAddedPlurals,
  findMovedClaims,
  findMovedLevels,
  findMovedModifiers,
  findSwappedRelations,
  findDroppedQualifiers,
  findDroppedRestrictions,
  findUnsupportedActions,
];

/** Parses `evidenceTexts` once, for checking several rewrites. */
export function createFactGuard(evidenceTexts: string[]): FactGuard {
  const evidence = parseEvidence(evidenceTexts);
  return (rewrite) =>
    uniqBy(
      parseSentences(rewrite).flatMap((sentence) => RULES.flatMap((findFacts) => findFacts(sentence, evidence))),
      'text',
    );
}

/** Returns the claims in `rewrite` that `evidence` does not support; empty when the rewrite is faithful. */
export function findInventedFacts(rewrite: string, evidence: string[]): InventedFact[] {
  return createFactGuard(evidence)(rewrite);
}
