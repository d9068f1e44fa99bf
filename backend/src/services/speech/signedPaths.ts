import { timingSafeEqual } from 'node:crypto';
import { HOUR_MS } from '@kerteriz/shared/locale';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import { hashWithSecret } from '../auth/hashing.ts';

const SIGNATURE_LIFETIME_MS = HOUR_MS;

export const signatureQuerySchema = z.object({ expires: z.coerce.number().int(), signature: z.string() });

function calculateSignature({ config }: Dependencies, path: string, expires: number): string {
  return hashWithSecret(config, 'audio-url', `${path}:${expires}`);
}

/** Returns `path` with the query that grants access to it for one hour. */
export function signPath(dependencies: Dependencies, path: string): string {
  const expires = dependencies.getNow().getTime() + SIGNATURE_LIFETIME_MS;
  return `${path}?expires=${expires}&signature=${calculateSignature(dependencies, path, expires)}`;
}

export function assertValidSignature(
  dependencies: Dependencies,
  path: string,
  { expires, signature }: z.infer<typeof signatureQuerySchema>,
): void {
  const expected = Buffer.from(calculateSignature(dependencies, path, expires));
  const actual = Buffer.from(signature);
  const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
  if (!isAuthentic || expires <= dependencies.getNow().getTime()) {
    throw new ApiError('not_found', 'signature is invalid or has expired');
  }
}
