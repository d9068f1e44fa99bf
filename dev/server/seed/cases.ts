import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';
import { createCaseAttempt } from '@kerteriz/backend/src/services/cases/attempts.ts';
import { CASE_ANSWERS, SAMPLE_CASE_ID } from '@kerteriz/backend/test/factories/cases.ts';
import { hasFeature } from '@kerteriz/shared/plans';
import { backdateContext } from './relativeTime.ts';

const HOTEL_ANSWER = {
  tr: 'İndirimsiz 5.280 gece × 2.500 TL = 13,2 milyon TL kalıyor. %25 indirim ve %80 dolulukla 7.680 gece × 1.500 TL = 11,52 milyon TL. Kâr 1,68 milyon TL düştüğü için indirim yapılmamalı.',
  en: 'Without the discount, 5,280 nights × 2,500 TL = 13.2 million TL. With 25% off and 80% occupancy, 7,680 nights × 1,500 TL = 11.52 million TL. Profit falls by 1.68 million TL, so the hotel should not offer it.',
};

const ATTEMPTS = [
  { ageInDays: 16, caseId: SAMPLE_CASE_ID, answer: CASE_ANSWERS.wrong },
  { ageInDays: 14, caseId: SAMPLE_CASE_ID, answer: CASE_ANSWERS.strong },
  { ageInDays: 4, caseId: 'hotel-discount', answer: HOTEL_ANSWER },
];

export async function seedCases(context: UserContext): Promise<void> {
  if (!hasFeature(context.user.plan, 'casePractice')) return;
  for (const { ageInDays, caseId, answer } of ATTEMPTS) {
    const pastContext = { ...backdateContext(context, ageInDays), languageModel: null };
    await createCaseAttempt(pastContext, { caseId, answer: answer[context.user.language] });
  }
}
