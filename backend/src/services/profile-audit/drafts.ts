import { LINKEDIN_LIMITS, type ProfileSection, type ProfileTexts } from '@kerteriz/shared/profile-audit';
import { capitalizeFirstLetter, foldText } from '@kerteriz/shared/text';
import orderBy from 'lodash/orderBy.js';
import { PROFILE_WORDING } from '../../locales/profileWording.ts';
import { rankSkills, type Achievement, type CareerFacts } from '../coach/careerFacts.ts';
import { describeCareer, describeSkills } from '../coach/careerParagraphs.ts';
import { formatInlineLabel } from '../cv-studio/fixes/summary.ts';
import { isQuantified } from '../cv-studio/scoring/quantification.ts';
import { findQuantities } from '../fact-guard/quantities.ts';
import { findCliches, hasContactInvitation, hasRoleNoun, measureText } from './textFeatures.ts';

export interface DraftInput {
  texts: ProfileTexts;
  facts: CareerFacts;
  isFaithful: (text: string) => boolean;
}

const HEADLINE_SKILL_COUNT = 3;
const ABOUT_SKILL_COUNT = 6;
const ABOUT_ACHIEVEMENT_COUNT = 3;
const MAX_LEAD_IN_LENGTH = 140;
const MAX_KEPT_TEXT_LENGTH = 1200;

/** Joins as many whole `parts` as fit in `maxLength`. */
function joinWithinLimit(parts: (string | undefined)[], separator: string, maxLength: number): string {
  return parts.reduce<string>((text, part) => {
    const longerText = [text, part].filter(Boolean).join(separator);
    return longerText.length <= maxLength ? longerText : text;
  }, '');
}

function rankAchievements({ achievements }: CareerFacts): Achievement[] {
  return orderBy(achievements, ['isQuantified', 'isSentence'], ['desc', 'desc']);
}

function draftHeadline({ texts, facts, isFaithful }: DraftInput): string {
  const { titleBlank, skillsBlank } = PROFILE_WORDING[facts.language];
  const segments = texts.headline
    .split(/[|•·\n]| [-–—] /)
    .map((segment) => segment.trim())
    .filter((segment) => findCliches(segment).length === 0);
  const entry = facts.position ?? facts.education;
  const title = segments.find(hasRoleNoun) ?? entry?.title ?? titleBlank;
  const isNew = (text: string): boolean => !foldText(title).includes(foldText(text));

  const labels = facts.skills.map(({ label }) => label[facts.language]).filter(isNew);
  const skills = labels.values().filter(isFaithful).take(HEADLINE_SKILL_COUNT).toArray().join(', ');
  // A former employer in a headline reads as the current one.
  const organization = facts.position?.isCurrent === false ? undefined : entry?.organization;
  const proofs = [...segments.filter(isQuantified), organization ?? ''].filter(isNew);
  return joinWithinLimit([title, skills || skillsBlank, ...proofs], ' | ', LINKEDIN_LIMITS.headline);
}

/** Returns the user's own paragraphs without their clichés and repeats. */
function keepOwnText(about: string, ownSentences: string[]): string {
  const paragraphs = about.split('\n').map((paragraph) => paragraph.replace(/\s+/g, ' '));
  const sentencesByParagraph = Map.groupBy(ownSentences, (sentence) =>
    paragraphs.findIndex((text) => text.includes(sentence)),
  );
  const keptParagraphs = Array.from(sentencesByParagraph.values(), (sentences) =>
    joinWithinLimit(sentences, ' ', MAX_KEPT_TEXT_LENGTH),
  );
  return joinWithinLimit(keptParagraphs, '\n', MAX_KEPT_TEXT_LENGTH);
}

function isAlreadyStated({ text }: Achievement, ownText: string): boolean {
  const quantities = findQuantities(text);
  return (
    ownText.includes(text) || (quantities.length > 0 && quantities.every((quantity) => ownText.includes(quantity.text)))
  );
}

function draftAbout({ texts, facts, isFaithful }: DraftInput): string {
  const wording = PROFILE_WORDING[facts.language];
  const { ownSentences } = measureText(texts.about, facts.language);
  const ownText = keepOwnText(
    texts.about,
    ownSentences.filter((sentence) => !hasContactInvitation(sentence)),
  );

  const achievements = rankAchievements(facts)
    .slice(0, ABOUT_ACHIEVEMENT_COUNT)
    .filter((achievement) => !isAlreadyStated(achievement, ownText) && isFaithful(achievement.text));
  const hasResult = isQuantified(ownText) || achievements.some((achievement) => achievement.isQuantified);
  const statedSkills = rankSkills([ownText]);
  const skills = facts.skills
    .slice(0, ABOUT_SKILL_COUNT)
    .filter((skill) => !statedSkills.includes(skill) && isFaithful(skill.label[facts.language]));

  const career = describeCareer(facts, achievements).filter(isFaithful);
  const [opening = wording.positionBlank, ...otherJobs] = career;
  const opensWithOwnText =
    hasRoleNoun(ownSentences[0] ?? '') || (career.length > 0 && ownText.length <= MAX_LEAD_IN_LENGTH);
  const paragraphs = [
    ...(opensWithOwnText ? [ownText, ...career] : [opening, ...otherJobs, ownText]),
    hasResult ? undefined : wording.resultBlank,
    describeSkills(skills, facts.language).join(' '),
    ownSentences.find(hasContactInvitation) ?? wording.invitation,
  ];
  return joinWithinLimit(paragraphs, '\n\n', LINKEDIN_LIMITS.about);
}

function draftPost({ texts, facts, isFaithful }: DraftInput): string {
  const { language } = facts;
  const wording = PROFILE_WORDING[language];
  const pastedResults = measureText(`${texts.activity}\n${texts.about}`, language).ownSentences.filter(isQuantified);
  const candidates = [
    ...rankAchievements(facts)
      .slice(0, ABOUT_ACHIEVEMENT_COUNT)
      .map(({ text }) => text),
    ...pastedResults,
  ];
  const result = orderBy(candidates, [isQuantified, (text) => rankSkills([text]).length], ['desc', 'desc']).find(
    isFaithful,
  );

  const topic = result ? rankSkills([result])[0] : facts.skills[0];
  const opening = capitalizeFirstLetter(wording.postOpening(topic && formatInlineLabel(topic, language)), language);
  const paragraphs = [
    isFaithful(opening) ? opening : undefined,
    result ?? wording.resultBlank,
    wording.lessonBlank,
    wording.postQuestion,
  ];
  return joinWithinLimit(paragraphs, '\n\n', LINKEDIN_LIMITS.activity);
}

export const DRAFT_WRITERS: Record<ProfileSection, (input: DraftInput) => string> = {
  headline: draftHeadline,
  about: draftAbout,
  activity: draftPost,
};
