import takeWhile from 'lodash/takeWhile.js';
import { restatesAny } from '../concepts.ts';
import type { Evidence } from '../evidence.ts';
import type { InventedFact } from '../inventedFact.ts';
import { matchesEveryMention, type Mention } from '../mentions.ts';
import type { Sentence } from '../sentences.ts';
import { hasCaseEnding, hasGroup, isPhrase, type Term } from '../terms.ts';

function isGuardedModifier(term: Term): boolean {
  if (isPhrase(term) || term.isNeutral) return false;
  return hasGroup(term, 'scope') ? term.isDictionaryForm : hasGroup(term, 'credential') && /(ed|li)$/.test(term.key);
}

function listModifiedNouns(modifier: Term, { terms }: Sentence): Term[] {
  const phrase = takeWhile(
    terms.slice(terms.indexOf(modifier) + 1),
    (term, index, nouns) => /^([ -]| bir )$/.test(term.separator) && !term.isVerb && !hasCaseEnding(nouns[index - 1]),
  );
  return phrase.filter((term) => !term.isNeutral);
}

function modifiesOtherNoun({ term, sentence }: Mention, nouns: Term[]): boolean {
  const sourceNouns = isGuardedModifier(term) ? listModifiedNouns(term, sentence) : [];
  return sourceNouns.length > 0 && !restatesAny(sourceNouns, nouns);
}

/** Finds a scope or a credential on another noun: `international shipments` from `an international company`. */
export function findMovedModifiers(sentence: Sentence, evidence: Evidence): InventedFact[] {
  return sentence.terms
    .filter(isGuardedModifier)
    .filter((modifier) => {
      const nouns = listModifiedNouns(modifier, sentence);
      return nouns.length > 0 && matchesEveryMention(modifier, evidence, (source) => modifiesOtherNoun(source, nouns));
    })
    .map(({ text }) => ({ category: 'scope', text }));
}
