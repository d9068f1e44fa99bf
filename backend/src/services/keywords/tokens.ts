import { foldText, isPlainText } from '@kerteriz/shared/text';

export interface Token {
  /** The folded text; "ve" and "and" become `&`. */
  key: string;
  start: number;
  end: number;
}

export const CONJUNCTION_KEY = '&';

/** A change of letter case also starts a token, because pasted list items are often joined ("bilenErkek"). */
function buildTokenPattern(upper: string, lower: string): RegExp {
  const word = `[${upper}]?[${lower}]+|[${upper}]+(?=[${upper}][${lower}]{2})|[${upper}]+`;
  return new RegExp(String.raw`${word}|\d+|[+#&]|\.(?=N[Ee][Tt]\b|net\b)`, 'gu');
}

const UNICODE_TOKEN_PATTERN = buildTokenPattern('\\p{Lu}', '\\p{Ll}\\p{M}');
/** Matches several times faster than Unicode properties, and finds the same tokens in plain text. */
const PLAIN_TOKEN_PATTERN = buildTokenPattern('A-ZÇĞİÖŞÜ', 'a-zçğıöşüâ');

/** Splits `text` into runs of letters, runs of digits and the symbols of names such as C++, C# and .NET. */
export function tokenizeText(text: string): Token[] {
  const foldedText = isPlainText(text) ? foldText(text) : undefined;
  const pattern = foldedText ? PLAIN_TOKEN_PATTERN : UNICODE_TOKEN_PATTERN;
  const tokens: Token[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const { 0: word, index } = match;
    const key = foldedText?.slice(index, index + word.length) ?? foldText(word);
    tokens.push({ key: key === 've' || key === 'and' ? CONJUNCTION_KEY : key, start: index, end: index + word.length });
  }
  return tokens;
}
