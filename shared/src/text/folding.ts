import type { Language } from '../locale/index.ts';

/** The end of the Latin, Greek, Cyrillic, punctuation and currency blocks. */
const FOLDING_TABLE_SIZE = 0x20d0;
/** Keeps the argument count of `String.fromCharCode` within every engine's limit. */
const MAX_TABLE_FOLDED_LENGTH = 4096;
/** The folded code of each character seen so far that folds to exactly one character, and 0 for the others. */
const foldingTable = new Uint16Array(FOLDING_TABLE_SIZE);

function foldByNormalizing(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i');
}

function addToFoldingTable(code: number): number {
  const foldedText = foldByNormalizing(String.fromCharCode(code));
  if (foldedText.length === 1) foldingTable[code] = foldedText.charCodeAt(0);
  return foldingTable[code] ?? 0;
}

/** For loops over characters: V8 has so many string representations that `text.charCodeAt` is a megamorphic lookup. */
export function getCharCode(text: string, index: number): number {
  return String.prototype.charCodeAt.call(text, index);
}

/** The fast path of folding. Returns undefined unless every character folds to exactly one character. */
function foldByTable(text: string): string | undefined {
  const { length } = text;
  if (length > MAX_TABLE_FOLDED_LENGTH) return undefined;
  const codes = new Array<number>(length);
  for (let index = 0; index < length; index += 1) {
    const code = getCharCode(text, index);
    const foldedCode = foldingTable[code] || addToFoldingTable(code);
    if (!foldedCode) return undefined;
    codes[index] = foldedCode;
  }
  return String.fromCharCode(...codes);
}

/** Returns the form that text is compared in: lower case, no diacritics, and İ, I, ı and i as `i`. */
export function foldText(text: string): string {
  return foldByTable(text) ?? foldByNormalizing(text);
}

/** Folds like `foldText`, except for the characters whose folded form has another length, so that offsets stay valid. */
export function foldTextPreservingOffsets(text: string): string {
  return (
    foldByTable(text) ??
    text.replace(/[A-Z]+|[\u0080-\uffff]/g, (characters) => {
      const foldedCharacters = foldText(characters);
      return foldedCharacters.length === characters.length ? foldedCharacters : characters;
    })
  );
}

/** Returns true when every word of `query` occurs in `text`, ignoring case and diacritics. */
export function matchesSearchQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}

// The casing functions avoid Intl, whose locale data differs between Hermes builds.

export function toUpperCase(text: string, language: Language): string {
  return (language === 'tr' ? text.replace(/i/g, 'İ') : text).toUpperCase();
}

export function toLowerCase(text: string, language: Language): string {
  if (!/[Iİ]/.test(text)) return text.toLowerCase();
  return (language === 'tr' ? text.replace(/I/g, 'ı') : text).replace(/İ/g, 'i').toLowerCase();
}

export function capitalizeFirstLetter(text: string, language: Language): string {
  return toUpperCase(text.charAt(0), language) + text.slice(1);
}
