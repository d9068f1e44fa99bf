import { z } from 'zod';
import { createFreeTextSchema } from '../api/index.ts';
import { parseDateRange, type CvLine, type CvLineKind, type CvSection } from '../cv/index.ts';
import type { Language } from '../locale/index.ts';
import { capitalizeName, capitalizeSentence, formatTypedPeriod } from './formatting.ts';
import { DEGREE_LABELS, DEGREES } from './wording.ts';

export const INVALID_PERIOD_ISSUE = 'invalid_period';
export const BULLET_PROMPTS = ['task', 'method', 'result'] as const;

export const ENTRY_SECTIONS = {
  education: 'education',
  job: 'experience',
  internship: 'experience',
  project: 'projects',
} as const satisfies Record<string, CvSection>;
export type EntryType = keyof typeof ENTRY_SECTIONS;
export const ENTRY_TYPES = Object.keys(ENTRY_SECTIONS) as EntryType[];

/** Returns undefined for a section that holds plain lines. */
export function findEntryType(section: CvSection): EntryType | undefined {
  return ENTRY_TYPES.find((type) => ENTRY_SECTIONS[type] === section);
}

const bulletAnswerSchema = createFreeTextSchema(600);

export const entryFieldsSchema = z.object({
  title: createFreeTextSchema(120, 1),
  organization: createFreeTextSchema(120, 1),
  degree: z.enum(DEGREES).nullable(),
  period: createFreeTextSchema(60).refine((text) => parseDateRange(text) !== null, INVALID_PERIOD_ISSUE),
  task: bulletAnswerSchema,
  method: bulletAnswerSchema,
  result: bulletAnswerSchema,
});
export type EntryFields = z.infer<typeof entryFieldsSchema>;

export interface EntryAnswers extends EntryFields {
  id: string;
  type: EntryType;
}

/** Returns one bullet per typed line, without the list marker that the user may have typed. */
export function listBullets(entry: EntryFields): string[] {
  return BULLET_PROMPTS.flatMap((prompt) => entry[prompt].split('\n'))
    .map((text) => text.trim().replace(/^(?:[•·]\s*|[-–*](?:\s+|$))/, ''))
    .filter(Boolean);
}

/** Returns `entry` with its names capitalized and its period formatted. */
export function formatEntry(entry: EntryAnswers, language: Language): EntryAnswers {
  return {
    ...entry,
    title: capitalizeName(entry.title, language),
    organization: capitalizeName(entry.organization, language),
    period: formatTypedPeriod(entry.period, language),
  };
}

export function buildEntryLines(entry: EntryAnswers, language: Language): CvLine[] {
  const { title, organization, period, degree } = formatEntry(entry, language);
  const contents: [CvLineKind, string][] = [
    ['title', degree ? `${title}, ${DEGREE_LABELS[degree][language]}` : title],
    ['organization', organization],
    ['dateRange', period],
    ...listBullets(entry).map((text): [CvLineKind, string] => ['bullet', capitalizeSentence(text, language)]),
  ];
  const section = ENTRY_SECTIONS[entry.type];
  return contents.map(([kind, text], index) => ({
    id: `${entry.id}-${index}`,
    entryId: entry.id,
    section,
    kind,
    text,
  }));
}
