import { cvLinesSchema } from '@kerteriz/shared/cv';
import { splitWords } from '@kerteriz/shared/text';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { CV_TEXTS } from '../../../../test/factories/cvText.ts';
import { parseCvText } from '../parseCvText.ts';
import { listJobs, listTexts, parseExperience } from './lineQueries.ts';

it.each(['tr', 'en'] as const)('keeps every word of the %s CV in order', (language) => {
  const text = listTexts(parseCvText(CV_TEXTS[language])).join(' ');

  expect(splitWords(text)).toEqual(splitWords(CV_TEXTS[language]));
});

it.each([
  ['Kariyer Hedefi', 'summary'],
  ['İ Ş  D E N E Y İ M İ', 'experience'],
  ['IS TECRUBESI:', 'experience'],
  ['## Education & Training', 'education'],
  ['Deneyim (8 yıl)', 'experience'],
  ['Dil Becerileri', 'languages'],
  ['Kurs ve Sertifikalar', 'certifications'],
  ['Volunteer Experience', 'other'],
])('files the heading "%s" under %s', (heading, section) => {
  expect(parseCvText(`Elif Kaya\n\n${heading}\nMetin`).lines[1]).toMatchObject({ kind: 'heading', section });
});

it.each([
  'Finans Uzmanı | Lodos | İzmir | 2019 - 2021',
  'Lodos – Finans Uzmanı (03/2019 – 05/2021)',
  'Finans Uzmanı at Lodos\n2019 - 2021',
  'Finans Uzmanı at Lodos, Little Rock\n2019 - 2021',
  'Finans Uzmanı | Hazine\t2019 - 2021\nLodos | İzmir',
  'Finans Uzmanı\t2019 - 2021\nLodos (Urla, İzmir)',
  'Lodos- Finans Uzmanı\n2019 - 2021',
  'Finans Uzmanı | 2019 ( 3 ay )\nLodos',
  'Finans Uzmanı, Lodos\n2019 - 2021\nGörev ve Sorumluluklar\n• Bütçe hazırladım.',
  '2019-2021\tFinans Uzmanı, Lodos, İzmir',
  'Lodos\nFinans Uzmanı\nMart 2019 - Present (2 yıl 3 ay)\nİzmir, Türkiye',
  'Firma Adı\nLodos\nPozisyon\nFinans Uzmanı\nBaşlangıç Tarihi\n03.2019\nBitiş Tarihi\nHalen',
  'Tarihler\t2019 - 2021\nGörevi\tFinans Uzmanı\nİş Tanımı\tBütçe hazırladım.\nİşveren\tLodos',
])('separates title and employer in %j', (head) => {
  expect(listJobs(parseExperience(head))).toEqual([['Finans Uzmanı', 'Lodos']]);
});

it.each(['Finans Uzmanı Lodos Holding', 'Lodos Holding Finans Uzmanı', 'Lodos Holding-Finans Uzmanı'])(
  'separates title and employer by their words in "%s"',
  (head) => {
    expect(listJobs(parseExperience(head, '2019 - 2021'))).toEqual([['Finans Uzmanı', 'Lodos Holding']]);
  },
);

it('applies the column labels of a table to all of its rows', () => {
  const cv = parseExperience('Firma\tGörev\tTarih', 'Lodos\tVitrinist\t2021 - 2023', 'Kemal Usta\tPideci\t2019 - 2021');

  expect(listJobs(cv)).toEqual([
    ['Vitrinist', 'Lodos'],
    ['Pideci', 'Kemal Usta'],
  ]);
});

it('keeps a phone number with middle dots in one piece', () => {
  expect(listTexts(parseCvText('Elif Kaya\n(532) · 000 · 0000'), 'contact')).toEqual(['(532) 000 0000']);
});

it('reads a list of undated jobs', () => {
  const cv = parseExperience('1. Lodos Gıda - Stajyer', '2. Poyraz Sigorta - Uzman');

  expect(listJobs(cv)).toEqual([
    ['Stajyer', 'Lodos Gıda'],
    ['Uzman', 'Poyraz Sigorta'],
  ]);
});

it('does not take an academic department for a job title', () => {
  const cv = parseExperience('Lodos University, Economics Department\t2019 - 2021', 'Teaching Assistant');

  expect(listJobs(cv)).toEqual([['Teaching Assistant', 'Lodos University, Economics Department']]);
});

