import { LINKEDIN_LIMITS, type ProfileSection } from '@kerteriz/shared/profile-audit';
import { foldText, splitWords } from '@kerteriz/shared/text';
import type { CareerFacts } from '../coach/careerFacts.ts';
import { isFirstPerson } from '../coach/firstPerson.ts';
import { isQuantified } from '../cv-studio/scoring/quantification.ts';
import { hasContactInvitation, hasRoleNoun, type TextFeatures } from './textFeatures.ts';

/** Returns the share of a check's points that the text earns; values outside 0 to 1 are clamped. */
type Measure = (features: TextFeatures, facts: CareerFacts) => number | boolean;

/** LinkedIn truncates the About section after about this many characters. */
const OPENING_LENGTH = 250;
const MAX_HEADLINE_SKILL_COUNT = 6;
const MAX_PARAGRAPH_LENGTH = 600;

function includesAny(text: string, names: (string | undefined)[]): boolean {
  return names.some((name) => name && foldText(text).includes(foldText(name)));
}

function namesRole(text: string, { position, education }: CareerFacts): boolean {
  return hasRoleNoun(text) || includesAny(text, [position?.title, education?.title]);
}

function countDistinctWords({ substantiveSentences }: TextFeatures): number {
  return new Set(substantiveSentences.flatMap(({ text }) => splitWords(foldText(text)))).size;
}

function hasFirstPersonSentence({ substantiveSentences }: TextFeatures, { language }: CareerFacts): boolean {
  return substantiveSentences.some(({ text }) => isFirstPerson(text, language));
}

export const MEASURES = {
  role: ({ text }, facts) => namesRole(text, facts),
  searchTerms: ({ skills }) => skills.length / 3,
  proof: ({ text }, { position, education }) =>
    isQuantified(text) ||
    /(?: at |@ ?)\p{Lu}| şirketinde /u.test(text) ||
    includesAny(
      text,
      [position, education].map((entry) => entry?.organization?.split(' ', 2).join(' ')),
    ),
  brevity: ({ text, skills }) => text.length <= LINKEDIN_LIMITS.headline && skills.length <= MAX_HEADLINE_SKILL_COUNT,
  cliches: ({ sentences }) => sentences.every(({ cliches }) => cliches.length === 0),
  opening: ({ text }, facts) => namesRole(text.slice(0, OPENING_LENGTH), facts),
  results: ({ resultCount }) => resultCount / 3,
  expertise: ({ skills }) => skills.length / 4,
  depth: (features) => countDistinctWords(features) / 40,
  voice: hasFirstPersonSentence,
  layout: ({ text }) =>
    text.length <= LINKEDIN_LIMITS.about && text.split('\n').every(({ length }) => length <= MAX_PARAGRAPH_LENGTH),
  invitation: ({ text }) => hasContactInvitation(text),
  ownWords: (features) => countDistinctWords(features) / 35,
  topic: ({ substantiveSentences }) =>
    new Set(substantiveSentences.flatMap(({ skills }) => skills.map(({ id }) => id))).size / 2,
  example: (features, facts) =>
    (Number(features.resultCount > 0) * 2 + Number(hasFirstPersonSentence(features, facts))) / 3,
  conversation: ({ substantiveSentences }) => substantiveSentences.some(({ text }) => text.includes('?')),
} satisfies Record<string, Measure>;

export type CheckName = keyof typeof MEASURES;

/** The maximum points of each check. Those of a section sum to 100. */
export const SECTION_CHECKS: Record<ProfileSection, [name: CheckName, maxPoints: number][]> = {
  headline: [
    ['role', 35],
    ['searchTerms', 30],
    ['proof', 15],
    ['cliches', 10],
    ['brevity', 10],
  ],
  about: [
    ['results', 30],
    ['opening', 15],
    ['expertise', 15],
    ['depth', 15],
    ['cliches', 10],
    ['voice', 5],
    ['layout', 5],
    ['invitation', 5],
  ],
  activity: [
    ['ownWords', 30],
    ['topic', 30],
    ['example', 30],
    ['conversation', 10],
  ],
};
