import type { UserContext } from '../../dependencies.ts';
import { getPersonas, type Persona } from '../onboarding/persona.ts';
import { findOnboardingProfile } from '../onboarding/profiles.ts';

export async function findTargetPersona(context: UserContext): Promise<Persona | undefined> {
  const profile = await findOnboardingProfile(context);
  return profile && getPersonas(profile, context.user.language).target;
}
