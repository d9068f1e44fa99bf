import type { Language } from '@kerteriz/shared/locale';
import { foldText } from '@kerteriz/shared/text';
import {
  findPhraseEntry,
  findWordEntry,
  isDictionaryForm,
  type LexiconEntry,
  type TermClass,
  type TermGroup,
} from './lexicon.ts';
import { WORD_LISTS } from './wordLists.ts';
import { listStems } from './stems.ts';
import { normalizeTokens } from './tokenNormalization.ts';
import { getFullKey, joinKeys, type Token } from './tokens.ts';

/** A content word, or a phrase that the lexicon lists. `stems` holds the possible stems of all its words. */
export interface Term extends Omit<LexiconEntry, 'baseStem'> {
  text: string;
  /** The folded words, with the last one's apostrophe suffix: `power bi'da`. */
  key: string;
  /** The folded text since the previous content word: function words, numbers and punctuation. */
  separator: string;
  start: number;
  end: number;
  stemsByWord: string[][];
  /** A finite verb, or a Turkish converb. */
  isVerb: boolean;
  /** True when the lexicon lists the term as written, so its ending is not a suffix: `fatura`, `kalite`. */
  isDictionaryForm: boolean;
}

const MIN_UNLISTED_STEM_LENGTH = 4;
const MAX_SEPARATOR_LENGTH = 2;
const FINITE_VERB_PATTERN =
  /..(ed|d[iu][mk]|[iu]yor|yor(um|uz)|m[ae]kt[ae]yim|m[iu]st[iu]r|[ae]r[ae]k)$|.[cfhkpst]t[iu]m$/;
