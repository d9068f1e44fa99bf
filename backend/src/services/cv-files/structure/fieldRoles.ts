import type { CvSection } from '@kerteriz/shared/cv';
import maxBy from 'lodash/maxBy.js';
import type { Boundary, EntryField } from './entryFields.ts';
import { hasWordOfClass, isLocation, splitLookupWords, type WordClass } from './lexicon.ts';
import { endsInLowerCaseWord, isProse } from './textShape.ts';

export interface Roles {
  title?: EntryField;
  organization?: EntryField;
}

interface ScoredField {
  field: EntryField;
  index: number;
  titleLikeness: number;
  prominence: number;
}

const BOUNDARY_SCORES: Record<Boundary, number> = {
  at: 2,
  line: 2,
  cell: 1.2,
  dash: 0.8,
  comma: 0.5,
  style: 2,
  parenthesis: -2,
};
const MAX_NAME_FIELD_COUNT = 8;

/** Returns a positive number for a field that reads like a title, and a negative one for an employer or school. */
function scoreTitleLikeness({ text, role, boundary }: EntryField, section: CvSection): number {
  if (role !== 'name') return role === 'title' ? 20 : -20;
  const words = splitLookupWords(text);
  // The last word is the head of the phrase in both languages: "Sigorta Uzmanı", "Uzman Sigorta".
  const weigh = (wordClass: WordClass, weight: number): number =>
    weight * (Number(hasWordOfClass(words, wordClass)) + 0.5 * Number(hasWordOfClass(words.slice(-1), wordClass)));
  if (section === 'education') return weigh('degrees', 2) - weigh('schools', 4);
  return (
    Math.max(weigh('jobTitles', 3), weigh('jobFields', 0.6)) -
    weigh('legalForms', 2.5) -
    weigh('organizations', 0.8) -
    weigh('schools', 1) -
    3 * Number(boundary === 'at')
  );
}

/** Returns true for the first part of "Gölcük, Kocaeli", which can be a town as well as an employer. */
export function precedesLocation(field: EntryField, fields: EntryField[]): boolean {
  const next = fields[fields.indexOf(field) + 1];
  return next?.boundary === 'comma' && isLocation(next.text);
}

/** A title or employer comes early in the head, stands apart from its neighbours and is capitalized. */
function scoreProminence(field: EntryField, index: number, fields: EntryField[]): number {
  const penalty =
    Number(endsInLowerCaseWord(field.text) || isProse(field.text)) + Number(precedesLocation(field, fields));
  return BOUNDARY_SCORES[field.boundary] - 0.3 * index - penalty;
}

function scoreNames(fields: EntryField[], section: CvSection): ScoredField[] {
  const names = fields.filter((field) => field.role !== 'detail').slice(0, MAX_NAME_FIELD_COUNT);
  // Under an employer's own row, "Intern at Data Lab" names a unit of that employer.
  const isUnit = ({ field, index }: ScoredField): boolean =>
    field.boundary === 'at' && names.slice(0, index).filter(({ boundary }) => boundary === 'line').length > 1;
  const isAside = ({ field, titleLikeness }: ScoredField): boolean =>
    field.boundary === 'parenthesis' && titleLikeness === 0;
  return names
    .map((field, index) => ({
      field,
      index,
      titleLikeness: scoreTitleLikeness(field, section),
      prominence: scoreProminence(field, index, fields),
    }))
    .filter((name) => !isUnit(name) && !isAside(name));
}

/** Picks the pair of fields that best reads as a title and an employer. */
export function chooseRoles(fields: EntryField[], section: CvSection, prefersOrganizationFirst: boolean): Roles {
  const names = scoreNames(fields, section);
  const [first, ...others] = names;
  if (!first || section === 'projects') return { title: first?.field };

  // Within one cell, "Uzman / Takım Lideri" is a single title.
  const isOneCell = others.every(({ field }) => field.separator);
  const employers = names.filter(
    ({ titleLikeness }) => !isOneCell || titleLikeness < (section === 'education' ? 3 : 4),
  );
  const pairs = names.flatMap((title) =>
    employers.filter((employer) => employer !== title).map((employer) => ({ title, employer })),
  );
  const best = maxBy(pairs, ({ title, employer }) => {
    const hasUsualOrder = prefersOrganizationFirst ? employer.index < title.index : title.index < employer.index;
    return (
      title.titleLikeness -
      employer.titleLikeness +
      title.prominence +
      employer.prominence +
      0.7 * Number(hasUsualOrder)
    );
  });
  if (best) return { title: best.title.field, organization: best.employer.field };

  const isOrganization = first.titleLikeness < 0 || (first.titleLikeness === 0 && prefersOrganizationFirst);
  return isOrganization ? { organization: first.field } : { title: first.field };
}
