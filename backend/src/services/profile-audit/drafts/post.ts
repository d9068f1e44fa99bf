import { LINKEDIN_LIMITS } from '@kerteriz/shared/profile-audit';
import { capitalizeFirstLetter, foldText } from '@kerteriz/shared/text';
import orderBy from 'lodash/orderBy.js';
import { PROFILE_WORDING } from '../../../locales/profileWording.ts';
import type { CareerFacts } from '../../coach/careerFacts.ts';
import { findStatedSkills, hasFaithfulLabel, rankSkills } from '../../coach/statedSkills.ts';
import { formatInlineLabel } from '../../jobs/inlineTerms.ts';
import type { ProfileFeatures } from '../profileFacts.ts';
import { joinWithinLimit } from './joinWithinLimit.ts';

const CV_CANDIDATE_COUNT = 3;
/** The length of a career is a figure, but not a result. */
const TENURE_PATTERN = /yildir|senedir|yillik .*(?:deneyim|tecrube)|years of .*experience|for \S+ years/;

/** Drafts a post around the user's best result. */
export function draftPost({ about, activity }: ProfileFeatures, facts: CareerFacts): string {
  const { language } = facts;
  const wording = PROFILE_WORDING[language];
  const cvResults = facts.achievements
    .slice(0, CV_CANDIDATE_COUNT)
    .map((achievement) => ({ ...achievement, skills: findStatedSkills(achievement.text) }));
  const pastedResults = [...activity.substantiveSentences, ...about.substantiveSentences].filter(
    ({ text, resultRank }) => resultRank > 0 && !TENURE_PATTERN.test(foldText(text)),
  );
  const [result] = orderBy([...cvResults, ...pastedResults], ['resultRank', 'skills.length'], ['desc', 'desc']);

  const topic = (result ? rankSkills(result.skills) : facts.skills).find((skill) => hasFaithfulLabel(skill, language));
  const opening = capitalizeFirstLetter(wording.postOpening(topic && formatInlineLabel(topic, language)), language);
  const paragraphs = [opening, result?.text ?? wording.resultBlank, wording.lessonBlank, wording.postQuestion];
  return joinWithinLimit(paragraphs, '\n\n', LINKEDIN_LIMITS.activity);
}
