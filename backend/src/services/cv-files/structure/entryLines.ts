import type { CvLineKind, CvSection } from '@kerteriz/shared/cv';
import type { DraftLine } from '../lineTags.ts';
import type { SourceLine } from '../sourceDocument.ts';
import { readEntryHead, type EntryHead } from './entryHead.ts';
import { createEntryRows, type EntryRow } from './entryRows.ts';
import { mentionsAny } from './lexicon.ts';
import { segmentEntries } from './segmentEntries.ts';
import { startsWithLabel } from './textShape.ts';

type Entry = EntryHead & { body: EntryRow[] };

function readEntries(lines: SourceLine[], section: CvSection): Entry[] {
  const segments = segmentEntries(createEntryRows(lines));
  const readAll = (prefersOrganizationFirst: boolean): Entry[] =>
    segments.map(({ head, body }) => ({ ...readEntryHead(head, section, prefersOrganizationFirst), body }));
  // A CV keeps one order, so the entries whose words are clear decide for the others.
  const countOrder = (entries: Entry[], isOrganizationFirst: boolean): number =>
    entries.filter((entry) => entry.title && entry.organization && entry.isOrganizationFirst === isOrganizationFirst)
      .length;
  const titleFirstReading = readAll(false);
  const employerFirstCount = countOrder(titleFirstReading, true);
  if (employerFirstCount === 0) return titleFirstReading;
  const employerFirstReading = readAll(true);
  return employerFirstCount > countOrder(employerFirstReading, false) ? employerFirstReading : titleFirstReading;
}

/** Returns the employer of an entry that only introduces the roles under it. */
function getGroupEmployer({ title, organization, body }: Entry): string | undefined {
  if (body.some((row) => row.line.isBullet)) return undefined;
  if (!title) return organization;
  const isJob =
    organization || mentionsAny(title, 'jobTitles', 'jobFields') || body.some((row) => row.type === 'description');
  return isJob ? undefined : title;
}

/** Gives each of several roles under one employer its own copy of the employer. */
function shareEmployers(entries: Entry[]): Entry[] {
  const result: Entry[] = [];
  for (const entry of entries) {
    const previous = result.at(-1);
    const groupEmployer = previous && getGroupEmployer(previous);
    if (!previous || !entry.title || entry.organization) result.push(entry);
    else if (groupEmployer) {
      const groupTexts = [previous.date ?? [], previous.details, previous.body.map((row) => row.line.text)].flat();
      result.splice(-1, 1, {
        ...entry,
        organization: groupEmployer,
        hasEmployerRow: true,
        details: [...groupTexts, ...entry.details],
      });
    } else if (previous.hasEmployerRow)
      result.push({ ...entry, organization: previous.organization, hasEmployerRow: true });
    else result.push(entry);
  }
  return result;
}

/** A duty is a bullet even without a glyph, since many PDFs draw their bullets as shapes. */
function getBodyKind({ line, type }: EntryRow, section: CvSection): CvLineKind {
  if (type === 'detail') return 'text';
  if (line.isBullet) return 'bullet';
  const isLabel = startsWithLabel(line.text) || line.text.endsWith(':');
  const isDuty = type === 'description' || / \p{Ll}{4}/u.test(line.text);
  return section !== 'education' && isDuty && !isLabel ? 'bullet' : 'text';
}

/** Labels the lines of an experience, education or project section. Entry ids start with `entryIdPrefix`. */
export function labelEntryLines(lines: SourceLine[], section: CvSection, entryIdPrefix: string): DraftLine[] {
  const entries = readEntries(lines, section);
  return (section === 'projects' ? entries : shareEmployers(entries)).flatMap((entry, index) => {
    const { title, organization, date, details, body } = entry;
    const entryId = title || organization || date ? `${entryIdPrefix}${index}` : undefined;
    const createLine = (kind: CvLineKind, text: string | undefined): DraftLine[] =>
      text ? [{ text, section, kind, entryId }] : [];
    return [
      ...createLine('title', title),
      ...createLine('organization', organization),
      ...createLine('dateRange', date),
      ...createLine('text', details.join('\t')),
      ...body.flatMap((row) => createLine(getBodyKind(row, section), row.line.text)),
    ];
  });
}
