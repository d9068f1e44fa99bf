import { groupCvEntries, type CvEntry, type CvLine } from '@kerteriz/shared/cv';
import type { Language } from '@kerteriz/shared/locale';
import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { rankResult } from '../cv-studio/fixes/resultRank.ts';
import { detectCvLanguage, isBodyLine, isWorkLine } from '../cv-studio/scoring/lineFacts.ts';
import { isInternRole } from '../jobs/roles.ts';
import { convertToStatements } from './firstPerson.ts';
import { normalizeNameCase, removeLegalForm } from './names.ts';
import { findStatedSkills, rankSkills, type StatedSkill } from './statedSkills.ts';

export interface Position {
  title: string;
  organization: string | undefined;
  isCurrent: boolean;
}

export interface Achievement {
  text: string;
  /** False when the bullet has no first-person form, so `text` can only be quoted in a list. */
  isSentence: boolean;
  resultRank: number;
  /** Undefined for a project. */
  position: Position | undefined;
}

/** What a CV lets the coach say in the user's name. */
export interface CareerFacts {
  language: Language;
  position: Position | undefined;
  /** The latest degree, for a CV that has no job other than internships. */
  education: Position | undefined;
  /** In document order. */
  achievements: Achievement[];
  skills: StatedSkill[];
}

const MAX_ACHIEVEMENT_LENGTH = 300;
const MAX_NAME_LENGTH = 120;

function readPosition({ title, organization, period }: CvEntry, language: Language): Position | undefined {
  const [titleText, organizationText] = [title, organization].map((line) =>
    line && line.text.length <= MAX_NAME_LENGTH ? line.text : undefined,
  );
  if (!titleText) return undefined;
  return {
    title: normalizeNameCase(titleText, language),
    organization: organizationText && normalizeNameCase(removeLegalForm(organizationText), language),
    isCurrent: period?.isCurrent ?? false,
  };
}

/** Returns the positions by entry id, latest first. */
function readPositions(entries: CvEntry[], language: Language): Map<string, Position | undefined> {
  const sortedEntries = orderBy(entries, ({ period }) => (period?.isCurrent ? '9999' : (period?.end ?? '')), 'desc');
  return new Map(sortedEntries.map((entry) => [entry.id, readPosition(entry, language)]));
}

function listAchievements(
  lines: CvLine[],
  positions: Map<string, Position | undefined>,
  language: Language,
): Achievement[] {
  const workLines = lines.filter((line) => isWorkLine(line) && isBodyLine(line) && !line.text.endsWith(':'));
  return workLines
    .flatMap((line) => {
      const statements = convertToStatements(line.text, language);
      const isSentence = statements.length > 0;
      const texts = isSentence || line.kind !== 'bullet' ? statements : [line.text];
      const position = positions.get(line.entryId ?? '');
      return texts.map((text) => ({ text, isSentence, resultRank: rankResult(text), position }));
    })
    .filter(({ text }) => text.length <= MAX_ACHIEVEMENT_LENGTH);
}

export function readCareerFacts(lines: CvLine[]): CareerFacts {
  const language = detectCvLanguage(lines);
  const { experience = [], education = [] } = Object.groupBy(groupCvEntries(lines), ({ section }) => section);
  const positions = readPositions(experience, language);
  const hasJob = positions.values().some((position) => position && !isInternRole(position.title));
  // A summary can name what the user hopes to do, and a degree lists courses, so neither shows a skill.
  const skillLines = lines.filter((line) => isBodyLine(line) && (isWorkLine(line) || line.section === 'skills'));
  return {
    language,
    position: positions.values().find(Boolean),
    education: hasJob ? undefined : readPositions(education, language).values().find(Boolean),
    achievements: uniqBy(listAchievements(lines, positions, language), 'text'),
    skills: rankSkills(skillLines.flatMap(({ text }) => findStatedSkills(text))),
  };
}
