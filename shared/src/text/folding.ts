import type { Language } from '../locale/index.ts';

/** Returns the form that text is compared in: lower case, no diacritics, and İ, I, ı and i as `i`. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i');
}

/** Folds like `foldText`, except for the characters whose folded form has another length, so that offsets stay valid. */
export function foldTextPreservingOffsets(text: string): string {
  const foldedText = foldText(text);
  // Only a combining mark shrinks, so without one an equal length means that no character grew.
  if (foldedText.length === text.length && !/\p{M}/u.test(text)) return foldedText;
  return text.replace(/[A-Z]+|[\u0080-\uffff]/g, (characters) => {
    const foldedCharacters = foldText(characters);
    return foldedCharacters.length === characters.length ? foldedCharacters : characters;
  });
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
  return (language === 'tr' ? text.replace(/I/g, 'ı') : text).replace(/İ/g, 'i').toLowerCase();
}

export function capitalizeFirstLetter(text: string, language: Language): string {
  return toUpperCase(text.charAt(0), language) + text.slice(1);
}
