import { LINKEDIN_LIMITS } from '@kerteriz/shared/profile-audit';
import { foldText } from '@kerteriz/shared/text';
import compact from 'lodash/compact.js';
import { PROFILE_WORDING } from '../../../locales/profileWording.ts';
import type { CareerFacts } from '../../coach/careerFacts.ts';
import { hasFaithfulLabel } from '../../coach/statedSkills.ts';
import { isQuantified } from '../../cv-studio/scoring/quantification.ts';
import { getHeadlinePosition, type ProfileFeatures } from '../profileFacts.ts';
import { findCliches, hasRoleNoun } from '../textFeatures.ts';
import { joinWithinLimit } from './joinWithinLimit.ts';

const SKILL_COUNT = 3;
/** LinkedIn's default headlines. */
const POSITION_PATTERNS = [
  /^(?<organization>.+) [şs]irketinde (?<title>.+)$/,
  /^(?<title>.+?) (?:at |@ ?)(?<organization>.+)$/,
];

/** Returns the parts of `headline` that have no cliché. */
function splitHeadline(headline: string): string[] {
  const hasCliche = (text: string): boolean => findCliches(text).length > 0;
  return headline
    .split(/[|•·\n]| [-–—] /)
    .flatMap((segment) => (hasCliche(segment) ? segment.split(/[,;]/) : segment))
    .filter((segment) => !hasCliche(segment))
    .map((segment) => segment.trim());
}

export function parseHeadline(headline: string): { title?: string; organization?: string } {
  const title = splitHeadline(headline).find(hasRoleNoun);
  return POSITION_PATTERNS.map((pattern) => title?.match(pattern)?.groups).find(Boolean) ?? { title };
}

export function draftHeadline({ headline }: ProfileFeatures, facts: CareerFacts): string {
  const { language } = facts;
  const { titleBlank, skillsBlank } = PROFILE_WORDING[language];
  const pastedPosition = parseHeadline(headline.text);
  const cvPosition = getHeadlinePosition(facts);
  const title =
    compact([pastedPosition.title, pastedPosition.organization]).join(' @ ') || (cvPosition?.title ?? titleBlank);
  const isNew = (text: string): boolean => !foldText(title).includes(foldText(text));

  const skills = facts.skills
    .values()
    .filter((skill) => isNew(skill.label[language]) && hasFaithfulLabel(skill, language))
    .take(SKILL_COUNT)
    .map(({ label }) => label[language])
    .toArray();
  // A former employer in a headline reads as the current one.
  const isFormerJob = cvPosition === facts.position && !cvPosition?.isCurrent;
  const organization = pastedPosition.organization || isFormerJob ? undefined : cvPosition?.organization;
  const proofs = [...splitHeadline(headline.text).filter(isQuantified), organization ?? ''].filter(isNew);
  return joinWithinLimit([title, skills.join(', ') || skillsBlank, ...proofs], ' | ', LINKEDIN_LIMITS.headline);
}
