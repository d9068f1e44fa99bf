import type { Alignment, WordPair } from '../alignment/alignSentence.ts';
import { isHead, type Word } from '../alignment/words.ts';
import { hasGroup } from '../terms.ts';

const TURKISH_PLURAL_PATTERN = /l[ae]r(i|d[ae]|$)/;
/** The possessive and the case ending of a definite compound: `şube-si-ni`. */
const DEFINITE_ENDING_PATTERN = /[iu]n([iu]|d[ae])$/;

/** Returns true for a noun that `bir`, a name or a size makes one thing: `Bornova şubesini`, `1.500 katılımcılı kongrede`. */
function namesOneThing(word: Word): boolean {
  const { previous, sentence, key, start } = word;
  if (/\bbir $/i.test(sentence.text.slice(0, start))) return true;
  const followsName =
    previous?.previous !== undefined &&
    !previous.key.includes("'") &&
    !word.separator &&
    /^\p{Lu}\p{Ll}/u.test(sentence.text.slice(previous.start));
  const hasSize = [previous, previous?.previous].some(
    (modifier) => modifier?.previous?.figure && /l[iu]$/.test(modifier.key),
  );
  return DEFINITE_ENDING_PATTERN.test(key) && (followsName || hasSize);
}

function becomesPlural({ source, word }: WordPair): boolean {
  return (
    word.sentence.language === 'tr' &&
    TURKISH_PLURAL_PATTERN.test(word.key) &&
    !TURKISH_PLURAL_PATTERN.test(source.key) &&
    namesOneThing(source) &&
    // `haftalık bir bülten` is many newsletters.
    !source.sentence.terms.some((term) => hasGroup(term, 'frequency'))
  );
}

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

/** Finds one thing that became many, and a frequency that moved to a figure. */
export function findChangedQuantifiers(alignment: Alignment): Word[] {
  return alignment.pairs
    .filter((pair) => becomesPlural(pair) || movesFrequency(pair, alignment))
    .map(({ word }) => word);
}
