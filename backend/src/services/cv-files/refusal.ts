import type { CvRefusalReason } from '@kerteriz/shared/cv-files';
import { ApiError } from '../../errors.ts';

const SIZE_REASONS: CvRefusalReason[] = ['too_many_pages', 'too_much_text'];

export function createRefusal(reason: CvRefusalReason, message: string): ApiError {
  return new ApiError(SIZE_REASONS.includes(reason) ? 'payload_too_large' : 'unreadable_document', message, { reason });
}
