import { settingsEntity, settingsFieldsSchema, type SettingsFields } from '@kerteriz/shared/account';
import type { User } from '@kerteriz/shared/auth';
import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/auth.ts';
import type { UserContext } from '../../dependencies.ts';
import { ApiError, parseInput } from '../../errors.ts';
import { applyEdit } from '../sync/applyMutations.ts';
import { loadFieldClocks, saveFieldClocks } from '../sync/fieldClocks.ts';
import { mergeFields } from '../sync/mergeFields.ts';
import { collectRejections, type ClockedMutation, type SyncHandler } from '../sync/syncHandler.ts';
import { getUser } from './users.ts';

const editSchema = settingsFieldsSchema.strict().partial();

function parseEdit(user: User, { recordId, operation, fields }: ClockedMutation): Partial<SettingsFields> {
  if (recordId !== user.id) throw new ApiError('not_found', `settings ${recordId} does not exist`);
  if (operation === 'delete')
    throw new ApiError('validation_failed', 'settings cannot be deleted', { field: 'operation' });
  return parseInput(editSchema, fields);
}

export const settingsSyncHandler: SyncHandler = {
  entityName: settingsEntity.name,
  async applyMutations(context, mutations) {
    const { db, user } = context;
    const clocksByRecordId = await loadFieldClocks(context, settingsEntity.name, [user.id]);
    const changes: Partial<SettingsFields> = {};
    const rejections = await collectRejections(mutations, (mutation) => {
      const merge = mergeFields(clocksByRecordId.get(user.id) ?? {}, parseEdit(user, mutation), mutation.clock);
      Object.assign(changes, merge.newerFields);
      clocksByRecordId.set(user.id, merge.clocks);
    });

    if (Object.keys(changes).length > 0) await db.update(users).set(changes).where(eq(users.id, user.id));
    await saveFieldClocks(context, settingsEntity.name, clocksByRecordId);
    return rejections;
  },
};

export async function updateSettings(context: UserContext, fields: Partial<SettingsFields>): Promise<User> {
  await applyEdit(context, settingsSyncHandler, { recordId: context.user.id, operation: 'upsert', fields });
  return getUser(context.db, context.user.id);
}
