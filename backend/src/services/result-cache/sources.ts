import { skillEntity } from '@kerteriz/shared/skills';
import { and, eq, sql } from 'drizzle-orm';
import { cvFixes, cvVersions } from '../../db/schema/cvStudio.ts';
import { jobs } from '../../db/schema/jobs.ts';
import { logEntries } from '../../db/schema/logbook.ts';
import { offers } from '../../db/schema/negotiation.ts';
import { onboardingProfiles } from '../../db/schema/onboarding.ts';
import { payDatasets } from '../../db/schema/pay.ts';
import { profileAudits } from '../../db/schema/profileAudit.ts';
import { skills } from '../../db/schema/skills.ts';
import { recordClocks } from '../../db/schema/sync.ts';
import { tailorings } from '../../db/schema/tailoring.ts';
import { applications } from '../../db/schema/tracker.ts';
import type { OwnedTable } from '../account/ownedTables.ts';
import { selectActiveCvId } from '../cv-studio/versionQueries.ts';
import { CURRENT_DATE, type RowSource, type Source } from './resultCache.ts';

function selectOwnedRows(...tables: OwnedTable[]): RowSource[] {
  return tables.map((table) => ({ user }) => ({ table, filter: eq(table.userId, user.id) }));
}

const selectPayDatasets: RowSource = () => ({ table: payDatasets });

// A user can have tens of thousands of fixes, clocks and applications, so these sources select only the relevant ones.

const selectVersionFixes: RowSource = ({ recordId }) => ({ table: cvFixes, filter: eq(cvFixes.cvVersionId, recordId) });

const selectActiveFixes: RowSource = (owner) => ({
  table: cvFixes,
  filter: eq(cvFixes.cvVersionId, selectActiveCvId(owner)),
});

const selectVariantFixes: RowSource = ({ recordId }) => ({
  table: cvFixes,
  filter: eq(
    cvFixes.cvVersionId,
    sql`(select ${tailorings.cvVersionId} from ${tailorings} where ${tailorings.jobId} = ${recordId})`,
  ),
});

const selectSkillClocks: RowSource = ({ user }) => ({
  table: recordClocks,
  filter: and(eq(recordClocks.userId, user.id), eq(recordClocks.entity, skillEntity.name)),
});

const selectOfferApplications: RowSource = ({ user }) => ({
  table: applications,
  filter: sql`${applications.id} = any(array(select ${offers.applicationId} from ${offers} where ${offers.userId} = ${user.id}))`,
});

const CV_SOURCES = selectOwnedRows(cvVersions, onboardingProfiles);

export const ACTIVE_FIX_SOURCES = [...CV_SOURCES, selectActiveFixes];
export const CV_VERSION_SOURCES = [...CV_SOURCES, selectVersionFixes];
export const JOB_SOURCES = selectOwnedRows(jobs, cvVersions);
export const TAILORING_SOURCES = [
  ...JOB_SOURCES,
  ...selectOwnedRows(tailorings, onboardingProfiles),
  selectVariantFixes,
];
export const PROFILE_AUDIT_SOURCES = selectOwnedRows(profileAudits);
export const SKILL_SOURCES = [...CV_SOURCES, ...selectOwnedRows(jobs, skills), selectSkillClocks];
export const OFFER_SOURCES = [...selectOwnedRows(offers, onboardingProfiles), selectPayDatasets];
export const OFFER_DETAIL_SOURCES: Source[] = [
  CURRENT_DATE,
  ...OFFER_SOURCES,
  ...selectOwnedRows(cvVersions, logEntries),
  selectOfferApplications,
];
