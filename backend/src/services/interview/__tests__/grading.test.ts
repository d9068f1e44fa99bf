import { answerGradeSchema } from '@kerteriz/shared/interview';
import { foldText, toLowerCase, toUpperCase } from '@kerteriz/shared/text';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { STRONG_ANSWER } from '../../../../test/factories/interview.ts';
import { readYamlFixture } from '../../../../test/readYamlFixture.ts';
import { INTERVIEW_TEXTS } from '../../../locales/interview.ts';
import { buildVerdict } from '../buildVerdict.ts';
import { analyzeAnswer } from '../grading/analyzeAnswer.ts';
import { FINDING_TEXTS } from '../grading/findingTexts.ts';
import { createTurn, QUESTION_SETS } from '../questionSets.ts';

const QUESTIONS = QUESTION_SETS.flatMap(({ questions }) => questions);

function getQuestion({ questionId, language }) {
  const question = QUESTIONS.find(({ id }) => id === questionId);
  return { language, topicId: question.topicId, question: question[language] };
}

function loadExamples(fileName) {
  return readYamlFixture(fileName, import.meta.url).map((example) =>
    example.questionId ? { ...example, ...getQuestion(example) } : example,
  );
}

const EXAMPLES = [
  'gradedExamples.yaml',
  'blindExamples.yaml',
  'bilingualExamples.yaml',
  'indirectExamples.yaml',
  'heldOutExamples.yaml',
].flatMap(loadExamples);
const TURKISH_STORY = EXAMPLES.find(({ topicId }) => topicId === 'conflict');
const ENGLISH_STORY = {
  language: 'en',
  topicId: 'problem-solving',
  question: 'Tell me about a problem you solved when nobody knew its cause.',
};

function gradeSession({ language, topicId, question }, answers) {
  const turns = answers.map((answer) => ({
    ...createTurn({ questionId: 'test', question, topicId }),
    status: 'answered',
    ...answer,
  }));
  return buildVerdict({ language, turns }, language);
}

function gradeTranscript(question, transcript) {
  return gradeSession(question, [{ transcript }]).turns[0].grade;
}

describe.each(EXAMPLES)('$language $topicId', (example) => {
  it.each([
    ['as written', (text) => text],
    ['in lower case with no punctuation', (text) => toLowerCase(text, example.language).replace(/[.,;](?!\d)/g, '')],
    ['in upper case', (text) => toUpperCase(text, example.language)],
    ['with no diacritics', foldText],
  ])('ranks strong, medium and weak in that order %s', (_, transformText) => {
    const [strong, medium, weak] = ['strong', 'medium', 'weak'].map(
      (level) => gradeTranscript(example, transformText(example[level])).score,
    );

    expect(strong).toBeGreaterThan(Math.max(50, medium));
    expect(medium).toBeGreaterThan(weak);
  });
});

it.each([
  ['No substance', ENGLISH_STORY, 'situation task action result impact outcome'],
  [
    'No substance',
    ENGLISH_STORY,
    'The situation was a challenge. My task was the task. I took action and as a result the result increased by 50 percent.',
  ],
  ['Repetition', ENGLISH_STORY, 'I analysed the customer problem and increased sales by 20 percent. '.repeat(4)],
  ['No answer', ENGLISH_STORY, ENGLISH_STORY.question],
  [
    'Off topic',
    ENGLISH_STORY,
    'Last summer my job was to cook dinner for the family. I bought tomatoes, chopped onions and boiled pasta. As a result we saved 500 lira.',
  ],
  [
    'No example',
    ENGLISH_STORY,
    'I believe problems at work are natural in any company. I usually stay calm, consult my manager and focus on what the customer needs.',
  ],
  [
    'İçerik yok',
    TURKISH_STORY,
    'durum görevim hedef eylem analiz ettim planladım uyguladım sonuç olarak yüzde 30 artırdım',
  ],
  ['Tekrar', TURKISH_STORY, 'Müşteri sorununu analiz ettim ve satışları yüzde 20 artırdım. '.repeat(4)],
  ['Yanıt yok', TURKISH_STORY, TURKISH_STORY.question],
  [
    'Konu dışı',
    TURKISH_STORY,
    'Geçen yaz ailemle tatile gittik. Görevim plajda yer bulmaktı. Erken kalktım, havluları serdim, kahvaltıyı hazırladım. Masraf yüzde 20 azaldı.',
  ],
])('scores a non-answer at most 20 and labels it "%s"', (label, question, transcript) => {
  const { score, critiques } = gradeTranscript(question, transcript);

  expect(score).toBeLessThanOrEqual(20);
  expect(critiques[0].label).toBe(label);
});

it.each(loadExamples('nonAnswers.yaml'))('scores $type for $language $questionId at most 20', (example) => {
  expect(gradeTranscript(example, example.answer).score).toBeLessThanOrEqual(20);
});

it.each(loadExamples('privateStories.yaml'))('leads with $expectedFinding in private story %#', (example) => {
  const { critiques } = gradeTranscript(example, example.answer);

  expect(critiques[0].label).toBe(FINDING_TEXTS[example.expectedFinding][example.language].label);
});

it.each(loadExamples('strongStories.yaml'))('scores a story with $trait at least 75', (example) => {
  expect(gradeTranscript(example, example.answer).score).toBeGreaterThanOrEqual(75);
});

