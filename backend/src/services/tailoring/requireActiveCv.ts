import type { CvVersion } from '@kerteriz/shared/cv-studio';
import type { UserContext } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import { findActiveCv } from '../cv-studio/versions.ts';

export async function requireActiveCv(context: UserContext): Promise<CvVersion> {
  const cv = await findActiveCv(context);
  if (!cv) throw new ApiError('validation_failed', 'The user has no active CV', { reason: 'cv_required' });
  return cv;
}
