import { LANGUAGES } from '@kerteriz/shared/locale';
import { expect, it } from 'vitest';
import { CV_TEXTS } from '../../../../test/factories/cvText.ts';
import { POSTING_TEXTS } from '../../../../test/factories/postingText.ts';
import { LETTER_WORDING } from '../../../locales/coverLetter.ts';
import { parseCvText } from '../../cv-files/parseCvText.ts';
import { findInventedFacts } from '../../fact-guard/index.ts';
import { analyzePosting } from '../../jobs/analyzePosting.ts';
import { composeLetterBody } from '../letterBody.ts';

function composeParagraphs(cvText) {
  return composeLetterBody(parseCvText(cvText).lines, analyzePosting(POSTING_TEXTS.budgetManager.en).keywords);
}

it.each([
  ['tr', 'Ege Lojistik bünyesinde Finans Uzmanı olarak çalıştım. Vadesi geçen alacakları 8 ayda %27 azalttım.'],
  ['en', 'I worked at Ege Lojistik as a Finance Specialist. I reduced overdue receivables by 27% in 8 months.'],
])("keeps a result with its employer, in the CV's language (%s)", (language, paragraph) => {
  expect(composeParagraphs(CV_TEXTS[language])).toContain(paragraph);
});

it('claims no skill that only the posting names', () => {
  expect(composeParagraphs(CV_TEXTS.en).join()).not.toMatch(/Power BI|consolidation/i);
});

it('claims no skill that the CV has at beginner level', () => {
  expect(
    composeParagraphs(CV_TEXTS.en.replace('Excel, SAP FI', 'Excel, Power BI (beginner), SAP FI')).join(),
  ).not.toContain('Power BI');
});

it.each(LANGUAGES)('passes the fact guard against the whole CV (%s)', (language) => {
  const evidence = [...CV_TEXTS[language].split('\n'), LETTER_WORDING[language].skills('')];

  expect(composeParagraphs(CV_TEXTS[language]).flatMap((paragraph) => findInventedFacts(paragraph, evidence))).toEqual(
    [],
  );
});

it('starts with the degree when every job is an internship', () => {
  expect(composeParagraphs(CV_TEXTS.en.replaceAll(/Specialist|Assistant|Associate/g, 'Intern'))[0]).toMatch(
    /^My education/,
  );
});

it('presents the degree of a graduate with no job', () => {
  const cvText = CV_TEXTS.en.replace(/SUMMARY.*(?=EDUCATION)/s, '');

  expect(composeParagraphs(cvText)).toContain('My education: BA in Business Administration, Marmara University.');
});

it('states a present-tense bullet in the first person', () => {
  const cvText = CV_TEXTS.en.replace('Prepared the TRY', 'Prepare the TRY');

  expect(composeParagraphs(cvText).join()).toContain('I prepare the TRY 420 million annual budget');
});
