import type { CvSection } from '@kerteriz/shared/cv';
import type { EntryField } from './entryFields.ts';
import type { EntryRow } from './entryRows.ts';
import { chooseRoles, precedesLocation, type Roles } from './fieldRoles.ts';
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
