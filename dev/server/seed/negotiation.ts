import { applications } from '@kerteriz/backend/src/db/schema/tracker.ts';
import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';
import { createOffer } from '@kerteriz/backend/src/services/negotiation/offers.ts';
import { listRecords } from '@kerteriz/backend/src/services/sync/records.ts';
import { getRelativeDate } from './relativeTime.ts';

const CURRENT_SALARY = { amountType: 'net', monthlyAmount: 99_000 } as const;

export async function seedNegotiation(context: UserContext): Promise<void> {
  const application = (await listRecords(context, applications)).find(({ stage }) => stage === 'offer');
  await createOffer(context, {
    company: 'Poyraz Ambalaj',
    role: { tr: 'Kıdemli Finans Uzmanı', en: 'Senior Finance Specialist' }[context.user.language],
    amountType: 'net',
    monthlyAmount: 105_000,
    monthlyMealCard: 9000,
    raisesPerYear: 2,
    deadline: getRelativeDate(context, 9),
    currentSalary: CURRENT_SALARY,
  });
  await createOffer(context, {
    company: application?.company ?? 'Karya Tekstil',
    role: application?.role ?? '',
    applicationId: application?.id ?? null,
    amountType: 'gross',
    monthlyAmount: 150_000,
    monthlyMealCard: 9000,
    hasHealthInsurance: true,
    deadline: getRelativeDate(context, 6),
    currentSalary: CURRENT_SALARY,
  });
}
