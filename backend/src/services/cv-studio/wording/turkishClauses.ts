import { conjugateFirstPerson, type Tense } from '@kerteriz/shared/turkish';
import { TURKISH } from './lexicon.ts';
import { convertSubjectToObject, isBeforeConjunction, isGenitive, normalizeWord } from './turkishObjects.ts';
import { convertPassiveConverbs, matchPassiveVerb, type VerbMatch } from './turkishVerbs.ts';

interface Clause extends VerbMatch {
  /** What joins the clause to the next one. */
  separator: string;
}

function omitAdverbs(words: string[]): string[] {
  return words.filter((word) => word !== 'olarak' && !TURKISH.adverbs.includes(word));
}

/** Reads `words` as a clause that ends in a verbal noun, or in an action noun that has an object. */
function readClause(words: string[], canShareObject: boolean): VerbMatch | null {
  const match = matchPassiveVerb(words, /m[ae]s[ıi]$/);
  if (match) return match;
  const verb = TURKISH.actionNouns.get(normalizeWord(words.at(-1)));
  if (!verb) return null;
  const subject = omitAdverbs(words.slice(0, -1));
  const hasObject = subject.length === 0 ? canShareObject : isGenitive(subject.at(-1));
  return hasObject ? { words: words.slice(0, -1), verb } : null;
}

function splitClauses(words: string[]): Clause[] | null {
  const clauses: Clause[] = [];
  let startIndex = 0;
  for (const [index, word] of words.entries()) {
    const isLastWord = index === words.length - 1;
    if (!isLastWord && !isBeforeConjunction(words, index)) continue;

    const clause = readClause(words.slice(startIndex, index + 1), clauses.length > 0);
    if (!clause && (isLastWord || /m[ae]s[ıi],?$/.test(word))) return null;
    if (!clause) continue;
    const isBeforeAnd = words[index + 1] === 've';
    clauses.push({ ...clause, separator: isBeforeAnd ? ' ve ' : ', ' });
    startIndex = index + (isBeforeAnd ? 2 : 1);
  }
  return clauses;
}

/** In `modelin başarısının izlenmesi ve eğitilmesi`, the second verb may take either genitive. */
function hasAmbiguousSharedObject(clauses: Clause[]): boolean {
  return clauses.some(({ words }, index) => {
    const previousWords = clauses[index - 1]?.words ?? [];
    const genitives = previousWords.filter(
      (word, wordIndex) => isGenitive(word) && !isBeforeConjunction(previousWords, wordIndex),
    );
    return genitives.length > 1 && !words.some(isGenitive);
  });
}

/** In `müşterilerin aranarak siparişlerin alınması`, the converb has a subject of its own, which stays a genitive. */
function hasUnconvertedSubject(phrase: string, sentence: string): boolean {
  const words = sentence.split(' ');
  const converbIndex = words.findLastIndex((word) => /[ae]r[ae]k$/.test(word) && !phrase.includes(` ${word}`));
  return converbIndex > 0 && words.slice(0, converbIndex).some(isGenitive);
}

/** Turns `raporların hazırlanması ve takibi` into `raporları hazırladım ve takip ettim`, or returns null. */
export function conjugateClauses(phrase: string, tense: Tense): string | null {
  const activeWords = convertPassiveConverbs(phrase.split(' '));
  const clauses = activeWords && splitClauses(activeWords);
  if (!clauses?.[0]?.words.length || hasAmbiguousSharedObject(clauses)) return null;

  let sentence = '';
  for (const clause of clauses) {
    const words = convertSubjectToObject(clause.words);
    if (!words) return null;
    sentence += [...words, conjugateFirstPerson(clause.verb, tense)].join(' ');
    if (clause !== clauses.at(-1)) sentence += clause.separator;
  }
  return hasUnconvertedSubject(phrase, sentence) ? null : sentence;
}
