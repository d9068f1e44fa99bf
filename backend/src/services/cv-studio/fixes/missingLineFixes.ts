import type { CvEntry, CvLine } from '@kerteriz/shared/cv';
import type { StructureCheck } from '@kerteriz/shared/cv-studio';
import { toUpperCase } from '@kerteriz/shared/text';
import { CV_ADVICE, CV_WORDING } from '../../../locales/cvStudio.ts';
import { isInternship } from '../../jobs/roles.ts';
import { isBodyLine, isWorkLine } from '../scoring/lineFacts.ts';
import { findHeadline } from '../skimStops.ts';
import { createFixDraft, formatRoleName, MAX_FIXES_PER_KIND, type FixDraft, type ScoredCv } from './fixDraft.ts';
import { SKIMMED_ROLE_COUNT } from './orderFixes.ts';
import { composeSummary, listBulletKeywords } from './summary.ts';

const MAX_LISTED_SKILL_COUNT = 12;
/** Stands in for what the user will type while the score gain is measured. It is never shown or stored. */
const SIMULATED_TEXTS: Record<string, string> = { email: 'name@example.com', phone: '0500 000 00 00' };

interface Insertion {
  line: Pick<CvLine, 'section' | 'kind' | 'entryId'>;
  /** The line that the new one follows and that carries the marker. Undefined is the top of the CV. */
  previousLine: CvLine | undefined;
  heading?: string;
  /** Empty when only the user knows what to write. */
  text?: string | null;
}

function draftInsertion(
  cv: ScoredCv,
  name: string,
  advice: string,
  { line, previousLine, heading, text }: Insertion,
): FixDraft[] {
  const nextLine = cv.lines[previousLine ? cv.lines.indexOf(previousLine) + 1 : 0];
  const markedLine = previousLine ?? nextLine;
  if (!markedLine) return [];
  const operation = { type: 'insert', beforeLineId: nextLine?.id ?? null, line, heading } as const;
  const fields = {
    rule: `missing:${name}`,
    isAboutLine: Boolean(line.entryId),
    advice,
    operation,
    suggestion: text ?? '',
    hasRewrite: Boolean(text),
  };
  return [createFixDraft(cv, markedLine, { ...fields, kind: 'skim' }, text || (SIMULATED_TEXTS[name] ?? name))];
}

/** Returns a new section, with its heading in the letter case of the CV's other headings. */
function buildSection(
  cv: ScoredCv,
  section: keyof typeof CV_WORDING.tr.headings,
  previousLine: CvLine | undefined,
): Insertion {
  const heading = CV_WORDING[cv.language].headings[section];
  const isUpperCase = cv.lines.some(({ kind, text }) => kind === 'heading' && text === text.toUpperCase());
  return {
    line: { section, kind: 'text' },
    previousLine,
    heading: isUpperCase ? toUpperCase(heading, cv.language) : heading,
  };
}

function buildInsertion(cv: ScoredCv, check: Exclude<StructureCheck, 'dates'>): Insertion {
  const { lines } = cv;
  const headerEnd = lines.find((line, index) => line.section === 'header' && lines[index + 1]?.section !== 'header');
  const workEnd = lines.findLast(isWorkLine) ?? lines.at(-1);
  switch (check) {
    case 'name':
      return { line: { section: 'header', kind: 'name' }, previousLine: undefined };
    case 'email':
    case 'phone':
      return { line: { section: 'header', kind: 'contact' }, previousLine: headerEnd };
    case 'summary':
      return { ...buildSection(cv, 'summary', headerEnd), text: composeSummary(cv) };
    case 'experience':
      return buildSection(cv, 'projects', lines.at(-1));
    case 'education':
      return buildSection(cv, 'education', workEnd);
    case 'skills': {
      const labels = listBulletKeywords(cv).map(({ label }) => label[cv.language]);
      return { ...buildSection(cv, 'skills', lines.at(-1)), text: labels.slice(0, MAX_LISTED_SKILL_COUNT).join(', ') };
    }
  }
}

function draftHeadline(cv: ScoredCv): FixDraft[] {
  const name = cv.lines.find(({ kind }) => kind === 'name');
  const job = cv.latestJob;
  if (!name || !job?.title || findHeadline(cv.facts)) return [];
  const { headline, graduateHeadline } = CV_ADVICE[cv.adviceLanguage].missing;
  const insertion: Insertion = { line: { section: 'header', kind: 'text' }, previousLine: name };
  return isInternship(job)
    ? draftInsertion(cv, 'headline', graduateHeadline, insertion)
    : draftInsertion(cv, 'headline', headline, { ...insertion, text: job.title.text });
}

function draftRoleInsertions(cv: ScoredCv, role: CvEntry, index: number): FixDraft[] {
  const { missingDates, missingBullets } = CV_ADVICE[cv.adviceLanguage];
  const entry = { section: role.section, entryId: role.id };
  const fixes: FixDraft[] = [];
  if (!role.dateRange) {
    const previousLine = role.organization ?? role.title ?? role.lines[0];
    fixes.push(
      ...draftInsertion(cv, 'dates', missingDates(formatRoleName(role)), {
        line: { ...entry, kind: 'dateRange' },
        previousLine,
      }),
    );
  }
  if (index < SKIMMED_ROLE_COUNT && !role.lines.some(isBodyLine)) {
    const previousLine = role.lines.at(-1);
    fixes.push(
      ...draftInsertion(cv, 'bullets', missingBullets(formatRoleName(role)), {
        line: { ...entry, kind: 'bullet' },
        previousLine,
      }),
    );
  }
  return fixes;
}

/** Returns a fix for each thing that a skim looks for and the CV does not have. */
export function draftMissingLineFixes(cv: ScoredCv): FixDraft[] {
  const { missing } = CV_ADVICE[cv.adviceLanguage];
  const sectionFixes = cv.atsScore.structure.flatMap(({ check, isPassed }) =>
    isPassed || check === 'dates' ? [] : draftInsertion(cv, check, missing[check], buildInsertion(cv, check)),
  );
  const roleFixes = cv.roles
    .slice(0, MAX_FIXES_PER_KIND)
    .flatMap((role, index) => draftRoleInsertions(cv, role, index));
  return [...draftHeadline(cv), ...sectionFixes, ...roleFixes];
}
