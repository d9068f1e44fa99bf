import type { z } from 'zod';
import { HttpStatusError } from '../errors.ts';

const REQUEST_TIMEOUT_MS = 10_000;

/** Returns the body of a successful response from an Apple or Google endpoint. */
export async function fetchVendorText(url: string, init: RequestInit = {}): Promise<string> {
  const response = await fetch(url, { ...init, redirect: 'error', signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  const body = await response.text();
  if (!response.ok) throw new HttpStatusError(response.status);
  return body;
}

export async function fetchVendorJson<Body>(schema: z.ZodType<Body>, url: string, init?: RequestInit): Promise<Body> {
  return schema.parse(JSON.parse(await fetchVendorText(url, init)));
}
