import { globSync } from 'node:fs';
import path from 'node:path';
import { toLowerCase, toUpperCase } from '@kerteriz/shared/text';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readExamples } from '../../../../evals/factGuard.ts';
import { findInventedFacts, findRewordingError } from '../index.ts';

const examples = globSync(path.join(import.meta.dirname, '../../../../evals/corpus/fact-guard*.jsonl')).flatMap(
  readExamples,
);
const { invented, faithful } = Object.groupBy(examples, ({ label }) => label);

describe.each([
  ['as written', (text) => text],
  ['in lower case', toLowerCase],
  ['in upper case', toUpperCase],
  ['with curly apostrophes and doubled spaces', (text) => text.replaceAll("'", '’').replaceAll(' ', '\u00a0 ')],
])('corpus rewrites %s', (_, respell) => {
  const isRespellingMisjudged = ({ source, rewrite, language, label }) =>
    findInventedFacts(respell(rewrite, language), [source]).length > 0 !== (label === 'invented');

  it('rejects every invention', () => {
    expect(invented.filter(isRespellingMisjudged)).toEqual([]);
  });

  it('accepts at least 95% of faithful rewordings', () => {
    expect(faithful.filter(isRespellingMisjudged).length).toBeLessThanOrEqual(faithful.length * 0.05);
  });
});

it('names the unsupported words and their category', () => {
  expect(findInventedFacts("2020'de 12 kişilik ekibi yönettim.", ['8 kişilik ekipte çalıştım.'])).toEqual([
    { category: 'ownership', text: 'yönettim' },
    { category: 'date', text: "2020'de" },
    { category: 'number', text: '12' },
    { category: 'ownership', text: 'kişilik ekibi yönettim' },
  ]);
});

it("takes the user's typed answer as evidence", () => {
  expect(findInventedFacts('Prepared 12 monthly reports.', ['Prepared monthly reports.', '12'])).toEqual([]);
});

it.each([
  ['I work as Lead Designer.', 'Lead Designer'],
  ['Kredi Analisti olarak çalıştım.', 'Kredi Analisti'],
])('accepts "%s" from a title line', (rewrite, titleLine) => {
  expect(findInventedFacts(rewrite, [titleLine])).toEqual([]);
});

it.each([
  ['Prepared reports for apple.', 'Prepared reports.'],
  ['aktif bünyesinde rapor hazırladım.', 'Rapor hazırladım.'],
])('rejects an employer that is also a neutral word: %s', (rewrite, source) => {
  expect(findInventedFacts(rewrite, [source])).toMatchObject([{ category: 'name' }]);
});

it('rejects a number that another line of the evidence owns', () => {
  const evidence = ['Reduced freight costs by 20%.', 'Reduced customer complaints.'];

  expect(findInventedFacts('Reduced customer complaints by 20%.', evidence)).toEqual([
    { category: 'number', text: '20%' },
  ]);
});

it.each([
  ['Grew sales by 12%.', 'Grew regional sales by 12%.', 'scope'],
  ['I work as a Sales Manager.', 'Assistant Sales Manager', 'title'],
  ['Şube Müdürü olarak çalıştım.', 'Şube Müdür Yardımcısı', 'title'],
])('rejects the omission of a limiting word: %s', (rewrite, source, category) => {
  expect(findInventedFacts(rewrite, [source])).toMatchObject([{ category }]);
});

it.each(['on time', 'in record time', 'with distinction'])('rejects "%s", which is built from free words', (phrase) => {
  expect(findInventedFacts(`Completed the course ${phrase}.`, ['Completed the course.'])).toHaveLength(1);
});

it('rejects a version that the evidence does not name', () => {
  expect(findInventedFacts('HTML5', ['HTML'])).toEqual([{ category: 'name', text: 'HTML5' }]);
});

it.each([
  ['Cut overdue receivables with Tableau.', { kind: 'invention', texts: ['Tableau'] }],
  ['Cut receivables.', { kind: 'omission', texts: ['overdue'] }],
])('names the error in the rewording "%s"', (rewrite, expected) => {
  expect(findRewordingError(rewrite, 'Reduced overdue receivables.')).toEqual(expected);
});

it('accepts any text as a rewrite of itself', async () => {
  const words = examples.flatMap(({ rewrite }) => rewrite.split(' '));
  const sentence = fc.array(fc.constantFrom(...words), { maxLength: 20, size: 'max' }).map((parts) => parts.join(' '));
  await fc.assert(
    fc.property(fc.oneof(sentence, fc.string({ unit: 'binary' })), (text) => {
      expect(findRewordingError(text, text)).toBeUndefined();
    }),
    { numRuns: 500 },
  );
});
