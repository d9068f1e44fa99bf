import type { CvLineKind, CvSection } from '@kerteriz/shared/cv';
import flatMap from 'lodash/flatMap.js';
import type { DraftLine } from '../lineTags.ts';
import type { SourceLine } from '../sourceDocument.ts';
import { attachDatedNotes, normalizeDegreeLine, separateSubject } from './degrees.ts';
import { readEntryHead } from './entryHead.ts';
import { createEntryRows, getFields, type EntryRow } from './entryRows.ts';
import { chooseRoles } from './fieldRoles.ts';
import { expandJobSentence } from './jobSentences.ts';
import { splitMergedNames } from './mergedNames.ts';
import { segmentEntries, type EntrySegment } from './segmentEntries.ts';
import { markFurtherRoles, shareEmployers, type Entry } from './sharedEmployers.ts';
import { isDutyHeading, startsWithLabel } from './textShape.ts';

function createSegments(lines: SourceLine[], section: CvSection): EntrySegment[] {
  return section === 'education'
    ? attachDatedNotes(segmentEntries(createEntryRows(flatMap(lines, normalizeDegreeLine), 'degrees'), 'degrees'))
    : markFurtherRoles(segmentEntries(createEntryRows(flatMap(lines, expandJobSentence), 'jobTitles'), 'jobTitles'));
}

function readEntries(lines: SourceLine[], section: CvSection): Entry[] {
  const segments = createSegments(lines, section);
  const roles = chooseRoles(
    segments.map(({ head }) => getFields(head)),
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
  const drafts: DraftLine[] = [];
  (section === 'projects' ? entries : shareEmployers(entries)).forEach((entry, index) => {
    const { title, organization, date, details, body } = entry;
    const entryId = title || organization || date ? `${entryIdPrefix}${index}` : undefined;
    const addLine = (kind: CvLineKind, text: string | undefined): void => {
      if (text) drafts.push({ text, section, kind, entryId });
    };
    addLine('title', title);
    addLine('organization', organization);
    addLine('dateRange', date);
    addLine('text', details.join('\t'));
    for (const row of body) addLine(getBodyKind(row, section), row.line.text);
  });
  return drafts;
}
