import { z } from 'zod';
import { emailSchema, idSchema, timestampSchema } from '../api/index.ts';
import { languageSchema } from '../locale/index.ts';
import { planSchema } from '../plans/index.ts';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  phone: z.string().nullable(),
  language: languageSchema,
  plan: planSchema,
  isCrashReportingEnabled: z.boolean(),
  createdAt: timestampSchema,
  deletionRequestedAt: timestampSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const codeRequestSchema = z.object({ email: emailSchema, language: languageSchema.optional() });

export const codeVerificationSchema = codeRequestSchema.extend({
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`)),
});

export const signInResultSchema = z.object({ token: z.string(), user: userSchema });
export type SignInResult = z.infer<typeof signInResultSchema>;
