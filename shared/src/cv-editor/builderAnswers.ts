import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod';
import { INVALID_PHONE_ISSUE } from '../account/phoneNumber.ts';
import { createFreeTextSchema, emailSchema } from '../api/index.ts';
import { MAX_CV_LINE_LENGTH } from '../cv/index.ts';
import type { Language, Localized } from '../locale/index.ts';
import { foldText } from '../text/index.ts';
import type { EntryAnswers } from './entryAnswers.ts';
import { capitalizeSentence } from './formatting.ts';
import { getLevelLabel, SPOKEN_LANGUAGE_LABELS, type LanguageLevel, type SpokenLanguage } from './wording.ts';

export const contactSchema = z.object({
  name: createFreeTextSchema(100, 1),
  email: emailSchema.pipe(createFreeTextSchema(254)),
  phone: createFreeTextSchema(30).regex(/^(?:(?:[\s()+.-]*\d){10,15})?$/, INVALID_PHONE_ISSUE),
  city: createFreeTextSchema(60),
  link: createFreeTextSchema(200),
});
export type ContactAnswers = z.infer<typeof contactSchema>;

export const MAX_LIST_ANSWER_LENGTH = 500;
export const listAnswerSchema = createFreeTextSchema(MAX_LIST_ANSWER_LENGTH);
export const summaryAnswerSchema = createFreeTextSchema(MAX_CV_LINE_LENGTH).nullable();

export interface BuilderAnswers {
  /** The language that the CV is written in. */
  language: Language;
  contact: ContactAnswers;
  entries: EntryAnswers[];
  selectedSkills: Localized[];
  /** Separated by commas, semicolons or line breaks, like `typedLanguages`. */
  typedSkills: string;
  selectedLanguages: { code: SpokenLanguage; level: LanguageLevel | null }[];
  typedLanguages: string;
  /** Null until the user edits the generated summary. */
  summary: string | null;
}

function splitList(text: string, language: Language): string[] {
  return text
    .split(/[,;\n]/)
    .map((item) => capitalizeSentence(item.trim(), language))
    .filter(Boolean);
}

export function listSkills({ selectedSkills, typedSkills, language }: BuilderAnswers): string[] {
  return uniqBy([...selectedSkills.map((label) => label[language]), ...splitList(typedSkills, language)], foldText);
}

export function listSpokenLanguages({ selectedLanguages, typedLanguages, language }: BuilderAnswers): string[] {
  const labels = selectedLanguages.map(({ code, level }) => {
    const name = SPOKEN_LANGUAGE_LABELS[code][language];
    return level ? `${name} (${getLevelLabel(level)[language]})` : name;
  });
  return [...labels, ...splitList(typedLanguages, language)];
}
