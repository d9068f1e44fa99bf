import { getPhraseSeparator, isHead, type Word } from './words.ts';

/** Who did what a word names. A participle before its noun, as in `translated novels`, names nobody. */
type Agent = 'user' | 'other' | 'nobody';

const CLAUSE_START_PATTERN = /(^| )([,;:]|and|i|then|by|while|so|thereby)$/;
const FIRST_PERSON_PATTERN = /([dt][iu]m|[iu]y[iu]m)$/;
const PASSIVE_PARTICIPLE_PATTERN = /[ln]([ae]n|m[iu]s)$|^hazir$/;

function getTurkishAgent({ key, term, next, separator, inflection, sentence }: Word): Agent | undefined {
  if (inflection === 'firstPerson' || (next?.inflection === 'firstPerson' && next.key.startsWith('ett'))) return 'user';
  const isActiveParticiple = inflection === 'otherParticiple' && !/[ln]d[iu]g[iu]$/.test(key);
  if (isActiveParticiple || separator.includes('tarafindan')) return 'other';
  // A line with no first person can describe the user in the third.
  if (!sentence.terms.some((other) => FIRST_PERSON_PATTERN.test(other.key))) return undefined;
  if (PASSIVE_PARTICIPLE_PATTERN.test(key)) return 'nobody';
  return term?.isVerb && inflection !== 'passive' && /[dt][iu]$/.test(key) ? 'other' : undefined;
}

/** Returns true for `reviewed by the manager`, and false for `by me`, `by phone`, `by 20%` and `by testing`. */
function precedesAgent({ next, sentence, end }: Word): boolean {
  if (next?.separator !== 'by' || next.figure) return false;
  return (
    /^\s+by\s+(?!\s|me\b|phone|e-?mail|hand\b)/i.test(sentence.text.slice(end, next.end)) &&
    !next.phrase.some(({ isVerb, inflection }) => isVerb && inflection === 'gerund')
  );
}

/** Returns true after `my manager`, `the officer, who`, `which the IT team` and `for the owner to`. */
function followsAgent({ previous, next, separator, term, start, end, sentence }: Word): boolean {
  if (!previous || previous.isVerb) return false;
  if (separator === 'to') return getPhraseSeparator(previous) === 'for' && next?.separator !== '';
  if (!term?.isVerb || previous.inflection === 'adverb') return false;
  if (separator === '' && /^my \w+ $/i.test(sentence.text.slice(0, start))) return true;
  if (separator.endsWith('who')) return sentence.actions.some(({ verb }) => verb?.isVerb && verb.start < start);
  const isAdjective =
    next !== undefined && !/^(,|\s+(the|an?|to|it|them)\b)/i.test(sentence.text.slice(end, next.start));
  return separator === '' && /that|which/.test(getPhraseSeparator(previous)) && !isAdjective;
}

function getEnglishAgent(word: Word): Agent | undefined {
  if (precedesAgent(word) || followsAgent(word)) return 'other';
  if (!word.isVerb) return word.term?.isVerb && !isHead(word) && word.separator !== 'to' ? 'nobody' : undefined;
  return !word.phrase[0]?.previous || CLAUSE_START_PATTERN.test(getPhraseSeparator(word)) ? 'user' : undefined;
}

/** Returns undefined for a noun, and for a verb whose sentence does not tell. */
export function getAgent(word: Word): Agent | undefined {
  if (!word.term) return undefined;
  return word.sentence.language === 'tr' ? getTurkishAgent(word) : getEnglishAgent(word);
}
