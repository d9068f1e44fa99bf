import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { splitHighlightedText } from '../index.ts';

it('prefers the longer of two overlapping highlights', () => {
  expect(splitHighlightedText('Used C++', ['C', 'C++'])).toEqual([
    { text: 'Used ', isHighlighted: false },
    { text: 'C++', isHighlighted: true },
  ]);
});

it('never changes the text', async () => {
  await fc.assert(
    fc.property(fc.string(), fc.array(fc.string({ maxLength: 2 })), (text, highlights) => {
      expect(
        splitHighlightedText(text, highlights)
          .map((run) => run.text)
          .join(''),
      ).toBe(text);
    }),
  );
});
