import type { PersonaMap } from '@kerteriz/shared/home';
import { rankGaps } from '@kerteriz/shared/skills';
import type { UserContext } from '../../dependencies.ts';
import { requireFound } from '../../errors.ts';
import { getPersonas } from '../onboarding/persona.ts';
import { findOnboardingAnswers } from '../onboarding/profiles.ts';
import { GRADE_KEYWORDS } from '../skills/content.ts';
import { listSkills } from '../skills/skills.ts';

/** The map shows the top gap, then the gap that the target grade needs most, or else the second gap. */
export async function getPersonaMap(context: UserContext): Promise<PersonaMap> {
  const { language } = context.user;
  const personas = getPersonas(requireFound(await findOnboardingAnswers(context), 'The onboarding profile'), language);
  const [topGap, ...otherGaps] = rankGaps(await listSkills(context));
  const [gradeGap] = GRADE_KEYWORDS[personas.target.grade].flatMap(({ id }) =>
    otherGaps.filter(({ keywordId }) => keywordId === id),
  );
  return { ...personas, gaps: [topGap, gradeGap ?? otherGaps[0]].flatMap((gap) => gap?.name ?? []) };
}
