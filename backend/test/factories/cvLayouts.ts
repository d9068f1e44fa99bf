import { buildPdf } from './cvFiles.ts';

export const LAYOUT_PERSON = { name: 'Çağrı Işık', email: 'cagri.isik@example.com' };
export const LAYOUT_JOBS = [
  {
    title: 'Kıdemli Satın Alma Uzmanı',
    employer: 'Poyraz Yapı',
    dates: 'Mart 2021 – Devam ediyor',
    bullets: [
      'Yıllık 180 milyon TL hacimli hammadde alımlarında tedarikçi seçimini, sözleşme görüşmelerini ve SAP MM üzerindeki performans takibini uçtan uca yönettim.',
      'Tedarikçi denetimlerinin planlanması',
    ],
  },
  {
    title: 'Planlama Sorumlusu',
    employer: 'Lodos',
    dates: '09/2018 – 02/2021',
    bullets: ['Fire oranını 2020 yılında %18 düşürdüm.'],
  },
  { title: 'Stajyer', employer: 'Karayel Otomotiv A.Ş.', dates: 'Yaz 2017', bullets: [] },
];

type Job = (typeof LAYOUT_JOBS)[number];
type Document = PDFKit.PDFDocument;
interface Column {
  left: number;
  width: number;
}
type DrawJob = (document: Document, job: Job, column: Column) => void;

function drawText(document: Document, text: string, { left, width }: Column, font = 'regular'): void {
  document.font(font).fontSize(10).text(text, left, document.y, { width });
}

function drawInlineText(document: Document, text: string, { left, width }: Column, align: 'left' | 'right'): void {
  const top = document.y;
  document.font('regular').fontSize(10).text(text, left, top, { width, align });
  document.y = top;
}

function drawBullets(document: Document, job: Job, column: Column): void {
  for (const bullet of job.bullets) {
    drawInlineText(document, '•', column, 'left');
    drawText(document, bullet, { left: column.left + 12, width: column.width - 12 });
  }
}

export const JOB_LAYOUTS: Record<string, DrawJob> = {
  'stacked rows with unmarked duties'(document, job, column) {
    drawText(document, job.employer, column, 'bold');
    for (const text of [job.title, job.dates, 'İzmir, Türkiye', ...job.bullets]) drawText(document, text, column);
  },
  'right-aligned dates'(document, job, column) {
    drawInlineText(document, job.dates, column, 'right');
    drawText(document, job.title, column, 'bold');
    drawInlineText(document, 'İzmir', column, 'right');
    drawText(document, job.employer, column);
    drawBullets(document, job, column);
  },
  'title and employer on one row'(document, job, column) {
    drawText(document, `${job.title}, ${job.employer}`, column, 'bold');
    drawText(document, job.dates, column);
    drawBullets(document, job, column);
  },
  'wrapped dates in a table column'(document, job, { left, width }) {
    const textColumn = { left: left + 110, width: width - 110 };
    drawInlineText(document, job.dates, { left, width: 95 }, 'left');
    drawText(document, job.title, textColumn, 'bold');
    drawText(document, job.employer, textColumn);
    drawBullets(document, job, textColumn);
  },
};

export const PAGE_LAYOUTS: Record<string, { main: Column; sidebar?: Column }> = {
  'one column': { main: { left: 40, width: 515 } },
  'left sidebar': { main: { left: 215, width: 340 }, sidebar: { left: 40, width: 150 } },
  'right sidebar': { main: { left: 40, width: 340 }, sidebar: { left: 405, width: 150 } },
};

/** Returns a CV with letter-spaced headings in the given page and job layouts. */
export function buildLayoutPdf({ main, sidebar }: (typeof PAGE_LAYOUTS)[string], drawJob: DrawJob): Promise<Buffer> {
  return buildPdf((document) => {
    const drawSection = (column: Column, heading: string, texts: string[]): void => {
      document.moveDown().font('bold').fontSize(12).text(heading, column.left, document.y, { characterSpacing: 2 });
      for (const text of texts) drawText(document, text, column);
    };
    document.font('bold').fontSize(22).text(LAYOUT_PERSON.name, { align: 'center' });
    const top = document.y;
    drawSection(main, 'İŞ DENEYİMİ', []);
    for (const job of LAYOUT_JOBS) drawJob(document.moveDown(0.6), job, main);
    drawSection(main, 'EĞİTİM', ['Ege Üniversitesi', 'İşletme, Lisans', '2014 – 2018']);

    if (sidebar) document.y = top;
    drawSection(sidebar ?? main, 'İLETİŞİM', [LAYOUT_PERSON.email, '0532 000 00 00']);
    drawSection(sidebar ?? main, 'YETENEKLER', ['Excel', 'SAP MM', 'Proje Yönetimi']);
  });
}
