import { foldText } from '@kerteriz/shared/text';

export interface Token {
  /** The folded word, number or symbol, without its apostrophe suffix. */
  key: string;
  /** The folded letters after an apostrophe, such as `den` in `10'den`. */
  suffix: string;
  start: number;
  end: number;
}

export interface PhraseMatch<Value> {
  value: Value;
  tokenCount: number;
}

/** Maps the space-separated keys of a phrase to its value. */
type PhraseTable<Value> = Map<string, Value>;

const MAX_PHRASE_TOKEN_COUNT = 4;
/** Abbreviations that would otherwise fold into a pronoun or the level `orta`. */
const KEYS_BY_ABBREVIATION = new Map([
  ['US', 'usa'],
  ['IT', 'bt'],
  ['ort', 'ortalama'],
]);
const TOKEN_PATTERN = /(\d+(?:[.,]\d+)*|\p{L}[\p{L}\p{M}\p{N}]*(?:\+\+|#)?|[%\p{Sc}\p{N}×+°])(?:['’‘`´ʼ](\p{L}+))?/gu;

function foldWord(word: string): string {
  const key = foldText(word);
  return KEYS_BY_ABBREVIATION.get(word) ?? KEYS_BY_ABBREVIATION.get(key) ?? key;
}

export function splitTokens(text: string): Token[] {
  const tokens: Token[] = [];
  // `matchAll` copies the pattern on every call.
  for (let match = TOKEN_PATTERN.exec(text); match; match = TOKEN_PATTERN.exec(text)) {
    const { 1: word = '', 2: suffix, index: start } = match;
    tokens.push({ key: foldWord(word), suffix: suffix ? foldText(suffix) : '', start, end: TOKEN_PATTERN.lastIndex });
  }
  return tokens;
}

/** Returns the key with its apostrophe suffix. */
export function getFullKey({ key, suffix }: Pick<Token, 'key' | 'suffix'>): string {
  return suffix ? `${key}'${suffix}` : key;
}

export function joinKeys(tokens: Token[]): string {
  return tokens.map(({ key }) => key).join(' ');
}

export function createPhraseTable<Value>(entries: [value: Value, terms: string[]][]): PhraseTable<Value> {
  return new Map(entries.flatMap(([value, terms]) => terms.map((term) => [joinKeys(splitTokens(term)), value])));
}

/** Returns the longest phrase of `table` that starts at `tokens[index]`, in any of the forms that `listForms` gives. */
export function matchPhrase<Value>(
  table: PhraseTable<Value>,
  tokens: Token[],
  index: number,
  listForms = (phrase: string): string[] => [phrase],
): PhraseMatch<Value> | undefined {
  for (let tokenCount = Math.min(MAX_PHRASE_TOKEN_COUNT, tokens.length - index); tokenCount > 0; tokenCount--) {
    for (const form of listForms(joinKeys(tokens.slice(index, index + tokenCount)))) {
      const value = table.get(form);
      if (value !== undefined) return { value, tokenCount };
    }
  }
  return undefined;
}
