import { expect, it } from 'vitest';
import { parseEvidence } from '../evidence.ts';
import { findOmissions } from '../omissions/findOmissions.ts';

function listOmittedWords(rewrite, original) {
  return findOmissions(parseEvidence([rewrite]), parseEvidence([original]));
}

it.each([
  ['Sold packaging to Unilever.', 'Sold packaging to suppliers of Unilever.', ['suppliers']],
  ['Developed a payment platform.', 'Developed the refund service of a payment platform.', ['refund', 'service']],
  ['Evacuated 200 guests in a fire.', 'Evacuated 200 guests in a fire drill.', ['drill']],
  ['The audit found no nonconformities.', 'The audit found no major nonconformities.', ['major']],
  ['Tax inspector, working on audits.', 'Assistant tax inspector, working on audits.', ['Assistant']],
  ['Delegate at a United Nations conference.', 'Delegate at a Model United Nations conference.', ['Model']],
  ['Prepared reports.', 'Preparation of management reports', ['management']],
  ['Finished a PhD programme.', 'Left a PhD programme.', ['Left']],
  ['Modelim yakıtı %7 azalttı.', 'Modelim simülasyonda yakıtı %7 azalttı.', ['simülasyonda']],
  ['Tasarruf hedefini gerçekleştirdim.', "Tasarruf hedefinin %92'sini gerçekleştirdim.", ["%92'sini"]],
])('finds what "%s" omits from "%s"', (rewrite, original, expected) => {
  expect(listOmittedWords(rewrite, original)).toEqual(expected);
});

it.each([
  ['a weak opening', 'Processed supplier invoices.', 'Responsible for processing supplier invoices'],
  ['a Turkish weak ending', 'Bordroları hazırladım.', 'Bordroların hazırlanmasından sorumluydum.'],
  ['a synonym', 'Cut vendor costs.', 'Reduced supplier costs.'],
  ['a number in words', 'Satışları yüzde yirmi artırdım.', 'Satışları %20 artırdım.'],
  ['an abbreviation', 'Filed VAT returns.', 'Filed value added tax returns.'],
  ['a classifier', "Faturaları Logo'ya işledim.", 'Faturaları Logo programına işledim.'],
  ['a split sentence', 'Audited 12 stores. Trained 4 cashiers.', 'Audited 12 stores and trained 4 cashiers.'],
])('finds no omission in %s', (_, rewrite, original) => {
  expect(listOmittedWords(rewrite, original)).toEqual([]);
});
