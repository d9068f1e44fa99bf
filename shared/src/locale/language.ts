import { z } from 'zod';

export const LANGUAGES = ['tr', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export type Localized<Value = string> = Record<Language, Value>;
export const localizedTextSchema = z.object({ tr: z.string().min(1), en: z.string().min(1) });
