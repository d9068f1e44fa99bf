import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** Hermes has no `crypto.getRandomValues`, so the random bytes come from expo-crypto. */
export function generateId(): string {
  return v4({ random: getRandomBytes(16) });
}
