import { truncateText } from '@kerteriz/shared/text';
import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';
import { loadContent } from '../../../loadContent.ts';
import { locateWords, termListSchema, type Span, type Word } from '../../grading/terms.ts';
import { findEquations, type Equation } from './equations.ts';
import { findFigures, normalizeNotation, type Figure } from './figures.ts';

const cueSchema = z.enum([
  'functionWords',
  'signposts',
  'decisions',
  'verdicts',
  'advice',
  'intentions',
  'methods',
  'approvals',
  'deferrals',
  'deferralVerbs',
  'rejections',
  'refusals',
  'negations',
  'merits',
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
const CLAUSE_BOUNDARY_PATTERN =
  /(?<=[,;:]) | [-–] |—| (?=(?:but|because|since|so|ama|ancak|fakat|[cç][uü]nk[uü]|zira) )/i;
/** Folded Turkish endings of possibility and condition, as in `düşebilir`, `düşerse` and `tutmazsa`. */
const POSSIBILITY_PATTERN = /[ae]bilir|..[rz]s[ae]$/;

export interface Clause {
  text: string;
  /** Without numerals. */
  words: Word[];
  cues: Record<Cue, Span[]>;
}

/** A sentence, a heading or a list item. */
export interface Sentence extends Clause {
  figures: Figure[];
  equations: Equation[];
}

function parseClause(text: string): Clause {
  const words = locateWords(text).filter(({ key }) => !/^\d/.test(key));
  return { text, words, cues: mapValues(LEXICON, (matchTerms) => matchTerms(words)) };
}

function parseSentence(text: string): Sentence {
  const notation = normalizeNotation(text);
  const figures = findFigures(notation);
  return { ...parseClause(text), figures, equations: findEquations(notation, figures) };
}

export function parseSentences(text: string): Sentence[] {
  return text
    .replaceAll('**', '')
    .split(/(?<=[.!?])\s|\n/)
    .map((part) => part.trim().replace(LIST_MARKER_PATTERN, '').replace(/\s+/g, ' '))
    .filter((part) => /[\p{L}\d]/u.test(part))
    .map(parseSentence);
}

export function splitClauses({ text }: Sentence): Clause[] {
  return text.split(CLAUSE_BOUNDARY_PATTERN).map(parseClause);
}

export function hasCue({ cues }: Clause, cue: Cue): boolean {
  return cues[cue].length > 0;
}

export function hasWord({ words }: Clause, pattern: RegExp): boolean {
  return words.some(({ key }) => pattern.test(key));
}

export function isCalculation({ figures, text }: Sentence): boolean {
  return figures.length > 2 || text.includes('=');
}

export function isHypothetical(sentence: Sentence): boolean {
  return hasCue(sentence, 'conditions') || hasWord(sentence, POSSIBILITY_PATTERN);
}

/** Returns the sentence as the user wrote it. A long one is cut so that `figure` stays visible. */
export function quoteSentence(sentence: Sentence | undefined, figure?: Figure): string | null {
  if (!sentence) return null;
  if (!figure || figure.end < MAX_QUOTE_LENGTH - figure.text.length)
    return truncateText(sentence.text, MAX_QUOTE_LENGTH);
  const start = sentence.text.indexOf(' ', figure.start - MAX_QUOTE_LENGTH / 2) + 1;
  return `…${truncateText(sentence.text.slice(start), MAX_QUOTE_LENGTH)}`;
}
