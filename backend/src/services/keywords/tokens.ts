import { foldText } from '@kerteriz/shared/text';

export interface Token {
  /** The folded text; "ve" and "and" become `&`. */
  key: string;
  start: number;
  end: number;
}

export const CONJUNCTION_KEY = '&';

// A change of letter case also starts a token, because pasted list items are often joined ("bilenErkek").
const TOKEN_PATTERN = /\p{Lu}?[\p{Ll}\p{M}]+|\p{Lu}+(?=\p{Lu}\p{Ll}{2})|\p{Lu}+|\d+|[+#&]|\.(?=N[Ee][Tt]\b|net\b)/gu;
const NON_ASCII_PATTERN = /[^ -~]/;

/** Splits `text` into runs of letters, runs of digits and the symbols of names such as C++, C# and .NET. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  for (const { 0: word, index } of text.matchAll(TOKEN_PATTERN)) {
    const key = NON_ASCII_PATTERN.test(word) ? foldText(word) : word.toLowerCase();
    tokens.push({ key: key === 've' || key === 'and' ? CONJUNCTION_KEY : key, start: index, end: index + word.length });
  }
  return tokens;
}
