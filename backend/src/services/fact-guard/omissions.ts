import { foldText } from '@kerteriz/shared/text';
import { z } from 'zod';
import { loadContent } from '../../loadContent.ts';
import { findKeywords } from '../keywords/index.ts';
import { getAgent } from './alignment/agents.ts';
import { alignWords, sharesStem, type Counterparts } from './alignment/alignWords.ts';
import { getWordText, listWords, type Word } from './alignment/words.ts';
import { isInLongFormOf, isRespelling } from './compounds.ts';
import { restatesAny, sharesStems } from './concepts.ts';
import type { Evidence } from './evidence.ts';
import { stemSetSchema } from './lexicon.ts';
import { hasGroup, hasStemIn, isSupportingRoleTerm } from './terms.ts';

const { fillers, classifiers, settingNouns, measureNouns, strongVerbs, linkingVerbs } = loadContent(
  'fact-guard/omissions.yaml',
  z.object({
    fillers: stemSetSchema,
    classifiers: stemSetSchema,
    settingNouns: stemSetSchema,
    measureNouns: stemSetSchema,
    strongVerbs: stemSetSchema,
    linkingVerbs: stemSetSchema,
  }),
);

const ONE_OF_MANY_PATTERN =
  /(?<=(?:[,;]|\b(?:and|with|ve)) )(?:one(?= (?:of (?:them|which|whom)|was|in|\w+ed)\b)|biri(?:n[ei]|nde)?\b)/g;
const SINGULAR_PATTERN = /\b(one|1|single|tek|bir(i\w*)?)\b/g;

function isFillerNoun(word: Word): boolean {
  const { term, phrase, next, sentence } = word;
  if (next?.figure && next.separator.startsWith('of') && hasStemIn(measureNouns, word)) return true;
  const isSetting = sentence.actions.some(({ contextTerms, meansTerms }) =>
    [...contextTerms, ...meansTerms].some((other) => other === term),
  );
  return phrase[0] !== word && (hasStemIn(classifiers, word) || (isSetting && hasStemIn(settingNouns, word)));
}

function isFillerVerb(word: Word, counterparts: Counterparts): boolean {
  const { term, inflection, separator, previous, next, sentence } = word;
  const isVerbForm = word.isVerb || term?.isVerb === true || /gerund|participle|verbalNoun|converb/i.test(inflection);
  // The lexicon lists `çalışan` as a noun.
  const isRelative =
    /\b(that|which)$/.test(separator) || (/[ae]n$/.test(word.key) && previous?.inflection === 'locative');
  const object = sentence.language === 'en' ? next : previous;
  const isLink = getAgent(word) !== 'user' || counterparts.get(object)?.isVerb === true;
  if (hasStemIn(linkingVerbs, word)) return isLink && (isVerbForm || isRelative);
  return isVerbForm && hasStemIn(strongVerbs, word);
}

function isFiller(word: Word, counterparts: Counterparts): boolean {
  return (
    word.term?.isNeutral === true || hasStemIn(fillers, word) || isFillerNoun(word) || isFillerVerb(word, counterparts)
  );
}

/** Returns each `one` and `biri` that `rewrite` leaves out. They are function words, so they have no counterpart. */
function findOmittedOnes(rewrite: Evidence, original: Evidence): string[] {
  const listMatches = ({ sentences }: Evidence, pattern: RegExp): string[] =>
    sentences.flatMap(({ text }) => foldText(text).match(pattern) ?? []);
  const hasFewer = listMatches(rewrite, SINGULAR_PATTERN).length < listMatches(original, SINGULAR_PATTERN).length;
  return hasFewer ? listMatches(original, ONE_OF_MANY_PATTERN) : [];
}

/** Returns true for a word with no counterpart that the rewrite states through a phrase, a figure or another spelling. */
function isImplied({ term, sentence, start }: Word, rewrite: Evidence): boolean {
  if (!term) return false;
  const terms = rewrite.sentences.flatMap((other) => [...other.terms, ...other.unitTerms]);
  const namesMembership = /\b(part|member|yer|parcasi)\b/.test(term.key);
  const newTerms = terms.filter(
    (other) => !sentence.terms.some((source) => sharesStems(source, other) && sharesStems(other, source)),
  );
  const isPhrase = term.stemsByWord.length > 1;
  const hasDirection = hasGroup(term, 'increase', 'decrease');
  return (
    restatesAny([term], isPhrase ? newTerms : newTerms.filter(({ stemsByWord }) => stemsByWord.length > 1)) ||
    (hasGroup(term, 'support') && (namesMembership ? terms : newTerms).some(isSupportingRoleTerm)) ||
    (hasDirection && term.providedClasses.some((termClass) => rewrite.concepts.has(termClass))) ||
    isRespelling(sentence, term, rewrite) ||
    rewrite.sentences.some((other) => isInLongFormOf(term, sentence, other)) ||
    findKeywords(sentence.text).some(
      (match) => start >= match.start && start < match.end && rewrite.getKeywordIds().has(match.keyword.id),
    )
  );
}

/**
 * Returns the words of `original` that `rewrite` leaves out. No rule tells a harmless omission from one that widens
 * the claim, as `the platform` does for `the refund service of the platform`, so only fillers may go.
 */
export function findOmissions(rewrite: Evidence, original: Evidence): string[] {
  const words = rewrite.sentences.flatMap(listWords);
  const sourceWords = original.sentences.flatMap(listWords);
  const counterparts = alignWords(sourceWords, words);
  return sourceWords
    .filter((source) => !counterparts.has(source) && !words.some((word) => sharesStem(source, word)))
    .filter((source) => !isFiller(source, counterparts) && !isImplied(source, rewrite))
    .map(getWordText)
    .concat(findOmittedOnes(rewrite, original));
}
