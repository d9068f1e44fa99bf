import { LANGUAGES } from '@kerteriz/shared/locale';
import { foldText, toUpperCase } from '@kerteriz/shared/text';
import * as fc from 'fast-check';
import range from 'lodash/range.js';
import { describe, expect, it } from 'vitest';
import { CASE_ANSWERS, SAMPLE_CASE_ID } from '../../../../test/factories/cases.ts';
import { readYamlFixture } from '../../../../test/readYamlFixture.ts';
import { gradeAnswer } from '../grading/gradeAnswer.ts';
import { CASES, getCase } from '../library.ts';
import { presentCase, presentModelAnswer } from '../presentCase.ts';

const KEYWORDS = {
  tr: ['önce', 'gelir', 'maliyet', 'katkı payı', 'sonuç', 'öneri', 'çünkü', 'risk', 'rakip', 'talep', 'pilot', 'fiyat'],
  en: [
    'first',
    'revenue',
    'cost',
    'gross margin',
    'result',
    'recommend',
    'because',
    'risk',
    'competitor',
    'demand',
    'pilot',
    'price',
  ],
};
const ESSAYS = {
  tr: 'Önce şunu söyleyeyim: yürüyüş en iyi spordur, çünkü günde 30 dakika yeter. Sonra uykunuz da düzelir. Risk, dizlerin zorlanması olabilir. Bu yüzden 4 hafta denemenizi ve nabzınızı izlemenizi öneririm.',
  en: 'First, walking is the best exercise, because 30 minutes a day is enough. Then your sleep improves too. The risk is that your knees could suffer. I recommend a trial of 4 weeks while you monitor your pulse.',
};

function writeModelAnswer(definition, language) {
  const { recommendation, approach, steps, risks } = presentModelAnswer(definition, language);
  const lines = steps.map(({ label, calculation, result }) => `${label}: ${calculation} = ${result}`);
  return [recommendation, approach, ...lines, ...risks].join('\n');
}

it.each(readYamlFixture('strongAnswers.yaml', import.meta.url))(
  'gives a freely worded answer to $caseId at least 75',
  ({ caseId, answer }) => {
    expect(gradeAnswer(getCase(caseId), answer, 'en').grade).toBeGreaterThanOrEqual(75);
  },
);

describe.each(readYamlFixture('gradedExamples.yaml', import.meta.url))(
  'examples of $caseId',
  ({ caseId, strong, medium, weak, wrong, wrongFigure }) => {
    const gradeText = (text) => gradeAnswer(getCase(caseId), text, 'en');

    it('gives a strong answer at least 75', () => {
      expect(gradeText(strong).grade).toBeGreaterThanOrEqual(75);
    });

    it('finds no arithmetic error in a strong answer', () => {
      expect(gradeText(strong).fixes.filter(({ criterion }) => criterion === 'arithmetic')).toEqual([]);
    });

    it('ranks strong, medium and weak answers in that order', () => {
      expect(gradeText(strong).grade).toBeGreaterThan(gradeText(medium).grade + 10);
      expect(gradeText(medium).grade).toBeGreaterThan(gradeText(weak).grade + 10);
    });

    it('keeps a fluent answer with wrong arithmetic under 60', () => {
      expect(gradeText(wrong).grade).toBeLessThan(60);
    });

    it('names the wrong figure', () => {
      expect(gradeText(wrong).fixes[0].text).toContain(`“${wrongFigure}” is wrong`);
    });

    it.each([
      ['upper case', toUpperCase(strong, 'tr')],
      ['no diacritics', foldText(strong)],
      ['blank lines', strong.replaceAll('\n', '\r\n\r\n')],
      ['non-breaking spaces', strong.replaceAll(' ', '\u00a0')],
    ])('gives the same grade with %s', (_, text) => {
      expect(gradeText(text).grade).toBe(gradeText(strong).grade);
    });
  },
);

describe.each(LANGUAGES)('in %s', (language) => {
  describe.each(CASES)('$id', (definition) => {
    const getGrade = (text) => gradeAnswer(definition, text, language).grade;
    const { prompt, exhibit } = presentCase(definition, language);
    const { recommendation, steps } = presentModelAnswer(definition, language);
    const table = exhibit.rows.map(({ label, value }) => `${label}: ${value}`).join('\n');
    const figures = [...exhibit.rows.map(({ value }) => value), ...steps.map(({ result }) => result)];

    it('gives the model answer at least 90', () => {
      expect(getGrade(writeModelAnswer(definition, language))).toBeGreaterThanOrEqual(90);
    });

    it('ignores a prompt pasted above the answer', () => {
      const answer = writeModelAnswer(definition, language);

      expect(getGrade(`${prompt}\n${answer}`)).toBeGreaterThanOrEqual(getGrade(answer));
    });

    it.each([
      ['the prompt', prompt],
      ['the exhibit', table],
      ['the prompt with the exhibit', `${prompt}\n${table}`],
      ['a keyword list', KEYWORDS[language].join(' ')],
      ['a keyword list with the right figures', [...KEYWORDS[language], ...figures.slice(-3)].join(', ')],
      ['a list of the right figures', figures.join(', ')],
      [
        'a list of guesses',
        `${recommendation} ${range(11, 60)
          .map((tenths) => `${tenths / 10}m`)
          .join(' ')}`,
      ],
      ['a repeated sentence', `${recommendation} `.repeat(4)],
      ['an off-topic essay', ESSAYS[language]],
    ])('gives %s at most 30', (_, text) => {
      expect(getGrade(text)).toBeLessThanOrEqual(30);
    });

    it('gives the model answer of any other case at most 30', () => {
      for (const other of CASES.filter(({ id }) => id !== definition.id)) {
        expect(getGrade(writeModelAnswer(other, language)), other.id).toBeLessThanOrEqual(30);
      }
    });
  });

  it('keeps a right figure with the opposite decision under 75', () => {
    const answer = CASE_ANSWERS.strong[language]
      .replace('Evet, saatler uzatılmalı', 'Saatler uzatılmamalı')
      .replace('Yes, extend', 'Do not extend');

    expect(gradeAnswer(getCase(SAMPLE_CASE_ID), answer, language).grade).toBeLessThan(75);
  });
});

it('grades any mix of figures and operators from 0 to 100', async () => {
  const token = fc.constantFrom('0', '66', '5,7', 'milyon', '%', '×', '/', '-', '=', '(', '.', '\n', 'risk', 'TL');
  await fc.assert(
    fc.property(fc.array(token, { maxLength: 60, size: 'max' }), (tokens) => {
      const result = gradeAnswer(getCase(SAMPLE_CASE_ID), tokens.join(' '), 'tr');

      expect(range(101)).toContain(result.grade);
      expect(JSON.stringify(result)).not.toMatch(/NaN|Infinity|undefined/);
    }),
  );
});
