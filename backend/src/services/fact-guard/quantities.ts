import { detectLanguage, foldText } from '@kerteriz/shared/text';
import { canStartQuantity, NUMBER_LEXICON } from './numberLexicon.ts';
import { listBaseForms, readNumber } from './numerals.ts';
import { matchPhrase, splitTokens, type Token } from './tokens.ts';

export interface Quantity {
  /** With its scale applied: 1500000 for `1,5 milyon`. */
  value: number;
  /** `count`, `calendarYear`, or a key of `units` in content/fact-guard/numbers.yaml, such as `percent` or `TRY`. */
  unit: string;
  text: string;
  start: number;
  end: number;
}

type QuantityMatch = Pick<Quantity, 'value' | 'unit'> & { tokenCount: number };

const { percentages, multiples, ordinals, idioms, homographs, prefixUnits, units } = NUMBER_LEXICON;
const EXPRESSION_TABLES = Object.entries({ percent: percentages, multiple: multiples, ordinal: ordinals });
/** Numerals that are more often another word when they stand alone with no unit. */
const AMBIGUOUS_NUMERAL_PATTERN = /^(bir|bire|one|ona|ondan|yuze)$/;
const TURKISH_TEN_PATTERN = /yuzde on\b|\bon (bir|iki|uc|dort|bes|alti|yedi|sekiz|dokuz|bin|milyon|ay|gun|yil)\b/;
const TURKISH_ORDINAL_PATTERN = /^\d{1,2}\. ?\p{Ll}/u;
const CALENDAR_YEAR_PATTERN = /^(19[5-9]|20[0-4])\d$/;

function readExpression(tokens: Token[], index: number): QuantityMatch | undefined {
  for (const [unit, table] of EXPRESSION_TABLES) {
    const match = matchPhrase(table, tokens, index);
    if (match) return { ...match, unit };
  }
  return undefined;
}

function readNumberWithUnit(tokens: Token[], index: number): QuantityMatch | undefined {
  const prefix = matchPhrase(prefixUnits, tokens, index);
  const number = readNumber(tokens, index + (prefix?.tokenCount ?? 0), prefix !== undefined);
  if (!number) return undefined;

  const unitIndex = index + number.tokenCount;
  const unit =
    prefix ??
    (matchPhrase(idioms, tokens, unitIndex) ? undefined : matchPhrase(units, tokens, unitIndex, listBaseForms));
  const tokenCount = number.tokenCount + (unit?.tokenCount ?? 0);
  const firstKey = tokens[index]?.key ?? '';
  if (tokenCount === 1 && AMBIGUOUS_NUMERAL_PATTERN.test(firstKey)) return undefined;
  const isYear = number.tokenCount === 1 && CALENDAR_YEAR_PATTERN.test(firstKey) && (unit?.value ?? 'year') === 'year';
  return { value: number.value, unit: isYear ? 'calendarYear' : (unit?.value ?? 'count'), tokenCount };
}

function readQuantity(tokens: Token[], index: number): QuantityMatch | undefined {
  const expression = readExpression(tokens, index);
  const number = readNumberWithUnit(tokens, index);
  return (expression?.tokenCount ?? 0) >= (number?.tokenCount ?? 0) ? expression : number;
}

/** Returns true when no quantity can continue from `previous` to `token`. */
function isRunBoundary(text: string, previous: Token, token: Token): boolean {
  const isPrefixOfNextNumber = /^(\s[%\p{Sc}]\d|\s(TRY|USD|EUR) \d)/u.test(text.slice(token.start - 1, token.end + 2));
  // The first letter of `M&A` or `B&B` is not a scale.
  if (previous.suffix !== '' || isPrefixOfNextNumber || text[token.end] === '&') return true;
  return !/^(\p{Zs}*|-)$/u.test(text.slice(previous.end, token.start));
}

/** `on` is ten in Turkish. */
function usesOnAsPreposition(text: string): boolean {
  return /\bon\b/i.test(text) && !TURKISH_TEN_PATTERN.test(foldText(text)) && detectLanguage(text, 'en') === 'en';
}

/** Splits the tokens of `text` at punctuation, and drops the words that only resemble a numeral. */
function splitTokenRuns(text: string, tokens: Token[]): Token[][] {
  const nonNumerals = usesOnAsPreposition(text) ? ['on'] : homographs;
  const runs: Token[][] = [];
  for (const token of tokens) {
    if (nonNumerals.includes(text.slice(token.start, token.end).toLowerCase())) continue;
    const run = runs.at(-1);
    const previous = run?.at(-1);
    if (run && previous && !isRunBoundary(text, previous, token)) run.push(token);
    else runs.push([token]);
  }
  return runs;
}

function findRunQuantities(text: string, tokens: Token[]): Quantity[] {
  const quantities: Quantity[] = [];
  let index = 0;
  while (index < tokens.length) {
    if (!canStartQuantity(tokens[index]?.key ?? '')) {
      index += 1;
      continue;
    }
    const idiom = matchPhrase(idioms, tokens, index);
    const match = idiom ? undefined : readQuantity(tokens, index);
    const start = tokens[index]?.start ?? 0;
    index += (idiom ?? match)?.tokenCount ?? 1;
    const end = tokens[index - 1]?.end ?? start;
    // Digits that run into letters are part of a name, such as `S/4HANA` or `3PL`, except in `%20ye`.
    if (match && (match.unit === 'percent' || !/\p{L}/u.test(text.charAt(end)))) {
      const isOrdinal = match.unit === 'count' && TURKISH_ORDINAL_PATTERN.test(text.slice(start, end + 3));
      quantities.push({
        value: match.value,
        unit: isOrdinal ? 'ordinal' : match.unit,
        text: text.slice(start, end),
        start,
        end,
      });
    }
  }
  return quantities;
}

/** Like `findQuantities`, for a text that is already split into `tokens`. */
export function readQuantities(text: string, tokens: Token[]): Quantity[] {
  if (!tokens.some(({ key }) => canStartQuantity(key))) return [];
  return splitTokenRuns(text, tokens).flatMap((run) => findRunQuantities(text, run));
}

/** Finds the numbers in Turkish or English text, in digits or words: `%20`, `yüzde yirmi`, `₺1,5 milyon`, `doubled`. */
export function findQuantities(text: string): Quantity[] {
  return readQuantities(text, splitTokens(text));
}
