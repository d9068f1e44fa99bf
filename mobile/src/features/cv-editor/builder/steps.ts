import type { CvSection } from '@kerteriz/shared/cv';
import { contactSchema, listAnswerSchema, summaryAnswerSchema, type BuilderAnswers } from '@kerteriz/shared/cv-editor';

export const BUILDER_STEPS = [
  'language',
  'contact',
  'education',
  'experience',
  'skills',
  'languages',
  'review',
] as const;
export type BuilderStep = (typeof BUILDER_STEPS)[number];

/** The sections that a step fills and previews. */
export const STEP_SECTIONS: Partial<Record<BuilderStep, CvSection[]>> = {
  contact: ['header'],
  education: ['education'],
  experience: ['experience', 'projects'],
  skills: ['skills'],
  languages: ['languages'],
};

const STEP_VALIDATORS: Partial<Record<BuilderStep, (answers: BuilderAnswers) => boolean>> = {
  contact: ({ contact }) => contactSchema.safeParse(contact).success,
  skills: ({ typedSkills }) => listAnswerSchema.safeParse(typedSkills).success,
  languages: ({ typedLanguages }) => listAnswerSchema.safeParse(typedLanguages).success,
  review: ({ entries, summary }) => entries.length > 0 && summaryAnswerSchema.safeParse(summary).success,
};

export function isStepValid(step: BuilderStep, answers: BuilderAnswers): boolean {
  return STEP_VALIDATORS[step]?.(answers) ?? true;
}
