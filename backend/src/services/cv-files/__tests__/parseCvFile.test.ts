import range from 'lodash/range.js';
import { describe, expect, it } from 'vitest';
import { buildDocx, buildParagraphsXml, buildPdf, buildTableXml } from '../../../../test/factories/cvFiles.ts';
import {
  buildLayoutPdf,
  JOB_LAYOUTS,
  LAYOUT_JOBS,
  LAYOUT_PERSON,
  PAGE_LAYOUTS,
} from '../../../../test/factories/cvLayouts.ts';
import { buildLongCvText } from '../../../../test/factories/cvText.ts';
import { parseCvFile } from '../parseCvFile.ts';
import { listJobs, listTexts } from './lineQueries.ts';

describe.each(Object.entries(PAGE_LAYOUTS))('a PDF with %s', (_pageLayoutName, pageLayout) => {
  it.each(Object.entries(JOB_LAYOUTS))('is read with %s', async (_jobLayoutName, drawJob) => {
    const cv = await parseCvFile(await buildLayoutPdf(pageLayout, drawJob));

    expect(listTexts(cv, 'name')).toEqual([LAYOUT_PERSON.name]);
    expect(listTexts(cv, 'contact')).toContain(LAYOUT_PERSON.email);
    expect(listJobs(cv)).toEqual(LAYOUT_JOBS.map((job) => [job.title, job.employer]));
    expect(listTexts(cv, 'dateRange')).toEqual([...LAYOUT_JOBS.map((job) => job.dates), '2014 – 2018']);
    expect(listTexts(cv, 'bullet')).toEqual(LAYOUT_JOBS.flatMap((job) => job.bullets));
  });
});

it('keeps a running head once and drops the page numbers', async () => {
  const drawPages = (document: PDFKit.PDFDocument) => {
    document.text(buildLongCvText(4), 40, 60);
    for (const pageIndex of [0, 1]) {
      document.switchToPage(pageIndex);
      document.text('Özgeçmiş 2027', 40, 15).text(`Sayfa ${pageIndex + 1} / 2`, 270, 815, { lineBreak: false });
    }
  };

  const cv = await parseCvFile(await buildPdf(drawPages, { bufferPages: true }));

  expect(listTexts(cv).filter((text) => /Özgeçmiş|Sayfa/.test(text))).toEqual(['Özgeçmiş 2027']);
  expect(listJobs(cv)).toHaveLength(8);
});

it('keeps the order of pages that are read concurrently', async () => {
  const bullets = range(1, 10).map(
    (pageNumber) => `Bölgedeki ${pageNumber} şubenin aylık bütçe raporlarını hazırladım.`,
  );
  const pdf = await buildPdf((document) => {
    document.text('Elif Kaya\n\nDENEYİM\nUzman\nLodos\n2021 - 2023');
    for (const bullet of bullets) document.addPage().text(`• ${bullet}`, 40, 300);
  });

  expect(listTexts(await parseCvFile(pdf), 'bullet')).toEqual(bullets);
});

describe('a DOCX', () => {
  it('gives the name from its page header', async () => {
    const docx = buildDocx(buildParagraphsXml('Yetenekler', 'Excel'), {
      'word/header1.xml': buildParagraphsXml('Elif Kaya'),
    });

    expect(listTexts(await parseCvFile(docx), 'name')).toEqual(['Elif Kaya']);
  });

  it('gives the text of a text box once', async () => {
    const textBox = `<w:txbxContent>${buildParagraphsXml('Yetenekler', 'Excel &amp; SAP')}</w:txbxContent>`;
    const drawing = `<mc:AlternateContent><mc:Choice>${textBox}</mc:Choice><mc:Fallback>${textBox}</mc:Fallback></mc:AlternateContent>`;

    const cv = await parseCvFile(buildDocx(`${buildParagraphsXml('Elif Kaya', '')}<w:p><w:r>${drawing}</w:r></w:p>`));

    expect(listTexts(cv)).toEqual(['Elif Kaya', 'Yetenekler', 'Excel & SAP']);
  });

  it('gives one job for each table row', async () => {
    const table = buildTableXml([
      [['Finans Müdürü', 'Lodos', '• Bütçeyi yönettim.'], ['2022 – Halen']],
      [['Poyraz Yapı'], ['Stajyer'], ['06.2019'], ['09.2019']],
    ]);

    const cv = await parseCvFile(buildDocx(buildParagraphsXml('Elif Kaya', 'Deneyim') + table));

    expect(listJobs(cv)).toEqual([
      ['Finans Müdürü', 'Lodos'],
      ['Stajyer', 'Poyraz Yapı'],
    ]);
    expect(listTexts(cv, 'dateRange')).toEqual(['2022 – Halen', '06.2019 – 09.2019']);
  });
});
