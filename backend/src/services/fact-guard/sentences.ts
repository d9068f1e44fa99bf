import type { Language } from '@kerteriz/shared/locale';
import { detectLanguage } from '@kerteriz/shared/text';
import once from 'lodash/once.js';
import partition from 'lodash/partition.js';
import sortedLastIndex from 'lodash/sortedLastIndex.js';
import { splitSentences } from '../cv-studio/wording/sentences.ts';
import type { Action } from './actions/action.ts';
import { parseEnglishActions } from './actions/englishActions.ts';
import { parseTurkishActions } from './actions/turkishActions.ts';
import { listWords, type Word } from './alignment/words.ts';
import { describeFigures, type Figure } from './figures.ts';
import { WORD_LISTS } from './wordLists.ts';
import { readQuantities, type Quantity } from './quantities.ts';
import { normalizeSpelling } from './spelling.ts';
import { findTerms, hasGroup, isFunctionWord, isSupportingRoleTerm, type Term } from './terms.ts';
import { splitTokens, type Token } from './tokens.ts';

export interface Clause {
  terms: Term[];
  figures: Figure[];
}

export interface Sentence extends Clause {
  text: string;
  language: Language;
  clauses: Clause[];
  actions: Action[];
  /** `terms` and `figures` in the order of the text. */
  spans: (Term | Figure)[];
  /** The words inside quantities, such as `days` in `6 days`. */
  unitTerms: Term[];
  /** Returns the units of word alignment, which are built on first use. */
  getWords: () => Word[];
}

const CLAUSE_PUNCTUATION_PATTERN = /[;|·•]|,(?!\d)|\s(?=by \p{L}{2,20}ing\b)/giu;
const TURKISH_CONVERB_PATTERN = /([ae]r[ae]k|[iu]p)$/;

function findClauseOffsets(text: string, tokens: Token[], terms: Term[]): number[] {
  return [
    ...Array.from(text.matchAll(CLAUSE_PUNCTUATION_PATTERN), ({ index }) => index),
    ...tokens.filter(({ key }) => WORD_LISTS.conjunctions.has(key)).map(({ start }) => start),
    ...terms.filter((term) => term.isVerb && TURKISH_CONVERB_PATTERN.test(term.key)).map(({ end }) => end),
  ].sort((first, second) => first - second);
}

/** Returns true for `zero` in `zero errors`, which the lexicon reads as `no`. */
function statesAbsence(text: string, { value, start, end }: Quantity): boolean {
  return (
    value === 0 && /(?<!to |from )(zero|s[ıi]f[ıi]r)[ -]\p{L}$/iu.test(text.slice(Math.max(0, start - 5), end + 2))
  );
}

function parseSentence(text: string): Sentence {
  // An English line can have more Turkish names than English marker words.
  const language = / (at|for|of|the|and) /.test(text)
    ? 'en'
    : detectLanguage(text, /[çğıöşüİ]/.test(text) ? 'tr' : 'en');
  const tokens = splitTokens(text);
  const quantities = readQuantities(text, tokens).filter((quantity) => !statesAbsence(text, quantity));
  const quantityOffsets = quantities.flatMap(({ start, end }) => [start, end]);
  const [unitTokens, wordTokens] = partition(tokens, ({ start }) => sortedLastIndex(quantityOffsets, start) % 2 === 1);
  const terms = findTerms(text, wordTokens, language);
  const figures = describeFigures(text, quantities, terms, language);

  const clauseOffsets = findClauseOffsets(text, tokens, terms);
  const clauses = [0, ...clauseOffsets].map((): Clause => ({ terms: [], figures: [] }));
  for (const term of terms) clauses[sortedLastIndex(clauseOffsets, term.start)]?.terms.push(term);
  for (const figure of figures) clauses[sortedLastIndex(clauseOffsets, figure.start)]?.figures.push(figure);

  const contentTerms = terms.filter(({ key }) => !isFunctionWord(key));
  const actions = language === 'tr' ? parseTurkishActions(contentTerms) : parseEnglishActions(contentTerms, figures);
  const spans = [...terms, ...figures].sort((first, second) => first.start - second.start);
  const unitTerms = findTerms(text, unitTokens, language);
  const getWords = once(() => listWords(sentence));
  const sentence: Sentence = { text, language, terms, figures, spans, clauses, actions, unitTerms, getWords };
  return sentence;
}

export function parseSentences(text: string): Sentence[] {
  return normalizeSpelling(text).split('\n').flatMap(splitSentences).filter(Boolean).map(parseSentence);
}

/** Returns the terms that say what a clause is about, without those that say how much of it the user did. */
export function selectTopicTerms({ terms }: Clause): Term[] {
  return terms.filter(
    (term) =>
      !term.isNeutral &&
      !isSupportingRoleTerm(term) &&
      !hasGroup(term, 'negation', 'absence', 'limitation', 'pending', 'level'),
  );
}

export function getClauseText({ terms }: Clause, { text }: Sentence): string {
  return text.slice(terms[0]?.start, terms.at(-1)?.end);
}

export function hasOwnClaim({ terms }: Clause): boolean {
  return terms.some((term) => term.isVerb || hasGroup(term, 'increase', 'decrease'));
}
