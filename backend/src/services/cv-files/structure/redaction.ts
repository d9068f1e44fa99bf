import type { CvSection } from '@kerteriz/shared/cv';
import type { RemovedDataKind } from '@kerteriz/shared/cv-files';
import { containsNationalId, removeNationalIds } from '@kerteriz/shared/text';
import { hasContent } from '../sourceDocument.ts';
import { createLabelLookup, findSensitiveKind, isKnownLabel, LABELS } from './fieldLabels.ts';

const findAmbiguousKind = createLabelLookup(LABELS.ambiguousSensitiveFields);
/** Here "Health:" introduces a sector, not a condition. */
const PROFESSIONAL_SECTIONS: CvSection[] = ['experience', 'projects', 'skills', 'certifications'];
const MAX_LABEL_WORD_COUNT = 4;
// A field ends before a separator, or before a comma or full stop that a new label follows.
const FIELD_START_PATTERN = /(?=[\t|•·]|(?:[,;]|(?<=\p{Ll}{2})\.| [-–/]) \p{L}[\p{L} .-]{1,30}:)/u;
/** Most lines have no label, long number or blood group, and skip the slower checks. A label has no digit. */
const POSSIBLE_FIELD_PATTERN = /[:=\t]| (?<!\d )[-–—] |\d(?:\D?\d){10}|kan grubu|blood |rh/i;
const DASH_LABEL_PATTERN = /(?:[,;]| [-–—/]) (\p{L}[\p{L} .]{1,30})(?= [-–—] )/gu;
const LEADING_SEPARATOR_PATTERN = /^[\s|•·,;./–-]+/;
const BLOOD_GROUP_PATTERN =
  /(?:(?:kan grubum?|blood (?:group|type)) |\b(?=(?:AB|[AB0O]) ?\(?Rh))(?:AB|[AB0O]) ?\(?(?:Rh)? ?\(?(?:[+−-]|po[sz]iti(?:f|ve)|negati(?:f|ve))\)?/giu;

/** Returns the index at which a known label ends `text`, or -1. */
function findTrailingLabelIndex(text: string): number {
  const words = text.split(' ').slice(-MAX_LABEL_WORD_COUNT);
  const label = words.map((_word, index) => words.slice(index).join(' ')).find(isKnownLabel);
  return label === undefined ? -1 : text.length - label.length;
}

/** Splits fields that only a space separates, as in "Kan grubu: A Rh+ Ehliyet: B". */
function splitAtKnownLabels(text: string): string[] {
  if (!text.includes(':')) return [text];
  const fields = [''];
  for (const piece of text.split(/(?<=:)/)) {
    const labelIndex = piece.endsWith(':') ? findTrailingLabelIndex(piece) : -1;
    const splitIndex = labelIndex > 0 ? labelIndex - 1 : piece.length;
    fields.push(fields.pop() + piece.slice(0, splitIndex));
    if (splitIndex < piece.length) fields.push(piece.slice(splitIndex));
  }
  return fields;
}

/** Splits fields that have a dash after their label, as in "Ehliyet - B, Sağlık Durumu - Astım". */
function splitAtDashLabels(text: string): string[] {
  const matches = text.matchAll(DASH_LABEL_PATTERN).filter(([, label = '']) => isKnownLabel(label));
  const offsets = [0, ...matches.map(({ index }) => index)];
  return offsets.map((offset, index) => text.slice(offset, offsets[index + 1]));
}

/** Returns the label of `field`, followed by its value when it has one. */
function splitLabel(field: string): string[] {
  return field.replace(LEADING_SEPARATOR_PATTERN, '').split(/[:=]| [-–—] /, 2);
}

/** In a professional section, dashes also separate skills, or a title, an employer and a date. */
function canHoldDashLabels(field: string, section: CvSection): boolean {
  if (findFieldKind(field, section)) return false;
  return !PROFESSIONAL_SECTIONS.includes(section) || isKnownLabel(splitLabel(field)[0] ?? '');
}

function splitFields(text: string, section: CvSection): string[] {
  const fields = text.split(FIELD_START_PATTERN).flatMap(splitAtKnownLabels);
  return fields.flatMap((field) => (canHoldDashLabels(field, section) ? splitAtDashLabels(field) : field));
}

function findFieldKind(field: string, section: CvSection): RemovedDataKind | undefined {
  const [label = '', value] = splitLabel(field);
  if (value === undefined) return undefined;
  const isPersonalField = field.includes(`${label}:`) && !PROFESSIONAL_SECTIONS.includes(section);
  return findSensitiveKind(label) ?? (isPersonalField ? findAmbiguousKind(label) : undefined);
}

function redactField(field: string, section: CvSection, removedKinds: Set<RemovedDataKind>): string {
  const kind = findFieldKind(field, section);
  if (kind) {
    removedKinds.add(kind);
    return '';
  }
  let text = field.replace(BLOOD_GROUP_PATTERN, '');
  if (text !== field) removedKinds.add('blood_group');
  if (!containsNationalId(text)) return text;

  removedKinds.add('national_id');
  text = removeNationalIds(text);
  return findSensitiveKind(text) || /^\W*T\.? ?C\W*$/i.test(text) ? '' : text;
}

/** Removes national IDs and labelled special-category fields from `text`, and adds their kinds to `removedKinds`. */
export function redactText(text: string, section: CvSection, removedKinds: Set<RemovedDataKind>): string {
  if (!POSSIBLE_FIELD_PATTERN.test(text)) return text;
  const [firstCell = '', ...otherCells] = text.split('\t');
  const labelledText = otherCells.length === 1 && findAmbiguousKind(firstCell) ? text.replace('\t', ': ') : text;
  const fields = splitFields(labelledText, section);
  const keptFields = fields.map((field) => redactField(field, section, removedKinds));
  if (keptFields.every((field, index) => field === fields[index])) return text;
  return keptFields
    .filter((field) => hasContent({ text: field }))
    .join('')
    .replace(LEADING_SEPARATOR_PATTERN, '')
    .replace(/ +/g, ' ')
    .trim();
}
