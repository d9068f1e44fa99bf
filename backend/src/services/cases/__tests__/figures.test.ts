import { expect, it } from 'vitest';
import { matchesValue } from '../grading/figures.ts';
import { parseSentences } from '../grading/sentences.ts';

function statesValue(text, expected) {
  return parseSentences(text)[0].figures.some((figure) => matchesValue(figure, expected));
}

it.each([
  '₺5.702.400',
  '5,702,400 TL',
  '5 702 400',
  '5702400',
  '5.702.400,00 TL',
  '5,7 milyon',
  '5.7M',
  'TRY5.70mn',
  '5,7MTL',
  '5,702 milyon',
  '5.702 million',
  '5.702,4 bin TL',
  '5,702k',
  '5 milyon 702 bin 400 lira',
  '5,7 milyondur',
  "5,7 MİLYON TL'LİK",
])('reads %s as 5,702,400 lira', (text) => {
  expect(statesValue(text, { value: 5_702_400, unit: 'TRY' })).toBe(true);
});

it.each(['57 milyon', '5,7 milyar', '5,7 bin TL', '%5,7', '5.8 million', '6 million', '5.742.400 TL'])(
  'does not read %s as 5,702,400 lira',
  (text) => {
    expect(statesValue(text, { value: 5_702_400, unit: 'TRY' })).toBe(false);
  },
);

it.each(['3,2 yıl', '38.4 months', '38 ay'])('reads %s as 3.2 years', (text) => {
  expect(statesValue(text, { value: 3.2, unit: 'year' })).toBe(true);
});
