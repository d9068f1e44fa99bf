import { containsPlaceholder, fillNumberTemplate } from '@kerteriz/shared/cv-studio';
import { LANGUAGES } from '@kerteriz/shared/locale';
import { expect, it } from 'vitest';
import { getKeyword } from '../../keywords/index.ts';
import { NUMBER_SUBJECTS } from '../fixes/numberSubjects.ts';
import { isQuantified } from '../scoring/quantification.ts';

const ANSWER = { value: 40, before: 9, after: 5 };

it('has at least 40 subjects', () => {
  expect(NUMBER_SUBJECTS.length).toBeGreaterThanOrEqual(40);
});

it.each(LANGUAGES)('quantifies a bullet in %s once a subject is answered', (language) => {
  const phrases = NUMBER_SUBJECTS.map((subject) =>
    fillNumberTemplate(subject[language].phrase, ANSWER, subject.type, language),
  );
  expect(phrases.filter((phrase) => containsPlaceholder(phrase, '') || !isQuantified(`SAP FI (${phrase}).`))).toEqual(
    [],
  );
});

it('relates subjects only to taxonomy keywords', () => {
  expect(NUMBER_SUBJECTS.flatMap(({ relatedKeywords }) => relatedKeywords).filter((id) => !getKeyword(id))).toEqual([]);
});
