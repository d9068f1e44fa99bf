import { companyFollows } from '@kerteriz/backend/src/db/schema/signals.ts';
import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';
import { storeSignals } from '@kerteriz/backend/src/services/signals/storeSignals.ts';
import { getRelativeDate } from './relativeTime.ts';

const COMPANIES = ['Kuzey Sigorta', 'Lodos Makine', 'Boğaziçi Enerji'];

/** Titles stay in Turkish in both languages, as a source's own title does. */
const SIGNALS: [ageInDays: number, company: string, title: string][] = [
  [1, 'Lodos Makine', 'Bursa tesisinde üretime ara verildi'],
  [2, 'Boğaziçi Enerji', 'Yeni rüzgâr santrali için yatırım kararı'],
  [6, '', 'Sigorta sektöründe istihdam arttı'],
  [12, 'Kuzey Sigorta', 'Mali işlerden sorumlu genel müdür yardımcısı ataması'],
  [3, 'Kuzey Sigorta', 'Tahvil kupon ödemesi'],
  [9, 'Boğaziçi Enerji', 'Esas sözleşme değişikliğinin tescili'],
];

export async function seedSignals(context: UserContext): Promise<void> {
  await context.db.insert(companyFollows).values(COMPANIES.map((company) => ({ userId: context.user.id, company })));
  const items = SIGNALS.map(([ageInDays, company, title], index) => ({
    company,
    title,
    tickerCode: '',
    date: getRelativeDate(context, -ageInDays),
    sourceUrl: `https://bildirim.example/${index + 1}`,
  }));
  await storeSignals(context, items, 'import');
}
