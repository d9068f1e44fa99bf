import type { CvSection } from '@kerteriz/shared/cv';
import type { EntryField } from './entryFields.ts';
import type { EntryRow } from './entryRows.ts';
import { chooseRoles, precedesLocation, type Roles } from './fieldRoles.ts';
import { mentionsAny, mentionsEmployer } from './lexicon.ts';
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

/** A dash or a long parenthesis after an employer starts a description of it. */
function describesEmployer({ boundary, text }: EntryField, employer: EntryField): boolean {
  return boundary === 'dash' || (boundary === 'parenthesis' && text.length > employer.text.length);
}

/** Returns true for a short name after an employer's comma, as in "Acme, Little Rock", unless it names a unit or a campus. */
function isTown(field: EntryField, employer: EntryField, fields: EntryField[]): boolean {
  if (field.boundary !== 'comma') return false;
  const isShortName = /^\p{Lu}\p{Ll}+(?: \p{Lu}\p{Ll}+)?$/u.test(field.text) && !mentionsAny(employer.text, 'schools');
  const isLastPart = fields[fields.indexOf(field) + 1]?.boundary !== 'comma';
  return precedesLocation(field, fields) || (isShortName && isLastPart && !mentionsEmployer(field.text));
}

/** Joins the fields that got no role to the field before them, as in "Uzman, Hazine" or "Kadıköy, İstanbul". */
function mergeFields(fields: EntryField[], { title, organization }: Roles): Map<EntryField, string> {
  const texts = new Map<EntryField, string>();
  let owner: EntryField | undefined;
  for (const field of fields) {
    const isOwnerChosen = owner === title || owner === organization;
    const isAside =
      field.role === 'detail' ||
      isProse(field.text) ||
      (owner && owner === organization && (isTown(field, owner, fields) || describesEmployer(field, owner)));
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
    organization: organization && texts.get(organization)?.replace(/^\(([^()]+)\)$/, '$1'),
    date: rows.find((row) => row.date)?.date,
    details: [...texts].filter(([field]) => field !== title && field !== organization).map(([, text]) => text),
    hasEmployerRow: findRowIndex(organization) < findRowIndex(title),
    isOrganizationFirst: organization !== undefined && (!title || fields.indexOf(organization) < fields.indexOf(title)),
  };
}

/** Splits a title and an employer that only a space separates, as in "Sales Manager Lodos Holding", in either order. */
export function splitMergedNames(head: EntryHead): EntryHead {
  if (head.title && head.organization) return head;
  const words = (head.title ?? head.organization ?? '').split(' ');
  const isTitleWord = (word: string): boolean => mentionsAny(word, 'jobTitles');
  const isEmployerWord = (word: string): boolean => mentionsAny(word, 'legalForms', 'schools');
  const isTitleFirst = mentionsEmployer(words.at(-1) ?? '');
  if (!isTitleFirst && !isTitleWord(words.at(-1) ?? '')) return head;

  const splitIndex = words.findLastIndex(isTitleFirst ? isTitleWord : isEmployerWord) + 1;
  const [first, second] = [words.slice(0, splitIndex).join(' '), words.slice(splitIndex).join(' ')];
  const [title, organization] = isTitleFirst ? [first, second] : [second, first];
  const isSplit = first.includes(' ') && organization.includes(' ') && /^\p{Lu}/u.test(second);
  return isSplit ? { ...head, title, organization, hasEmployerRow: false } : head;
}
