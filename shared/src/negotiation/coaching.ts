import { z } from 'zod';
import { languageSchema } from '../locale/index.ts';
import { offerSchema } from './offers.ts';

export const ASK_LEVELS = ['walkAway', 'target', 'opening'] as const;

const askSchema = z.object({
  averageMonthlyNet: z.number(),
  /** The same pay in the offer's own terms: its `amountType` and `paymentsPerYear`. */
  monthlyAmount: z.number(),
  reason: z.string(),
});
export type Ask = z.infer<typeof askSchema>;

const batnaSchema = z.object({
  bestAlternative: z.enum(['other_offer', 'current_job', 'keep_searching', 'none']),
  title: z.string(),
  verdict: z.string(),
  asks: z.record(z.enum(ASK_LEVELS), askSchema),
  advice: z.array(z.string()),
});
export type Batna = z.infer<typeof batnaSchema>;

const scriptsSchema = z.object({
  email: z.string(),
  callSections: z.array(z.object({ title: z.string(), text: z.string() })),
  /** Why the scripts quote no achievement; null when they quote one. */
  achievementGap: z.enum(['no_cv', 'no_results', 'other_language']).nullable(),
});
export type Scripts = z.infer<typeof scriptsSchema>;

export function formatCallScript({ callSections }: Pick<Scripts, 'callSections'>): string {
  return callSections.map(({ title, text }) => `${title}\n${text}`).join('\n\n');
}

export const offerDetailSchema = offerSchema.extend({
  batna: batnaSchema,
  /** In the user's language. */
  scripts: z.object({ email: z.string(), call: z.string() }),
  scriptsByLanguage: z.record(languageSchema, scriptsSchema),
});
export type OfferDetail = z.infer<typeof offerDetailSchema>;
