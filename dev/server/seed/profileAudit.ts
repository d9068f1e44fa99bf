import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';
import { createProfileAudit } from '@kerteriz/backend/src/services/profile-audit/profileAudits.ts';
import { PROFILE_TEXTS } from '@kerteriz/backend/test/factories/profileText.ts';
import { hasFeature } from '@kerteriz/shared/plans';

export async function seedProfileAudit(context: UserContext): Promise<void> {
  const { plan, language } = context.user;
  if (!hasFeature(plan, 'profileAudit')) return;
  for (const texts of [PROFILE_TEXTS.weak, PROFILE_TEXTS.medium]) {
    await createProfileAudit({ ...context, languageModel: null }, texts[language]);
  }
}
