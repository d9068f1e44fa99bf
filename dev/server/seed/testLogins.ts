import { users } from '@kerteriz/backend/src/db/schema/auth.ts';
import type { Dependencies, UserContext } from '@kerteriz/backend/src/dependencies.ts';
import { OperatorError } from '@kerteriz/backend/src/errors.ts';
import type { User } from '@kerteriz/shared/auth';
import { seedCvStudio } from './cvStudio.ts';
import { seedOnboarding } from './onboarding.ts';
import { seedHistory } from './seedHistory.ts';

interface TestLogin extends Pick<User, 'email' | 'plan' | 'language'> {
  description: string;
  seeders: ((context: UserContext) => Promise<void>)[];
}

const PROFILE_AND_CV = [seedOnboarding, seedCvStudio];

export const TEST_LOGINS: TestLogin[] = [
  {
    email: 'pro@kerteriz.test',
    plan: 'pro',
    language: 'tr',
    description: 'Pro, months of data',
    seeders: [seedHistory],
  },
  {
    email: 'premium@kerteriz.test',
    plan: 'premium',
    language: 'en',
    description: 'Premium, in English',
    seeders: [seedHistory],
  },
  {
    email: 'standard@kerteriz.test',
    plan: 'standard',
    language: 'tr',
    description: 'Standard, with a CV',
    seeders: PROFILE_AND_CV,
  },
  {
    email: 'free@kerteriz.test',
    plan: 'free',
    language: 'tr',
    description: 'Free, with a CV',
    seeders: PROFILE_AND_CV,
  },
  { email: 'new@kerteriz.test', plan: 'free', language: 'tr', description: 'Free, before onboarding', seeders: [] },
];

/** Returns the database's name, or throws unless `dev` or `test` is one of its words. */
export function requireDevDatabaseName(databaseUrl: string): string {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  if (/(^|[_-])(dev|test)($|[_-])/.test(name)) return name;
  throw new OperatorError(`Refusing to seed "${name}": give DATABASE_URL a database whose name ends in _dev or _test.`);
}

/** Creates the test logins that do not exist yet. Existing ones keep their data. */
export async function seedTestLogins(dependencies: Dependencies): Promise<void> {
  requireDevDatabaseName(dependencies.config.DATABASE_URL);
  for (const { email, plan, language, seeders } of TEST_LOGINS) {
    await dependencies.db.transaction(async (db) => {
      const [user] = await db.insert(users).values({ email, plan, language }).onConflictDoNothing().returning();
      if (!user) return;
      for (const seedFeature of seeders) await seedFeature({ ...dependencies, db, user });
    });
  }
}
