import { expect, it } from 'vitest';
import { collapseLetterSpacing, repairText } from '../repairText.ts';

it.each([
  ['ﬁnance oﬃce', 'finance office'],
  ['Certi\0ed cash \0ow o\0cer', 'Certified cash flow officer'],
  ['Bo˘gazi¸ci ¨Universitesi, ˙Istanbul', 'Boğaziçi Üniversitesi, İstanbul'],
  ['\uf0e0 elif@example.com', '• elif@example.com'],
])('repairs %j', (text, expected) => {
  expect(repairText(text)).toBe(expected);
});

it('leaves a list of short skills as it is', () => {
  expect(collapseLetterSpacing('C R Go SQL')).toBe('C R Go SQL');
});
