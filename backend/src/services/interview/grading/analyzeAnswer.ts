import type { Language } from '@kerteriz/shared/locale';
import { detectLanguage } from '@kerteriz/shared/text';
import sortedIndexBy from 'lodash/sortedIndexBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { findQuantities } from '../../fact-guard/quantities.ts';
import { collectIndexes, getStem, isNear, locateWords, type Span, type Word } from '../../grading/terms.ts';
import { findFirstPersonVerbs, type FirstPersonVerbs } from './firstPersonVerbs.ts';
import { findTerms, type TermSpans } from './lexicon.ts';
import { findEnding, findMeasurements, findOutcomes, type QuantitySpan } from './outcomes.ts';

/** What an answer contains. Positions are word indexes, so punctuation and letter case change nothing. */
export interface AnswerAnalysis {
  text: string;
  language: Language;
  words: Word[];
  terms: TermSpans;
  verbs: FirstPersonVerbs;
  /** The first use of each word that is not a function word, a cue word, a number or a first-person verb. */
  details: Span[];
  years: Span[];
  quantities: QuantitySpan[];
  /** Distinct things that the speaker did, each with an object. */
  ownActions: Span[];
  groupActions: Span[];
  /** Where the last part of the answer starts. */
  closingIndex: number;
  outcomes: Span[];
  /** The quantities that measure an outcome. */
  measurements: Span[];
}

const CLOSING_FRACTION = 0.6;
const OBJECT_DISTANCE = 4;
const NON_DETAIL_CATEGORIES: (keyof TermSpans)[] = [
  'stopWords',
  'fillers',
  'vague',
  'generalities',
  'cliches',
  'cues',
  'goals',
  'ownership',
  'resultMarkers',
  'changes',
];

function locateQuantities(text: string, words: Word[]): QuantitySpan[] {
  const countWordsBefore = (offset: number): number =>
    sortedIndexBy<Pick<Word, 'start'>>(words, { start: offset }, 'start');
  return findQuantities(text).map(({ start, end, value, unit }) => ({
    first: countWordsBefore(start),
    last: countWordsBefore(end) - 1,
    key: String(value),
    value,
    unit,
  }));
}

function findDetails(words: Word[], terms: TermSpans, otherSpans: Span[]): Span[] {
  const excludedIndexes = collectIndexes([
    ...NON_DETAIL_CATEGORIES.flatMap((category) => terms[category]),
    ...otherSpans,
  ]);
  const spans = words.map(({ key }, index) => ({ first: index, last: index, key }));
  return uniqBy(
    spans.filter(({ first }) => !excludedIndexes.has(first)),
    getStem,
  );
}

export function analyzeAnswer(text: string, expectedLanguage: Language): AnswerAnalysis {
  const language = detectLanguage(text, expectedLanguage);
  const words = locateWords(text);
  const terms = findTerms(words, language);
  const numbers = locateQuantities(text, words);
  const verbs = findFirstPersonVerbs(words, terms, numbers, language);
  const details = findDetails(words, terms, [...numbers, ...verbs.singular, ...verbs.plural]);

  const weakIndexes = collectIndexes([...terms.weakVerbs, ...terms.vague, ...terms.complaints]);
  const selectActions = (spans: Span[]): Span[] =>
    uniqBy(
      spans.filter((verb) => !weakIndexes.has(verb.first) && isNear(verb, details, OBJECT_DISTANCE)),
      getStem,
    );
  const ownActions = selectActions(verbs.singular);
  const groupActions = selectActions(verbs.plural);

  const resultMarker = terms.resultMarkers.find(({ first }) => first >= words.length * (1 - CLOSING_FRACTION));
  const closingIndex = Math.min(Math.floor(words.length * CLOSING_FRACTION), resultMarker?.first ?? Infinity);
  const actions = [...ownActions, ...groupActions];
  const outcomes = findOutcomes(terms, actions, closingIndex);
  const ending = findEnding(words, actions, language);
  const years = numbers.filter(({ unit }) => unit === 'calendarYear');
  const quantities = numbers.filter(({ unit }) => unit !== 'calendarYear' && unit !== 'ordinal');
  const measurements = findMeasurements(
    { words, terms, quantities, outcomes, ending, closingIndex },
    ownActions.length > 0,
  );

  return {
    text,
    language,
    words,
    terms,
    verbs,
    details,
    years,
    quantities,
    ownActions,
    groupActions,
    closingIndex,
    outcomes: outcomes.length > 0 ? outcomes : ending,
    measurements,
  };
}
