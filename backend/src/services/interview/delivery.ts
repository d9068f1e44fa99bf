import type { Delivery, MockTurn } from '@kerteriz/shared/interview';
import { MINUTE_MS, type Language } from '@kerteriz/shared/locale';
import { toLowerCase } from '@kerteriz/shared/text';
import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import { INTERVIEW_TEXTS } from '../../locales/interview.ts';
import type { AnswerAnalysis } from './grading/analyzeAnswer.ts';
import { getSpanText } from './grading/quotes.ts';

export interface AnalyzedTurn {
  index: number;
  turn: MockTurn;
  analysis: AnswerAnalysis;
}

/** In words per minute. Turkish words are longer, so the same speed gives fewer of them. */
const PACE_RANGES = { tr: { min: 85, max: 150 }, en: { min: 105, max: 180 } };
const MIN_REPORTED_FILLER_COUNT = 3;
const MIN_REPORTED_PAUSE_COUNT = 2;

/** Turkish marks the person on the verb and usually drops the pronoun. */
function countPerson({ language, terms, verbs }: AnswerAnalysis, person: 'singular' | 'plural'): number {
  return terms[`${person}Pronouns`].length + (language === 'tr' ? verbs[person].length : 0);
}

export function measureDelivery(answers: AnalyzedTurn[]): Delivery {
  const timedAnswers = answers.filter(({ turn }) => turn.durationMs !== null);
  const minutes = sumBy(timedAnswers, ({ turn }) => turn.durationMs ?? 0) / MINUTE_MS;
  const pauseCounts = answers.flatMap(({ turn }) => turn.longPauseCount ?? []);
  return {
    wordsPerMinute:
      minutes > 0 ? Math.round(sumBy(timedAnswers, ({ analysis }) => analysis.words.length) / minutes) : null,
    longPauseCount: pauseCounts.length > 0 ? sumBy(pauseCounts) : null,
    fillerCount: sumBy(answers, ({ analysis }) => analysis.terms.fillers.length),
    singularCount: sumBy(answers, ({ analysis }) => countPerson(analysis, 'singular')),
    pluralCount: sumBy(answers, ({ analysis }) => countPerson(analysis, 'plural')),
  };
}

function findMostFrequentFiller(answers: AnalyzedTurn[]): [filler: string, count: number] {
  const fillers = answers.flatMap(({ analysis }) =>
    analysis.terms.fillers.map((span) => toLowerCase(getSpanText(analysis, span), analysis.language)),
  );
  return maxBy(Object.entries(countBy(fillers)), ([, count]) => count) ?? ['', 0];
}

export function listDeliveryNotes(answers: AnalyzedTurn[], delivery: Delivery, language: Language): string[] {
  const { wordsPerMinute, longPauseCount, singularCount, pluralCount } = delivery;
  const texts = INTERVIEW_TEXTS[language];
  const paceRange = PACE_RANGES[answers[0]?.analysis.language ?? language];
  const [filler, fillerCount] = findMostFrequentFiller(answers);

  const notes: string[] = [];
  if (wordsPerMinute !== null && wordsPerMinute > paceRange.max) notes.push(texts.fastPace(wordsPerMinute));
  if (wordsPerMinute !== null && wordsPerMinute < paceRange.min) notes.push(texts.slowPace(wordsPerMinute));
  if (fillerCount >= MIN_REPORTED_FILLER_COUNT) notes.push(texts.fillers(filler, fillerCount));
  if (longPauseCount !== null && longPauseCount >= MIN_REPORTED_PAUSE_COUNT) notes.push(texts.pauses(longPauseCount));
  if (pluralCount > singularCount + 1) notes.push(texts.pronouns(singularCount, pluralCount));
  return notes;
}
