import type { CvLine } from '@kerteriz/shared/cv';
import type { Language } from '@kerteriz/shared/locale';
import type { ProfileTexts } from '@kerteriz/shared/profile-audit';
import { detectLanguage } from '@kerteriz/shared/text';
import union from 'lodash/union.js';
import { rankSkills, readCareerFacts, type CareerFacts } from '../coach/careerFacts.ts';
import { findCliches, measureText } from './textFeatures.ts';

/** Returns the facts that the rewrites may use, in the language of the pasted profile. */
export function readProfileFacts(texts: ProfileTexts, cvLines: CvLine[], userLanguage: Language): CareerFacts {
  const cvFacts = readCareerFacts(cvLines);
  const language = detectLanguage(
    `${texts.headline}\n${texts.about}`,
    cvLines.length > 0 ? cvFacts.language : userLanguage,
  );
  // "Looking for data science roles" names a wish, not a skill.
  const statedTexts = measureText(`${texts.headline}\n${texts.about}`.replaceAll('|', '\n'), language).sentences.filter(
    (text) => findCliches(text).length === 0,
  );
  return {
    ...cvFacts,
    language,
    // Sentences cannot be translated by rule, so those of a CV in the other language stay out.
    achievements: language === cvFacts.language ? cvFacts.achievements : [],
    skills: union(cvFacts.skills, rankSkills(statedTexts)),
  };
}
