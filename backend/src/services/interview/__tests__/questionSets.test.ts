import { expect, it } from 'vitest';
import { INTERVIEW_TEXTS } from '../../../locales/interview.ts';
import { getQuestionSet, QUESTION_SETS, selectTurns } from '../questionSets.ts';

it.each(['tr', 'en'])('has at least 120 distinct questions in %s', (language) => {
  const questions = QUESTION_SETS.flatMap((set) => set.questions.map((question) => question[language]));

  expect(new Set(questions).size).toBeGreaterThanOrEqual(120);
});

it.each(QUESTION_SETS)('draws five distinct questions from $id in every rotation', (set) => {
  for (const sessionCount of set.questions.keys()) {
    expect(new Set(selectTurns(set, 'en', sessionCount).map(({ question }) => question)).size).toBe(5);
  }
});

it('repeats no competency question within four sessions', () => {
  const turns = [0, 1, 2, 3].flatMap((sessionCount) => selectTurns(getQuestionSet('competency'), 'tr', sessionCount));

  expect(new Set(turns.map(({ questionId }) => questionId)).size).toBe(20);
});

it('asks about motivation when a posting names no company or role', () => {
  expect(INTERVIEW_TEXTS.en.askMotivation('', '')).toBe('Why this company, and why this role?');
});
