import { truncateText } from '@kerteriz/shared/text';
import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';
import { loadContent } from '../../../loadContent.ts';
import { locateWords, termListSchema, type Span, type Word } from '../../interview/grading/terms.ts';
import { findEquations, type Equation } from './equations.ts';
import { findFigures, normalizeNotation, type Figure } from './figures.ts';

const cueSchema = z.enum([
  'functionWords',
  'signposts',
  'decisions',
  'advice',
  'intentions',
  'methods',
  'approvals',
  'deferrals',
  'deferralVerbs',
  'rejections',
  'refusals',
  'contrasts',
  'reservations',
  'reasons',
  'nextSteps',
  'risks',
  'conditions',
  'concessions',
]);
type Cue = z.infer<typeof cueSchema>;

const LEXICON = loadContent('cases/lexicon.yaml', z.record(cueSchema, termListSchema));
const MAX_QUOTE_LENGTH = 180;
const LIST_MARKER_PATTERN = /^(?:[-–*•#>]{1,4}|\(?\d{1,2}[.)])(?:\s+|$)/;

/** A sentence, a heading or a list item. */
export interface Sentence {
  text: string;
  /** Without numerals. */
  words: Word[];
  figures: Figure[];
  equations: Equation[];
  cues: Record<Cue, Span[]>;
}

function parseSentence(text: string): Sentence {
  const words = locateWords(text).filter(({ key }) => !/^\d/.test(key));
  const notation = normalizeNotation(text);
  const figures = findFigures(notation);
  const cues = mapValues(LEXICON, (matchTerms) => matchTerms(words));
  return { text, words, figures, cues, equations: findEquations(notation, figures) };
}

export function parseSentences(text: string): Sentence[] {
  return text
    .replaceAll('**', '')
    .split(/(?<=[.!?])\s|\n/)
    .map((part) => part.trim().replace(LIST_MARKER_PATTERN, '').replace(/\s+/g, ' '))
    .filter((part) => /[\p{L}\d]/u.test(part))
    .map(parseSentence);
}

export function hasCue(sentence: Sentence, cue: Cue): boolean {
  return sentence.cues[cue].length > 0;
}

export function hasWord({ words }: Sentence, pattern: RegExp): boolean {
  return words.some(({ key }) => pattern.test(key));
}

/** Returns the sentence as the user wrote it. A long one is cut so that `figure` stays visible. */
export function quoteSentence(sentence: Sentence | undefined, figure?: Figure): string | null {
  if (!sentence) return null;
  if (!figure || figure.end < MAX_QUOTE_LENGTH - figure.text.length)
    return truncateText(sentence.text, MAX_QUOTE_LENGTH);
  const start = sentence.text.indexOf(' ', figure.start - MAX_QUOTE_LENGTH / 2) + 1;
  return `…${truncateText(sentence.text.slice(start), MAX_QUOTE_LENGTH)}`;
}
