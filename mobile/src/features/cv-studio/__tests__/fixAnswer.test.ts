import { DAYS_PROMPT } from '../../../../test/fixtures/cvStudio';
import { parseNumbers } from '../fix/fixAnswer';

it.each([
  ['1.200', 1200],
  ['2,5', 2.5],
  ['850 bin', 850_000],
  [' 9 Days ', 9],
  ['2.5 million', 2_500_000],
  ['850k', 850_000],
])('reads the typed number "%s"', (value, expected) => {
  expect(parseNumbers({ ...DAYS_PROMPT, type: 'count' }, { value }).numbers).toEqual({ value: expected });
});

it('refuses a decrease that goes up', () => {
  expect(parseNumbers(DAYS_PROMPT, { before: '5', after: '9' }).errors).toEqual({ after: 'notLower' });
});
