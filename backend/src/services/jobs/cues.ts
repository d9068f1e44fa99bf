import { workModelSchema } from '@kerteriz/shared/jobs';
import { z } from 'zod';
import { loadContent } from '../../loadContent.ts';
import { DEGREE_LEVELS, LANGUAGE_LEVELS, POSTING_TOPICS } from './postingAnalysis.ts';

export const SECTION_KINDS = ['duties', 'requirements', 'preferred', 'ignored', 'introduction', 'footer'] as const;
export type SectionKind = (typeof SECTION_KINDS)[number];

const sourceSchema = z.array(z.string()).transform((sources) => `(?:${sources.join('|')})`);
const wordStartPatternSchema = sourceSchema.transform((source) => new RegExp(`(?<![a-z])${source}`));

function createGroupSchema<const Name extends string>(names: readonly Name[]): z.ZodType<Record<Name, RegExp>> {
  return z.record(z.enum(names), wordStartPatternSchema);
}

/** Patterns over text from `foldTextPreservingOffsets`. A heading matches at `lastIndex`, the others at any word start. */
export const CUES = loadContent(
  'jobs/cues.yaml',
  z.object({
    headings: z.record(
      z.enum(SECTION_KINDS),
      sourceSchema.transform((source) => new RegExp(source, 'y')),
    ),
    clauses: createGroupSchema([
      'itemEnd',
      'itemStart',
      'requirement',
      'duty',
      'preferredBefore',
      'preferredAfter',
      'waived',
      'boilerplate',
      'hiring',
      'companyStatement',
      'companyDescription',
      'examplesStart',
      'examplesEnd',
      'studyFieldsEnd',
      'studyFieldsStart',
      'otherTeamBefore',
      'otherTeamAfter',
    ]),
    conditions: createGroupSchema([
      'experience',
      'ownField',
      'pastWork',
      'military',
      'licence',
      'travel',
      'residence',
      'deferral',
      'relocation',
    ]),
    degrees: createGroupSchema(DEGREE_LEVELS),
    languageLevels: createGroupSchema(LANGUAGE_LEVELS),
    workModels: createGroupSchema(workModelSchema.options),
    topics: createGroupSchema(POSTING_TOPICS),
    names: createGroupSchema([
      'roleNoun',
      'roleBefore',
      'roleAfter',
      'vacancy',
      'notCompany',
      'leadIn',
      'seniority',
      'pageControl',
      'managerRole',
      'individualRole',
      'internRole',
    ]),
    cv: createGroupSchema([
      'unfinishedDegree',
      'militaryDone',
      'militaryPending',
      'negation',
      'restriction',
      'relocation',
    ]),
  }),
);
