import { formatList, type Language } from '@kerteriz/shared/locale';
import { truncateText } from '@kerteriz/shared/text';

const MAX_QUOTE_COUNT = 3;
const MAX_QUOTE_LENGTH = 70;

/** Returns the first distinct `texts` in quotation marks, as a list: `“A”, “B” ve “C”`. */
export function formatQuotes(texts: string[], language: Language): string {
  const quotes = [...new Set(texts)]
    .slice(0, MAX_QUOTE_COUNT)
    .map((text) => `“${truncateText(text, MAX_QUOTE_LENGTH)}”`);
  return formatList(quotes, language);
}
