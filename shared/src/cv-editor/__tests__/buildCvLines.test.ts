import { expect, it } from 'vitest';
import {
  buildCvLines,
  buildEntryLines,
  buildSummary,
  contactSchema,
  insertIntoSection,
  listBullets,
  listSkills,
  listSpokenLanguages,
} from '../index.ts';

const createEntry = (type, title, organization, period) => ({
  id: type,
  type,
  title,
  organization,
  period,
  degree: null,
  task: '',
  method: '',
  result: '',
});
const EDUCATION = createEntry('education', 'İşletme', 'Ege Üniversitesi', '2022 – 2026');
const INTERNSHIP = createEntry('internship', 'Finans Stajyeri', 'Toros Ambalaj A.Ş.', 'Haz 2025 – Ağu 2025');
const JOB = createEntry('job', 'Finans Uzmanı', 'Ege Lojistik', 'Eyl 2026 – Halen');
const CURRENT_MONTH = '2027-01';
const ANSWERS = {
  language: 'tr',
  contact: { name: 'Çağrı Işık', email: 'cagri@example.com', phone: '', city: 'İzmir', link: '' },
  entries: [EDUCATION, INTERNSHIP],
  selectedSkills: [{ tr: 'Bütçe', en: 'Budgeting' }],
  typedSkills: 'Excel',
  selectedLanguages: [],
  typedLanguages: '',
  summary: null,
};

function listTexts(kind, overrides = {}) {
  const lines = buildCvLines({ ...ANSWERS, ...overrides }, CURRENT_MONTH);
  return lines.filter((line) => line.kind === kind).map(({ text }) => text);
}

it('puts education first for a graduate and omits empty sections', () => {
  expect(listTexts('heading')).toEqual(['ÖZET', 'EĞİTİM', 'DENEYİM', 'BECERİLER']);
});

it('formats contact details that were typed in lower case and without separators', () => {
  const contact = { ...ANSWERS.contact, name: 'ipek öztürk', phone: '05320000000', city: 'izmir' };

  expect(listTexts('name', { contact })).toEqual(['İpek Öztürk']);
  expect(listTexts('contact', { contact })).toEqual(['cagri@example.com', '+90 532 000 00 00', 'İzmir']);
});

it('capitalizes an entry that was typed in lower case', () => {
  const entry = { ...createEntry('job', 'ik ve bordro uzmanı', 'toros gıda a.ş.', '2025'), task: 'instagram ilanları' };

  expect(buildEntryLines(entry, 'tr').map(({ text }) => text)).toEqual([
    'İK ve Bordro Uzmanı',
    'Toros Gıda A.Ş.',
    '2025',
    'Instagram ilanları',
  ]);
});

it.each([
  ['temmuz 2025 - eylül 2025', 'Temmuz 2025 – Eylül 2025'],
  ['2022-2026', '2022 – 2026'],
  ['06/2024-08/2024', '06/2024 – 08/2024'],
  ['2018-devam ediyor', '2018 – Devam ediyor'],
  ['2021-03', '2021-03'],
])('writes the period "%s" as "%s"', (period, expected) => {
  expect(listTexts('dateRange', { entries: [{ ...JOB, period }] })).toEqual([expected]);
});

it('puts the current job first', () => {
  expect(listTexts('title', { entries: [EDUCATION, INTERNSHIP, JOB] })).toEqual([
    'Finans Uzmanı',
    'Finans Stajyeri',
    'İşletme',
  ]);
});

it.each([
  [
    'tr',
    'Ege Üniversitesi bünyesinde İşletme okudum. Toros Ambalaj A.Ş. ekibinde staj yaptım. Bütçe ve Excel konularında bilgi sahibiyim.',
  ],
  ['en', 'Studied İşletme at Ege Üniversitesi. Interned at Toros Ambalaj A.Ş. Skills include budgeting and Excel.'],
])('builds the %s summary from the answers', (language, expected) => {
  expect(buildSummary({ ...ANSWERS, language }, CURRENT_MONTH)).toBe(expected);
});

it.each([
  ['2026 – Halen', ['job', 'internship']],
  ['2019 – 2020', ['internship', 'job']],
])('inserts an entry dated %s in reverse chronological order', (period, expected) => {
  const sectionLines = buildEntryLines(INTERNSHIP, 'tr');

  const lines = insertIntoSection(sectionLines, buildEntryLines({ ...JOB, period }, 'tr'), sectionLines);

  expect(lines.filter(({ kind }) => kind === 'title').map(({ entryId }) => entryId)).toEqual(expected);
});

it('uses the present tense before the end date', () => {
  expect(buildSummary(ANSWERS, '2025-10')).toContain('İşletme okuyorum.');
});

it('omits a summary that the user cleared', () => {
  expect(listTexts('heading', { summary: ' ' })).not.toContain('ÖZET');
});

it('deduplicates skills across case and separators', () => {
  expect(listSkills({ ...ANSWERS, typedSkills: ' BÜTÇE;SQL,\n\nsql, ' })).toEqual(['Bütçe', 'SQL']);
});

it('states no language level that the user did not select', () => {
  const selectedLanguages = [
    { code: 'en', level: 'B2' },
    { code: 'de', level: null },
  ];

  expect(listSpokenLanguages({ ...ANSWERS, selectedLanguages })).toEqual(['İngilizce (B2)', 'Almanca']);
});

it('strips list markers and keeps a minus sign', () => {
  expect(listBullets({ ...JOB, task: '• Sayım yaptım\n\n- Rapor yazdım', result: '-18 derecede depoladım' })).toEqual([
    'Sayım yaptım',
    'Rapor yazdım',
    '-18 derecede depoladım',
  ]);
});

it.each([
  ['', true],
  ['05320000000', true],
  ['+90 (532) 000-00-00', true],
  ['532', false],
  ['10000000146', false],
])('validates the phone "%s" as %s', (phone, expected) => {
  expect(contactSchema.safeParse({ ...ANSWERS.contact, phone }).success).toBe(expected);
});
