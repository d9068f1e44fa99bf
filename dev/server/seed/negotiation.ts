import { applications } from '@kerteriz/backend/src/db/schema/tracker.ts';
import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';
import { createOffer } from '@kerteriz/backend/src/services/negotiation/offers.ts';
import { listRecords } from '@kerteriz/backend/src/services/sync/records.ts';
import { DAY_MS, getIstanbulDate } from '@kerteriz/shared/locale';

const CURRENT_SALARY = { amountType: 'net', monthlyAmount: 99_000 } as const;

export async function seedNegotiation(context: UserContext): Promise<void> {
  const getDateAfter = (dayCount: number): string =>
    getIstanbulDate(new Date(context.getNow().getTime() + dayCount * DAY_MS));
  const application = (await listRecords(context, applications)).find(({ stage }) => stage === 'offer');
  await createOffer(context, {
    company: 'Poyraz Ambalaj',
    role: { tr: 'Kıdemli Finans Uzmanı', en: 'Senior Finance Specialist' }[context.user.language],
    amountType: 'net',
    monthlyAmount: 105_000,
    monthlyMealCard: 9000,
    raisesPerYear: 2,
    deadline: getDateAfter(9),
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
    deadline: getDateAfter(6),
    currentSalary: CURRENT_SALARY,
  });
}