it.each([
  ['en', 'graduate-3', 'finance-2'],
  ['en', 'finance-2', 'leadership-2'],
  ['en', 'competency-5', 'sales-4'],
  ['en', 'competency-3', 'competency-2'],
  ['en', 'sales-4', 'graduate-3'],
  ['tr', 'sales-2', 'accounting-1'],
  ['tr', 'marketing-2', 'leadership-4'],
  ['tr', 'leadership-4', 'sales-2'],
  ['tr', 'accounting-1', 'marketing-2'],
  ['tr', 'sales-2', 'recruiter-9'],
])('leads with relevance when the %s story for %s answers %s', (language, storyId, questionId) => {
  const story = EXAMPLES.find((example) => example.language === language && example.questionId === storyId);
  const { score, critiques } = gradeTranscript(getQuestion({ questionId, language }), story.strong);

  expect(score).toBeLessThan(gradeTranscript(story, story.strong).score);
  expect(critiques[0].label).toBe(FINDING_TEXTS.weakLink[language].label);
});

it.each(loadExamples('bilingualExamples.yaml'))(
  'scores the strong $language answer to $questionId at least 75',
  (example) => {
    expect(gradeTranscript(example, example.strong).score).toBeGreaterThanOrEqual(75);
  },
);

it.each([
  ['I have worked in finance for five years', false],
  ['I am 29 years old and live in Bursa', true],
])('asks for the background after "%s": %s', (opening, isExpected) => {
  const question = getQuestion({ questionId: 'recruiter-1', language: 'en' });
  const { critiques } = gradeTranscript(question, `${opening}. I do budgeting and reporting at a retail company.`);

  expect(critiques.some(({ label }) => label === 'Background unclear')).toBe(isExpected);
});

it('accepts a story that names a posting requirement by another spelling', () => {
  const question = { language: 'en', topicId: 'requirement', question: INTERVIEW_TEXTS.en.askRequirement[1]('UFRS') };
  const { critiques } = gradeTranscript(question, `${STRONG_ANSWER} That let us book the sales under IFRS.`);

  expect(critiques.map(({ label }) => label)).toEqual(['No closing line']);
});

it.each([
  ['en', 'In March 40 invoices fail, so I export the ledger, compare the batches and call the vendor', 3],
  ['tr', 'Martta 40 fatura dönüyor, kayıtları indiriyorum, partileri karşılaştırıyorum, firmayı arıyorum', 3],
  ['en', 'I usually export the ledger, compare the batches and call the vendor', 0],
  ['tr', 'Genelde kayıtları indiriyorum, partileri karşılaştırıyorum, firmayı arıyorum', 0],
])('counts present-tense actions in an event but not in a habit: %s "%s"', (language, transcript, expectedCount) => {
  expect(analyzeAnswer(transcript, language).ownActions).toHaveLength(expectedCount);
});

it("names the missing steps in the terms of the question's topic", () => {
  const question = getQuestion({ questionId: 'competency-2', language: 'en' });
  const transcript =
    'My manager opposed the new carrier last year, so I showed him the delivery data and costs fell by 12 percent.';

  expect(gradeTranscript(question, transcript).critiques[0].fix).toContain('what the objection was');
});

it('quotes a vague result and asks for the number', () => {
  const transcript =
    'Pazarlama müdürü bütçe kesintisine karşı çıktı. Harcamaları inceledim ve kendisine gösterdim. Sonunda bir şekilde orta yolu bulduk.';

  expect(gradeTranscript(TURKISH_STORY, transcript).critiques[0]).toMatchObject({
    quote: 'Sonunda bir şekilde orta yolu bulduk',
    fix: '“Bir şekilde” demeyin. Ne, kaçtan kaça değişti, onu söyleyin.',
  });
});

it('scores a story told as "we" below the same story told as "I"', () => {
  const groupGrade = gradeTranscript(ENGLISH_STORY, STRONG_ANSWER.replace('I timed', 'We timed'));

  expect(groupGrade.score).toBeLessThan(gradeTranscript(ENGLISH_STORY, STRONG_ANSWER).score);
  expect(groupGrade.critiques[0].label).toBe('Your part is unclear');
});

it('does not take a number in the problem for a result', () => {
  const transcript =
    'Last year sales in our region dropped by 20 percent and nobody knew the cause. My job was to find it, so I interviewed the dealers and compared price lists.';

  expect(gradeTranscript(ENGLISH_STORY, transcript).critiques[0].label).toBe('No result');
});

it('reports pace, fillers, pauses and grammatical person', () => {
  const transcript = 'Yani ben raporu hazırladım, şey, sonra biz her şeyi sunduk';

  expect(gradeSession(TURKISH_STORY, [{ transcript, durationMs: 6000, longPauseCount: 2 }]).verdict.delivery).toEqual({
    wordsPerMinute: 100,
    fillerCount: 2,
    longPauseCount: 2,
    singularCount: 2,
    pluralCount: 2,
  });
});

it('notes a story that answers two questions', () => {
  const { verdict } = gradeSession(ENGLISH_STORY, [{ transcript: STRONG_ANSWER }, { transcript: STRONG_ANSWER }]);

  expect(verdict.notes).toEqual([expect.stringContaining('questions 1 and 2')]);
});

it('gives any text a valid grade whose quotes are its own words', async () => {
  const words = EXAMPLES.flatMap(({ strong, weak }) => `${strong} ${weak}`.split(' '));
  const transcripts = fc.array(fc.oneof(fc.constantFrom(...words), fc.string({ minLength: 1 })), {
    minLength: 1,
    size: 'medium',
  });
  await fc.assert(
    fc.property(fc.constantFrom(...EXAMPLES), transcripts, (question, parts) => {
      const transcript = parts.join(' ').replace(/\s+/g, ' ');
      const { critiques } = answerGradeSchema.parse(gradeTranscript(question, transcript));

      for (const { quote } of critiques) expect(transcript).toContain(quote.replaceAll('…', ''));
    }),
  );
});
