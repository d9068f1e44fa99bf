import type { UserContext } from '../../dependencies.ts';
import { getPersonas, type Persona } from '../onboarding/persona.ts';
import { findOnboardingAnswers } from '../onboarding/profiles.ts';

export async function findTargetPersona(context: UserContext): Promise<Persona | undefined> {
  const profile = await findOnboardingAnswers(context);
  return profile && getPersonas(profile, context.user.language).target;
}
