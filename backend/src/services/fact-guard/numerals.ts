import { NUMBER_LEXICON } from './numberLexicon.ts';
import { matchPhrase, type PhraseMatch, type Token } from './tokens.ts';

const { numerals, halves, scales, scaleAbbreviations, idioms } = NUMBER_LEXICON;
const GROUPED_DIGITS_PATTERN = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:[.,](\d+))?$/;
const CASE_ENDING_PATTERNS = [
  /(l[iu]k|[dt][iu]r|y?d[iu]|[dt][ae](n|ki)?|y?l[ae]|y?[aeiu])$/,
  /n([aeiu]|d[ae]n?)$/,
  /[iu](n([aeiu]|[iu]n|d[ae]n?)?|yl[ae])$/,
  /si(n([ei]|in|den?)|yle)?$/,
  /[aeiu]$/,
];

/** Returns `phrase` with and without a Turkish case ending. */
export function listBaseForms(phrase: string): string[] {
  // Without its `e`, which is a Turkish case ending, `the` would be the ordinal suffix.
  if (phrase === 'the') return [];
  return [
    phrase,
    ...CASE_ENDING_PATTERNS.map((pattern) => phrase.replace(pattern, '')).filter((form) => form.length > 1),
  ];
}

/** Reads either language's separators: three digits after a separator are a group. Returns NaN for `1.2.2024`. */
function parseDigits(digits: string): number {
  const [, integerPart, , fractionPart = '0'] = GROUPED_DIGITS_PATTERN.exec(digits) ?? [];
  return Number(integerPart ? `${integerPart.replace(/\D/g, '')}.${fractionPart}` : digits.replace(',', '.'));
}

/** Returns true when `addend` continues a spelled number, as in `twenty five` and unlike `five twenty`. */
function canAppend(group: number, addend: number): boolean {
  return group % (addend < 10 ? 10 : 100) === 0;
}

/** Returns true for a Turkish word with a case ending, which is the last word of its number. */
function endsNumber({ key, suffix }: Token): boolean {
  return suffix !== '' || /..[dt][ae]n$/.test(key);
}

/** Returns true for `and` in `three hundred and fifty`. */
function isJoiningAnd(tokens: Token[], index: number): boolean {
  return (
    tokens[index - 1]?.key === 'hundred' && tokens[index]?.key === 'and' && numerals.has(tokens[index + 1]?.key ?? '')
  );
}

/** Returns true for `200` in `3 bin 200` and `1 milyon 200 bin`. */
function isLowerGroup(tokens: Token[], index: number): boolean {
  const words = tokens.slice(index - 1, index + 2).map(({ key }) => key);
  return /^(bin \d{3}\b|milyon \d{1,3} bin|milyar \d{1,3} milyon)/.test(words.join(' '));
}

/** Reads the number that starts at `tokens[startIndex]`, in digits, words or both: `1,5 milyon`, `yirmi beş`. */
export function readNumber(
  tokens: Token[],
  startIndex: number,
  hasPrefixUnit: boolean,
): PhraseMatch<number> | undefined {
  const firstKey = tokens[startIndex]?.key ?? '';
  const hasDigits = /^\d/.test(firstKey);
  let total = 0;
  let group = hasDigits ? parseDigits(firstKey) : 0;
  let index = hasDigits ? startIndex + 1 : startIndex;

  while (!tokens.slice(Math.max(startIndex, index - 1), index).some(endsNumber)) {
    const isFirst = index === startIndex;
    // Alone, an inflected numeral is more often another word: `besi`, `onda`.
    const listForms = hasPrefixUnit || !isFirst ? listBaseForms : undefined;
    const numeral = hasDigits ? undefined : matchPhrase(numerals, tokens, index, listForms);
    const half = isFirst ? undefined : matchPhrase(halves, tokens, index);
    const scale = matchPhrase(scales, tokens, index) ?? (hasDigits && matchPhrase(scaleAbbreviations, tokens, index));
    if (numeral && canAppend(group, numeral.value)) {
      group += numeral.value;
      index += numeral.tokenCount;
    } else if (half) {
      group += 0.5;
      index += half.tokenCount;
    } else if (scale && !matchPhrase(idioms, tokens, index)) {
      group = (group || 1) * scale.value;
      if (scale.value > 100) [total, group] = [total + group, 0];
      index += scale.tokenCount;
    } else if (!isFirst && isLowerGroup(tokens, index)) {
      group += Number(tokens[index]?.key);
      index += 1;
    } else if (!hasDigits && isJoiningAnd(tokens, index)) {
      index += 1;
    } else {
      break;
    }
  }

  const value = Number((total + group).toPrecision(15));
  return index > startIndex && Number.isFinite(value) ? { value, tokenCount: index - startIndex } : undefined;
}
