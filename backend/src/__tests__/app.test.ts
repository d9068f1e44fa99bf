import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { setUpBackend } from '../../test/setUpBackend.ts';
import { MAX_JSON_BYTES } from '../middleware/jsonLimits.ts';
import { routes } from '../routes/index.ts';

const backend = await setUpBackend();

async function postRawJson(body, headers = {}) {
  const init = { method: 'POST', body, headers: { 'Content-Type': 'application/json', ...headers } };
  const response = await fetch(`${backend.url}/auth/code`, init);
  return { status: response.status, ...(await response.json()).error };
}

it('forbids storing a response or rendering it as a page', async () => {
  const { headers } = await fetch(`${backend.url}/health`);

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
  });
});

it.each([
  ['/Health', 200],
  ['/health/', 200],
  ['/health/unknown', 404],
  ['/', 404],
])('answers GET %s with status %i', async (path, expectedStatus) => {
  expect((await fetch(backend.url + path)).status).toBe(expectedStatus);
});

describe('request bodies', () => {
  it.each([
    ['malformed JSON', '{"email":', /malformed/],
    ['deep nesting', `{"email":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, /nested deeper/],
    ['a NUL character', '{"email":"a\\u0000@example.com"}', /NUL/],
    ['a lone surrogate', '{"email":"a\\ud800@example.com"}', /lone surrogate/],
    ['a missing field', '{}', /^email:/],
  ])('refuses %s and names the cause', async (_name, body, expectedMessage) => {
    expect(await postRawJson(body)).toMatchObject({ status: 400, message: expect.stringMatching(expectedMessage) });
  });

  it('refuses a body of another content type instead of ignoring it', async () => {
    const { client } = await backend.createUser();

    const { body } = await client.put('/me').type('text').send('{"language":"en"}').expect(400);

    expect(body.error.message).toMatch(/Content-Type/);
  });

  it('refuses an oversized body', async () => {
    expect((await postRawJson(JSON.stringify({ email: 'a'.repeat(MAX_JSON_BYTES) }))).code).toBe('payload_too_large');
  });

  it('refuses a body that inflates past the limit', async () => {
    const body = gzipSync(Buffer.alloc(50 * MAX_JSON_BYTES, ' '));

    expect((await postRawJson(body, { 'Content-Encoding': 'gzip' })).code).toBe('payload_too_large');
  });
});

describe('routing', () => {
  it('answers an unknown path with not_found', async () => {
    expect((await backend.client.get('/unknown')).body.error.code).toBe('not_found');
  });

  it('refuses every user route without a token', async () => {
    const userRoutes = routes.filter((route) => route.access === 'user');

    const responses = await Promise.all(userRoutes.map(({ method, path }) => backend.client[method](path)));

    expect(new Set(responses.map((response) => response.status))).toEqual(new Set([401]));
  });

  it('describes every route in the OpenAPI document', async () => {
    const { body } = await backend.client.get('/openapi.json').expect(200);

    expect(Object.values(body.paths).flatMap(Object.keys)).toHaveLength(routes.length);
  });
});
