import { detectLanguage } from '@kerteriz/shared/text';
import { describe, expect, it } from 'vitest';
import { readYamlFixture } from '../../../../test/readYamlFixture.ts';
import { CASE_TEXTS } from '../../../locales/cases.ts';
import { gradeAnswer } from '../grading/gradeAnswer.ts';
import { CASES, getCase } from '../library.ts';
import { presentModelAnswer } from '../presentCase.ts';

const EXAMPLES = readYamlFixture('decisionSentences.yaml', import.meta.url);
const POSITIONS = [0, 1, 2];
const HEADLINES = CASE_TEXTS.en.headlines;

function gradeDecision(caseId, decision, position = 0) {
  const { approach, steps, risks } = presentModelAnswer(getCase(caseId), detectLanguage(decision));
  const working = steps.map(({ label, calculation, result }) => `${label}: ${calculation} = ${result}`);
  const lines = [[approach, ...working], risks].toSpliced(position, 0, [decision]).flat();
  return gradeAnswer(getCase(caseId), lines.join('\n'), 'en');
}

function listReviews(side, position) {
  return EXAMPLES.flatMap((example) => example[side].map((text) => gradeDecision(example.caseId, text, position)));
}

describe.each(POSITIONS)('at position %d', (position) => {
  const rightReviews = listReviews('right', position);
  const wrongReviews = listReviews('wrong', position);

  it('gives every right decision at least 75', () => {
    expect(Math.min(...rightReviews.map(({ grade }) => grade))).toBeGreaterThanOrEqual(75);
  });

  it('reads at least 46 of the 48 right decisions', () => {
    expect(rightReviews.filter(({ headline }) => headline === HEADLINES.strong).length).toBeGreaterThanOrEqual(46);
  });

  it('questions every wrong decision in the headline', () => {
    for (const { headline } of wrongReviews) expect([HEADLINES.contradiction, HEADLINES.undecided]).toContain(headline);
  });
});

describe.each(CASES)('an unreadable decision on $id', ({ id }) => {
  const { grade, headline, criteria, fixes } = gradeDecision(id, 'That is the way the cookie crumbles.');

  it('loses half of the recommendation score and still passes', () => {
    expect(criteria).toContainEqual({ id: 'recommendation', score: 50 });
    expect(grade).toBeGreaterThanOrEqual(75);
  });

  it('gets a request for a plain yes or no', () => {
    expect(headline).toBe(HEADLINES.undecided);
    expect(fixes[0].fix).toBe(CASE_TEXTS.en.recommendation.statePlainly);
  });
});

it.each([
  ['cat-food-market', 'Pazar eşiğin epey üstünde, ama ben olsam bu işe girmem.'],
  ['motorway-charging', 'Pazar eşiğin biraz altında ama şirket hemen yatırım yapmalı.'],
])('reads a wrong decision on %s that follows a concession', (caseId, text) => {
  expect(gradeDecision(caseId, text).headline).toBe(HEADLINES.contradiction);
});

it('does not take a reminder in the working for a refusal of the proposal', () => {
  const text = 'Fırıl should expand to Eskişehir. Do not forget depreciation.';

  expect(gradeDecision('scooter-new-city', text).grade).toBeLessThan(75);
});
