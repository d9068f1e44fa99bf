import type { Language } from '@kerteriz/shared/locale';
import { foldText } from '@kerteriz/shared/text';
import { WORD_LISTS } from './wordLists.ts';
import type { Quantity } from './quantities.ts';
import { getConnector } from './spans.ts';
import { hasCaseEnding, hasGroup, hasStemIn, isFunctionWord, type Term } from './terms.ts';

const MAX_COUNTED_TERM_COUNT = 6;
/** A bound, a price or an ordinal can stand between a number and its noun: `500'e yakın dava`, `28 fifth-grade pupils`. */
const COUNT_SEPARATOR_PATTERN =
  /^[\s+-]*((plus|yakin|askin|fazla|varan|kadar|civarinda|\p{Sc}\S+) |\w{1,8}(st|nd|rd|th)-)?$/u;
const ADVERB_PATTERN = /^(more|still|each|\w+ally)$/;
/** A number that names a standard, a version or a score counts nothing. */
const LABEL_PATTERN =
  /\b(iso|iatf|iec|ohsas|fssc|[it]frs|ias|t[am]s|microsoft|dynamics|windows|java|boeing|aql|toefl|ibt|ielts|yds|gpa|a?gno|gano|ortalama(\w+|(?=:))):? #|# (sayili|no'lu)/;
const TURKISH_CASE_ENDING_PATTERN = /(y[aeiu]|l[ae]|[dt][ae]n|(d|[cfhkpst]t)[ae]|[dt][ae]ki|n[iu]n?|[iu]n[aeiu]?)$/;
/** `odalı` in `210 odalı otel` is what the number counts. */
const TURKISH_MEASURE_PATTERN = /l[iu]k?$/;
const TURKISH_NUMBER_CASE_PATTERN = /(['’]|bin|milyon)(y?[ae]|[dt][ae]n?)$/;
const TURKISH_PARTITIVE_PATTERN =
  /(['’]s?[iu]|\b(bir|uc|dord|bes|sekiz|dokuz|otuz|kirk)[iu]|(iki|alti|yedi|yirmi|elli|yari)si)(n\w*|yl[ae])?$/;

/** Returns true for a Turkish number with a possessive suffix, which is a part of a whole: `20 müşteriden 3'ü`. */
export function isTurkishPartitive({ text, unit }: Quantity, contextWindow: string): boolean {
  // The suffix in `20'yi aşkın` belongs to the bound.
  return (
    unit !== 'calendarYear' &&
    TURKISH_PARTITIVE_PATTERN.test(foldText(text)) &&
    !/# (askin|asan|asti|gec[et])/.test(contextWindow)
  );
}

export function hasTurkishCase({ key, isDictionaryForm }: Term): boolean {
  return !isDictionaryForm && TURKISH_CASE_ENDING_PATTERN.test(key);
}

export function hasEnglishPlural({ key }: Term): boolean {
  return /[^su']s\b/.test(key);
}

/** A neutral word is countable where a hyphen or an ending ties it to the number: `48,000 volumes`. */
function isCountable(term: Term): boolean {
  if (term.isVerb || hasGroup(term, 'frequency') || ADVERB_PATTERN.test(term.key)) return false;
  const isMarked = term.separator.endsWith('-') || hasEnglishPlural(term) || hasCaseEnding(term);
  return !term.isNeutral || isMarked || hasStemIn(WORD_LISTS.countableWords, term);
}

/** After the plural noun, a participle or a preposition starts another phrase: `40 clients using the app`. */
function continuesEnglishPhrase(phrase: Term[], { key }: Term, isConjoined: boolean): boolean {
  const words = key.split(' ');
  if (!phrase.some((term) => hasEnglishPlural(term) && !term.isDictionaryForm)) return !isFunctionWord(words[0] ?? '');
  return !isConjoined && !words.some((word) => /(ing|ed)$/.test(word) || isFunctionWord(word));
}

/** A case ending or a measure suffix ends the phrase. */
function continuesTurkishPhrase(phrase: Term[], { key, isVerb }: Term): boolean {
  const isLast = (term: Term): boolean =>
    hasTurkishCase(term) || (!term.isDictionaryForm && TURKISH_MEASURE_PATTERN.test(term.key));
  return !isVerb && !isFunctionWord(key) && !phrase.filter(isCountable).some(isLast);
}

/** Returns the noun phrase that follows `quantity`. */
function readNounPhrase(sentence: string, quantity: Quantity, terms: Term[], language: Language): Term[] {
  const continuesPhrase = language === 'tr' ? continuesTurkishPhrase : continuesEnglishPhrase;
  const phrase: Term[] = [];
  for (const term of terms.filter(({ start }) => start >= quantity.end).slice(0, MAX_COUNTED_TERM_COUNT)) {
    const connector = getConnector(sentence, phrase.at(-1) ?? quantity, term);
    const isConjoined = phrase.length > 0 && /^ (and|ve) $/.test(connector);
    if (!(isConjoined || COUNT_SEPARATOR_PATTERN.test(connector)) || !continuesPhrase(phrase, term, isConjoined)) break;
    phrase.push(term);
  }
  return phrase;
}

/** Returns what a plain number counts (`users` in `14 users` and `team` in `a team of 8`), or the month of a year. */
export function findCountedTerms(
  sentence: string,
  quantity: Quantity,
  terms: Term[],
  contextWindow: string,
  language: Language,
): Term[] {
  const previousTerms = terms.filter((term) => term.end <= quantity.start).slice(-1);
  if (quantity.unit === 'calendarYear')
    return previousTerms.filter((term) => quantity.start - term.end <= 2 && hasStemIn(WORD_LISTS.months, term));
  // Any other unit has a noun only as a measure: `a $40 million contract`, `5 yıllık deneyim`.
  const isMeasure = /\ban? # /.test(contextWindow) || /l[ıiuü]k$/iu.test(quantity.text);
  if ((quantity.unit !== 'count' && !isMeasure) || LABEL_PATTERN.test(contextWindow)) return [];
  if (isTurkishPartitive(quantity, contextWindow))
    return previousTerms.filter(({ key, end }) => end === quantity.start - 1 && /([iu]n|[dt][ae]n)$/.test(key));

  // A number with a case ending has a noun only after a bound: `200'e çıktı`, `200'e yakın dava`.
  const isInflected = TURKISH_NUMBER_CASE_PATTERN.test(foldText(quantity.text));
  if (isInflected && terms.some(({ start }) => start === quantity.end + 1)) return [];

  const followsNoun = /\b((?<!(instead|out|one) )of( up to)?|sayisi\w*) #/.test(contextWindow);
  return [
    ...previousTerms.filter((term) => followsNoun && !term.isNeutral),
    ...readNounPhrase(sentence, quantity, terms, language),
  ].filter(isCountable);
}
