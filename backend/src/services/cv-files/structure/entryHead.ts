import type { EntryField } from './entryFields.ts';
import { getFields, type EntryRow } from './entryRows.ts';
import type { Roles } from './fieldRoles.ts';
import { precedesLocation } from './fieldScores.ts';
import { isContractType, mentionsAny, mentionsEmployer } from './lexicon.ts';
import { isProse } from './textShape.ts';

export interface EntryHead {
  title: string | undefined;
  organization: string | undefined;
  date: string | undefined;
  /** The rest of the head, such as the city. */
  details: string[];
  /** The employer has a row of its own above the title, so further roles can stand under it. */
  hasEmployerRow: boolean;
}

/** A dash or a long parenthesis after an employer starts a description of it. */
function describesEmployer({ boundary, text }: EntryField, employer: EntryField): boolean {
  return (
    boundary === 'dash' || isContractType(text) || (boundary === 'parenthesis' && text.length > employer.text.length)
  );
}

/** Returns true for a short name after an employer's comma, as in "Acme, Little Rock", unless it names a unit or a campus. */
function isTown(field: EntryField, employer: EntryField, fields: EntryField[]): boolean {
  if (field.boundary !== 'comma') return false;
  const isShortName = /^\p{Lu}\p{Ll}+(?: \p{Lu}\p{Ll}+)?$/u.test(field.text) && !mentionsAny(employer.text, 'schools');
  const isLastPart = fields[fields.indexOf(field) + 1]?.boundary !== 'comma';
  return precedesLocation(field, fields) || (isShortName && isLastPart && !mentionsEmployer(field.text));
}

/** Returns true when `field` and the part before it are one name, unless that part is an employer's department. */
function continuesName(field: EntryField, { role, text }: EntryField, isTitle: boolean): boolean {
  const isDepartment =
    !isTitle && mentionsAny(text, 'jobFields', 'degrees', 'schools') && !mentionsAny(text, 'organizations');
  return role === 'name' && !isDepartment && !isContractType(text) && ['dash', 'comma'].includes(field.boundary);
}

/** Joins the fields that got no role to their neighbour in the cell, as in "Uzman, Hazine" or "Kadıköy, İstanbul". */
function mergeFields(fields: EntryField[], { title, organization }: Roles): Map<EntryField, string> {
  const texts = new Map<EntryField, string>();
  let owner: EntryField | undefined;
  for (const field of fields) {
    const isOwnerChosen = owner === title || owner === organization;
    const isDetail =
      field.role === 'detail' ||
      isProse(field.text) ||
      (owner && owner === organization && (isTown(field, owner, fields) || describesEmployer(field, owner)));
    const isChosen = field === title || field === organization;
    if (isChosen && owner && !isOwnerChosen && continuesName(field, owner, field === title)) {
      texts.set(field, texts.get(owner) + field.separator + field.text).delete(owner);
      owner = field;
    } else if (!owner || isChosen || !field.separator || (isOwnerChosen && isDetail)) {
      owner = field;
      texts.set(field, field.text);
    } else texts.set(owner, texts.get(owner) + field.separator + field.text);
  }
  return texts;
}

/** Reads the title, employer and date from the head of an entry. */
export function readEntryHead(rows: EntryRow[], roles: Roles = {}): EntryHead {
  const fields = getFields(rows);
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
  };
}