it('keeps a duty that ends like a subheading', () => {
  const cv = parseExperience('Clerk, Lodos, 2019', 'Performed clerical tasks');

  expect(listTexts(cv, 'bullet')).toEqual(['Performed clerical tasks']);
});

it('starts a section at an unlisted heading that has a school word', () => {
  const cv = parseCvText(
    'Elif Kaya\n\nEXPERIENCE\nClerk, Lodos, 2019\n\nAWARDS & UNIVERSITY ACTIVITIES\nChess Cup, 2018',
  );

  expect(listJobs(cv)).toHaveLength(1);
});

it('splits contact details at a separator of two colons', () => {
  expect(listTexts(parseCvText('Elif Kaya\n0532 000 00 00 :: elif@example.com'), 'contact')).toEqual([
    '0532 000 00 00',
    'elif@example.com',
  ]);
});

it('moves an e-mail address to the header with its label and the link under it', () => {
  const cv = parseCvText('Elif Kaya\n\nYetenekler\nExcel\nE-posta\nelif@example.com\nwww.example.com');

  expect(listTexts(cv, 'contact')).toEqual(['E-posta: elif@example.com', 'www.example.com']);
});

it.each(['KİŞİSEL BİLGİLER\tElif Kaya', 'KİŞİSEL BİLGİLER\nElif Kaya'])(
  'keeps the heading of %j above its details',
  (text) => {
    const { lines } = parseCvText(`${text}\nelif@example.com`);

    expect(lines.map(({ kind }) => kind)).toEqual(['name', 'heading', 'contact']);
  },
);

it('takes no name from a dated line', () => {
  expect(listTexts(parseCvText('Poyraz Yapı, Stajyer, 2019 - 2021'), 'name')).toEqual([]);
});

it('gives each of several roles their shared employer', () => {
  const cv = parseExperience(
    'Lodos',
    '5 yıl 2 ay',
    'Finans Müdürü',
    'Oca 2022 - Halen',
    'Finans Uzmanı',
    'Kas 2019 - Ara 2021',
  );

  expect(listJobs(cv)).toEqual([
    ['Finans Müdürü', 'Lodos'],
    ['Finans Uzmanı', 'Lodos'],
  ]);
});

it('does not copy an employer to a job that names none', () => {
  const cv = parseExperience('Finans Müdürü', 'Lodos', '2022 - 2024', '', 'Danışman', '2020 - 2021');

  expect(listJobs(cv)[1]).toEqual(['Danışman', undefined]);
});

it('starts no entry at a date inside a duty', () => {
  const cv = parseExperience('Finans Uzmanı, Lodos, 2019 - 2021', '2019-2020 bütçesini sıfırdan hazırladım.');

  expect(listJobs(cv)).toHaveLength(1);
});

it.each([
  ['Yetenekler', ['elif@example.com']],
  ['Referanslar', []],
])('takes an e-mail address under "%s" as the contact details %j', (heading, expected) => {
  expect(listTexts(parseCvText(`Elif Kaya\n\n${heading}\nelif@example.com`), 'contact')).toEqual(expected);
});

it.each([
  'ÖZGEÇMİŞ\nAdı Soyadı : Selin Usta',
  'Adı: Selin\nSoyadı: Usta',
  'Selin Usta | selin@example.com',
  'Gıda Mühendisi\nSelin Usta',
  'Curriculum Vitae\nSelin Usta',
  'Name :- Selin Usta',
  'Ad Soyad Selin Usta',
  'İsim: Selin\nSoyisim: Usta',
  'Selin Usta Özgeçmiş',
  'Selin Usta (she/her)',
  'Merhaba, ben Selin Usta',
  'Selin Usta Email: selin@example.com',
  'Selin Usta linkedin.com/in/selin',
])('finds the name in %j', (text) => {
  expect(listTexts(parseCvText(text), 'name')).toEqual(['Selin Usta']);
});

it.each([
  ['elif @example.com', 'elif@example.com'],
  ['elif@example.com.', 'elif@example.com'],
  ['Email-elif@example.com', 'Email: elif@example.com'],
])('repairs the e-mail address in "%s"', (text, expected) => {
  expect(listTexts(parseCvText(`Elif Kaya\n${text}`), 'contact')).toEqual([expected]);
});

