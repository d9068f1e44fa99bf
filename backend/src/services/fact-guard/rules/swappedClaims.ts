import type { Alignment } from '../alignment/alignSentence.ts';
import type { Word } from '../alignment/words.ts';
import { hasGroup } from '../terms.ts';

const CLAUSE_SEPARATOR_PATTERN = /[;,]|\b(and|ve|yaninda)\b/;

function getClauseStart(word: Word): Word {
  return word.previous && !CLAUSE_SEPARATOR_PATTERN.test(word.separator) ? getClauseStart(word.previous) : word;
}

/**
 * Finds a level, a degree or a role whose clause exchanged words with another clause that states something:
 * `Psychology BA, History minor` from `BA in History, with a minor in Psychology`.
 */
export function findSwappedClaims({ pairs }: Alignment): Word[] {
  const links = pairs
    .filter(({ word }) => !word.term?.isNeutral)
    .map(({ source, word }) => ({ source, word, from: getClauseStart(source), to: getClauseStart(word) }));
  const isLinked = (from: Word, to: Word): boolean => links.some((link) => link.from === from && link.to === to);
  return links
    .filter(
      ({ source: { term } }) =>
        term && hasGroup(term, 'level', 'credential', 'limitation', 'support', 'leadership', 'pending'),
    )
    .filter((claim) =>
      links.some(
        ({ from, to }) =>
          from !== claim.from && to !== claim.to && isLinked(claim.from, to) && isLinked(from, claim.to),
      ),
    )
    .map(({ word }) => word);
}
