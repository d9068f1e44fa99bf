import {
  CV_FILE_FORMATS,
  cvImportNoticesSchema,
  getCvFileName,
  MAX_CV_FILE_BYTES,
  MIN_CV_TEXT_LENGTH,
} from '@kerteriz/shared/cv-files';
import { cvVersionSchema } from '@kerteriz/shared/cv-studio';
import { z } from 'zod';
import { runCvTask } from '../services/cv-files/cvWorkerPool.ts';
import { importCv } from '../services/cv-files/importCv.ts';
import { getCvVersion } from '../services/cv-studio/versions.ts';
import { defineRoute, type Route } from './defineRoute.ts';
import { idParamsSchema } from './entityRoutes.ts';

export const cvFilesRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/cv-versions/import',
    summary: 'Imports a PDF, a DOCX or pasted text as the active CV.',
    isCoachAction: true,
    maxUploadBytes: MAX_CV_FILE_BYTES,
    // The parser refuses a text that is too long, with the same reason as for a file.
    body: z.object({ text: z.string().trim().min(MIN_CV_TEXT_LENGTH).optional() }),
    response: cvVersionSchema.extend(cvImportNoticesSchema.shape),
    handle: (context, { file, body }) => importCv(context, { file, text: body.text }),
  }),
  defineRoute({
    method: 'get',
    path: '/cv-versions/:id/file',
    summary: 'Returns a CV version as a PDF or DOCX file.',
    params: idParamsSchema,
    query: z.object({ format: z.enum(CV_FILE_FORMATS).default('pdf') }),
    async handle(context, { params, query: { format }, response }) {
      const { lines, language } = await getCvVersion(context, params.id);
      const content = await runCvTask(format === 'pdf' ? 'renderPdf' : 'renderDocx', { lines, language });
      response.attachment(getCvFileName(lines, format)).send(Buffer.from(content));
    },
  }),
];
