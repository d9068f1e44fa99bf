import { expect, it } from 'vitest';
import { countLongPauses } from '../index.ts';

/** Each character is one second: `#` is speech and `.` is silence. */
function createSamples(pattern, speechDecibels = -15, silenceDecibels = -60) {
  return [...pattern].map((character, index) => ({
    timeMs: 1000 * index,
    decibels: character === '#' ? speechDecibels : silenceDecibels,
  }));
}

it.each([
  ['##....##.##....#', 2],
  ['.....####.....', 0],
  ['........', 0],
  ['', 0],
])('counts the long pauses in "%s" as %i', (pattern, expectedCount) => {
  expect(countLongPauses(createSamples(pattern))).toBe(expectedCount);
});

it('finds a pause in a noisy room', () => {
  expect(countLongPauses(createSamples('###....###', -8, -32))).toBe(1);
});
