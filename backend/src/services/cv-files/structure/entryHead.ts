import type { CvSection } from '@kerteriz/shared/cv';
import maxBy from 'lodash/maxBy.js';
import type { Boundary, EntryField } from './entryFields.ts';
import type { EntryRow } from './entryRows.ts';
import { hasWordOfClass, isLocation, splitLookupWords, type WordClass } from './lexicon.ts';
import { isProse } from './textShape.ts';

export interface EntryHead {
  title: string | undefined;
  organization: string | undefined;
  date: string | undefined;
  /** The rest of the head, such as the city. */
  details: string[];
  isOrganizationFirst: boolean;
  /** The employer has a row of its own above the title, so further roles can stand under it. */
  hasEmployerRow: boolean;
}

interface Roles {
  title?: EntryField;
  organization?: EntryField;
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
function precedesLocation(field: EntryField, fields: EntryField[]): boolean {
  const next = fields[fields.indexOf(field) + 1];
  return next?.boundary === 'comma' && isLocation(next.text);
}

/** A title or employer comes early in the head, stands apart from its neighbours and is capitalized. */
function scoreProminence(field: EntryField, index: number, fields: EntryField[]): number {
  const penalty =
    Number(isProse(field.text)) + Number(/ \p{Ll}{4,30}$/u.test(field.text)) + Number(precedesLocation(field, fields));
  return BOUNDARY_SCORES[field.boundary] - 0.3 * index - penalty;
}

function chooseRoles(fields: EntryField[], section: CvSection, prefersOrganizationFirst: boolean): Roles {
  const names = fields.filter((field) => field.role !== 'detail');
  const [first] = names;
  if (!first || section === 'projects') return { title: first };
  const scored = names.slice(0, MAX_NAME_FIELD_COUNT).map((field, index) => ({
    field,
    index,
    titleLikeness: scoreTitleLikeness(field, section),
    prominence: scoreProminence(field, index, fields),
  }));
  const pairs = scored.flatMap((title) =>
    scored
      // "Uzman / Takım Lideri" is one title, and "Acme (Beta Holding)" is one employer.
      .filter(
        (organization) =>
          organization !== title &&
          (organization.titleLikeness < (section === 'education' ? 3 : 4) ||
            names.slice(1).some((field) => !field.separator)),
      )
      .filter(
        (organization) =>
          ![title, organization].some(
            ({ field, titleLikeness }) => field.boundary === 'parenthesis' && titleLikeness === 0,
          ),
      )
      .map((organization) => {
        const hasUsualOrder = organization.index < title.index === prefersOrganizationFirst;
        const score =
          title.titleLikeness -
          organization.titleLikeness +
          title.prominence +
          organization.prominence +
          0.7 * Number(hasUsualOrder);
        return { title: title.field, organization: organization.field, score };
      }),
  );
  const likeness = scoreTitleLikeness(first, section);
  const isOrganization = likeness < 0 || (likeness === 0 && prefersOrganizationFirst);
  return maxBy(pairs, 'score') ?? (isOrganization ? { organization: first } : { title: first });
}

/** A dash or a long parenthesis after an employer starts a description of it. */
function describesEmployer({ boundary, text }: EntryField, employer: EntryField | undefined): boolean {
  return boundary === 'dash' || (boundary === 'parenthesis' && text.length > (employer?.text.length ?? 0));
}

/** Joins the fields that got no role to the field before them, as in "Uzman, Hazine" or "Kadıköy, İstanbul". */
function mergeFields(fields: EntryField[], { title, organization }: Roles): Map<EntryField, string> {
  const texts = new Map<EntryField, string>();
  let owner: EntryField | undefined;
  for (const field of fields) {
    const isOwnerChosen = owner === title || owner === organization;

    const isTown = owner === organization && field.boundary === 'comma' && precedesLocation(field, fields);
    const isAside =
      field.role === 'detail' ||
      isTown ||
      isProse(field.text) ||
      (owner === organization && describesEmployer(field, owner));
    if (!owner || field === title || field === organization || !field.separator || (isOwnerChosen && isAside)) {
      owner = field;
      texts.set(field, field.text);
    } else texts.set(owner, texts.get(owner) + field.separator + field.text);
  }
  return texts;
}

/** Reads the title, employer and date from the head of an entry. `prefersOrganizationFirst` breaks ties. */
export function readEntryHead(rows: EntryRow[], section: CvSection, prefersOrganizationFirst: boolean): EntryHead {
  const fields = rows.flatMap((row) => row.fields);
  const roles = chooseRoles(fields, section, prefersOrganizationFirst);
  const { title, organization } = roles;
  const texts = mergeFields(fields, roles);
  const findRowIndex = (field: EntryField | undefined): number =>
    field ? rows.findIndex((row) => row.fields.includes(field)) : Infinity;
  return {
    title: title && texts.get(title),
    organization: organization && texts.get(organization),
    date: rows.find((row) => row.date)?.date,
    details: [...texts].filter(([field]) => field !== title && field !== organization).map(([, text]) => text),
    hasEmployerRow: findRowIndex(organization) < findRowIndex(title),
    isOrganizationFirst: organization !== undefined && (!title || fields.indexOf(organization) < fields.indexOf(title)),
  };
}