/** Nouns have these endings too: `kodu`, `analisti`, `takip`. */
const AMBIGUOUS_VERB_PATTERN = /..(d[iu]|[iu]p)$|.[cfhkpst]t[iu]$/;
const PLURAL_PATTERN = /[^aisu']s$|..l[ae]r([aeiu]|d[ae]|l[ae]|$)/;
const AGENT_SUFFIX_PATTERN = /(?<=.{4})([eo]rs?|c[iu](l[ae]r\w*|s[iu]\w*|y[iu]m)?)$/;

export function isFunctionWord(key: string): boolean {
  return WORD_LISTS.functionWords.has(key) || WORD_LISTS.conjunctions.has(key) || key === '+';
}

function isTitleEntry(entry: LexiconEntry | undefined): boolean {
  return entry?.providedClasses.some(({ group }) => group === 'title') ?? false;
}

/** An occupation supports its activity, and not the reverse: `welder` supports `welding`. */
function listActivityStems(key: string, entry: LexiconEntry | undefined): string[] {
  const activity = !entry || isTitleEntry(entry) ? key.replace(AGENT_SUFFIX_PATTERN, '') : key;
  return activity === key ? [] : listStems(activity).slice(0, 1);
}

function isFiniteVerb({ key }: Token, entry: LexiconEntry | undefined, language: Language): boolean {
  if (WORD_LISTS.nonVerbs.has(key) || isTitleEntry(entry)) return false;
  const canBeTurkishVerb = language === 'tr' && (!entry || entry.stems.some((stem) => stem.endsWith('-')));
  return (
    WORD_LISTS.irregularVerbs.has(key) ||
    FINITE_VERB_PATTERN.test(key) ||
    (canBeTurkishVerb && AMBIGUOUS_VERB_PATTERN.test(key))
  );
}

/** Returns false for a Turkish verb of manner, such as `yazarak`, which adds no action of its own. */
export function isMainVerb({ isVerb, key }: Term): boolean {
  return isVerb && !/[ae]r[ae]k$/.test(key);
}

export function isPhrase({ stemsByWord }: Term): boolean {
  return stemsByWord.length > 1;
}

export function isPlural({ key, isDictionaryForm, isVerb }: Term): boolean {
  return !isVerb && !isDictionaryForm && PLURAL_PATTERN.test(key);
}

/** Returns true for the last word of a Turkish noun phrase, such as `hattının` or `merkezinde`. */
export function hasCaseEnding(term: Term | undefined): boolean {
  return term?.isDictionaryForm === false && /[aeiu]n([aeiu]|[iu]n|d[ae]n?)$/.test(term.key);
}

export function hasGroup(term: Term, ...groups: TermGroup[]): boolean {
  return term.providedClasses.some(({ group }) => groups.includes(group));
}

/** Returns true when a term of one of `groups` can support `term`. */
export function acceptsGroup(term: Term, ...groups: TermGroup[]): boolean {
  return term.acceptedClasses.some(({ group }) => groups.includes(group));
}

export function hasStemIn(stems: Set<string>, term: Pick<Term, 'stems'>): boolean {
  return term.stems.some((stem) => stems.has(stem));
}

/** Returns the key without its apostrophe suffix. */
export function getBaseKey({ key }: Term): string {
  return key.replace(/'.*/, '');
}

export function isAdjacent(first: Term, second: Term): boolean {
  return second.start >= first.end && second.start - first.end <= MAX_SEPARATOR_LENGTH;
}

/** Returns true for a term that shares the credit, such as `helped` or `together`. */
export function isSupportingRoleTerm(term: Term): boolean {
  return acceptsGroup(term, 'support');
}

export function isChangeTerm(term: Term): boolean {
  return acceptsGroup(term, 'increase', 'decrease');
}

/** A short stem that the lexicon did not choose is usually a coincidence: `hat` in `hata`, `tea` in `team`. */
function removeShortStems(stems: string[], entry: LexiconEntry | undefined): string[] {
  const minLength = entry?.stems.length === 1 ? MIN_UNLISTED_STEM_LENGTH : MIN_UNLISTED_STEM_LENGTH - 1;
  return stems.filter(
    (stem, index) => index === 0 || stem.length >= minLength || stem === entry?.baseStem || entry?.stems.includes(stem),
  );
}

/** A function word has one stem. So has a country, whose `-ya` is no dative: `Almanya'da`. */
function listTokenStems({ key, suffix }: Token): string[] {
  return isFunctionWord(key) || (key.endsWith('ya') && suffix) ? listStems(key).slice(0, 1) : listStems(key);
}

/** A phrase also supports the synonyms of its words: `quality control` supports `check`. */
function listProvidedClasses(entry: LexiconEntry | undefined, stemsByWord: string[][]): TermClass[] {
  const classes = entry?.providedClasses ?? [];
  if (stemsByWord.length === 1) return classes;
  const wordClasses = stemsByWord.flatMap((stems) => findWordEntry(stems)?.providedClasses ?? []);
  return [...classes, ...wordClasses.filter(({ group }) => group === 'synonym' || group === 'staff')];
}

/** Returns the terms that `textTokens`, a subset of the tokens of `text`, contain. */
export function findTerms(text: string, textTokens: Token[], language: Language): Term[] {
  const tokens = normalizeTokens(text, textTokens, language);
  const stemsByToken = tokens.map(listTokenStems);
  const terms: Term[] = [];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) continue;
    // A phrase does not span a number: `a 3.05 grade`.
    const nextStart = tokens[index + 1]?.start ?? 0;
    const precedesNumber = nextStart - token.end > 1 && /\w/.test(text.slice(token.end, nextStart));
    const entry =
      (precedesNumber ? undefined : findPhraseEntry(stemsByToken, index)) ?? findWordEntry(stemsByToken[index]);
    if (!entry && isFunctionWord(token.key)) continue;

    nextIndex = index + (entry?.stems.length ?? 1);
    const words = tokens.slice(index, nextIndex);
    const stemsByWord = stemsByToken.slice(index, nextIndex).map((stems) => removeShortStems(stems, entry));
    const lastWord = words.at(-1) ?? token;
    const key = joinKeys(words);
    terms.push({
      text: text.slice(token.start, lastWord.end),
      key: getFullKey({ key, suffix: lastWord.suffix }),
      separator: foldText(text.slice(terms.findLast((term) => !isFunctionWord(term.key))?.end, token.start)),
      start: token.start,
      end: lastWord.end,
      stemsByWord,
      stems: listActivityStems(key, entry).concat(...stemsByWord),
      // `led by` names someone else's action.
      isVerb:
        lastWord.key !== 'by' &&
        isFiniteVerb(entry?.stems.at(-1)?.endsWith('-') || language === 'tr' ? lastWord : token, entry, language),
      isDictionaryForm: !lastWord.suffix && isDictionaryForm(key),
      isNeutral: Boolean(entry?.isNeutral) || isFunctionWord(key),
      isGeneral: Boolean(entry?.isGeneral),
      providedClasses: listProvidedClasses(entry, stemsByWord),
      acceptedClasses: entry?.acceptedClasses ?? [],
    });
  }
  return terms;
}
