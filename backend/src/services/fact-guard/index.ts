import uniqBy from 'lodash/uniqBy.js';
import { getWordText } from './alignment/words.ts';
import { parseEvidence, type Evidence } from './evidence.ts';
import type { InventedFact } from './inventedFact.ts';
import { findOmissions } from './omissions/findOmissions.ts';
import { findAddedActions } from './rules/addedActions.ts';
import { findAddedClaims } from './rules/addedClaims.ts';
import { findAddedItems } from './rules/addedItems.ts';
import { findAddedPlurals } from './rules/addedPlurals.ts';
import { findChangedAgents } from './rules/changedAgents.ts';
import { findChangedRoles } from './rules/changedRoles.ts';
import { findChangedVerbs } from './rules/changedVerbs.ts';
import { findDroppedQualifiers } from './rules/droppedQualifiers.ts';
import { findDroppedRestrictions } from './rules/droppedRestrictions.ts';
import { findDroppedSingulars } from './rules/droppedSingulars.ts';
import { findMisattributedResults } from './rules/misattributedResults.ts';
import { findMovedClaims } from './rules/movedClaims.ts';
import { findMovedFrequencies } from './rules/movedFrequencies.ts';
import { findMovedLevels } from './rules/movedLevels.ts';
import { findMovedModifiers } from './rules/movedModifiers.ts';
import { findSwappedClaims } from './rules/swappedClaims.ts';
import { findSwappedRelations } from './rules/swappedRelations.ts';
import { findSwappedWords } from './rules/swappedWords.ts';
import { findUnsupportedActions } from './rules/unsupportedActions.ts';
import { findUnsupportedFigures } from './rules/unsupportedFigures.ts';
import { findUnsupportedTerms } from './rules/unsupportedTerms.ts';
import { parseSentences, type Sentence } from './sentences.ts';

interface RewordingError {
  kind: 'invention' | 'omission';
  /** The unsupported words of the rewrite, or the omitted words of the original. */
  texts: string[];
}

const RULES = [
  findUnsupportedTerms,
  findUnsupportedFigures,
  findAddedItems,
  findAddedClaims,
  findMovedClaims,
  findMovedLevels,
  findMovedModifiers,
  findSwappedRelations,
  findDroppedQualifiers,
  findDroppedRestrictions,
  findDroppedSingulars,
  findUnsupportedActions,
];

const ALIGNMENT_RULES = [
  findChangedAgents,
  findChangedRoles,
  findChangedVerbs,
  findAddedPlurals,
  findMovedFrequencies,
  findMisattributedResults,
  findAddedActions,
  findSwappedWords,
  findSwappedClaims,
];

/** An alignment is reliable only between sentences with the same words, so its rules run when the others find nothing. */
function checkSentence(sentence: Sentence, evidence: Evidence): InventedFact[] {
  const facts = RULES.flatMap((findFacts) => findFacts(sentence, evidence));
  if (facts.length > 0) return facts;
  const alignment = evidence.getAlignment(sentence);
  return ALIGNMENT_RULES.flatMap((findWords) => findWords(alignment, evidence)).map((word) => ({
    category: 'claim',
    text: getWordText(word),
  }));
}

function checkSentences(sentences: Sentence[], evidence: Evidence): InventedFact[] {
  const facts = sentences.flatMap((sentence) => checkSentence(sentence, evidence));
  return uniqBy(facts, 'text');
}

/** Returns the claims in `rewrite` that `evidence` does not support. */
export function findInventedFacts(rewrite: string, evidence: string[]): InventedFact[] {
  return checkSentences(parseSentences(rewrite), parseEvidence(evidence));
}

/** Checks a language model's wording. Returns undefined when `rewrite` states every fact of `original`, and no other. */
export function findRewordingError(rewrite: string, original: string): RewordingError | undefined {
  const [parsedRewrite, evidence] = [parseEvidence([rewrite]), parseEvidence([original])];
  const inventedTexts = checkSentences(parsedRewrite.sentences, evidence).map(({ text }) => text);
  if (inventedTexts.length > 0) return { kind: 'invention', texts: inventedTexts };
  const omittedTexts = findOmissions(parsedRewrite, evidence);
  return omittedTexts.length > 0 ? { kind: 'omission', texts: omittedTexts } : undefined;
}

export function isFaithfulRewording(rewrite: string, original: string): boolean {
  return findRewordingError(rewrite, original) === undefined;
}
