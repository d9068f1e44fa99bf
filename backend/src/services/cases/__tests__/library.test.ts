import { runInNewContext } from 'node:vm';
import { CASE_CATEGORIES } from '@kerteriz/shared/cases';
import mapValues from 'lodash/mapValues.js';
import { describe, expect, it } from 'vitest';
import { isRoundingOf } from '../grading/figures.ts';
import { CASES } from '../library.ts';

it.each(CASE_CATEGORIES)('has at least two cases of type %s', (category) => {
  expect(CASES.filter((definition) => definition.category === category).length).toBeGreaterThanOrEqual(2);
});

describe.each(CASES)('$id', ({ exhibit, steps, answer, commonError }) => {
  it('has results that follow from the exhibit', () => {
    const variables = mapValues(exhibit, ({ value, unit }) => (unit === 'percent' ? value / 100 : value));

    for (const [key, { formula, value }] of Object.entries({ ...steps, answer, commonError })) {
      variables[key] = runInNewContext(formula, variables);
      expect(variables[key], key).toBeCloseTo(value, 4);
    }
  });

  it('has an answer that no other figure rounds to', () => {
    const otherValues = [...Object.values(exhibit), ...Object.values(steps), commonError].map(({ value }) => value);

    expect(otherValues.filter((value) => isRoundingOf(value, answer.value))).toEqual([]);
  });
});
