import { JOB_FUNCTIONS, type JobFunction } from '@kerteriz/shared/career';
import { groupCvEntries, type CvEntry, type CvLine } from '@kerteriz/shared/cv';
import type { Language } from '@kerteriz/shared/locale';
import maxBy from 'lodash/maxBy.js';
import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { detectCvLanguage, isBodyLine, isWorkLine } from '../cv-studio/scoring/lineFacts.ts';
import { isQuantified } from '../cv-studio/scoring/quantification.ts';
import { findKeywords, type Keyword } from '../keywords/index.ts';
import { convertToStatements } from './firstPerson.ts';

export interface Position {
  title: string;
  organization: string | undefined;
  isCurrent: boolean;
}

export interface Achievement {
  text: string;
  /** False when the bullet has no first-person form, so `text` can only be quoted in a list. */
  isSentence: boolean;
  isQuantified: boolean;
  /** Undefined for a project. */
  position: Position | undefined;
}

/** What a CV lets the coach say in the user's name. */
export interface CareerFacts {
  language: Language;
  position: Position | undefined;
  education: Position | undefined;
  /** In document order. */
  achievements: Achievement[];
  skills: Keyword[];
}

const MAX_ACHIEVEMENT_LENGTH = 300;
const MAX_NAME_LENGTH = 120;
const LEGAL_FORM_PATTERN = /,? (?:(?:San\.|Sanayi) ve (?:Tic\.|Ticaret) )?(?:A\.Ş\.?|Ltd\.?(?: Şti\.?)?|Inc\.?)$/;

function readPosition({ title, organization, period }: CvEntry): Position | undefined {
  const names = [title, organization].map((line) =>
    line && line.text.length <= MAX_NAME_LENGTH ? line.text : undefined,
  );
  if (!names[0]) return undefined;
  return {
    title: names[0],
    organization: names[1]?.replace(LEGAL_FORM_PATTERN, ''),
    isCurrent: period?.isCurrent ?? false,
  };
}

/** Returns the positions by entry id, latest first. */
function readPositions(entries: CvEntry[]): Map<string, Position | undefined> {
  const sortedEntries = orderBy(entries, ({ period }) => (period?.isCurrent ? '9999' : (period?.end ?? '')), 'desc');
  return new Map(sortedEntries.map((entry) => [entry.id, readPosition(entry)]));
}

function listAchievements(
  lines: CvLine[],
  positions: Map<string, Position | undefined>,
  language: Language,
): Achievement[] {
  return lines
    .filter((line) => isWorkLine(line) && isBodyLine(line))
    .flatMap((line) => {
      const statements = convertToStatements(line.text, language);
      const isSentence = statements.length > 0;
      const texts = isSentence || line.kind !== 'bullet' ? statements : [line.text];
      const position = positions.get(line.entryId ?? '');
      return texts.map((text) => ({ text, isSentence, isQuantified: isQuantified(text), position }));
    })
    .filter(({ text }) => text.length <= MAX_ACHIEVEMENT_LENGTH);
}

/** Returns the skills, tools and standards that `texts` name, those of their main function first, then by mentions. */
export function rankSkills(texts: string[]): Keyword[] {
  const keywords = texts
    .flatMap(findKeywords)
    .map(({ keyword }) => keyword)
    .filter(({ category }) => category === 'skill' || category === 'tool' || category === 'standard');
  const mentions = Map.groupBy(keywords, ({ id }) => id);
  // A skill of no function, such as teamwork, tells a recruiter nothing.
  const specificKeywords = uniqBy(keywords, 'id').filter(
    ({ category, functions }) => category !== 'skill' || functions.length > 0,
  );
  const countSkills = (jobFunction: JobFunction): number =>
    specificKeywords.filter(({ functions }) => functions.includes(jobFunction)).length;
  const mainFunction = maxBy(JOB_FUNCTIONS, countSkills);
  const isMainSkill = ({ functions }: Keyword): boolean => functions.some((name) => name === mainFunction);
  return orderBy(specificKeywords, [isMainSkill, ({ id }) => mentions.get(id)?.length], ['desc', 'desc']);
}

export function readCareerFacts(lines: CvLine[]): CareerFacts {
  const language = detectCvLanguage(lines);
  const { experience = [], education = [] } = Object.groupBy(groupCvEntries(lines), ({ section }) => section);
  const positions = readPositions(experience);
  // A summary can name what the user hopes to do, and a degree lists courses, so neither shows a skill.
  const skillLines = lines.filter((line) => isBodyLine(line) && (isWorkLine(line) || line.section === 'skills'));
  return {
    language,
    position: positions.values().find(Boolean),
    education: readPositions(education).values().find(Boolean),
    achievements: uniqBy(listAchievements(lines, positions, language), 'text'),
    skills: rankSkills(skillLines.map(({ text }) => text)),
  };
}
