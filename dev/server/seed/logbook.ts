import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';
import { addLogEntry } from '@kerteriz/backend/src/services/logbook/logEntries.ts';
import { getIstanbulMonth, type Localized } from '@kerteriz/shared/locale';
import type { LogEntryType } from '@kerteriz/shared/logbook';
import { subMonths } from 'date-fns/subMonths';

const ANNUAL_RAISE = { tr: 'Yıllık zam', en: 'Annual raise' };

const ENTRIES: { type: LogEntryType; title: Localized; amount?: number; monthsAgo: number }[] = [
  { type: 'persona', title: { tr: 'Uzman → Kıdemli Uzman', en: 'Specialist → Senior Specialist' }, monthsAgo: 46 },
  { type: 'salary', title: ANNUAL_RAISE, amount: 42_000, monthsAgo: 36 },
  { type: 'salary', title: ANNUAL_RAISE, amount: 63_000, monthsAgo: 24 },
  { type: 'cert', title: { tr: 'SPL Düzey 3', en: 'SPL Level 3' }, monthsAgo: 16 },
  { type: 'salary', title: ANNUAL_RAISE, amount: 81_500, monthsAgo: 12 },
  { type: 'course', title: { tr: 'Finansal modelleme', en: 'Financial modelling' }, monthsAgo: 2 },
  { type: 'salary', title: ANNUAL_RAISE, amount: 99_000, monthsAgo: 0 },
];

export async function seedLogbook(context: UserContext): Promise<void> {
  for (const { title, monthsAgo, ...fields } of ENTRIES) {
    const date = `${getIstanbulMonth(subMonths(context.getNow(), monthsAgo))}-01`;
    await addLogEntry(context, { ...fields, title: title[context.user.language], date });
  }
}
