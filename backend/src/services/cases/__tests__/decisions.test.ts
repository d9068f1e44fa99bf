import { detectLanguage } from '@kerteriz/shared/text';
import { expect, it } from 'vitest';
import { readYamlFixture } from '../../../../test/readYamlFixture.ts';
import { CASE_TEXTS } from '../../../locales/cases.ts';
import { gradeAnswer } from '../grading/gradeAnswer.ts';
import { CASES, getCase } from '../library.ts';
import { presentModelAnswer } from '../presentCase.ts';

const EXAMPLES = readYamlFixture('decisionSentences.yaml', import.meta.url);
const POSITIONS = [0, 1, 2];

function gradeDecision(caseId, decision, position = 0) {
  const { approach, steps, risks } = presentModelAnswer(getCase(caseId), detectLanguage(decision));
  const working = steps.map(({ label, calculation, result }) => `${label}: ${calculation} = ${result}`);
  const lines = [[approach, ...working], risks].toSpliced(position, 0, [decision]).flat();
  return gradeAnswer(getCase(caseId), lines.join('\n'), 'en');
}

function listGrades(side, position) {
  return EXAMPLES.flatMap((example) =>
    example[side].map((text) => gradeDecision(example.caseId, text, position).grade),
  );
}

it.each(POSITIONS)('passes at least 46 of the 48 right decisions at position %d', (position) => {
  expect(listGrades('right', position).filter((grade) => grade >= 75).length).toBeGreaterThanOrEqual(46);
});

it.each(POSITIONS)('passes no wrong decision at position %d', (position) => {
  expect(Math.max(...listGrades('wrong', position))).toBeLessThan(75);
});

it.each(CASES)('asks for a plain yes or no when the decision on $id cannot be read', ({ id }) => {
  const { grade, headline, fixes } = gradeDecision(id, 'That is the way the cookie crumbles.');

  expect({ grade, headline }).toEqual({ grade: 70, headline: CASE_TEXTS.en.headlines.undecided });
  expect(fixes[0].fix).toBe(CASE_TEXTS.en.recommendation.missing.fix);
});

it('does not take a reminder in the working for a refusal of the proposal', () => {
  const text = 'Fırıl should expand to Eskişehir. Do not forget depreciation.';

  expect(gradeDecision('scooter-new-city', text).grade).toBeLessThan(75);
});
