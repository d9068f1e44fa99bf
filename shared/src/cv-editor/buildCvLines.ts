import type { CvLine, CvLineKind, CvSection } from '../cv/index.ts';
import { listSkills, listSpokenLanguages, type BuilderAnswers } from './builderAnswers.ts';
import { buildSummary } from './buildSummary.ts';
import { sortEntries } from './chronology.ts';
import { buildEntryLines } from './entryAnswers.ts';
import { capitalizeName, formatTypedPhone } from './formatting.ts';
import { createHeading } from './lineOperations.ts';

const GRADUATE_SECTIONS: CvSection[] = ['summary', 'education', 'experience', 'projects', 'skills', 'languages'];
const EMPLOYEE_SECTIONS: CvSection[] = ['summary', 'experience', 'projects', 'education', 'skills', 'languages'];

function createLines(section: CvSection, kind: CvLineKind, texts: string[]): CvLine[] {
  return texts
    .map((text, index) => ({
      id: `${section}-${kind}-${index}`,
      section,
      kind,
      text: text.replace(/\s+/g, ' ').trim(),
    }))
    .filter(({ text }) => text);
}

/** Omits empty sections. Education precedes experience for a user who has had no job. */
export function buildCvLines(answers: BuilderAnswers, currentMonth: string): CvLine[] {
  const { language, contact, entries } = answers;
  const bodyLines = [
    ...createLines('summary', 'text', [answers.summary ?? buildSummary(answers, currentMonth)]),
    ...sortEntries(entries).flatMap((entry) => buildEntryLines(entry, language)),
    ...createLines('skills', 'text', [listSkills(answers).join(', ')]),
    ...createLines('languages', 'text', listSpokenLanguages(answers)),
  ];
  const sections = entries.some(({ type }) => type === 'job') ? EMPLOYEE_SECTIONS : GRADUATE_SECTIONS;
  // The user's name and city are Turkish in a CV of either language.
  return [
    ...createLines('header', 'name', [capitalizeName(contact.name, 'tr')]),
    ...createLines('header', 'contact', [
      contact.email,
      formatTypedPhone(contact.phone),
      capitalizeName(contact.city, 'tr'),
      contact.link,
    ]),
    ...sections.flatMap((section) => {
      const content = bodyLines.filter((line) => line.section === section);
      return content.length > 0 ? [createHeading(`${section}-heading`, section, language), ...content] : [];
    }),
  ];
}
