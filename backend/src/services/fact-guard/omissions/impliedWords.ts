import memoize from 'lodash/memoize.js';
import { findKeywords } from '../../keywords/index.ts';
import { listLongFormTerms } from '../acronyms.ts';
import type { Word } from '../alignment/words.ts';
import { isRespelling } from '../compounds.ts';
import { listTermKeys, restatesAny, sharesStems, supportsTerm } from '../concepts.ts';
import type { Evidence } from '../evidence.ts';
import { createInvertedIndex } from '../invertedIndex.ts';
import type { Sentence } from '../sentences.ts';
import { containsOffset } from '../spans.ts';
import { hasGroup, isPhrase, isSupportingRoleTerm, type Term } from '../terms.ts';

const MEMBERSHIP_PATTERN = /\b(part|member|yer|parcasi)\b/;

/** Returns true when `term` is a part of `phrase` that says less: `tests` of `unit tests`. */
function isTruncation(term: Term, phrase: Term): boolean {
  return sharesStems(phrase, term) && !supportsTerm(term, phrase);
}

/** Returns the `sourceWords` that `rewrite` states through a phrase, a figure or another spelling. */
export function selectImpliedWords(sourceWords: Word[], rewrite: Evidence): Word[] {
  if (sourceWords.length === 0) return [];
  const terms = rewrite.sentences.flatMap((sentence) => [...sentence.terms, ...sentence.unitTerms]);
  const supportingRoleTerms = terms.filter(isSupportingRoleTerm);
  const findRelatedTerms = createInvertedIndex(terms, listTermKeys);
  const getLongFormTerms = memoize((sentence: Sentence) => listLongFormTerms(sentence, rewrite));
  const getKeywords = memoize(({ text }: Sentence) => findKeywords(text));

  return sourceWords.filter(({ term, sentence, start }) => {
    if (!term) return false;
    const isNew = (other: Term): boolean =>
      !sentence.terms.some((source) => sharesStems(source, other) && sharesStems(other, source));
    const isParaphrase = (other: Term): boolean =>
      (isPhrase(term) || isPhrase(other)) && restatesAny([term], [other]) && !isTruncation(other, term) && isNew(other);
    const hasDirection = hasGroup(term, 'increase', 'decrease');
    return (
      findRelatedTerms(listTermKeys(term)).some(isParaphrase) ||
      (hasGroup(term, 'support') &&
        supportingRoleTerms.some((other) => MEMBERSHIP_PATTERN.test(term.key) || isNew(other))) ||
      (hasDirection && term.providedClasses.some((termClass) => rewrite.concepts.has(termClass))) ||
      isRespelling(sentence, term, rewrite) ||
      getLongFormTerms(sentence).includes(term) ||
      getKeywords(sentence).some(
        (match) => containsOffset(match, start) && rewrite.getKeywordIds().has(match.keyword.id),
      )
    );
  });
}
