import { hash } from 'node:crypto';
import { calendarDateSchema, webUrlSchema } from '@kerteriz/shared/api';
import type { Signal } from '@kerteriz/shared/signals';
import chunk from 'lodash/chunk.js';
import { z } from 'zod';
import { signals } from '../../db/schema/signals.ts';
import type { Dependencies } from '../../dependencies.ts';
import { foldWords } from './companyNames.ts';
import { classifyFiling, classifyHeadline } from './subjectKeys.ts';

const INSERT_BATCH_SIZE = 1000;

const lineSchema = z
  .string()
  .max(1000)
  .overwrite((text) =>
    text
      .toWellFormed()
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim(),
  );

export const sourceItemSchema = z.object({
  date: calendarDateSchema,
  title: lineSchema.min(1),
  sourceUrl: lineSchema.pipe(webUrlSchema),
  /** Empty when the company has to be found in the title. */
  company: lineSchema.default(''),
  tickerCode: lineSchema.default(''),
});
export type SourceItem = z.infer<typeof sourceItemSchema>;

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
    let storedCount = 0;
    for (const batch of chunk(items, INSERT_BATCH_SIZE)) {
      const rows = batch.map((item) => ({ ...buildRow(item), origin, createdAt }));
      storedCount += (await transaction.insert(signals).values(rows).onConflictDoNothing()).rowCount ?? 0;
    }
    return storedCount;
  });
}
