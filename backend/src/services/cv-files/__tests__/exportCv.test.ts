import type { CvLine } from '@kerteriz/shared/cv';
import { CV_FILE_FORMATS, CV_MIME_TYPES } from '@kerteriz/shared/cv-files';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { buildParagraphsXml, buildZip } from '../../../../test/factories/cvFiles.ts';
import { buildLongCvText } from '../../../../test/factories/cvText.ts';
import { setUpBackend } from '../../../../test/setUpBackend.ts';
import { createCvVersion } from '../../cv-studio/versions.ts';
import { extractDocx } from '../docx/extractDocx.ts';
import { parseCvFile } from '../parseCvFile.ts';
import { parseCvText } from '../parseCvText.ts';
import { parseDocument } from '../parseDocument.ts';
import { extractPdf } from '../pdf/extractPdf.ts';
import { listTexts } from './lineQueries.ts';

const backend = await setUpBackend();
const cvLines = parseCvText(buildLongCvText(4).replace('Elif Kaya', 'Çağrı Işık')).lines;

async function exportLines(lines: CvLine[], format: string) {
  const user = await backend.createUser({ plan: 'free' });
  const version = await createCvVersion(user.context, { lines, title: 'CV', origin: 'import' });
  const response = await user.client.get(`/cv-versions/${version.id}/file`).query({ format }).responseType('blob');
  return { user, version, response };
}

describe.each(CV_FILE_FORMATS)('the %s export', (format) => {
  it('is named after the person', async () => {
    const { response } = await exportLines(cvLines, format);

    expect(response.type).toBe(CV_MIME_TYPES[format]);
    expect(response.headers['content-disposition']).toContain(encodeURIComponent(`Çağrı_Işık_CV.${format}`));
  });

  it('imports to the same lines and score', async () => {
    const { user, version, response } = await exportLines(cvLines, format);

    const imported = await user.client.post('/cv-versions/import').attach('file', response.body, `cv.${format}`);

    expect(imported.body).toMatchObject({ lines: cvLines, atsScore: version.atsScore });
  });

  it('reads the same from its layout alone', async () => {
    const { response } = await exportLines(cvLines, format);

    const document = format === 'pdf' ? await extractPdf(response.body) : extractDocx(response.body);

    expect(parseDocument({ ...document, taggedTexts: [] }).lines).toEqual(cvLines);
  });

  it('keeps the symbols and the corrected section of a highlighted line', async () => {
    const line: CvLine = {
      id: 'l1',
      text: "₺5 milyon -> 3x4 <ofis> & Power BI'da e-Fatura",
      section: 'projects',
      kind: 'bullet',
    };

    const { response } = await exportLines([{ ...line, highlights: ['Power BI'] }], format);

    expect((await parseCvFile(response.body)).lines).toEqual([line]);
  });
});

it('keeps a paragraph that was added to an exported DOCX', async () => {
  const { response } = await exportLines(cvLines, 'docx');
  const xml = strFromU8(unzipSync(response.body)['word/document.xml'] ?? new Uint8Array());

  const editedDocx = buildZip({
    'word/document.xml': xml.replace('</w:body>', `${buildParagraphsXml('Almanca (A2)')}$&`),
  });

  expect(listTexts(await parseCvFile(editedDocx))).toContain('Almanca (A2)');
});

it('does not export the CV of another user', async () => {
  const { version } = await exportLines(cvLines, 'docx');
  const otherUser = await backend.createUser();

  expect((await otherUser.client.get(`/cv-versions/${version.id}/file`)).status).toBe(404);
});
