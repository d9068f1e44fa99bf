import type { PersonaMap } from '@kerteriz/shared/home';
import type { UserContext } from '../../dependencies.ts';
import { requireFound } from '../../errors.ts';
import { findActiveCv } from '../cv-studio/versions.ts';
import { findKeywords, getCoreKeywords, getImpliedKeywordIds } from '../keywords/index.ts';
import { getPersonas } from '../onboarding/persona.ts';
import { findOnboardingProfile } from '../onboarding/profiles.ts';

const MAX_GAP_COUNT = 2;

export async function getPersonaMap(context: UserContext): Promise<PersonaMap> {
  const { language } = context.user;
  const personas = getPersonas(requireFound(await findOnboardingProfile(context), 'The onboarding profile'), language);
  const cvText = (await findActiveCv(context))?.lines.map((line) => line.text).join('\n');
  if (!cvText) return { ...personas, gaps: [] };

  const cvKeywordIds = new Set(findKeywords(cvText).flatMap(({ keyword }) => getImpliedKeywordIds(keyword.id)));
  const missingKeywords = getCoreKeywords(personas.target.function).filter(({ id }) => !cvKeywordIds.has(id));
  return { ...personas, gaps: missingKeywords.slice(0, MAX_GAP_COUNT).map(({ label }) => label[language]) };
}
