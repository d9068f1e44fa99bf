import { foldText } from '@kerteriz/shared/text';
import cloneDeepWith from 'lodash/cloneDeepWith.js';

interface PersonalDataMask {
  /** Returns a copy of `value` with a placeholder for each name, e-mail address, link and phone number. */
  maskValue(value: unknown): unknown;
  /** Returns a copy of `value` with the original text for each placeholder. */
  restoreValue(value: unknown): unknown;
}

const EMAIL_PATTERN = /[\p{L}\d._%+-]{1,64}@[\p{L}\d-]{1,63}(?:\.[\p{L}\d-]{1,63}){1,5}/gu;
const LINK_PATTERN = /(?:https?:\/\/|www\.|\b(?:linkedin|github)\.com\/)\S{1,2000}/gi;
/** A handle or a link with no scheme. Tools such as ASP.NET have the same form, so it is masked only with a name in it. */
const HANDLE_PATTERN = /(?<![\w-])(?:@\w|[\w-]{1,63}\.[a-z]{2})(?:[\w./@-]{0,200}\w)?/gi;
const PHONE_CANDIDATE_PATTERN = /(?<!\d)\+?\(?\d(?:[\p{Zs}\p{Pd}().]{0,3}\d){9,14}(?!\d)/gu;
const AMOUNT_OR_DATE_RANGE_PATTERN = /^\(?[1-9]\d{0,2}(\.\d{3})+(?![.\d])|^\(?(\d\d?\.){1,2}(19|20)\d\d\b/;
const NAME_WORD_PATTERN = /\[private-[a-z]+\]|[\p{L}\p{M}]{2,}/gu;
const PLACEHOLDER_PATTERN = /\[private-[a-z]+\]/g;

function mapStrings(value: unknown, transform: (text: string) => string): unknown {
  return cloneDeepWith(value, (item, key) =>
    typeof item === 'string' && !/(^id|Id)$/.test(String(key)) ? transform(item) : undefined,
  );
}

/** Spells `index` in letters, so that a model does not read the placeholder as a figure. */
function createPlaceholder(index: number): string {
  return `[private-${String(index).replace(/\d/g, (digit) => 'abcdefghij'.charAt(Number(digit)))}]`;
}

export function createPersonalDataMask(names: string[]): PersonalDataMask {
  const nameWords = new Set(names.flatMap((name) => foldText(name).match(NAME_WORD_PATTERN) ?? []));
  const placeholdersByText = new Map<string, string>();
  const textsByPlaceholder = new Map<string, string>();

  function getPlaceholder(text: string): string {
    const placeholder = placeholdersByText.get(text) ?? createPlaceholder(placeholdersByText.size);
    placeholdersByText.set(text, placeholder);
    textsByPlaceholder.set(placeholder, text);
    return placeholder;
  }

  const containsName = (text: string): boolean => nameWords.values().some((word) => foldText(text).includes(word));
  const maskText = (text: string): string =>
    text
      .replace(LINK_PATTERN, getPlaceholder)
      .replace(EMAIL_PATTERN, getPlaceholder)
      .replace(HANDLE_PATTERN, (handle) => (containsName(handle) ? getPlaceholder(handle) : handle))
      .replace(PHONE_CANDIDATE_PATTERN, (match) =>
        AMOUNT_OR_DATE_RANGE_PATTERN.test(match) ? match : getPlaceholder(match),
      )
      .replace(NAME_WORD_PATTERN, (word) => (nameWords.has(foldText(word)) ? getPlaceholder(word) : word));
  const restoreText = (text: string): string =>
    text.replace(PLACEHOLDER_PATTERN, (placeholder) => textsByPlaceholder.get(placeholder) ?? '');

  return {
    maskValue: (value) => mapStrings(value, maskText),
    restoreValue: (value) => mapStrings(value, restoreText),
  };
}
