import uniqBy from 'lodash/uniqBy.js';
import { parseSentences } from './clauses.ts';
import { parseEvidence, type InventedFact } from './evidence.ts';
import { findAddedItems } from './rules/addedItems.ts';
import { findAddedPlurals } from './rules/addedPlurals.ts';
import { findDroppedQualifiers } from './rules/droppedQualifiers.ts';
import { findDroppedRestrictions } from './rules/droppedRestrictions.ts';
import { findMovedClaims } from './rules/movedClaims.ts';
import { findMovedLevels } from './rules/movedLevels.ts';
import { findMovedModifiers } from './rules/movedModifiers.ts';
import { findSwappedRelations } from './rules/swappedRelations.ts';
import { findUnsupportedActions } from './rules/unsupportedActions.ts';
import { findUnsupportedFigures } from './rules/unsupportedFigures.ts';
import { findUnsupportedTerms } from './rules/unsupportedTerms.ts';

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
