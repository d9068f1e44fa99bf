import type { CvLine } from '@kerteriz/shared/cv';
import type { Language } from '@kerteriz/shared/locale';
import type { ProfileSection } from '@kerteriz/shared/profile-audit';
import { detectLanguage } from '@kerteriz/shared/text';
import orderBy from 'lodash/orderBy.js';
import unionBy from 'lodash/unionBy.js';
import { readCareerFacts, type CareerFacts, type Position } from '../coach/careerFacts.ts';
import { rankSkills } from '../coach/statedSkills.ts';
import type { TextFeatures } from './textFeatures.ts';

export type ProfileFeatures = Record<ProfileSection, TextFeatures>;

/** Returns the facts that the rewrites may use, in the language of the pasted profile and with the best result first. */
export function readProfileFacts(
  { headline, about }: ProfileFeatures,
  cvLines: CvLine[],
  userLanguage: Language,
): CareerFacts {
  const cvFacts = readCareerFacts(cvLines);
  const language = detectLanguage(
    `${headline.text}\n${about.text}`,
    cvLines.length > 0 ? cvFacts.language : userLanguage,
  );
  // "Looking for data science roles" names a goal, not a skill.
  const pastedSkills = [...headline.sentences, ...about.sentences].flatMap(({ skills, cliches }) =>
    cliches.length === 0 ? skills : [],
  );
  // Sentences cannot be translated by rule, so those of a CV in the other language are omitted.
  const achievements = language === cvFacts.language ? cvFacts.achievements : [];
  return {
    ...cvFacts,
    language,
    achievements: orderBy(achievements, ['resultRank', 'isSentence'], ['desc', 'desc']),
    skills: unionBy(cvFacts.skills, rankSkills(pastedSkills), 'id'),
  };
}

/** Returns what a headline starts with: the latest job, or the degree when that job is a finished internship. */
export function getHeadlinePosition({ position, education }: CareerFacts): Position | undefined {
  return position?.isCurrent ? position : (education ?? position);
}
