import { createHmac, hash, randomBytes } from 'node:crypto';
import type { Config } from '../../config/loadConfig.ts';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For random tokens, which are too long to guess from their hash. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** For guessable values and signatures. `purpose` keeps a hash from being valid in another context. */
export function hashWithSecret(config: Config, purpose: string, value: string): string {
  return createHmac('sha256', config.AUTH_SECRET).update(`${purpose}:${value}`).digest('base64url');
}
