import { languageSchema } from '@kerteriz/shared/locale';
import { z } from 'zod';
import { loadContent } from '../../../loadContent.ts';
import { FINDING_IDS } from './findings.ts';

const findingTextSchema = z.object({ label: z.string(), headline: z.string(), fix: z.string() });

export const FINDING_TEXTS = loadContent(
  'interview/findings.yaml',
  z.record(z.enum(FINDING_IDS), z.record(languageSchema, findingTextSchema)),
);
