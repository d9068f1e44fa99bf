import type { CvLine } from '@kerteriz/shared/cv';
import type { PostingKeyword } from '@kerteriz/shared/jobs';
import orderBy from 'lodash/orderBy.js';
import sortBy from 'lodash/sortBy.js';
import { LETTER_WORDING } from '../../locales/coverLetter.ts';
import { readCareerFacts, type Achievement, type CareerFacts } from '../coach/careerFacts.ts';
import { describeCareer, formatSkillList } from '../coach/careerParagraphs.ts';
import { hasFaithfulLabel, type StatedSkill } from '../coach/statedSkills.ts';
import { isGeneralSkill } from '../jobs/keywordMatch.ts';
import { calculateRankingScore, createPostingMatcher } from './relevance.ts';

const MAX_ACHIEVEMENT_COUNT = 3;
const MAX_SKILL_COUNT = 5;

function selectAchievements(achievements: Achievement[], keywords: PostingKeyword[]): Achievement[] {
  const findMatches = createPostingMatcher(keywords);
  const getScore = ({ text }: Achievement): number => calculateRankingScore(text, findMatches);
  const ranking = orderBy(achievements, [getScore, 'isSentence', 'resultRank'], ['desc', 'desc', 'desc']);
  const topAchievements = ranking.slice(0, MAX_ACHIEVEMENT_COUNT);
  return achievements.filter((achievement) => topAchievements.includes(achievement));
}

/** Returns the posting's skills that the CV names, in the posting's order with Office last. */
function selectSkills({ skills, language }: CareerFacts, keywords: PostingKeyword[]): StatedSkill[] {
  return sortBy(keywords, isGeneralSkill)
    .flatMap(({ id }) => skills.find((skill) => skill.id === id) ?? [])
    .filter((skill) => hasFaithfulLabel(skill, language))
    .slice(0, MAX_SKILL_COUNT);
}

/** Returns the paragraphs of a cover letter that speak about the user: the results by job, then the skills. */
export function composeLetterBody(lines: CvLine[], keywords: PostingKeyword[]): string[] {
  const facts = readCareerFacts(lines);
  const paragraphs = describeCareer(facts, selectAchievements(facts.achievements, keywords));
  const skills = selectSkills(facts, keywords);
  if (skills.length === 0) return paragraphs;
  return [...paragraphs, LETTER_WORDING[facts.language].skills(formatSkillList(skills, facts.language))];
}
