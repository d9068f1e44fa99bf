import { z } from 'zod';
import { findPersonName, type CvLine } from '../cv/index.ts';
import { truncateText } from '../text/index.ts';

export const MAX_CV_FILE_MEGABYTES = 5;
export const MAX_CV_FILE_BYTES = MAX_CV_FILE_MEGABYTES * 1024 * 1024;
export const MAX_CV_PAGE_COUNT = 30;
export const MIN_CV_TEXT_LENGTH = 20;
export const MAX_CV_TEXT_LENGTH = 100_000;

/** The `reason` of a refused import. */
export const cvRefusalReasonSchema = z.enum([
  'scanned',
  'garbled_text',
  'encrypted',
  'corrupt',
  'legacy_doc',
  'unsupported_type',
  'empty',
  'file_too_large',
  'too_many_pages',
  'too_much_text',
  'too_complex',
]);
export type CvRefusalReason = z.infer<typeof cvRefusalReasonSchema>;

export const REMOVED_DATA_KINDS = [
  'national_id',
  'blood_group',
  'religion',
  'health',
  'criminal_record',
  'ethnicity',
  'political_opinion',
  'union_membership',
  'sexual_orientation',
] as const;
export type RemovedDataKind = (typeof REMOVED_DATA_KINDS)[number];

/** What the import response adds to the CvVersion. */
export const cvImportNoticesSchema = z.object({ removedData: z.array(z.enum(REMOVED_DATA_KINDS)) });
export type CvImportNotices = z.infer<typeof cvImportNoticesSchema>;

/** Unlike other free text, a pasted CV may hold a national ID: the import removes it. */
export const pastedCvSchema = z.object({ text: z.string().trim().min(MIN_CV_TEXT_LENGTH).max(MAX_CV_TEXT_LENGTH) });

export const CV_FILE_FORMATS = ['pdf', 'docx'] as const;
export type CvFileFormat = (typeof CV_FILE_FORMATS)[number];

export const CV_MIME_TYPES: Record<CvFileFormat, string> = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
};

const MAX_FILE_STEM_LENGTH = 60;

/** Returns a name such as `Çağrı_Işık_CV.pdf`. */
export function getCvFileName(lines: readonly CvLine[], format: CvFileFormat): string {
  const personName = findPersonName(lines) ?? '';
  const words = truncateText(personName, MAX_FILE_STEM_LENGTH).match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${[...words, 'CV'].join('_')}.${format}`;
}
