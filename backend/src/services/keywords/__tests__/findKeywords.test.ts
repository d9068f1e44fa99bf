import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { findKeywords, findKeywordsAndParaphrases } from '../index.ts';

const findIds = (text) => findKeywords(text).map(({ keyword }) => keyword.id);

it.each([
  ['İNGİLİZCE', 'english'],
  ['ıngılızce', 'english'],
  ['butce', 'budgeting'],
  ['bütçe'.normalize('NFD'), 'budgeting'],
  ['UFRS', 'ifrs'],
  ['PowerBI', 'power-bi'],
  ['satınalma', 'procurement'],
  ['E-FATURA', 'e-invoice'],
  ['Oﬃce 365', 'microsoft-365'],
])('reads the spelling %s', (text, expectedId) => {
  expect(findIds(text)).toEqual([expectedId]);
});

it.each([
  ['bütçelerinin', 'budgeting'],
  ['mutabakatlarını', 'reconciliation'],
  ['yönetim raporunu', 'management-reporting'],
  ['lojistiği', 'logistics'],
  ["SAP'de", 'sap'],
  ['dashboards', 'dashboard'],
])('accepts the suffix in %s', (text, expectedId) => {
  expect(findIds(text)).toEqual([expectedId]);
});

it.each([
  'verim analizi',
  'excellent results',
  'şirket logosu',
  'Go to the office',
  'react quickly',
  'kariyer.net ilanı',
  'ihracatçı firma',
])('finds nothing in "%s"', (text) => {
  expect(findIds(text)).toEqual([]);
});

it('does not find Java in JavaScript', () => {
  expect(findIds('JavaScript, Javascript')).toEqual(['javascript', 'javascript']);
});

it('tells the C languages apart', () => {
  expect(findIds('C, C++, C# ve .NET; İngilizce C1')).toEqual(['c', 'c++', 'c#', '.net', 'english']);
});

it('accepts an everyday word as a tool inside a list of tools', () => {
  expect(findIds('excel, word, logo vb. programlar')).toEqual(['excel', 'word', 'logo']);
});

it('splits list items that lost their line break', () => {
  expect(findIds('Excel bilenİngilizce konuşanSQL yazan')).toEqual(['excel', 'english', 'sql']);
});

it('gives a shared noun to both modifiers', () => {
  expect(findIds('stok ve depo yönetimi')).toEqual(['inventory-management', 'warehouse-management']);
});

it('returns offsets in the original text', () => {
  const text = "İşe alımda İK'nın Excel'i";

  expect(findKeywords(text).map(({ start, end }) => text.slice(start, end))).toEqual(['İşe alımda', 'Excel']);
});

it.each([
  ['Tedarikçileri yönettim.', 'supplier-management'],
  ['Siparişlerin takip edilmesi', 'order-management'],
  ['Managed paid campaigns.', 'campaign-management'],
])('finds the skill that "%s" paraphrases', (text, expectedId) => {
  expect(findKeywordsAndParaphrases(text).map(({ keyword }) => keyword.id)).toEqual([expectedId]);
});

it('returns ordered matches that do not overlap, for any text', async () => {
  const fragment = fc.oneof(
    fc.constantFrom('SAP', ' FI', 'C', '#', ' ve ', 'bütçe', '.NET'),
    fc.string({ unit: 'binary' }),
  );
  await fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      const offsets = findKeywords(fragments.join('')).flatMap(({ start, end }) => [start, end]);

      expect(offsets).toEqual(offsets.toSorted((first, second) => first - second));
    }),
  );
});
