import { foldText } from '@kerteriz/shared/text';
import { format } from 'date-fns/format';
import sortedLastIndex from 'lodash/sortedLastIndex.js';
import { splitSentences } from '../cv-studio/wording/sentences.ts';
import { describeFigures, type Figure } from './figures.ts';
import { WORD_LISTS } from './lexicon.ts';
import { findQuantities } from './quantities.ts';
import { findTerms, type Term } from './terms.ts';
import { splitTokens, type Token } from './tokens.ts';

export interface Clause {
  terms: Term[];
  figures: Figure[];
}

export interface Sentence extends Clause {
  text: string;
  clauses: Clause[];
  /** The words inside quantities, such as `days` in `6 days`. */
  unitTerms: Term[];
}

const CLAUSE_PUNCTUATION_PATTERN = /[;|·•]|,(?!\d)|\s(?=by \p{L}{2,20}ing\b)/giu;
const ABBREVIATION_PERIOD_PATTERN = /\.(?<=\b(?:sr|jr|asst|mgr|dept|avg|approx|incl|ort|yrd|uzm)\.)(?=\s)/gi;
/** `us` and `it` where they cannot be pronouns. */
const LOWER_CASE_ACRONYM_PATTERN = /(?<=\b(?:the|an|our) )(?:us|it)\b|(?<=\band )it(?= [a-z]{3,20}s\b)/g;
const NUMERIC_MONTH_PATTERN = /(?<![\d./])(0[1-9]|1[0-2])[./](?=(?:19|20)\d\d(?!\d))/g;
const TURKISH_CONVERB_PATTERN = /([ae]r[ae]k|[iu]p)$/;

function findClauseOffsets(text: string, tokens: Token[], terms: Term[]): number[] {
  return [
    ...Array.from(text.matchAll(CLAUSE_PUNCTUATION_PATTERN), ({ index }) => index),
    ...tokens.filter(({ key }) => WORD_LISTS.conjunctions.has(key)).map(({ start }) => start),
    ...terms.filter((term) => term.isVerb && TURKISH_CONVERB_PATTERN.test(foldText(term.text))).map(({ end }) => end),
  ].sort((first, second) => first - second);
}

function parseSentence(text: string): Sentence {
  const tokens = splitTokens(text);
  const quantities = findQuantities(text);
  const quantityOffsets = quantities.flatMap(({ start, end }) => [start, end]);
  const isInQuantity = ({ start }: Token): boolean => sortedLastIndex(quantityOffsets, start) % 2 === 1;
  const terms = findTerms(
    text,
    tokens.filter((token) => !isInQuantity(token)),
  );
  const figures = describeFigures(text, quantities, terms);

  const clauseOffsets = findClauseOffsets(text, tokens, terms);
  const getClauseIndex = ({ start }: { start: number }): number => sortedLastIndex(clauseOffsets, start);
  const termsByClause = Map.groupBy(terms, getClauseIndex);
  const figuresByClause = Map.groupBy(figures, getClauseIndex);
  const clauses = Array.from({ length: clauseOffsets.length + 1 }, (_, index) => ({
    terms: termsByClause.get(index) ?? [],
    figures: figuresByClause.get(index) ?? [],
  }));
  return { text, terms, figures, clauses, unitTerms: findTerms(text, tokens.filter(isInQuantity)) };
}

/** Spells `Sr.`, `re-built` and `06/2022` as `Sr`, `rebuilt` and `june 2022`. */
function normalizeSpelling(text: string): string {
  return text
    .replace(ABBREVIATION_PERIOD_PATTERN, '')
    .replace(/\b(re)-/gi, '$1')
    .replace(LOWER_CASE_ACRONYM_PATTERN, (acronym) => acronym.toUpperCase())
    .replace(NUMERIC_MONTH_PATTERN, (_, month: string) =>
      format(new Date(0, Number(month) - 1), 'MMMM ').toLowerCase(),
    );
}

export function parseSentences(text: string): Sentence[] {
  return normalizeSpelling(text).split('\n').flatMap(splitSentences).filter(Boolean).map(parseSentence);
}
