import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';
import { seedAcademy } from './academy.ts';
import { seedBilling } from './billing.ts';
import { seedCases } from './cases.ts';
import { seedCvStudio } from './cvStudio.ts';
import { seedInterview } from './interview.ts';
import { seedJobs } from './jobs.ts';
import { seedLogbook } from './logbook.ts';
import { seedNegotiation } from './negotiation.ts';
import { seedOnboarding } from './onboarding.ts';
import { seedPay } from './pay.ts';
import { seedProfileAudit } from './profileAudit.ts';
import { seedSignals } from './signals.ts';
import { seedSkills } from './skills.ts';
import { seedTailoring } from './tailoring.ts';
import { seedTracker } from './tracker.ts';

/** A seeder may read what the earlier ones stored. */
const SEEDERS = [
  seedOnboarding,
  seedCvStudio,
  seedJobs,
  seedTailoring,
  seedTracker,
  seedLogbook,
  seedSkills,
  seedAcademy,
  seedPay,
  seedNegotiation,
  seedInterview,
  seedCases,
  seedProfileAudit,
  seedSignals,
  seedBilling,
];

/** Gives the user months of fictional data in every feature, in the user's language. */
export async function seedHistory(context: UserContext): Promise<void> {
  for (const seedFeature of SEEDERS) await seedFeature(context);
}
