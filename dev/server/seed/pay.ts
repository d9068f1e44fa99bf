import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';
import { createSalaryLookup } from '@kerteriz/backend/src/services/pay/salaryLookups.ts';
import { getUsage } from '@kerteriz/backend/src/services/usage/usage.ts';
import type { BandQuery } from '@kerteriz/shared/pay';
import { getMonthlyLimit } from '@kerteriz/shared/plans';

const QUERIES: BandQuery[] = [
  { function: 'consulting', grade: 'G4', city: 'İstanbul' },
  { function: 'finance', grade: 'G4', city: 'İzmir' },
  { function: 'finance', grade: 'G5', city: 'İstanbul' },
];

export async function seedPay(context: UserContext): Promise<void> {
  const { salaryLookups: usedCount } = await getUsage(context);
  if (usedCount + QUERIES.length > getMonthlyLimit(context.user.plan, 'salaryLookups')) return;
  for (const query of QUERIES) await createSalaryLookup(context, query);
}
