import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@kerteriz/shared/locale';
import { expect, it } from 'vitest';
import { setUpBackend } from '../../../../test/setUpBackend.ts';
import { rateLimits, signInCodes } from '../../../db/schema/auth.ts';
import { RATE_LIMITS } from '../rateLimits.ts';

const backend = await setUpBackend();

async function requestCode(email = `${randomUUID()}@example.com`) {
  await backend.client.post('/auth/code').send({ email }).expect(204);
  return { email, code: backend.smtpServer.findSignInCode(email) };
}

const verifyCode = (credentials) => backend.client.post('/auth/verify').send(credentials);
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

it('creates a Free account on first sign-in', async () => {
  const credentials = await requestCode();

  const { body } = await verifyCode({ ...credentials, language: 'en' }).expect(200);

  expect(body.user).toMatchObject({ email: credentials.email, plan: 'free', language: 'en' });
});

it('accepts the address and code as people type them', async () => {
  const { code } = await requestCode('irem@example.com');

  const { body } = await verifyCode({ email: ' İrem@Example.COM ', code: `${code.slice(0, 3)} ${code.slice(3)}` });

  expect(body.user.email).toBe('irem@example.com');
});

it('accepts a code once, also under concurrent requests', async () => {
  const credentials = await requestCode();

  const responses = await Promise.all([verifyCode(credentials), verifyCode(credentials)]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 401]);
});

it('refuses a code after 10 minutes', async () => {
  const credentials = await requestCode();
  backend.advanceClock(10 * MINUTE_MS);

  expect((await verifyCode(credentials)).status).toBe(401);
});

it('keeps the limit of 5 wrong attempts after a resend', async () => {
  const { email, code } = await requestCode();
  for (let attempt = 0; attempt < 5; attempt += 1) await verifyCode({ email, code: getWrongCode(code) }).expect(401);

  const response = await verifyCode(await requestCode(email));

  expect(response.body.error.code).toBe('rate_limited');
});

it('limits code requests per address', async () => {
  const email = `${randomUUID()}@example.com`;
  const { maxCount } = RATE_LIMITS.codeRequestsPerEmail;

  const responses = await Promise.all(
    Array.from({ length: maxCount + 3 }, () => backend.client.post('/auth/code').send({ email })),
  );

  expect(responses.filter((response) => response.status === 204)).toHaveLength(maxCount);
});

it('limits sign-in requests per IP address', async () => {
  await requestCode();
  await backend.dependencies.db.update(rateLimits).set({ requestCount: RATE_LIMITS.signInRequestsPerIp.maxCount });

  const response = await backend.client.post('/auth/code').send({ email: 'another@example.com' });
  await backend.dependencies.db.delete(rateLimits);

  expect(response.status).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

it('stores neither the address nor the code', async () => {
  const { email, code } = await requestCode();

  const storedText = JSON.stringify(await backend.dependencies.db.select().from(signInCodes));

  expect(storedText).not.toContain(email);
  expect(storedText).not.toContain(code);
});
