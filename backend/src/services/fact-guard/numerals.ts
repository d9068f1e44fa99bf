import { NUMBER_LEXICON } from './numberLexicon.ts';
import { matchPhrase, type PhraseMatch, type Token } from './tokens.ts';

const { numerals, halves, scales, scaleAbbreviations } = NUMBER_LEXICON;
const GROUPED_DIGITS_PATTERN = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:[.,](\d+))?$/;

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

/** Reads the number that starts at `tokens[startIndex]`, in digits, words or both: `1,5 milyon`, `yirmi beş`. */
export function readNumber(tokens: Token[], startIndex: number): PhraseMatch<number> | undefined {
  const firstKey = tokens[startIndex]?.key ?? '';
  const hasDigits = /^\d/.test(firstKey);
  let total = 0;
  let group = hasDigits ? parseDigits(firstKey) : 0;
  let index = hasDigits ? startIndex + 1 : startIndex;

  while (!tokens.slice(Math.max(startIndex, index - 1), index).some(endsNumber)) {
    const isFirst = index === startIndex;
    const numeral = hasDigits ? undefined : matchPhrase(numerals, tokens, index);
    const half = isFirst ? undefined : matchPhrase(halves, tokens, index);
    const scale = matchPhrase(scales, tokens, index) ?? (hasDigits && matchPhrase(scaleAbbreviations, tokens, index));
    if (numeral && canAppend(group, numeral.value)) {
      group += numeral.value;
      index += numeral.tokenCount;
    } else if (half) {
      group += 0.5;
      index += half.tokenCount;
    } else if (scale) {
      group = (group || 1) * scale.value;
      if (scale.value > 100) [total, group] = [total + group, 0];
      index += scale.tokenCount;
    } else if (tokens[index - 1]?.key === 'bin' && /^\d{3}$/.test(tokens[index]?.key ?? '') && !isFirst) {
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
