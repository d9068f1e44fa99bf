import { hash } from 'node:crypto';
import type { Signal } from '@kerteriz/shared/signals';
import chunk from 'lodash/chunk.js';
import { acquireTransactionLock } from '../../db/connection.ts';
import { signals } from '../../db/schema/signals.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { SourceItem } from './sourceItem.ts';
import { classifyFiling, classifyHeadline } from './subjectKeys.ts';
import { foldWords } from './wordPatterns.ts';

const INSERT_BATCH_SIZE = 1000;

function buildRow({
  date,
  title,
  sourceUrl,
  company,
  tickerCode,
}: SourceItem): Omit<typeof signals.$inferInsert, 'origin' | 'createdAt'> {
  const hasCompany = company !== '' || tickerCode !== '';
  const classification = hasCompany ? classifyFiling(title, company, tickerCode) : classifyHeadline(title);
  const identity = `${hasCompany ? classification.subjectKeys[0] : ''}\n${foldWords(title)}`;
  return {
    ...classification,
    title,
    date,
    sourceUrl,
    contentHash: hash('sha1', `${identity}\n${date}`),
    linkHash: hash('sha1', `${identity}\n${sourceUrl}`),
  };
}

/** Classifies and stores `items` in one transaction, and returns the number that were not duplicates. */
export function storeSignals(
  { db, getNow }: Dependencies,
  items: SourceItem[],
  origin: Signal['origin'],
): Promise<number> {
  const createdAt = getNow().toISOString();
  return db.transaction(async (transaction) => {
    // Two feeds with the same items in another order would deadlock on the unique indexes.
    await acquireTransactionLock(transaction, 'signals');
    let storedCount = 0;
    for (const batch of chunk(items, INSERT_BATCH_SIZE)) {
      const rows = batch.map((item) => ({ ...buildRow(item), origin, createdAt }));
      storedCount += (await transaction.insert(signals).values(rows).onConflictDoNothing()).rowCount ?? 0;
    }
    return storedCount;
  });
}
