import { endsWithVowel, getHighVowel, getLowVowel } from '@kerteriz/shared/turkish';
import { TURKISH } from './lexicon.ts';
import { normalizeWord } from './turkishObjects.ts';

/** A clause as its active verb stem and the words before the verb. */
export interface VerbMatch {
  words: string[];
  verb: string;
}

const VERBS_BY_PASSIVE_STEM = new Map(TURKISH.verbs.map((verb) => [buildPassiveStem(verb), verb]));
const PASSIVE_CONVERB_PATTERN = /([ıiuü]l|(?<!kul)l[ae]n|[ıiuü]n)([ae]r[ae]k|[ıiuü]p),?$/;

function softenStem(verb: string): string {
  return verb.replace(/( |kayd)et$/, '$1ed');
}

function buildPassiveStem(verb: string): string {
  if (endsWithVowel(verb)) return `${verb}n`;
  return softenStem(verb) + getHighVowel(verb) + (verb.endsWith('l') ? 'n' : 'l');
}

/** Matches `words` when they end in a listed verb's passive stem followed by `suffixPattern`. */
export function matchPassiveVerb(words: string[], suffixPattern: RegExp): VerbMatch | null {
  if (!suffixPattern.test(normalizeWord(words.at(-1)))) return null;
  for (const wordCount of [3, 2, 1]) {
    const stem = normalizeWord(words.slice(-wordCount).join(' ')).replace(suffixPattern, '');
    const verb = VERBS_BY_PASSIVE_STEM.get(stem);
    if (verb) return { words: words.slice(0, -wordCount), verb };
  }
  return null;
}

/** Turns `analiz edilerek` and `analiz edilip` into `analiz ederek`. Returns null when such a verb is not listed. */
export function convertPassiveConverbs(words: string[]): string[] | null {
  let activeWords: string[] = [];
  for (const word of words) {
    activeWords.push(word);
    if (!/[kp],?$/i.test(word)) continue;
    const match = matchPassiveVerb(activeWords, /([ae]r[ae]k|[ıiuü]p)$/);
    if (!match && PASSIVE_CONVERB_PATTERN.test(word)) return null;
    if (!match) continue;
    const vowel = getLowVowel(match.verb);
    const converb = `${softenStem(match.verb)}${endsWithVowel(match.verb) ? 'y' : ''}${vowel}r${vowel}k`;
    activeWords = [...match.words, ...converb.split(' ')];
  }
  return activeWords;
}
