import { WORD_LISTS } from '../wordLists.ts';
import type { Sentence } from '../sentences.ts';
import { getContextWindow } from '../spans.ts';
import { getBaseKey, isFunctionWord, type Term } from '../terms.ts';

const CONTEXT_LENGTH = 12;

// These patterns match the folded text around a term, with `#` in its position.
const EMPLOYER_POSITION_PATTERN = /\bat #(\s*([.,;]|$)| (as|in|for|and|with|by)\b)/;
const NAME_POSITION_PATTERN = /\b(for|using|via) #([.,;]|$)|^# icin\b|# (bunyesi|sirketi|firmasi|adina|holding)/;

/** Returns true for a common word that is used as a name: `at target`, `hedef'te`. A plural or an acronym is not one. */
export function isUsedAsName(sentence: Sentence, term: Term): boolean {
  if (
    isFunctionWord(term.key) ||
    WORD_LISTS.locationWords.has(term.key) ||
    /[^s]s$/.test(term.key) ||
    /^\p{Lu}{2,4}['’]\p{Ll}/u.test(term.text)
  )
    return false;
  return (
    /'[dt][ae]$/.test(term.key) || EMPLOYER_POSITION_PATTERN.test(getContextWindow(sentence.text, term, CONTEXT_LENGTH))
  );
}

function isInNamePosition(sentence: Sentence, term: Term): boolean {
  const isCapitalized = /\p{Ll} \p{Lu}\p{Ll}/u.test(sentence.text.slice(Math.max(0, term.start - 2), term.start + 2));
  const hasCaseSuffix = /'(?!s$)/.test(term.key);
  return (
    isCapitalized || hasCaseSuffix || NAME_POSITION_PATTERN.test(getContextWindow(sentence.text, term, CONTEXT_LENGTH))
  );
}

function isHomograph(term: Term): boolean {
  return WORD_LISTS.nameHomographs.has(getBaseKey(term));
}

/** Returns true for `Teams` in `using Teams`, which `team` in the evidence does not support. */
export function isHomographName(sentence: Sentence, term: Term): boolean {
  return isHomograph(term) && isInNamePosition(sentence, term);
}

/** Returns true where even a neutral word can be a name: `using word.`, `aktif bünyesinde`, or a capital in mid-sentence. */
export function canBeName(sentence: Sentence, term: Term): boolean {
  return isHomograph(term) || isInNamePosition(sentence, term);
}
