import { expect, it } from 'vitest';
import { buildCvLines } from '../../../../test/factories/cvStudio.ts';
import { getCoreKeywords } from '../../keywords/index.ts';
import { calculateAtsScore } from '../atsScore.ts';
import { isQuantified } from '../scoring/quantification.ts';

const FINANCE = { jobFunction: 'finance' } as const;

it.each(['skills', 'experience'] as const)(
  'gives a keyword list in %s less than half of the keyword points',
  (section) => {
    const text = getCoreKeywords('finance')
      .map(({ label }) => label.en)
      .join(', ');
    expect(
      calculateAtsScore(buildCvLines([], [{ section, kind: 'bullet', text }]), FINANCE).points.keywords,
    ).toBeLessThan(20);
  },
);

it('counts a project as experience', () => {
  const { points } = calculateAtsScore(
    [{ id: '1', section: 'projects', kind: 'bullet', text: 'Built a model of 3 firms in Excel.' }],
    { keywordIds: ['excel'] },
  );
  expect(points).toMatchObject({ keywords: 40, structure: 5, quantification: 10 });
});

it("gives a specialist's backed keywords at least half of the keyword points", () => {
  const lines = buildCvLines([
    'Wrote the CAN bus, SPI and UART drivers of a flight computer on FreeRTOS.',
    'Built the bootloader of an STM32 meter and its Yocto image, following MISRA C.',
  ]);
  expect(calculateAtsScore(lines, { jobFunction: 'engineering' }).points.keywords).toBeGreaterThanOrEqual(20);
});

it('counts a repeated number once', () => {
  const { quantification } = calculateAtsScore(buildCvLines(['Trained 14 users.', 'trained 14 users']), FINANCE);
  expect(quantification.quantifiedCount).toBe(1);
});

it.each([
  '2021 yılında bitirdim',
  '03/2019 tarihinde başladım',
  '0532 123 45 67 hattını açtım',
  'ISO 9001 denetimi',
  'Moved to Python 3.11',
  '7/24 destek',
  '5S ve Kaizen çalışmaları',
  'Designed a zero-trust network',
])('finds no quantification in "%s"', (text) => {
  expect(isQuantified(text)).toBe(false);
});
