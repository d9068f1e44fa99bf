import { splitWords } from '@kerteriz/shared/text';
import type { Validation } from './rewriteWithModel.ts';

const MIN_FIX_WORD_COUNT = 2;

/** Hides each critique that has no fix, and requests a regeneration when there is one. */
export function validateCritiques<Critique extends { fix?: string | null }>(
  critiques: Critique[],
): Validation<Critique[]> {
  const result = critiques.filter(({ fix }) => splitWords(fix ?? '').length >= MIN_FIX_WORD_COUNT);
  return { result, shouldRegenerate: result.length < critiques.length };
}
