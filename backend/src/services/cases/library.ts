import { readdirSync } from 'node:fs';
import path from 'node:path';
import { CASE_CATEGORIES, caseCategorySchema, caseDifficultySchema } from '@kerteriz/shared/cases';
import { localizedTextSchema } from '@kerteriz/shared/locale';
import sortBy from 'lodash/sortBy.js';
import { z } from 'zod';
import { requireFound } from '../../errors.ts';
import { CONTENT_DIRECTORY, loadContent } from '../../loadContent.ts';
import { termListSchema } from '../grading/terms.ts';

const LIBRARY_DIRECTORY = 'cases/library';

const valueSchema = localizedTextSchema.extend({
  value: z.number().positive(),
  unit: z.enum(['TRY', 'percent', 'year', 'count']).default('count'),
});
/** A labelled number of the exhibit or the solution. */
export type CaseValue = z.infer<typeof valueSchema>;

/** `formula` is an arithmetic expression over the keys of the exhibit and of earlier steps. */
const stepSchema = valueSchema.extend({ formula: z.string() });
export type CaseStep = z.infer<typeof stepSchema>;

const definitionSchema = z.strictObject({
  category: caseCategorySchema,
  difficulty: caseDifficultySchema,
  title: localizedTextSchema.strict(),
  situation: localizedTextSchema,
  question: localizedTextSchema,
  exhibitTitle: localizedTextSchema.strict(),
  exhibit: z.record(z.string(), valueSchema.strict()),
  steps: z.record(z.string(), stepSchema.strict()),
  answer: stepSchema.strict(),
  /** The result of a typical wrong method. Its text explains the error. */
  commonError: stepSchema,
  approach: localizedTextSchema,
  recommendation: localizedTextSchema,
  /** True when the right decision is to accept the question's proposal. */
  isProposalSound: z.boolean(),
  proposalTerms: termListSchema,
  topicTerms: termListSchema,
  risks: z.array(localizedTextSchema.extend({ terms: termListSchema })).min(3),
});
export type CaseDefinition = z.infer<typeof definitionSchema> & { id: string };

export const CASES: CaseDefinition[] = sortBy(
  readdirSync(path.join(CONTENT_DIRECTORY, LIBRARY_DIRECTORY))
    .filter((fileName) => fileName.endsWith('.yaml'))
    .map((fileName) => ({
      id: path.basename(fileName, '.yaml'),
      ...loadContent(`${LIBRARY_DIRECTORY}/${fileName}`, definitionSchema),
    })),
  ({ difficulty }) => caseDifficultySchema.options.indexOf(difficulty),
  ({ category }) => CASE_CATEGORIES.indexOf(category),
);

export function getCase(caseId: string): CaseDefinition {
  return requireFound(
    CASES.find(({ id }) => id === caseId),
    'case',
  );
}

/** Returns the steps of the solution, ending with the answer. */
export function listResults({ steps, answer }: CaseDefinition): CaseStep[] {
  return [...Object.values(steps), answer];
}
