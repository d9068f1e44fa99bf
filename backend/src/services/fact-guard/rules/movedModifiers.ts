import takeWhile from 'lodash/takeWhile.js';
import { restatesAny } from '../concepts.ts';
import { findMentions, type Evidence } from '../evidence.ts';
import type { InventedFact } from '../inventedFact.ts';
import type { Sentence } from '../sentences.ts';
import { hasCaseEnding, hasGroup, type Term } from '../terms.ts';

function isGuardedModifier(term: Term): boolean {
  if (term.stemsByWord.length > 1 || term.isNeutral) return false;
  return hasGroup(term, 'scope') ? term.isDictionaryForm : hasGroup(term, 'credential') && /(ed|li)$/.test(term.key);
}

function listModifiedNouns(modifier: Term, { terms }: Sentence): Term[] {
  const phrase = takeWhile(
    terms.slice(terms.indexOf(modifier) + 1),
    (term, index, nouns) => /^([ -]| bir )$/.test(term.separator) && !term.isVerb && !hasCaseEnding(nouns[index - 1]),
  );
  return phrase.filter((term) => !term.isNeutral);
}

/** Finds a scope or a credential on another noun: `international shipments` from `an international company`. */
export function findMovedModifiers(sentence: Sentence, evidence: Evidence): InventedFact[] {
  return sentence.terms.filter(isGuardedModifier).flatMap((modifier) => {
    const nouns = listModifiedNouns(modifier, sentence);
    const mentions = nouns.length > 0 ? findMentions(modifier, evidence) : [];
    const isMoved =
      mentions.length > 0 &&
      mentions.every((source) => {
        const sourceNouns = isGuardedModifier(source.term) ? listModifiedNouns(source.term, source.sentence) : [];
        return sourceNouns.length > 0 && !restatesAny(sourceNouns, nouns);
      });
    return isMoved ? { category: 'scope', text: modifier.text } : [];
  });
}
