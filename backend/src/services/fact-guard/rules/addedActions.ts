import { isResultVerb } from '../actions/action.ts';
import { getAgent } from '../alignment/agents.ts';
import type { Alignment, WordPair } from '../alignment/alignSentence.ts';
import { getPhraseSeparator, type Word } from '../alignment/words.ts';
import { WORD_LISTS } from '../wordLists.ts';
import { hasGroup, hasStemIn, isSupportingRoleTerm } from '../terms.ts';

const TURKISH_COPULA_PATTERN = /[iu]y[iu]m$|yd[iu]m$|^ett/;

/** Returns true for a finite verb that says the user did some work. */
function isOwnAction(word: Word | undefined): boolean {
  if (!word?.term || isSupportingRoleTerm(word.term) || hasStemIn(WORD_LISTS.usageVerbs, word)) return false;
  const isFinite =
    word.sentence.language === 'tr' ? word.isVerb && !TURKISH_COPULA_PATTERN.test(word.key) : word.term.isVerb;
  return isFinite && getAgent(word) === 'user';
}

/** Returns true for `verified the report` from `prepared the report for verification`. */
function claimsOccasion({ source, word }: WordPair): boolean {
  const { term, sentence, inflection, phrase, key, next } = source;
  if (!term || !word.term || word.term.isNeutral || isResultVerb(word.term) || !isOwnAction(word)) return false;
  // In `imzaya sundum`, someone else signs.
  if (inflection === 'dative' && next?.term === term && /^(sun|gonder|ilet)/.test(next.key))
    return word.term.stemsByWord.length === 1;
  const isVerbForm =
    term.isVerb || /gerund|participle|converb/i.test(inflection) || /m[ae](s[iu]|y[aei]|k|d[ae]|$)/.test(key);
  const isRole = /\bas$/.test(getPhraseSeparator(source)) || phrase.at(-1)?.next?.separator.startsWith('olarak');
  if (
    isVerbForm ||
    isRole ||
    source.previous?.key === 'order' ||
    hasGroup(term, 'title', 'limitation', 'pending', 'credential')
  )
    return false;
  return sentence.actions.some(
    ({ verb, contextTerms }) => verb?.isVerb && !hasStemIn(WORD_LISTS.usageVerbs, verb) && contextTerms.includes(term),
  );
}

function isPossibility({ separator, key, sentence }: Word): boolean {
  return sentence.language === 'tr'
    ? /..([ae]c[ae][kg]|[ae]bil)/.test(key)
    : /\b(will|would|could|may|might)\b/.test(separator);
}

/** Returns true for `added` from `will add`, and `getiren` from `getirecek`. */
function claimsPossibility({ source, word }: WordPair, words: Word[]): boolean {
  const isVerbForm =
    word.term?.isVerb === true || /participle/i.test(word.inflection) || /[dt][iu]g[iu](m|n[iu])$/.test(word.key);
  return isVerbForm && isPossibility(source) && source.inflection !== 'firstPerson' && !words.some(isPossibility);
}

/** Returns the actions with no source when the rewrite already restates every verb of the source. */
function listExtraActions({ sourceWords, newWords, counterparts }: Alignment): Word[] {
  const verbs = sourceWords.filter(
    ({ isVerb, term, sentence }) => isVerb && (term?.isVerb || sentence.language === 'tr'),
  );
  const isRestated = (verb: Word): boolean =>
    isOwnAction(verb) ? isOwnAction(counterparts.get(verb)) : counterparts.get(verb)?.isVerb === true;
  if (!verbs.some((verb) => getAgent(verb) === 'user') || !verbs.every(isRestated)) return [];
  return newWords.filter(isOwnAction);
}

/** Finds an action that the source lacks, or names only as an occasion or a possibility. */
export function findAddedActions(alignment: Alignment): Word[] {
  return alignment.pairs
    .filter((pair) => claimsOccasion(pair) || claimsPossibility(pair, alignment.words))
    .map(({ word }) => word)
    .concat(listExtraActions(alignment));
}
