import type { JobFunction } from '@kerteriz/shared/career';
import { cvVersionSummarySchema } from '@kerteriz/shared/cv-studio';
import { and, desc, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import pick from 'lodash/pick.js';
import { combineUserQueries, defineUserQuery, selectJson, type Owner } from '../../db/batchedQuery.ts';
import { cvVersions } from '../../db/schema/cvStudio.ts';
import { selectProfile } from '../onboarding/profileQuery.ts';
import { buildOwnerFilter, getRecordQueries } from '../sync/records.ts';
import { buildFixQuery } from './storedFixes.ts';

export const SUMMARY_FIELDS = cvVersionSummarySchema.keyof().options;
export const NEWEST_FIRST = [desc(cvVersions.createdAt), desc(cvVersions.sequence)];

/** Returns the subquery for the id of the active CV, which is the newest version that is not a variant. */
export function selectActiveCvId(owner: Owner): SQL {
  const isCandidate = and(buildOwnerFilter(owner, cvVersions), isNull(cvVersions.jobId));
  return sql`${selectJson({ id: cvVersions.id })
    .from(cvVersions)
    .where(isCandidate)
    .orderBy(...NEWEST_FIRST)
    .limit(1)}`;
}

const selectActiveRow = defineUserQuery('get_active_cv', {}, (owner) =>
  selectJson(cvVersions)
    .from(cvVersions)
    .where(eq(cvVersions.id, selectActiveCvId(owner))),
);

export const selectActiveContent = defineUserQuery('get_active_cv_content', {}, (owner) =>
  selectJson(pick(cvVersions, 'lines', 'language'))
    .from(cvVersions)
    .where(eq(cvVersions.id, selectActiveCvId(owner))),
);

const selectSummaries = defineUserQuery('list_cv_version_summaries', {}, (parameters) =>
  selectJson({
    ...pick(getTableColumns(cvVersions), SUMMARY_FIELDS),
    adviceLanguage: cvVersions.adviceLanguage,
    report: sql<{ jobFunction: JobFunction }>`json_build_object('jobFunction', ${cvVersions.report} -> 'jobFunction')`,
  })
    .from(cvVersions)
    .where(buildOwnerFilter(parameters, cvVersions))
    .orderBy(...NEWEST_FIRST),
);

export const selectActiveCvRows = combineUserQueries(
  'load_active_cv',
  {},
  {
    versions: selectActiveRow,
    fixes: defineUserQuery('list_active_fixes', {}, (owner) => buildFixQuery(owner, selectActiveCvId(owner))),
    profiles: selectProfile,
  },
);

export const selectVersionRows = combineUserQueries(
  'load_cv_version',
  { id: 'uuid' },
  {
    versions: getRecordQueries(cvVersions).selectRow,
    fixes: defineUserQuery('list_version_fixes', { id: 'uuid' }, (parameters) =>
      buildFixQuery(parameters, parameters.id),
    ),
    profiles: selectProfile,
  },
);

export const selectSummaryRows = combineUserQueries(
  'load_cv_summaries',
  {},
  { versions: selectSummaries, profiles: selectProfile },
);
