import * as fc from 'fast-check';

/** A text that consists of `prefix` followed by repetitions of `fragment`, which is the worst case of most patterns. */
export interface RepeatedText {
  prefix: string;
  fragment: string;
}

const COMMON_PARTS = [...'aA1 \t\n.,:(@/-%', 'İş ', ' ve ', 'Excel'];

function createArbitrary(prefixes: string[], parts: string[]): fc.Arbitrary<RepeatedText> {
  const fragmentParts = fc.array(fc.constantFrom(...parts), { minLength: 1, maxLength: 3 });
  return fc.record({ prefix: fc.constantFrom(...prefixes), fragment: fragmentParts.map((values) => values.join('')) });
}

export const repeatedCvText = createArbitrary(
  ['', 'Özet\n', 'Deneyim\n', 'Deneyim\n• '].map((heading) => `Elif Kaya\n\n${heading}`),
  [...COMMON_PARTS, '2021 ', 'Oca ', 'raporların ', 'yapılması'],
);

export const repeatedPostingText = createArbitrary(
  ['', 'Veri Analisti\nAranan Nitelikler\n', 'Data Analyst\nResponsibilities\n• '],
  [
    ...COMMON_PARTS,
    'en az 3 yıl ',
    'tercihen ',
    'İstanbul ',
    'İngilizce ',
    ' veya ',
    '55.000 TL',
    ' A.Ş.',
    'raporlama ',
  ],
);

export const repeatedAmountText = createArbitrary(['', '₺'], [...'019.,- k', 'TL', 'bin', 'milyon']);

export function buildRepeatedText({ prefix, fragment }: RepeatedText, length: number): string {
  return prefix.padEnd(length, fragment);
}
