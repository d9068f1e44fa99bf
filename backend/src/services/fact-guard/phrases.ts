import { foldText, foldTextPreservingOffsets } from '@kerteriz/shared/text';
import upperFirst from 'lodash/upperFirst.js';
import { z } from 'zod';
import { loadContent } from '../../loadContent.ts';
import { termListSchema } from '../cv-studio/wording/lexicon.ts';

const REPLACEMENTS_BY_PHRASE = new Map(
  Object.entries(loadContent('fact-guard/phrases.yaml', z.record(z.string(), termListSchema))).flatMap(
    ([replacement, phrases]) => phrases.map((phrase) => [foldText(phrase), replacement]),
  ),
);
/** A space in a listed phrase also stands for the punctuation of `24/7` and `1. çeyrek`. */
const WORD_SEPARATOR_PATTERN = /(?:[\s/-]+|(?<=\d)\.\s*)/g;
const PHRASE_ALTERNATIVES = [...REPLACEMENTS_BY_PHRASE.keys()]
  .sort((first, second) => second.length - first.length)
  .map((phrase) => phrase.replaceAll(' ', WORD_SEPARATOR_PATTERN.source));
const PHRASE_PATTERN = new RegExp(String.raw`\b(?:${PHRASE_ALTERNATIVES.join('|')})\b`, 'g');

/** Replaces each phrase that would be misread word by word: `with the help of` with `with`. */
export function replacePhrases(text: string): string {
  const foldedText = foldTextPreservingOffsets(text);
  let result = '';
  let offset = 0;
  // `matchAll` copies the pattern on every call.
  for (let match = PHRASE_PATTERN.exec(foldedText); match; match = PHRASE_PATTERN.exec(foldedText)) {
    const { 0: phrase, index } = match;
    const replacement = REPLACEMENTS_BY_PHRASE.get(phrase.replace(WORD_SEPARATOR_PATTERN, ' ')) ?? phrase;
    const precedingText = text.slice(offset, index);
    // Sentence splitting needs the capital letter.
    result += precedingText + (/[.!?]$/.test(precedingText.trimEnd()) ? upperFirst(replacement) : replacement);
    offset = index + phrase.length;
  }
  return result + text.slice(offset);
}
