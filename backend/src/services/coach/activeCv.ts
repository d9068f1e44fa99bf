import type { CvLine } from '@kerteriz/shared/cv';
import type { UserContext } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import { selectActiveContent } from '../cv-studio/versionQueries.ts';
import { findLatestVersionRow, type VersionRow } from '../cv-studio/versions.ts';

/** Returns the lines of the active CV, or no lines when the user has none. */
export async function loadCvLines(context: UserContext): Promise<CvLine[]> {
  const [cv] = await selectActiveContent(context);
  return cv?.lines ?? [];
}

export async function requireActiveCv(context: UserContext): Promise<VersionRow> {
  const cv = await findLatestVersionRow(context, null);
  if (!cv) throw new ApiError('validation_failed', 'The user has no active CV', { reason: 'cv_required' });
  return cv;
}
