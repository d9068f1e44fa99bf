import { formatList, type Localized } from '../locale/index.ts';
import { toLowerCase } from '../text/index.ts';
import { listSkills, type BuilderAnswers } from './builderAnswers.ts';
import { getEndMonth, sortEntries } from './chronology.ts';
import { ENTRY_SECTIONS, formatEntry, type EntryAnswers, type EntryType } from './entryAnswers.ts';
import { capitalizeSentence } from './formatting.ts';

const MAX_SUMMARY_SKILL_COUNT = 3;
const SUMMARIZED_SECTIONS = ['education', 'experience', 'projects'] as const;

type EntryTemplate = (entry: EntryAnswers, isOngoing: boolean) => string;
type Templates = Record<EntryType, EntryTemplate> & { skills: (list: string) => string };

// An end date does not prove graduation, so the education templates say "studied".
const TEMPLATES: Localized<Templates> = {
  tr: {
    education: ({ title, organization }, isOngoing) =>
      `${organization} bünyesinde ${title} ${isOngoing ? 'okuyorum' : 'okudum'}`,
    job: ({ title, organization }, isOngoing) =>
      `${organization} ekibinde ${title} olarak ${isOngoing ? 'çalışıyorum' : 'çalıştım'}`,
    internship: ({ organization }, isOngoing) => `${organization} ekibinde staj ${isOngoing ? 'yapıyorum' : 'yaptım'}`,
    project: ({ title }, isOngoing) => `“${title}” üzerinde ${isOngoing ? 'çalışıyorum' : 'çalıştım'}`,
    skills: (list) => `${list} konularında bilgi sahibiyim`,
  },
  en: {
    education: ({ title, organization }, isOngoing) =>
      `${isOngoing ? 'Studying' : 'Studied'} ${title} at ${organization}`,
    job: ({ title, organization }, isOngoing) =>
      `${isOngoing ? 'Currently' : 'Previously'} ${title} at ${organization}`,
    internship: ({ organization }, isOngoing) => `${isOngoing ? 'Interning' : 'Interned'} at ${organization}`,
    project: ({ title }, isOngoing) => `${isOngoing ? 'Working' : 'Worked'} on “${title}”`,
    skills: (list) => `Skills include ${list}`,
  },
};

/** A skill that has a translation or a lower-case second word is a common noun, and loses its capital in a sentence. */
function formatInlineSkill(skill: string, { selectedSkills, language }: BuilderAnswers): string {
  const isTranslated = selectedSkills.some((label) => label[language] === skill && label.tr !== label.en);
  const isCommonNoun = /^\p{Lu}\P{Lu}+$/u.test(skill) && (isTranslated || skill.includes(' '));
  return isCommonNoun ? toLowerCase(skill, isTranslated ? language : 'en') : skill;
}

/** Restates the latest school, job and project, and the first skills. `currentMonth` is `YYYY-MM`. */
export function buildSummary(answers: BuilderAnswers, currentMonth: string): string {
  const templates = TEMPLATES[answers.language];
  const entries = sortEntries(answers.entries).map((entry) => formatEntry(entry, answers.language));
  const sentences = SUMMARIZED_SECTIONS.flatMap((section) => {
    const entry = entries.find(({ type }) => ENTRY_SECTIONS[type] === section);
    return entry ? templates[entry.type](entry, getEndMonth(entry.period) > currentMonth) : [];
  });
  const skills = listSkills(answers)
    .slice(0, MAX_SUMMARY_SKILL_COUNT)
    .map((skill) => formatInlineSkill(skill, answers));
  if (skills.length > 0)
    sentences.push(capitalizeSentence(templates.skills(formatList(skills, answers.language)), answers.language));
  return sentences.map((sentence) => (sentence.endsWith('.') ? sentence : `${sentence}.`)).join(' ');
}
