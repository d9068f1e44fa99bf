import { JOB_FUNCTIONS } from '@kerteriz/shared/career';
import type { Language } from '@kerteriz/shared/locale';
import { foldText } from '@kerteriz/shared/text';
import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';
import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { findInventedFacts } from '../fact-guard/index.ts';
import { findKeywords, type Keyword, type KeywordMatch } from '../keywords/index.ts';

export interface StatedSkill extends Keyword {
  /** The user's text that names the skill. */
  sourceText: string;
}

const CONTEXT_LENGTH = 30;
const BEGINNER_PREFIX_PATTERN = /\b(?:(?:temel|baslangic)(?: (?:duzey|seviye)\w*)?|basic|(?:currently|am) learning) $/;
const BEGINNER_SUFFIX_PATTERN = /^ ?[(:–-] ?(?:temel|baslangic|az\b|basic|beginner|learning)|^\S* \(?ogren(?:iyor|mek)/;

/** Returns true for "Python" in "Python (temel)" and in "currently learning Python". */
export function isBeginnerMention(text: string, { start, end }: KeywordMatch): boolean {
  return (
    BEGINNER_PREFIX_PATTERN.test(foldText(text.slice(Math.max(0, start - CONTEXT_LENGTH), start))) ||
    BEGINNER_SUFFIX_PATTERN.test(foldText(text.slice(end, end + CONTEXT_LENGTH)))
  );
}

/** A skill of no function, such as teamwork, tells a recruiter nothing. */
function isSearchable({ category, functions }: Keyword): boolean {
  return category === 'tool' || category === 'standard' || (category === 'skill' && functions.length > 0);
}

/** Returns each mention of a skill, tool or standard in `text`, except at beginner level. */
export function findStatedSkills(text: string, matches = findKeywords(text)): StatedSkill[] {
  return matches
    .filter((match) => isSearchable(match.keyword) && !isBeginnerMention(text, match))
    .map(({ keyword }) => ({ ...keyword, sourceText: text }));
}

/** Returns each skill once: those of the most frequent function first, then by number of `mentions`. */
export function rankSkills(mentions: StatedSkill[]): StatedSkill[] {
  const skills = uniqBy(mentions, 'id');
  const mentionCounts = countBy(mentions, 'id');
  const skillCounts = countBy(skills.flatMap(({ functions }) => functions));
  const mainFunction = maxBy(JOB_FUNCTIONS, (name) => skillCounts[name]);
  const isMainSkill = ({ functions }: Keyword): boolean => functions.some((name) => name === mainFunction);
  return orderBy(skills, [isMainSkill, ({ id }) => mentionCounts[id]], ['desc', 'desc']);
}

/** Returns true when the skill's label in `language` claims no more than its `sourceText`. */
export function hasFaithfulLabel({ label, sourceText }: StatedSkill, language: Language): boolean {
  const isVerbatim = foldText(sourceText).includes(foldText(label[language]));
  return isVerbatim || findInventedFacts(label[language], [sourceText]).length === 0;
}
