import range from 'lodash/range.js';
import { expect, it } from 'vitest';
import { buildPdf } from '../../../../test/factories/cvFiles.ts';
import { parseCvFile } from '../parseCvFile.ts';
import { listJobs, listTexts } from './lineQueries.ts';

type PositionedText = [text: string, left: number, top: number, fontSize?: number];

const HEADER: PositionedText[] = [
  ['Elif Kaya', 40, 40, 22],
  ['elif.kaya@example.com | 0532 000 00 00 | www.example.com/elif-kaya | Kadıköy, İstanbul, Türkiye', 40, 70],
];

async function parseLayout(texts: PositionedText[]) {
  const pdf = await buildPdf((document) => {
    for (const [text, left, top, fontSize = 10] of texts)
      document.fontSize(fontSize).text(text, left, top, { lineBreak: false });
  });
  return parseCvFile(pdf);
}

it.each([2.5, 4, 16])('keeps the word gap of a name with %d points of letter spacing', async (characterSpacing) => {
  const pdf = await buildPdf((document) => {
    document.font('bold').fontSize(20).text('ELİF KAYA', { characterSpacing });
    document.font('regular').fontSize(10).text('elif.kaya@example.com | 0532 000 00 00 | İstanbul');
  });

  expect(listTexts(await parseCvFile(pdf), 'name')).toEqual(['ELİF KAYA']);
});

it('restores the word gap of a letter-spaced heading', async () => {
  const cv = await parseLayout([...HEADER, ['Y A B A N C I D İ L L E R', 40, 100, 14], ['Almanca', 40, 125]]);

  expect(listTexts(cv, 'heading')).toEqual(['YABANCI DİLLER']);
});

it('does not take the text under a right-hand block for a sidebar', async () => {
  const cv = await parseLayout([
    ['KİŞİSEL BİLGİLER', 300, 40, 14],
    ['Ad Soyad: Elif Kaya', 300, 65],
    ['E-posta: elif@example.com', 300, 80],
    ['DENEYİM', 40, 120, 14],
    ['Finans Uzmanı', 40, 145],
    ['Lodos Gıda Sanayi ve Ticaret A.Ş. | Haziran 2019 - Ağustos 2021', 40, 160],
  ]);

  expect(listJobs(cv)).toEqual([['Finans Uzmanı', 'Lodos Gıda Sanayi ve Ticaret A.Ş.']]);
});

it('keeps right-aligned dates and grades with their degree above two columns', async () => {
  const cv = await parseLayout([
    ...HEADER,
    ['EĞİTİM', 40, 100, 14],
    ['Fizik', 40, 125],
    ['Lodos Üniversitesi', 40, 140],
    ['YETENEKLER', 40, 170, 14],
    ['Excel', 40, 195],
    ['2016 - 2020', 400, 125],
    ['GNO: 3,2', 400, 140],
    ['DİLLER', 400, 170, 14],
    ['Almanca', 400, 195],
  ]);

  expect(listTexts(cv, 'dateRange')).toEqual(['2016 - 2020']);
});

it('joins a head that wraps in a cell beside its duties', async () => {
  const cv = await parseLayout([
    ...HEADER,
    ['Experience', 40, 100, 16],
    ['Head Chef at Lodos Garden', 40, 130, 13],
    ['Restaurant', 40, 148, 13],
    ['May 2020 – March 2021', 40, 166, 9],
    ['Planned the seasonal menus and the weekly orders together with', 235, 134, 9],
    ['the owners.', 235, 145, 9],
  ]);

  expect(listJobs(cv)).toEqual([['Head Chef', 'Lodos Garden Restaurant']]);
});

it('reads a title with a comma as a further role under the same employer', async () => {
  const cv = await parseLayout([
    ...HEADER,
    ['Experience', 40, 100, 16],
    ['Lodos', 40, 130, 13],
    ['Finance Director', 40, 150, 11.5],
    ['2022 - 2024', 40, 166],
    ['Manager, Retail', 40, 200, 11.5],
    ['2019 - 2022', 40, 216],
    ['Gölyaka, Batı Karadeniz', 40, 230],
  ]);

  expect(listJobs(cv)).toEqual([
    ['Finance Director', 'Lodos'],
    ['Manager, Retail', 'Lodos'],
  ]);
});

it('joins an e-mail address that wraps in its cell', async () => {
  const cv = await parseLayout([
    ['Elif Kaya', 40, 40, 22],
    ['elif.kaya@examp', 40, 70],
    ['le.com', 40, 82],
    ['0532 000 00 00', 300, 70],
    ['İstanbul', 300, 82],
  ]);

  expect(listTexts(cv, 'contact')).toContain('elif.kaya@example.com');
});

