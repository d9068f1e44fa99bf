import type { CvLine } from '@kerteriz/shared/cv';
import type { PostingKeyword } from '@kerteriz/shared/jobs';
import orderBy from 'lodash/orderBy.js';
import { CAREER_WORDING } from '../../locales/career.ts';
import { readCareerFacts, type Achievement } from '../coach/careerFacts.ts';
import { describeCareer, describeSkills } from '../coach/careerParagraphs.ts';
import { createFactGuard } from '../fact-guard/index.ts';
import { getImpliedKeywordIds, type Keyword } from '../keywords/index.ts';
import { calculateStrength, createPostingMatcher } from './relevance.ts';

const MAX_ACHIEVEMENT_COUNT = 3;
const MAX_SKILL_COUNT = 5;

function selectAchievements(achievements: Achievement[], keywords: PostingKeyword[]): Achievement[] {
  const findMatches = createPostingMatcher(keywords);
  const getRank = ({ text }: Achievement): number => calculateStrength(text, findMatches);
  const best = orderBy(achievements, [getRank, 'isSentence'], ['desc', 'desc']).slice(0, MAX_ACHIEVEMENT_COUNT);
  return achievements.filter((achievement) => best.includes(achievement));
}

/** Returns the CV's skills that the posting asks for, in the posting's order of importance. */
function selectSkills(skills: Keyword[], keywords: PostingKeyword[]): Keyword[] {
  const matchedSkills = keywords.flatMap(
    ({ id }) => skills.find((skill) => getImpliedKeywordIds(skill.id).includes(id ?? '')) ?? [],
  );
  return [...new Set(matchedSkills)];
}

/** Returns the paragraphs of a cover letter that speak about the user. Each has passed the fact guard. */
export function composeLetterBody(lines: CvLine[], keywords: PostingKeyword[]): string[] {
  const facts = readCareerFacts(lines);
  const { language } = facts;
  const findInventions = createFactGuard([...lines.map(({ text }) => text), CAREER_WORDING[language].connectives]);
  const isFaithful = (text: string): boolean => findInventions(text).length === 0;

  const skills = selectSkills(facts.skills, keywords).filter(({ label }) => isFaithful(label[language]));
  const introduction = describeSkills(skills.slice(0, MAX_SKILL_COUNT), language).filter(isFaithful).join(' ');
  const achievements = selectAchievements(facts.achievements, keywords).filter(({ text }) => isFaithful(text));
  return [introduction, ...describeCareer(facts, achievements).filter(isFaithful)].filter(Boolean);
}
