import { z } from 'zod';
import { loadContent } from '../../loadContent.ts';
import { findKeywords } from '../keywords/index.ts';
import { alignWords, sharesStem } from './alignment/alignWords.ts';
import { getWordText, listWords, type Word } from './alignment/words.ts';
import { parseSentences } from './clauses.ts';
import { isInLongFormOf, isRespelling } from './compounds.ts';
import { parseEvidence, restatesAny, sharesStems, type Evidence } from './evidence.ts';
import { stemSetSchema } from './lexicon.ts';
import { hasGroup, hasStemIn } from './terms.ts';

const { fillers, classifiers, strongVerbs } = loadContent(
  'fact-guard/omissions.yaml',
  z.object({ fillers: stemSetSchema, classifiers: stemSetSchema, strongVerbs: stemSetSchema }),
);

function isFiller(word: Word): boolean {
  const { term, phrase, inflection } = word;
  const isVerbForm = word.isVerb || term?.isVerb === true || /gerund|participle/i.test(inflection);
  return (
    term?.isNeutral === true ||
    hasStemIn(fillers, word) ||
    (isVerbForm && hasStemIn(strongVerbs, word)) ||
    (phrase[0] !== word && hasStemIn(classifiers, word))
  );
}

/** Returns true for a word with no counterpart that the rewrite states through a phrase, a figure or another spelling. */
function isImplied({ term, sentence, start }: Word, rewrite: Evidence): boolean {
  if (!term) return false;
  const newTerms = rewrite.sentences
    .flatMap((other) => [...other.terms, ...other.unitTerms])
    .filter((other) => !sentence.terms.some((source) => sharesStems(source, other) && sharesStems(other, source)));
  const isPhrase = term.stemsByWord.length > 1;
  const hasDirection = hasGroup(term, 'increase', 'decrease');
  return (
    restatesAny([term], isPhrase ? newTerms : newTerms.filter(({ stemsByWord }) => stemsByWord.length > 1)) ||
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
export function findOmittedFacts(rewrite: string, original: string): string[] {
  const parsedRewrite = parseEvidence([rewrite]);
  const words = parsedRewrite.sentences.flatMap(listWords);
  const sourceWords = parseSentences(original).flatMap(listWords);
  const counterparts = alignWords(sourceWords, words);
  return sourceWords
    .filter((source) => !counterparts.has(source) && !words.some((word) => sharesStem(source, word)))
    .filter((source) => !isFiller(source) && !isImplied(source, parsedRewrite))
    .map(getWordText);
}
