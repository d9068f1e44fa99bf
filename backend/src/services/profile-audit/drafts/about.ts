import { LINKEDIN_LIMITS } from '@kerteriz/shared/profile-audit';
import compact from 'lodash/compact.js';
import differenceBy from 'lodash/differenceBy.js';
import { CAREER_WORDING } from '../../../locales/career.ts';
import { PROFILE_WORDING } from '../../../locales/profileWording.ts';
import type { Achievement, CareerFacts } from '../../coach/careerFacts.ts';
import { describeCareer, formatSkillList } from '../../coach/careerParagraphs.ts';
import { hasFaithfulLabel } from '../../coach/statedSkills.ts';
import { findQuantities } from '../../fact-guard/quantities.ts';
import type { ProfileFeatures } from '../profileFacts.ts';
import { hasContactInvitation, hasRoleNoun, type Sentence } from '../textFeatures.ts';
import { parseHeadline } from './headline.ts';
import { joinWithinLimit } from './joinWithinLimit.ts';

const SKILL_COUNT = 6;
const ACHIEVEMENT_COUNT = 3;
const MAX_KEPT_TEXT_LENGTH = 1200;
const THIRD_PERSON_PATTERN = /^(?:s?he|his) /i;
/** `Eski Eser Uzmanı` is a current title. */
const FORMER_TITLE_PATTERN = /^(?:former|esk[iİ](?! eser)) /i;

/** Joins `sentences` into the paragraphs that they had in `about`. */
function restoreParagraphs(about: string, sentences: Sentence[]): string {
  const paragraphs = about.split('\n').map((paragraph) => paragraph.replace(/\s+/g, ' '));
  const textsByParagraph = Map.groupBy(
    sentences.map(({ text }) => text),
    (text) => paragraphs.findIndex((paragraph) => paragraph.includes(text)),
  );
  const keptParagraphs = Array.from(textsByParagraph.values(), (texts) =>
    joinWithinLimit(texts, ' ', MAX_KEPT_TEXT_LENGTH),
  );
  return joinWithinLimit(keptParagraphs, '\n', MAX_KEPT_TEXT_LENGTH);
}

function isAlreadyStated({ text }: Achievement, keptText: string): boolean {
  const quantities = findQuantities(text);
  const omittedQuantities = differenceBy(quantities, findQuantities(keptText), ({ value, unit }) => `${value} ${unit}`);
  return keptText.includes(text) || (quantities.length > 0 && omittedQuantities.length === 0);
}

function describeOmittedSkills({ skills, language }: CareerFacts, keptSentences: Sentence[]): string {
  const statedSkills = keptSentences.flatMap((sentence) => sentence.skills);
  const omittedSkills = differenceBy(skills.slice(0, SKILL_COUNT), statedSkills, 'id').filter((skill) =>
    hasFaithfulLabel(skill, language),
  );
  const { areas, tools } = Object.groupBy(omittedSkills, ({ category }) => (category === 'tool' ? 'tools' : 'areas'));
  const wording = PROFILE_WORDING[language];
  return compact([
    areas && wording.areas(formatSkillList(areas, language)),
    tools && wording.tools(formatSkillList(tools, language)),
  ]).join(' ');
}

/** Describes the job in `headline`, with a blank for each part that it omits. */
function describePastedPosition(headline: string, { language }: CareerFacts): string {
  const { titleBlank, companyBlank } = PROFILE_WORDING[language];
  const { title = titleBlank, organization = companyBlank } = parseHeadline(headline);
  return CAREER_WORDING[language].position({
    title: title.replace(FORMER_TITLE_PATTERN, ''),
    organization,
    isCurrent: !FORMER_TITLE_PATTERN.test(title),
  });
}

export function draftAbout({ headline, about }: ProfileFeatures, facts: CareerFacts): string {
  const wording = PROFILE_WORDING[facts.language];
  const invitation = about.substantiveSentences.find(({ text }) => hasContactInvitation(text));
  const keptSentences = about.substantiveSentences.filter(
    (sentence) => sentence !== invitation && !THIRD_PERSON_PATTERN.test(sentence.text),
  );
  const keptText = restoreParagraphs(about.text, keptSentences);
  const achievements = facts.achievements
    .slice(0, ACHIEVEMENT_COUNT)
    .filter((achievement) => !isAlreadyStated(achievement, keptText));
  const hasResult = [...keptSentences, ...achievements].some(({ resultRank }) => resultRank > 0);

  const career = describeCareer(facts, achievements);
  const opening = career.length > 0 ? career : [describePastedPosition(headline.text, facts)];
  const paragraphs = [
    ...(hasRoleNoun(keptSentences[0]?.text ?? '') ? [keptText, ...career] : [...opening, keptText]),
    hasResult ? undefined : wording.resultBlank,
    describeOmittedSkills(facts, keptSentences),
    invitation?.text ?? wording.invitation,
  ];
  return joinWithinLimit(paragraphs, '\n\n', LINKEDIN_LIMITS.about);
}
