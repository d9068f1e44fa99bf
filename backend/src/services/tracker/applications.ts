import type { Application } from '@kerteriz/shared/tracker';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { TypedQueryBuilder } from 'drizzle-orm/query-builders/query-builder';
import omit from 'lodash/omit.js';
import { defineUserQuery, type Owner } from '../../db/batchedQuery.ts';
import { applications } from '../../db/schema/tracker.ts';
import type { UserContext } from '../../dependencies.ts';
import { requireFound } from '../../errors.ts';
import { buildRecordQuery } from '../sync/records.ts';

function buildApplicationQuery(
  parameters: Owner & { language: SQL; id?: SQL },
): TypedQueryBuilder<unknown, Application[]> {
  const fields = {
    ...omit(getTableColumns(applications), 'directorNoteTranslations', 'isDeleted'),
    directorNote: sql<string>`coalesce(${applications.directorNoteTranslations} ->> ${parameters.language}, ${applications.directorNote})`,
  };
  return buildRecordQuery(applications, fields, parameters);
}

const selectApplications = defineUserQuery('list_localized_applications', { language: 'text' }, buildApplicationQuery);
const selectApplication = defineUserQuery(
  'get_localized_application',
  { language: 'text', id: 'uuid' },
  buildApplicationQuery,
);

/** Returns the user's applications, newest first. */
export function listApplications(context: UserContext): Promise<Application[]> {
  return selectApplications(context, { language: context.user.language });
}

/** Returns the user's application, or throws `not_found`. */
export async function getApplication(context: UserContext, id: string): Promise<Application> {
  const [application] = await selectApplication(context, { language: context.user.language, id });
  return requireFound(application, `application ${id}`);
}
