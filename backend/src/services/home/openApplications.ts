import { truncateText } from '@kerteriz/shared/text';
import type { Application } from '@kerteriz/shared/tracker';
import { and, ne } from 'drizzle-orm';
import pick from 'lodash/pick.js';
import { defineUserQuery, selectJson } from '../../db/batchedQuery.ts';
import { applications } from '../../db/schema/tracker.ts';
import type { UserContext } from '../../dependencies.ts';
import { DAILY_ACTION_MESSAGES } from '../../locales/home.ts';
import { removeLegalForm } from '../coach/names.ts';
import { buildOwnerFilter } from '../sync/records.ts';

const MAX_COMPANY_LENGTH = 70;
const APPLICATION_FIELDS = [
  'id',
  'company',
  'role',
  'stage',
  'stageChangedAt',
  'nextEventAt',
  'nextEventType',
  'followedUpAt',
] as const;

export type OpenApplication = Pick<Application, (typeof APPLICATION_FIELDS)[number]>;

const selectOpenApplications = defineUserQuery('list_open_applications', {}, (parameters) =>
  selectJson(pick(applications, APPLICATION_FIELDS))
    .from(applications)
    .where(and(buildOwnerFilter(parameters, applications), ne(applications.stage, 'closed')))
    .orderBy(applications.nextEventAt, applications.stageChangedAt),
);

/** `company` is the name to show, and is never empty. */
export async function listOpenApplications(context: UserContext): Promise<OpenApplication[]> {
  const rows = await selectOpenApplications(context);
  const { unnamedApplication } = DAILY_ACTION_MESSAGES[context.user.language];
  return rows.map((row) => ({
    ...row,
    company: truncateText(removeLegalForm(row.company) || row.role || unnamedApplication, MAX_COMPANY_LENGTH),
  }));
}
