import { APPLICATION_FIELD_SCHEMAS as fields, boardStageSchema } from '@kerteriz/shared/tracker';
import { z } from 'zod';

/** A blank text field stands for null. */
const optionalTextSchema = z.string().transform((text) => text.trim() || null);

export const jobFormSchema = z.object({
  company: fields.company,
  role: fields.role,
  sourceUrl: optionalTextSchema.pipe(fields.sourceUrl),
});

export const newApplicationFormSchema = jobFormSchema.extend({ stage: boardStageSchema });

export const contactFormSchema = z.object({
  contactName: optionalTextSchema.pipe(fields.contactName),
  contactEmail: optionalTextSchema.pipe(fields.contactEmail),
  contactPhone: optionalTextSchema.pipe(fields.contactPhone),
});

export const eventFormSchema = z.object({
  nextEventType: fields.nextEventType.unwrap(),
  nextEventAt: fields.nextEventAt.unwrap(),
});

export const notesFormSchema = z.object({ notes: fields.notes });
