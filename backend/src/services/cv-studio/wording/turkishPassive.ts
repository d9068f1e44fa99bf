import { conjugateFirstPerson, getHighVowel, inflectPossessive } from '@kerteriz/shared/turkish';
import { TURKISH } from './lexicon.ts';
import { createTermMatcher } from './sentences.ts';
import {
  findPhraseStart,
  isAdverbial,
  isBeforeConjunction,
  isGenitive,
  normalizeWord,
  NOUNS,
} from './turkishObjects.ts';
import { convertPassiveConverbs, matchPassiveVerb, type VerbMatch } from './turkishVerbs.ts';

const TENSE_SUFFIX = '(?:d[ıiuü]|m[ıiuü]şt[ıiuü]r|m[ae]kt[ae]d[ıi]r|[ıiuü]yor)';
const TENSE_SUFFIX_PATTERN = new RegExp(`${TENSE_SUFFIX}$`);
const CLAUSE_SEPARATOR_PATTERN = new RegExp(`(?<=[ln]${TENSE_SUFFIX})(, | ve )`);
/** A verb that the rule does not convert. */
const BLOCKING_WORD_PATTERN = /[;:]|(m[ıiuü]ş|kt[ae]|[dt][ıiuü][mk]),$|^\p{Ll}{2,30}[dt][ıiuü]ğ[ıiuü]$/u;
const POSSESSIVE_PATTERN = /^\p{Ll}+(?<![lcç])[ıiuü]$/u;
const LIGHT_VERBS = ['al', 'sağla', 'ver', 'yap'];

function convertToAccusative(word: string): string {
  return word.replace(/^[^,]+/, (noun) =>
    /l[ae]r$/.test(noun) ? noun + getHighVowel(noun) : inflectPossessive(noun, 'accusative'),
  );
}

function isPlural(word: string): boolean {
  return /\p{Ll}l[ae]r[ıi]?,?$/u.test(word) && !/^dolar/.test(word);
}

/** An indefinite object has no case suffix: `tasarruf sağladım`, `bir sistem kurdum`. */
function isIndefinite({ words, verb }: VerbMatch): boolean {
  const subject = words.at(-1) ?? '';
  if (words.slice(findPhraseStart(words)).some(isGenitive) || isPlural(subject)) return false;
  const isBareNoun = [...NOUNS, ...TURKISH.bareObjects].includes(normalizeWord(subject));
  return isBareNoun || (POSSESSIVE_PATTERN.test(subject) && (LIGHT_VERBS.includes(verb) || words.includes('bir')));
}

/** Turns the nominative subject of a clause into an object. Returns null when the subject is uncertain. */
function convertSubject({ words, verb }: VerbMatch): string[] | null {
  const opensAdverbial = (word: string, nextWord?: string): boolean =>
    nextWord === 'ederek' || (nextWord === 'ile' && /^\p{Lu}/u.test(word));
  const index = words.findLastIndex(
    (word, wordIndex) => !isAdverbial(word) && !opensAdverbial(word, words[wordIndex + 1]),
  );
  if (index === words.length - 1 && isIndefinite({ words, verb })) return words;

  const subject = words[index] ?? '';
  const isPossessive = index > 0 && POSSESSIVE_PATTERN.test(subject) && !NOUNS.includes(subject);
  if (!isPlural(subject) && !isPossessive) return null;
  const startIndex = findPhraseStart(words.slice(0, index));
  return words.map((word, wordIndex) => {
    const isConjunct = wordIndex >= startIndex && wordIndex < index && isBeforeConjunction(words, wordIndex);
    return wordIndex === index || (isConjunct && isPlural(word)) ? convertToAccusative(word) : word;
  });
}

/** Matches a passive clause whose agent is the user. In `Yılın çalışanı seçildi` it is someone else. */
function matchOwnAction(clause: string): VerbMatch | null {
  const match = matchPassiveVerb(clause.split(' '), TENSE_SUFFIX_PATTERN);
  if (!match || TURKISH.thirdPartyVerbs.includes(match.verb)) return null;
  return TURKISH.thirdPartyTerms.some(createTermMatcher(clause)) ? null : match;
}

function convertClause(clause: string, isFirst: boolean): string | null {
  const match = matchOwnAction(clause);
  const words = match && convertPassiveConverbs(match.words);
  if (!match || !words || words.some((word) => BLOCKING_WORD_PATTERN.test(word))) return null;
  const objectWords = !isFirst && words.every(isAdverbial) ? words : convertSubject({ ...match, words });
  // A plural that stays in the nominative may be the real subject: "Maliyetler analiz edilerek rapor hazırlandı".
  const hasOtherSubject = words
    .slice(0, -1)
    .some(
      (word, index) =>
        isPlural(word) &&
        word === objectWords?.[index] &&
        !/^(ile|için|kapsamında|üzerinden?)$/.test(words[index + 1] ?? ''),
    );
  if (!objectWords || hasOtherSubject) return null;
  return [
    ...objectWords,
    conjugateFirstPerson(match.verb, /(kt[ae]d[ıi]r|yor)$/.test(clause) ? 'present' : 'past'),
  ].join(' ');
}

/** Turns `Raporlar hazırlandı ve yönetime sunuldu` into `Raporları hazırladım ve yönetime sundum`, or returns null. */
export function rewritePassive(sentence: string): string | null {
  if (!TENSE_SUFFIX_PATTERN.test(sentence)) return null;
  const parts = sentence.split(CLAUSE_SEPARATOR_PATTERN);
  const convertedParts = parts.map((part, index) => (index % 2 === 1 ? part : convertClause(part, index === 0)));
  return convertedParts.includes(null) ? null : convertedParts.join('');
}

/** Returns the passive verb that ends `sentence`. */
export function findPassiveVerb(sentence: string): string | undefined {
  if (!TENSE_SUFFIX_PATTERN.test(sentence)) return undefined;
  const words = sentence.split(' ');
  const match = matchOwnAction(sentence);
  return match && !/(yorum|[dt][ıiuü]m)([,;]| ve)/.test(sentence)
    ? words.slice(match.words.length).join(' ')
    : undefined;
}