it('finds jobs that have no heading', () => {
  const cv = parseCvText('Elif Kaya\nelif@example.com\n\nFinans Uzmanı, Lodos\n2019 - 2021\n- Bütçe hazırladım.');

  expect(listJobs(cv)).toEqual([['Finans Uzmanı', 'Lodos']]);
});

it('joins a bullet that was copied with its line break', () => {
  const cv = parseExperience(
    'Finans Uzmanı, Lodos, 2019',
    '• Dokuz departmanın yıllık bütçesini ve aylık tahminlerini',
    'tek modelde topladım.',
  );

  expect(listTexts(cv, 'bullet')).toEqual([
    'Dokuz departmanın yıllık bütçesini ve aylık tahminlerini tek modelde topladım.',
  ]);
});

it.each([
  ['Windows line ends and a byte order mark', `\ufeff${CV_TEXTS.tr.replaceAll('\n', '\r\n')}`],
  ['decomposed letters', CV_TEXTS.tr.normalize('NFD')],
  ['double spacing', CV_TEXTS.tr.replaceAll('\n', ' \n\n')],
  ['no-break spaces', CV_TEXTS.tr.replaceAll(' ', '\u00a0')],
  ['the bullet glyph of Word', CV_TEXTS.tr.replaceAll('• ', '\uf0b7\t')],
])('reads a CV with %s like the clean one', (_variant, text) => {
  expect(parseCvText(text)).toEqual(parseCvText(CV_TEXTS.tr));
});

it('returns valid lines for any mixture of CV fragments and noise', async () => {
  const fragment = fc.oneof(
    fc.constantFrom(...CV_TEXTS.tr.split('\n'), '\n', '\n', '\t', ' | ', ':', '10000000146', 'Kan grubu'),
    fc.string({ unit: 'binary', maxLength: 8 }),
  );
  await fc.assert(
    fc.property(fc.array(fragment, { maxLength: 60, size: 'max' }), (fragments) => {
      expect(cvLinesSchema.safeParse(parseCvText(`Elif Kaya\n\n${fragments.join('')}`).lines).error).toBeUndefined();
    }),
  );
});

it('splits an overlong paragraph without losing a word', () => {
  const paragraph = 'bütçe raporu '.repeat(400).trim();

  expect(listTexts(parseCvText(`Elif Kaya\n\nÖzet\n${paragraph}`), 'text').join(' ')).toBe(paragraph);
});

it.each([
  ['Lodos A.Ş. | Finans Uzmanı | Mart 2019 –\nNisan 2021', 'Mart 2019 – Nisan 2021'],
  ['Lodos A.Ş. | Finans Uzmanı | Mart\n2019 – Nisan 2021', 'Mart 2019 – Nisan 2021'],
  ['2019 –\nHalen\tFinans Uzmanı, Lodos A.Ş.', '2019 – Halen'],
  ['Lodos A.Ş. (2019-...)\nFinans Uzmanı', '2019-...'],
  ['Finans Uzmanı\nLodos A.Ş.\n04.2021 - Hâlâ çalışıyorum', '04.2021 - Hâlâ çalışıyorum'],
])('reads one date range in %j', (job, expected) => {
  expect(listTexts(parseCvText(`Elif Kaya\n\nDeneyim\n${job}\n• Bütçe hazırladım.`), 'dateRange')).toEqual([expected]);
});

it('keeps the personal details under their heading when the name is one of them', () => {
  const cv = parseCvText('KİŞİSEL BİLGİLER\nAdı Soyadı: Elif Kaya\nEhliyet: B');

  expect(listTexts(cv)).toEqual(['Elif Kaya', 'KİŞİSEL BİLGİLER', 'Ehliyet: B']);
});

it('keeps personal details with no contact detail at the end of the CV', () => {
  const cv = parseCvText('Elif Kaya\n\nDENEYİM\nUzman, Poyraz A.Ş.\n2020 – 2024\n\nKİŞİSEL BİLGİLER\nEhliyet: B');

  expect(listTexts(cv).slice(-2)).toEqual(['KİŞİSEL BİLGİLER', 'Ehliyet: B']);
});
