import { findLexiconEntry, WORD_LISTS, type LexiconEntry, type TermClass, type TermGroup } from './lexicon.ts';
import { listStems } from './stems.ts';
import type { Token } from './tokens.ts';

/** A content word, or a phrase that the lexicon lists. `stems` holds the possible stems of all its words. */
export interface Term extends LexiconEntry {
  text: string;
  start: number;
  end: number;
  stemsByWord: string[][];
  isVerb: boolean;
  /** A Turkish verb of manner, such as `yazarak`, which adds no action of its own. */
  isMannerVerb: boolean;
}

const MAX_SEPARATOR_LENGTH = 2;
const FINITE_VERB_PATTERN = /..(ed|d[iu][mk]?|yorum|[ae]r[ae]k|[iu]p)$|.[cfhkpst]t[iu]m?$/;
const SUPERVISION_NOUN_PATTERN = /^(supervision|guidance|direction|leadership|oversight)$/;
const NEGATIVE_SUFFIX_PATTERN = /(?<=...)s[iu]z$|(?<=..m[ae])(d[iu][mk]?|y[ae]n|m[iu]s)$|(?<=..)m([iu]yor(um)?)$/;

/** Splits a negated word into its root and a negation word: `hatasız`, `kullanmadım`, `didn't`. */
function splitNegation(token: Token): Token[] {
  const negation = { ...token, key: 'not' };
  if (token.suffix === 't') return [negation];
  const root = token.key.replace(NEGATIVE_SUFFIX_PATTERN, '$2');
  return root === token.key ? [token] : [{ ...token, key: root }, negation];
}

/** Rewrites `a nurse's supervision` and `CFO-led` as `under supervision`, which gives the user no leading role. */
function normalizeSupervision(text: string, token: Token, previous: Token | undefined): Token[] {
  const isPossessed = previous?.suffix === 's' && SUPERVISION_NOUN_PATTERN.test(token.key);
  const isCompound = token.key === 'led' && text[token.start - 1] === '-' && previous && previous.key !== 'co';
  return isPossessed || isCompound ? ['under', 'supervision'].map((key) => ({ ...token, key })) : [token];
}

export function isFunctionWord(key: string): boolean {
  return WORD_LISTS.functionWords.has(key) || WORD_LISTS.conjunctions.has(key) || key === '+';
}

function isFiniteVerb({ key }: Token): boolean {
  return WORD_LISTS.irregularVerbs.has(key) || (FINITE_VERB_PATTERN.test(key) && !WORD_LISTS.nonVerbs.has(key));
}

export function hasGroup(term: Term, ...groups: TermGroup[]): boolean {
  return term.providedClasses.some(({ group }) => groups.includes(group));
}

export function hasStemIn(stems: Set<string>, term: Term): boolean {
  return term.stems.some((stem) => stems.has(stem));
}

export function isAdjacent(first: Term, second: Term): boolean {
  return second.start >= first.end && second.start - first.end <= MAX_SEPARATOR_LENGTH;
}

/** A phrase also supports the synonyms of its words: `quality control` supports `check`. */
function listProvidedClasses(entry: LexiconEntry | undefined, stemsByWord: string[][]): TermClass[] {
  const classes = entry?.providedClasses ?? [];
  if (stemsByWord.length === 1) return classes;
  const wordClasses = stemsByWord.flatMap((stems) => findLexiconEntry([stems], 0)?.providedClasses ?? []);
  return [...classes, ...wordClasses.filter(({ group }) => group === 'synonym' || group === 'staff')];
}

/** Returns the terms that `textTokens`, a subset of the tokens of `text`, contain. */
export function findTerms(text: string, textTokens: Token[]): Term[] {
  const tokens = textTokens
    .flatMap((token, index) => normalizeSupervision(text, token, textTokens[index - 1]))
    .flatMap(splitNegation);
  const stemsByToken = tokens.map(({ key }) => listStems(key).slice(0, isFunctionWord(key) ? 1 : undefined));
  const terms: Term[] = [];
  let nextIndex = 0;
  for (const [index, { key, start }] of tokens.entries()) {
    if (index < nextIndex) continue;
    const entry = findLexiconEntry(stemsByToken, index);
    if (!entry && isFunctionWord(key)) continue;

    nextIndex = index + (entry?.stems.length ?? 1);
    const words = tokens.slice(index, nextIndex);
    const stemsByWord = stemsByToken.slice(index, nextIndex);
    const end = words.at(-1)?.end ?? start;
    terms.push({
      text: text.slice(start, end),
      start,
      end,
      stemsByWord,
      stems: stemsByWord.flat(),
      // `analisti` has the ending of a past tense, and `led by` names someone else's action.
      isVerb:
        words.some(isFiniteVerb) &&
        words.at(-1)?.key !== 'by' &&
        !entry?.providedClasses.some(({ group }) => group === 'title'),
      isMannerVerb: words.some((word) => /[ae]r[ae]k$/.test(word.key)),
      isNeutral: Boolean(entry?.isNeutral) || (words.length === 1 && isFunctionWord(key)),
      isGeneral: Boolean(entry?.isGeneral),
      providedClasses: listProvidedClasses(entry, stemsByWord),
      acceptedClasses: entry?.acceptedClasses ?? [],
    });
  }
  return terms;
}
