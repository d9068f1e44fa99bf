import type { Alignment, WordPair } from '../alignment/alignSentence.ts';
import { hasCase, type Word } from '../alignment/words.ts';

/** Consecutive words that the rewrite keeps together. */
interface Run {
  first: WordPair;
  last: WordPair;
}

const LIST_SEPARATOR_PATTERN = /^([,;]|(, )?(and|or|ve|veya)|ile|[/&+])$/;

function listRuns({ pairs }: Alignment): Run[] {
  const runs: Run[] = [];
  for (const pair of pairs) {
    const run = runs.at(-1);
    if (run && run.last.word === pair.word.previous && run.last.source === pair.source.previous) run.last = pair;
    else runs.push({ first: pair, last: pair });
  }
  return runs;
}

/** Returns true when `word` follows what `source` follows. */
function hasSameLeftContext(word: Word, source: Word, { counterparts }: Alignment): boolean {
  const hasSameNeighbour = word.previous ? counterparts.get(source.previous) === word.previous : !source.previous;
  return hasSameNeighbour && word.separator === source.separator;
}

/** Returns true when `word` precedes what `source` precedes, with the same Turkish case ending. */
function hasSameRightContext(word: Word, source: Word, { counterparts }: Alignment): boolean {
  const hasSameNeighbour = word.next ? counterparts.get(source.next) === word.next : !source.next;
  const hasSameCase =
    word.sentence.language === 'en' || word.inflection === source.inflection || (!hasCase(word) && !hasCase(source));
  return hasSameNeighbour && hasSameCase && word.next?.separator === source.next?.separator;
}

/** `left` precedes `right` in the source. */
function areSwapped(left: Run, right: Run, alignment: Alignment): boolean {
  const separators = [left.last.source.next?.separator ?? '', right.first.source.separator];
  // List items, whole clauses and the modifiers of one noun can stand in any order.
  if (separators.every((separator) => LIST_SEPARATOR_PATTERN.test(separator))) return false;
  if (left.last.source.phrase === right.first.source.phrase) return false;
  return (
    hasSameRightContext(right.last.word, left.last.source, alignment) &&
    hasSameLeftContext(left.first.word, right.first.source, alignment) &&
    (hasSameLeftContext(right.first.word, left.first.source, alignment) ||
      hasSameRightContext(left.last.word, right.last.source, alignment))
  );
}

/** Finds words that exchanged their positions: `fluent German, basic English` from `fluent English, basic German`. */
export function findSwappedWords(alignment: Alignment): Word[] {
  const runs = listRuns(alignment);
  return runs
    .filter((right, index) =>
      runs
        .slice(index + 1)
        .some((left) => left.first.source.start < right.first.source.start && areSwapped(left, right, alignment)),
    )
    .map(({ first }) => first.word);
}
