import { REMOVED_DATA_KINDS } from '@kerteriz/shared/cv-files';
import { z } from 'zod';
import { loadContent } from '../../../loadContent.ts';
import { mergeLines, type SourceLine } from '../sourceDocument.ts';
import { isLocation, toLookupKey, wordListSchema } from './lexicon.ts';

const FIELD_NAMES = ['name', 'title', 'organization', 'date', 'endDate', 'duties', 'detail'] as const;
export type FieldName = (typeof FIELD_NAMES)[number];
const MAX_LABEL_LENGTH = 40;
const MIN_TABLE_COLUMN_COUNT = 3;

const dataKindSchema = z.enum(REMOVED_DATA_KINDS);
const sensitiveLabelsSchema = z.partialRecord(dataKindSchema, z.array(z.string().regex(/^\D+$/)));
export const LABELS = loadContent(
  'cv-files/labels.yaml',
  z.object({
    fields: z.record(z.enum(FIELD_NAMES), wordListSchema),
    sensitiveFields: sensitiveLabelsSchema,
    ambiguousSensitiveFields: sensitiveLabelsSchema,
    sensitiveStatements: z.partialRecord(dataKindSchema, z.array(z.string().min(1))),
  }),
);

/** Returns a function that gives the group whose list holds a label. */
export function createLabelLookup<Group extends string>(
  labelsByGroup: Partial<Record<Group, string[]>>,
): (label: string) => Group | undefined {
  const entries = Object.entries(labelsByGroup) as [Group, string[]][];
  const groups = new Map(entries.flatMap(([group, labels]) => labels.map((label) => [toLookupKey(label), group])));
  return (label) => (label.length > MAX_LABEL_LENGTH ? undefined : groups.get(toLookupKey(label)));
}

export const findFieldName = createLabelLookup(LABELS.fields);
export const findSensitiveKind = createLabelLookup(LABELS.sensitiveFields);
const findLabelGroup = createLabelLookup({ ...LABELS.fields, ...LABELS.sensitiveFields });

export function isKnownLabel(text: string): boolean {
  return findLabelGroup(text) !== undefined;
}

/** Splits "Pozisyon: Uzman" into the field that the label names and its value. */
export function parseLabelledField(text: string): { fieldName: FieldName; value: string } | undefined {
  const colonIndex = text.indexOf(':');
  const fieldName = colonIndex > 0 ? findFieldName(text.slice(0, colonIndex)) : undefined;
  return fieldName && { fieldName, value: text.slice(colonIndex + 1).trim() };
}

function splitCells(text: string): string[] {
  return text.includes('\t') ? text.split('\t') : [text];
}

/** Rewrites "label, tab, value" as "label: value". */
function attachLabelCells(text: string): string {
  const cells = splitCells(text.replace(/\s:/g, ':').replaceAll(':\t', ': '));
  const getSeparator = (cell: string, next: string | undefined): string => {
    if (next === undefined) return '';
    return isKnownLabel(cell) && !isKnownLabel(next) && !isUnfilledName(cell, next) ? ': ' : '\t';
  };
  return cells.map((cell, index) => cell + getSeparator(cell, cells[index + 1])).join('');
}

/** A template's "Job Title" beside a date or a location is a value, not a label. */
function isUnfilledName(cell: string, next: string): boolean {
  return (
    ['title', 'organization'].includes(findFieldName(cell) ?? '') &&
    (/\d{2}|yyyy/i.test(next) || isLocation(next.replace(/ \(.*/, '')))
  );
}

/** Rewrites "Position - Cashier" as "Position: Cashier". */
function replaceLabelDash(line: SourceLine): SourceLine {
  if (!/[-–] /.test(line.text)) return line;
  const [prefix = '', label = ''] = /^(\p{L}{4,12}) ?[-–] /u.exec(line.text) ?? [];
  if (!label || !['title', 'organization'].includes(findFieldName(label) ?? '')) return line;
  const value = line.text.slice(prefix.length);
  return isKnownLabel(value) || isUnfilledName(label, value) ? line : { ...line, text: `${label}: ${value}` };
}

/** Returns the text of a row of labels merged with the row of values under it. */
function mergeLabelRow(labelRow: string, valueRow: string): string | undefined {
  const labels = splitCells(labelRow);
  if (!labels.every(isKnownLabel)) return undefined;
  const values = splitCells(valueRow);
  if (
    labels.length !== values.length ||
    values.some((value) => isKnownLabel(value.split(':', 1)[0] ?? '')) ||
    isUnfilledName(labelRow, valueRow)
  )
    return undefined;
  return labels.map((label, index) => `${label.replace(/:$/, '')}: ${values[index]}`).join('\t');
}

/** A list under a special-category label is that field's value. */
function mergeSensitiveItem(labelLine: SourceLine, item: SourceLine): string | undefined {
  const [label = '', value = ''] = labelLine.text.split(':', 2);
  const isOpenList = value === '' || value.endsWith(';');
  return !labelLine.isBullet && isOpenList && findSensitiveKind(label) ? `${label}:${value} ${item.text};` : undefined;
}

/** Repeats a table's row of column labels above each further row that has as many cells. */
function repeatColumnLabels(lines: SourceLine[]): SourceLine[] {
  if (!lines.some(({ text }) => text.includes('\t'))) return lines;
  let labelRow: SourceLine | undefined;
  return lines.flatMap((line, index) => {
    const cells = splitCells(line.text);
    if (cells.length >= MIN_TABLE_COLUMN_COUNT && cells.every(isKnownLabel)) labelRow = line;
    else if (!labelRow || cells.length !== splitCells(labelRow.text).length) labelRow = undefined;
    else if (lines[index - 1] !== labelRow) return [{ ...line, text: labelRow.text }, line];
    return [line];
  });
}

/** Brings every labelled field to the form "label: value", whether the value stood beside or under its label. */
export function attachLabels(lines: SourceLine[]): SourceLine[] {
  const labelledLines = repeatColumnLabels(lines.map(replaceLabelDash)).map((line) =>
    /[\t:]/.test(line.text) ? { ...line, text: attachLabelCells(line.text) } : line,
  );
  return mergeLines(labelledLines, (previous, line) =>
    line.isBullet ? mergeSensitiveItem(previous, line) : mergeLabelRow(previous.text, line.text),
  );
}
