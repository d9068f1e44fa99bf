import { X509Certificate } from 'node:crypto';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { generateCertificateChain } from '../../../../test/stores/certificateChain.ts';
import { verifyAppStoreJws } from '../../../providers/stores/appStoreSignature.ts';

const PAYLOAD = { productId: 'pro' };
const REFUSAL = { details: { reason: 'purchase_invalid' } };
const [chain, foreignChain] = await Promise.all([generateCertificateChain(), generateCertificateChain()]);

async function verifyJws(jws, { rootPem } = chain) {
  return verifyAppStoreJws(await jws, new X509Certificate(rootPem), z.object({ productId: z.string() }));
}

it('returns the payload of a JWS that chains to the pinned root', async () => {
  expect(await verifyJws(chain.signPayload(PAYLOAD))).toEqual(PAYLOAD);
});

it.each([
  ['a chain with its own root', foreignChain.x5c],
  ['a trusted chain with a foreign key', chain.x5c],
  ['a foreign leaf under the trusted intermediate', chain.x5c.with(0, foreignChain.x5c[0])],
  ['no chain', []],
])('refuses %s', async (_description, x5c) => {
  await expect(verifyJws(foreignChain.signPayload(PAYLOAD, x5c))).rejects.toMatchObject(REFUSAL);
});

it.each([
  ['a leaf without the App Store extension', { leaf: { extensionOids: [] } }],
  ['an intermediate without the App Store extension', { intermediate: { extensionOids: [] } }],
  ['an intermediate that is no authority', { intermediate: { isAuthority: false } }],
  ['a leaf that expired before signing', { leaf: { notAfter: new Date('2021-01-01') } }],
])('refuses %s', async (_description, overrides) => {
  const faultyChain = await generateCertificateChain(overrides);

  await expect(verifyJws(faultyChain.signPayload(PAYLOAD), faultyChain)).rejects.toMatchObject(REFUSAL);
});

it('refuses text that is no JWS', async () => {
  await expect(verifyJws('receipt')).rejects.toMatchObject(REFUSAL);
});
