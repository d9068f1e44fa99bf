import { conjugateFirstPerson, endsWithVowel, getHighVowel, getLowVowel, type Tense } from '@kerteriz/shared/turkish';
import { TURKISH } from './lexicon.ts';
import { convertSubjectToObject, isBeforeConjunction, isGenitive, normalizeWord } from './turkishObjects.ts';

interface Clause {
  /** The words before the verb. */
  words: string[];
  verb: string;
  /** What joins the clause to the next one. */
  separator: string;
}

export const VERBS_BY_PASSIVE_STEM = new Map(TURKISH.verbs.map((verb) => [buildPassiveStem(verb), verb]));
const VERBS_BY_VERBAL_NOUN = new Map(
  [...VERBS_BY_PASSIVE_STEM].map(([stem, verb]) => [stem + (getLowVowel(stem) === 'a' ? 'ması' : 'mesi'), verb]),
);

function buildPassiveStem(verb: string): string {
  if (endsWithVowel(verb)) return `${verb}n`;
  return verb.replace(/( |kayd)et$/, '$1ed') + getHighVowel(verb) + (verb.endsWith('l') ? 'n' : 'l');
}

function omitAdverbs(words: string[]): string[] {
  return words.filter((word) => word !== 'olarak' && !TURKISH.adverbs.includes(word));
}

/** Reads `words` as a clause that ends in a verbal noun, or in an action noun that has an object. */
function readClause(words: string[], canShareObject: boolean): Omit<Clause, 'separator'> | null {
  for (const wordCount of [2, 1]) {
    const verb = VERBS_BY_VERBAL_NOUN.get(normalizeWord(words.slice(-wordCount).join(' ')));
    if (verb) return { words: words.slice(0, -wordCount), verb };
  }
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

/** Turns `raporların hazırlanması ve takibi` into `raporları hazırladım ve takip ettim`, or returns null. */
export function conjugateClauses(phrase: string, tense: Tense): string | null {
  const clauses = splitClauses(phrase.split(' '));
  if (!clauses?.[0]?.words.length || hasAmbiguousSharedObject(clauses)) return null;

  let sentence = '';
  for (const clause of clauses) {
    const words = convertSubjectToObject(clause.words);
    if (!words) return null;
    sentence += [...words, conjugateFirstPerson(clause.verb, tense)].join(' ');
    if (clause !== clauses.at(-1)) sentence += clause.separator;
  }
  // A passive converb cannot modify an active verb.
  const hasPassiveConverb = /([ıiuü]l|(?<!kul)l[ae]n|[ıiuü]n)[ae]r[ae]k/.test(sentence.replaceAll('kullanılarak', ''));
  return hasPassiveConverb ? null : sentence.replaceAll('kullanılarak', 'kullanarak');
}
