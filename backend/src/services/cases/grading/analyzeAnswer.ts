import type { CaseFix, CaseStrength } from '@kerteriz/shared/cases';
import type { Language } from '@kerteriz/shared/locale';
import partition from 'lodash/partition.js';
import type { Word } from '../../grading/terms.ts';
import { listResults, type CaseDefinition, type CaseStep, type CaseValue } from '../library.ts';
import { isCopiedFromPrompt } from './copiedText.ts';
import { readDecisions, type Decision } from './decisions.ts';
import {
  countSignificantDigits,
  hasCompatibleUnit,
  isClose,
  isRoundingOf,
  matchesValue,
  type Figure,
} from './figures.ts';
import { parseSentences, type Sentence } from './sentences.ts';

export interface Mention {
  figure: Figure;
  sentence: Sentence;
}

export interface AnswerAnalysis {
  definition: CaseDefinition;
  /** The user's own sentences. */
  sentences: Sentence[];
  copiedSentences: Sentence[];
  words: Word[];
  mentions: Mention[];
  /** The figures that the exhibit does not give. */
  ownMentions: Mention[];
  citedRows: CaseValue[];
  reachedSteps: CaseStep[];
  /** Where the user states the correct result. */
  answerMention: Mention | undefined;
  decisions: Decision[];
}

export interface Assessment {
  /** From 0 to 100. */
  score: number;
  strength: Omit<CaseStrength, 'criterion'>;
  fixes: Omit<CaseFix, 'criterion'>[];
  /** Selects the headline and the first fix. All values except `undecided` also scale the whole grade. */
  mainError?: 'wrong' | 'missing' | 'contradiction' | 'undecided';
}

export type Assessor = (analysis: AnswerAnalysis, language: Language) => Assessment;

/** One, the months of a year and a whole in percent. */
export const COMMON_CONSTANTS = [1, 12, 100];

function isGiven(figure: Figure, { exhibit }: CaseDefinition): boolean {
  const isExhibitValue = Object.values(exhibit).some(
    (row) => isClose(figure.value, row.value) && hasCompatibleUnit(figure, row),
  );
  return isExhibitValue || COMMON_CONSTANTS.includes(figure.value);
}

export function isKnownResult(figure: Figure, definition: CaseDefinition): boolean {
  return listResults(definition).some((result) => matchesValue(figure, result));
}

/** A rounded figure does not count when it rounds a more exact, wrong result. */
function findAnswerMention(ownMentions: Mention[], { answer }: CaseDefinition): Mention | undefined {
  const [matches, others] = partition(ownMentions, ({ figure }) => matchesValue(figure, answer));
  const closeMentions = others.filter(
    ({ figure }) => hasCompatibleUnit(figure, answer) && isClose(figure.value, answer.value, 0.1),
  );
  return matches.find(
    ({ figure: { value } }) =>
      isClose(value, answer.value) ||
      countSignificantDigits(value) > 2 ||
      !closeMentions.some((closeMention) => isRoundingOf(value, closeMention.figure.value)),
  );
}

export function analyzeAnswer(definition: CaseDefinition, answer: string): AnswerAnalysis {
  const [copiedSentences, sentences] = partition(parseSentences(answer), ({ words }) =>
    isCopiedFromPrompt(words, definition),
  );
  const mentions = sentences.flatMap((sentence) => sentence.figures.map((figure) => ({ figure, sentence })));
  const ownMentions = mentions.filter(({ figure }) => !isGiven(figure, definition));
  return {
    definition,
    sentences,
    copiedSentences,
    mentions,
    ownMentions,
    words: sentences.flatMap(({ words }) => words),
    citedRows: Object.values(definition.exhibit).filter((row) =>
      mentions.some(({ figure }) => matchesValue(figure, row)),
    ),
    reachedSteps: Object.values(definition.steps).filter((step) =>
      ownMentions.some(({ figure }) => matchesValue(figure, step)),
    ),
    answerMention: findAnswerMention(ownMentions, definition),
    decisions: readDecisions(sentences, definition),
  };
}
