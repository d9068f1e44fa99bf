import { expect, it } from 'vitest';
import { createSpans, findFontDefects } from '../pdf/spans.ts';

/** Each run is a text and its width in points, in 10-point type. */
function readRuns(...runs: [string, number][]) {
  let right = 0;
  const items = runs.map(([text, width]) => {
    right += width;
    return { text, tag: undefined, left: right - width, right, baseline: 50, fontName: 'body', fontSize: 10 };
  });
  return createSpans(items, findFontDefects(items))[0]?.text;
}

it('reads a narrow unmapped glyph as the letter i', () => {
  expect(readRuns(['Ek', 12], ['\0', 2.7], ['p', 6])).toBe('Ekip');
});

it('reads a wide unmapped glyph as a ligature', () => {
  expect(readRuns(['Pro', 16], ['\0', 6], ['l', 3])).toBe('Profil');
});

it('restores a "ti" ligature that maps to another character', () => {
  expect(readRuns(['Migra4on of 4 ac4ve sites', 120])).toBe('Migration of 4 active sites');
});

it('changes no character in a font that draws "ti" as two letters', () => {
  expect(readRuns(['Presentation at DataCon', 120])).toBe('Presentation at DataCon');
});