it('reads list numbers that are drawn before their items as bullets', async () => {
  const cv = await parseLayout([
    ...HEADER,
    ['Yetenekler', 40, 100, 14],
    ['1.', 40, 125],
    ['2.', 40, 140],
    ['Excel', 55, 125],
    ['Logo', 55, 140],
  ]);

  expect(listTexts(cv, 'bullet')).toEqual(['Excel', 'Logo']);
});

it('takes no subheading for the name when the name is a picture', async () => {
  const cv = await parseLayout([
    ['Skills', 40, 40, 16],
    ['Motion Graphics', 40, 70, 13],
    ['Premiere, After Effects, Blender', 40, 90],
    ['Cinema 4D', 40, 105],
    ['Figma', 40, 120],
  ]);

  expect(listTexts(cv, 'name')).toEqual([]);
});

it('reads a heading that wraps beside its first job', async () => {
  const cv = await parseLayout([
    ...HEADER,
    ['WORK', 40, 110, 12],
    ['EXPERIENCE', 40, 125, 12],
    ['Analyst', 160, 112],
    ['Lodos', 160, 127],
    ['2019 - 2021', 160, 142],
  ]);

  expect(listJobs(cv)).toEqual([['Analyst', 'Lodos']]);
});

it('reads jobs that stand side by side', async () => {
  const buildColumn = (left: number, texts: string[]) =>
    texts.map((text, index): PositionedText => [text, left, 130 + 15 * index]);
  const cv = await parseLayout([
    ...HEADER,
    ['DENEYİM', 40, 105, 14],
    ...buildColumn(40, ['Uzman', 'Lodos', '2021 - 2023', '• Bütçe hazırladım.', '• Rapor yazdım.']),
    ...buildColumn(320, ['Kasiyer', 'Poyraz', '2019 - 2021', '• Kasa saydım.', '• Fatura kestim.']),
  ]);

  expect(listJobs(cv)).toEqual([
    ['Uzman', 'Lodos'],
    ['Kasiyer', 'Poyraz'],
  ]);
});

it('does not take the first cells of job rows for a sidebar', async () => {
  const buildJob = (top: number, title: string, employer: string): PositionedText[] => [
    [title, 40, top],
    [employer, 220, top],
    ['2019 - 2021', 420, top],
    ...range(1, 7).map((row): PositionedText => ['• Bütçe takibi', 40, top + 15 * row]),
  ];
  const cv = await parseLayout([
    ...HEADER,
    ['DENEYİM', 40, 105, 14],
    ...buildJob(130, 'Uzman', 'Lodos'),
    ...buildJob(250, 'Kasiyer', 'Poyraz'),
  ]);

  expect(listJobs(cv)).toEqual([
    ['Uzman', 'Lodos'],
    ['Kasiyer', 'Poyraz'],
  ]);
});

it('keeps a wide column of dates with the jobs beside it', async () => {
  const cv = await parseLayout([
    ...HEADER,
    ['DENEYİM', 40, 105, 14],
    ['2021 - 2023', 40, 130],
    ['2019 - 2021', 40, 170],
    ['Uzman', 320, 130],
    ['Lodos', 320, 145],
    ['Kasiyer', 320, 170],
    ['Poyraz', 320, 185],
  ]);

  expect(listJobs(cv)).toEqual([
    ['Uzman', 'Lodos'],
    ['Kasiyer', 'Poyraz'],
  ]);
});

it('does not take an employer in the font of the headings for a heading', async () => {
  const pdf = await buildPdf((document) => {
    document.text('Elif Kaya\nelif.kaya@example.com').moveDown();
    document.font('bold').text('Deneyim\nLodos').font('regular').text('Uzman\n2019 - 2021').moveDown();
    document.font('bold').text('Diller').font('regular').text('Almanca');
  });

  expect(listJobs(await parseCvFile(pdf))).toEqual([['Uzman', 'Lodos']]);
});

it.each([
  ['under a monogram', ['E K', 40, 20, 36], ['Elif Kaya', 40, 70, 20]],
  ['with a smaller surname under it', ['Elif', 40, 40, 24], ['Kaya', 40, 70, 16]],
  ['that is drawn again later', ['Elif Kaya', 40, 40, 22], ['Finans Uzmanı', 40, 75], ['Elif Kaya', 40.3, 40, 22]],
])('reads a name %s', async (_layout, ...texts) => {
  const cv = await parseLayout([...texts, ['ek@example.com | 0532 000 00 00 | Kadıköy, İstanbul', 40, 110]]);

  expect(listTexts(cv, 'name')).toEqual(['Elif Kaya']);
});
