import type { Language } from '../locale/index.ts';

const WORD_PATTERN = /[\p{L}\p{N}]+(?:['’][\p{L}]+)?/gu;
/** Matches several times faster than Unicode properties, and finds the same words in plain text. */
const PLAIN_WORD_PATTERN = /[a-zA-Z\dçğıöşüâÇĞİÖŞÜ]+(?:['’][a-zA-ZçğıöşüâÇĞİÖŞÜ]+)?/g;
const ENGLISH_WORD_PATTERN =
  /^(the|and|of|to|in|for|with|by|as|is|are|was|we|our|you|my|from|that|\w{3,}(ed|ing|tion|ment|ence|ity))$/;
const TURKISH_WORD_PATTERN =
  /^(ve|ile|bir|bu|olarak|olan|veya|en|az)$|[ığş]|(l[ae]r[iı]?n?|[dt][iuü][mk]|m[ae]k|m[ae]s[iı]|[iuü]yor|[dt][ae]n)$/;

/** Returns true when `text` has only ASCII text, Turkish letters and common punctuation, as most text does. */
export function isPlainText(text: string): boolean {
  // V8 matches a character class several times more slowly once it has over 16 ranges.
  return !/[^\t\n -~çğıöşüâÇĞİÖŞÜ·–—‘-•]/.test(text);
}

/** Splits `text` into words; an apostrophe suffix stays with its word. */
export function splitWords(text: string): string[] {
  return text.match(isPlainText(text) ? PLAIN_WORD_PATTERN : WORD_PATTERN) ?? [];
}

/** Returns the language with more marker words in `text`, or `fallback` on a tie. */
export function detectLanguage(text: string, fallback: Language = 'tr'): Language {
  let turkishLead = 0;
  for (const word of splitWords(text.replace(/İ/g, 'i').toLowerCase())) {
    if (ENGLISH_WORD_PATTERN.test(word)) turkishLead -= 1;
    else if (TURKISH_WORD_PATTERN.test(word)) turkishLead += 1;
  }
  if (turkishLead === 0) return fallback;
  return turkishLead > 0 ? 'tr' : 'en';
}

/** Shortens `text` to at most `maxLength` characters at a word boundary, ending in an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const prefix = text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '');
  const spaceIndex = prefix.lastIndexOf(' ');
  return `${spaceIndex > 0 ? prefix.slice(0, spaceIndex) : prefix}…`;
}
