import type { SourceLine } from '../sourceDocument.ts';
import type { EntryHead } from './entryHead.ts';
import { isLocation, mentionsAny } from './lexicon.ts';
import type { EntrySegment } from './segmentEntries.ts';
import { startsWithLabel } from './textShape.ts';

const DEGREE = '(?:[BM]\\.? ?(?:Sc?|A|Eng|Tech)|Ph\\.? ?D|MBA)\\.?';
const LEADING_DEGREE_PATTERN = new RegExp(`^${DEGREE},?(?: \\S+){2}`);
const DEGREE_BOUNDARY_PATTERN = new RegExp(`[,;] (?=(?!M[AS] )${DEGREE}(?: \\p{L}+){3})`, 'u');
const SUBJECT_LABEL_PATTERN = /(?<=^|\t|\| )bölümü?: (?=.)/i;
const SCHOOL_AND_SUBJECT_PATTERN = new RegExp(
  `^(${DEGREE} )?(.+ (?:[üÜ]n[iİ]vers[iİ]tes[iİ]|fakültes[iİ]|enst[iİ]tüsü|yüksekokulu|l[iİ]ses[iİ]|university|college)) (?!(?:of|at|in|and|ve) )(\\p{L}.+)$`,
  'iu',
);

export function startsWithDegree(text: string): boolean {
  return LEADING_DEGREE_PATTERN.test(text);
}

/** Gives each degree of "M.S. … Physics, B.S. … Chemistry" its own line, and removes the label of a subject. */
export function normalizeDegreeLine(line: SourceLine): SourceLine[] {
  const texts = startsWithDegree(line.text) ? line.text.split(DEGREE_BOUNDARY_PATTERN) : [line.text];
  return texts.map((text) => ({ ...line, text: text.replace(SUBJECT_LABEL_PATTERN, '') }));
}

/** Takes a missing title from the words after the school's name, as in "Ege Üniversitesi Grafik Tasarım". */
export function separateSubject(head: EntryHead): EntryHead {
  if (head.title && head.organization) return head;
  const [, degree = '', school, subject] = SCHOOL_AND_SUBJECT_PATTERN.exec(head.organization ?? head.title ?? '') ?? [];
  if (!subject || isLocation(subject) || mentionsAny(subject, 'schools')) return head;
  return { ...head, title: degree + subject, organization: school, hasEmployerRow: false };
}

/** A labelled note with a date, such as "Burs: 2019 – 2021", belongs to the degree above it. */
export function attachDatedNotes(segments: EntrySegment[]): EntrySegment[] {
  const result: EntrySegment[] = [];
  for (const { head, body } of segments) {
    const previous = result.at(-1);
    const isNote =
      startsWithLabel(head[0]?.line.text ?? '') &&
      !head.some(({ line }) => mentionsAny(line.text, 'schools', 'degrees'));
    if (previous && isNote) previous.body.push(...head, ...body);
    else result.push({ head, body: [...body] });
  }
  return result;
}
