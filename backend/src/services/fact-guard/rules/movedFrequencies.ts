import type { Alignment, WordPair } from '../alignment/alignSentence.ts';
import { isHead, type Word } from '../alignment/words.ts';
import { hasGroup } from '../terms.ts';

/** Returns true for `40 founders weekly` from `40 founders for a weekly column`, and `aylık 45 milyon` from `aylık raporladım`. */
function movesFrequency({ source, word }: WordPair, { counterparts }: Alignment): boolean {
  if (!source.term || !hasGroup(source.term, 'frequency')) return false;
  const isEnglish = word.sentence.language === 'en';
  const sourceFigure = counterparts.get(isEnglish ? word.phrase.find(({ figure }) => figure) : word.next);
  if (!sourceFigure?.figure || sourceFigure.phrase === source.phrase) return false;
  return isEnglish
    ? isHead(word) &&
        sourceFigure.start < source.start &&
        counterparts.has(source.next) &&
        !isHead(source) &&
        /\ban? $/.test(source.sentence.text.slice(0, source.start))
    : source.next?.isVerb === true && sourceFigure.figure.unit !== 'count';
}

/** Finds a frequency that moved to a figure. */
export function findMovedFrequencies(alignment: Alignment): Word[] {
  return alignment.pairs.filter((pair) => movesFrequency(pair, alignment)).map(({ word }) => word);
}
