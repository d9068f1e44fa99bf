import type { CvLineKind, CvSection } from '@kerteriz/shared/cv';
import type { DraftLine } from '../lineTags.ts';
import type { SourceLine } from '../sourceDocument.ts';
import { attachDatedNotes, normalizeDegreeLine, separateSubject } from './degrees.ts';
import { readEntryHead } from './entryHead.ts';
import { createEntryRows, type EntryRow } from './entryRows.ts';
import { chooseRoles } from './fieldRoles.ts';
import { expandJobSentence } from './jobSentences.ts';
import { splitMergedNames } from './mergedNames.ts';
import { segmentEntries, type EntrySegment } from './segmentEntries.ts';
import { markFurtherRoles, shareEmployers, type Entry } from './sharedEmployers.ts';
import { isDutyHeading, startsWithLabel } from './textShape.ts';

function createSegments(lines: SourceLine[], section: CvSection): EntrySegment[] {
  return section === 'education'
    ? attachDatedNotes(segmentEntries(createEntryRows(lines.flatMap(normalizeDegreeLine), 'degrees'), 'degrees'))
    : markFurtherRoles(segmentEntries(createEntryRows(lines.flatMap(expandJobSentence), 'jobTitles'), 'jobTitles'));
}

function readEntries(lines: SourceLine[], section: CvSection): Entry[] {
  const segments = createSegments(lines, section);
  const roles = chooseRoles(
    segments.map(({ head }) => head.flatMap((row) => row.fields)),
    section,
  );
  const entries = segments.map(({ head, body }, index) => ({ ...readEntryHead(head, roles[index]), body }));
  if (section === 'education') return entries.map((entry) => ({ ...entry, ...separateSubject(entry) }));
  return section === 'experience' ? splitMergedNames(entries) : entries;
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
