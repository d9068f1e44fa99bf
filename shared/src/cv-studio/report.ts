import { z } from 'zod';
import { jobFunctionSchema } from '../career/index.ts';

export const ATS_COMPONENTS = ['keywords', 'structure', 'quantification', 'readability'] as const;
export type AtsComponent = (typeof ATS_COMPONENTS)[number];

/** The maximum points of each component. They sum to 100. */
export const ATS_WEIGHTS: Record<AtsComponent, number> = {
  keywords: 40,
  structure: 20,
  quantification: 20,
  readability: 20,
};

export const STRUCTURE_CHECKS = [
  'name',
  'email',
  'phone',
  'summary',
  'experience',
  'dates',
  'education',
  'skills',
] as const;
export type StructureCheck = (typeof STRUCTURE_CHECKS)[number];

const READABILITY_ISSUES = ['duplicate', 'unneeded', 'cliche', 'tooLong', 'dutyWording', 'wordy', 'vagueRole'] as const;
export type ReadabilityIssue = (typeof READABILITY_ISSUES)[number];

const keywordEvidenceSchema = z.object({
  id: z.string(),
  label: z.string(),
  /** `backed`: experience or a project shows it. `listed`: the CV only names it. */
  status: z.enum(['backed', 'listed', 'missing']),
});
export type KeywordEvidence = z.infer<typeof keywordEvidenceSchema>;

const atsBreakdownSchema = z.object({
  points: z.record(z.enum(ATS_COMPONENTS), z.int()),
  keywords: z.object({ targetCount: z.int(), items: z.array(keywordEvidenceSchema) }),
  structure: z.array(z.object({ check: z.enum(STRUCTURE_CHECKS), isPassed: z.boolean(), maxPoints: z.int() })),
  quantification: z.object({
    bulletCount: z.int(),
    quantifiedCount: z.int(),
    targetCount: z.int(),
    quantifiedLineIds: z.array(z.string()),
  }),
  readability: z.array(z.object({ lineId: z.string(), issue: z.enum(READABILITY_ISSUES) })),
});
export type AtsBreakdown = z.infer<typeof atsBreakdownSchema>;

const skimStopSchema = z.object({
  target: z.enum(['name', 'currentRole', 'previousRole', 'education', 'skills']),
  lineIds: z.array(z.string()),
  /** Lines of which only the first words are read. */
  glancedLineIds: z.array(z.string()),
  durationMs: z.int(),
});
export type SkimStop = z.infer<typeof skimStopSchema>;

export const SKIM_DURATION_MS = 6000;

export const cvReportSchema = atsBreakdownSchema.extend({
  /** The function that keyword coverage is measured against. */
  jobFunction: jobFunctionSchema,
  /** In reading order. */
  skimStops: z.array(skimStopSchema),
});
export type CvReport = z.infer<typeof cvReportSchema>;

/** A CV with no fixes left and at least this score is ready to be tailored. */
export const FINISHED_ATS_SCORE = 70;
