import type { UserContext } from '../../dependencies.ts';
import { listJobs } from '../jobs/jobs.ts';
import { listOffers } from '../negotiation/offers.ts';
import { findOnboardingProfile } from '../onboarding/profiles.ts';

export type ExportedRow = Record<string, unknown>;
export type Collections = Record<string, ExportedRow[]>;

function mergeById(rows: ExportedRow[], records: { id: string }[]): ExportedRow[] {
  const recordsById = new Map<unknown, object>(records.map((record) => [record.id, record]));
  return rows.map((row) => ({ ...row, ...recordsById.get(row.id) }));
}

/** Adds the computed figures that have no column: grade, pay bands, match scores and net pay. */
export async function addComputedFields(context: UserContext, collections: Collections): Promise<Collections> {
  const { onboardingProfiles = [], jobs = [], offers = [] } = collections;
  const profile = await findOnboardingProfile(context);
  return {
    ...collections,
    onboardingProfiles: onboardingProfiles.map((row) => ({ ...row, ...profile })),
    jobs: mergeById(jobs, await listJobs(context)),
    offers: mergeById(offers, await listOffers(context)),
  };
}
