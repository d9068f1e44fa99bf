import { randomUUID } from 'node:crypto';
import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';
import { skillSyncHandler } from '@kerteriz/backend/src/services/skills/syncHandlers.ts';
import { applyEdit } from '@kerteriz/backend/src/services/sync/applyMutations.ts';
import { getIstanbulDate } from '@kerteriz/shared/locale';
import { subMonths } from 'date-fns/subMonths';

/** Adds one decaying skill. The other skills are proposed from the seeded CV and postings. */
export async function seedSkills(context: UserContext): Promise<void> {
  const fields = { name: 'VBA', level: 3, lastUsed: getIstanbulDate(subMonths(context.getNow(), 19)) };
  await applyEdit(context, skillSyncHandler, { recordId: randomUUID(), operation: 'upsert', fields });
}
