import type { CvLineKind, CvSection } from '@kerteriz/shared/cv';
import type { DraftLine } from '../lineTags.ts';
import type { SourceLine } from '../sourceDocument.ts';
import { attachDatedNotes, normalizeDegreeLine, separateSubject } from './degrees.ts';
import { readEntryHead, splitMergedNames, type EntryHead } from './entryHead.ts';
import { createEntryRows, type EntryRow } from './entryRows.ts';
import { segmentEntries, type EntrySegment } from './segmentEntries.ts';
import { markFurtherRoles, shareEmployers, type Entry } from './sharedEmployers.ts';
import { isDutyHeading, startsWithLabel } from './textShape.ts';

/** These split a head in which no separator stands between the title and the organization. */
const NAME_SPLITTERS: Partial<Record<CvSection, (head: EntryHead) => EntryHead>> = {
  experience: splitMergedNames,
  education: separateSubject,
};

function createSegments(lines: SourceLine[], section: CvSection): EntrySegment[] {
  return section === 'education'
    ? attachDatedNotes(segmentEntries(createEntryRows(lines.flatMap(normalizeDegreeLine), 'degrees'), 'degrees'))
    : markFurtherRoles(segmentEntries(createEntryRows(lines, 'jobTitles'), 'jobTitles'));
}

function readEntries(lines: SourceLine[], section: CvSection): Entry[] {
  const segments = createSegments(lines, section);
  const readAll = (prefersOrganizationFirst: boolean): Entry[] =>
    segments.map(({ head, body }) => {
      const entryHead = readEntryHead(head, section, prefersOrganizationFirst);
      return { ...(NAME_SPLITTERS[section]?.(entryHead) ?? entryHead), body };
    });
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

/** A duty is a bullet even without a glyph, since many PDFs draw their bullets as shapes. */
function getBodyKind({ line, type }: EntryRow, section: CvSection): CvLineKind {
  if (type === 'detail') return 'text';
  if (line.isBullet) return 'bullet';
  const isLabel = startsWithLabel(line.text) || line.text.endsWith(':') || isDutyHeading(line.text);
  const isDuty = type === 'description' || (/ \p{Ll}{4}/u.test(line.text) && !line.text.includes('|'));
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
