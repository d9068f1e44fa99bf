import type { Application } from '@kerteriz/shared/tracker';
import { applications } from '../../db/schema/tracker.ts';
import type { UserContext } from '../../dependencies.ts';
import { getRecord, listRecords } from '../sync/records.ts';
import type { ApplicationRow } from './deriveColumns.ts';

function localizeNote({ user }: UserContext, row: ApplicationRow): Application {
  return { ...row, directorNote: row.directorNoteTranslations?.[user.language] ?? row.directorNote };
}

/** Returns the user's applications, newest first. */
export async function listApplications(context: UserContext): Promise<Application[]> {
  return (await listRecords(context, applications)).map((row) => localizeNote(context, row));
}

/** Returns the user's application, or throws `not_found`. */
export async function getApplication(context: UserContext, id: string): Promise<Application> {
  return localizeNote(context, await getRecord(context, applications, id));
}
