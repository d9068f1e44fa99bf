import type { CvVersionSummary } from '@kerteriz/shared/cv-studio';

/** Leaves out the variants that were tailored to a job. */
export function selectMainVersions(versions: CvVersionSummary[]): CvVersionSummary[] {
  return versions.filter(({ jobId }) => !jobId);
}

/** `versions` is newest first. */
export function findActiveVersionId(versions: CvVersionSummary[] = []): string | undefined {
  return selectMainVersions(versions)[0]?.id;
}
