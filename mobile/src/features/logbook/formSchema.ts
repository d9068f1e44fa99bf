import { createFreeTextSchema } from '@kerteriz/shared/api';
import { logEntryFieldsSchema, logEntryTypeSchema, MAX_LOG_TITLE_LENGTH } from '@kerteriz/shared/logbook';
import { typedAmountSchema } from '@kerteriz/shared/pay';
import { z } from 'zod';

const { title, amount, date } = logEntryFieldsSchema.shape;

/** A salary needs an amount and may have no title; the other types need a title and have no amount. */
export const logEntryFormSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('salary'),
    title: createFreeTextSchema(MAX_LOG_TITLE_LENGTH),
    amount: typedAmountSchema.pipe(amount.unwrap().unwrap()),
    date,
  }),
  z.object({ type: logEntryTypeSchema.exclude(['salary']), title, amount: z.string().transform(() => null), date }),
]);
