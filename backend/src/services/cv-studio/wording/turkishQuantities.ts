import { toLowerCase } from '@kerteriz/shared/text';
import { getLowVowel, GRAMMATICAL_CASES, inflectNoun, inflectPossessive } from '@kerteriz/shared/turkish';
import memoize from 'lodash/memoize.js';
import { TURKISH } from './lexicon.ts';
import { prependPhrase } from './turkishAdverbials.ts';
import { buildPossessive, isBeforeConjunction, isGenitive, normalizeWord, NOUNS } from './turkishObjects.ts';
import { isCommonWord, isFirstPersonVerb, isProperName } from './turkishVocabulary.ts';

/** Endings that close an adverbial, so that a noun phrase starts after them. */
const ADVERBIAL_END_PATTERN =
  /(?:[ıiuü]n|l[ae]r|['’]n?)(?:[ae]|[dt][ae]n?)$|[yr]l[ae]$|[ae]r[ae]k$|^(?:ile|için|göre)$/;

/** Returns the nominative and the cases of `noun`, then those of its possessive. The nouns come from content files. */
const listForms = memoize((noun: string): string[] => {
  const possessive = buildPossessive(noun);
  return [
    noun,
    ...GRAMMATICAL_CASES.map((grammaticalCase) => inflectNoun(noun, grammaticalCase)),
    possessive,
    ...GRAMMATICAL_CASES.map((grammaticalCase) => inflectPossessive(possessive, grammaticalCase)),
  ];
});

function listPluralForms(noun: string): string[] {
  return listForms(`${noun}l${getLowVowel(noun)}r`);
}

function isModifier(word: string): boolean {
  if (isGenitive(word) || TURKISH.postpositions.includes(word) || /['’]/.test(word)) return false;
  return word === 've' || isCommonWord(word) || isProperName(word);
}

/** Puts `quantifier` before the noun phrase whose head is at `headIndex`. Returns null when its start is uncertain. */
function insertBeforePhrase(words: string[], headIndex: number, quantifier: string): string | null {
  const startIndex = words.slice(0, headIndex).findLastIndex((word) => !isModifier(word)) + 1;
  const modifiers = words.slice(startIndex, headIndex);
  // In "stok takibi ve bayi ziyaretleri" the first conjunct is another duty.
  const hasOtherDuty = modifiers.some(
    (word, index) => index > 0 && isBeforeConjunction(modifiers, index) && /[ıiuü],?$/.test(word),
  );
  if (
    hasOtherDuty ||
    modifiers[0] === 've' ||
    isBeforeConjunction(words, headIndex) ||
    /(^| )ve$|,$/.test(modifiers.join(' '))
  )
    return null;
  if (startIndex === 0) return prependPhrase(words.join(' '), quantifier);
  const previousWord = words[startIndex - 1] ?? '';
  const isPhraseStart =
    ADVERBIAL_END_PATTERN.test(previousWord) || (previousWord.endsWith(',') && isFirstPersonVerb(previousWord));
  return isPhraseStart ? words.toSpliced(startIndex, 0, quantifier).join(' ') : null;
}

/** Returns the singular that a number needs in place of the plural of `noun` at `index`. */
function findSingular(words: string[], index: number, noun: string, isRate: boolean): string | undefined {
  const word = normalizeWord(words[index]);
  const modifier = words[index - 1] ?? '';
  const possessive = buildPossessive(noun);
  const pluralForms = listPluralForms(noun);
  const singular = listForms(noun)[pluralForms.indexOf(word)];
  // A rate makes the object before the verb indefinite: "ayda 40 fatura kestim".
  const isIndefinite = isRate && index === words.length - 2;
  if (singular === inflectPossessive(possessive, 'accusative')) return isIndefinite ? possessive : singular;
  if (pluralForms.indexOf(word) === pluralForms.lastIndexOf(word)) return singular;

  // "Ziyaretleri" is a possessive after a noun and an accusative after an adjective.
  if (!isModifier(modifier) || TURKISH.adjectives.includes(normalizeWord(modifier)))
    return isIndefinite ? noun : singular;
  return NOUNS.includes(normalizeWord(modifier)) || isProperName(modifier) ? possessive : undefined;
}

/** `Sipariş aldım` becomes `Ayda {value} sipariş aldım`. */
function insertRate(words: string[], quantifier: string, noun: string): string | null {
  const possessive = buildPossessive(noun);
  const forms = [noun, possessive, inflectPossessive(possessive, 'accusative')];
  const index = words.findIndex(
    (word, wordIndex) => forms.includes(normalizeWord(word)) && isFirstPersonVerb(words[wordIndex + 1]),
  );
  if (index < 0) return null;
  return insertBeforePhrase(
    words.with(index, normalizeWord(words[index]) === noun ? noun : possessive),
    index,
    quantifier,
  );
}

/** `Bayi ziyaretlerini yaptım` becomes `Haftada {value} bayi ziyareti yaptım`. */
function insertCount(words: string[], quantifier: string, noun: string): string | null {
  const isRate = !quantifier.startsWith('{');
  const index = words.findIndex((word) => listPluralForms(noun).includes(normalizeWord(word)));
  if (index < 0) return isRate ? insertRate(words, quantifier, noun) : null;
  const singular = findSingular(words, index, noun, isRate);
  if (!singular || isBeforeConjunction(words, index)) return null;
  return insertBeforePhrase(words.with(index, singular), index, quantifier);
}

/** `Satış ekibini yönettim` becomes `{value} kişilik satış ekibini yönettim`. */
function insertMeasure(words: string[], quantifier: string, noun: string): string | null {
  const firstPersonForm = `${buildPossessive(noun).replace(/s.$/, '')}m`;
  const headForms = [...listForms(noun).slice(1), ...listForms(firstPersonForm)];
  const index = words.findIndex((word) => headForms.includes(normalizeWord(word)));
  if (index !== 0) return index < 0 ? null : insertBeforePhrase(words, index, quantifier);
  return insertBeforePhrase(words.with(0, toLowerCase(words[0] ?? '', 'tr')), 0, quantifier);
}

export function insertQuantity(sentence: string, phrase: string, synonyms: string[]): string | null {
  const [, quantifier, adjective = '', noun] =
    /^([^%]*\{value\}(?: kişilik| aylık| tutarında)?) (yeni )?(\p{L}+)$/u.exec(phrase) ?? [];
  const words = sentence.split(' ');
  if (!quantifier || !noun || !isFirstPersonVerb(words.at(-1))) return null;
  if (adjective && !toLowerCase(sentence, 'tr').startsWith(adjective + noun)) return null;
  return quantifier.startsWith('{value} ')
    ? insertMeasure(words, quantifier.replace(/tutarında$/, 'tutarındaki'), noun)
    : ([noun, ...synonyms].map((countedNoun) => insertCount(words, quantifier, countedNoun)).find(Boolean) ?? null);
}
