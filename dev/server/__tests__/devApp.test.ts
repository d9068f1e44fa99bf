import { setUpBackend } from '@kerteriz/backend/test/setUpBackend.ts';
import { describe, expect, it } from 'vitest';
import { createDevApp } from '../createDevApp.ts';
import { requireDevDatabaseName, seedTestLogins, TEST_LOGINS } from '../seed/testLogins.ts';

const backend = await setUpBackend({
  createListener: (dependencies, smtpServer) =>
    createDevApp(dependencies, { smtpServer, previewPort: 8081, standInRoutes: [] }),
});

describe('sign-in codes', () => {
  it('shows the newest code to the preview', async () => {
    const email = 'elif@example.com';
    await backend.client.post('/auth/code').send({ email });

    const response = await backend.client.get('/dev/sign-in-codes').set('Origin', 'http://localhost:8081');

    expect(response.body.items).toEqual([{ email, code: backend.smtpServer.findSignInCode(email) }]);
  });

  it.each([
    ['Origin', 'http://other.example:8081'],
    ['Host', 'other.example'],
  ])('refuses a request with another %s', async (header, value) => {
    expect((await backend.client.get('/dev/sign-in-codes').set(header, value)).status).toBe(404);
  });
});

describe('test logins', () => {
  it('signs in to each seeded account with its plan', async () => {
    await seedTestLogins(backend.dependencies);

    const responses = await Promise.all(
      TEST_LOGINS.map(({ email }) => backend.client.post('/dev/test-logins').send({ email })),
    );

    expect(responses.map(({ body }) => body.user.plan)).toEqual(TEST_LOGINS.map(({ plan }) => plan));
  });

  it('refuses an account that is not seeded', async () => {
    const { email } = await backend.createUser();

    expect((await backend.client.post('/dev/test-logins').send({ email })).status).toBe(400);
  });

  it.each(['kerteriz', 'kerteriz_latest', 'devices'])('refuses to seed the database %s', (name) => {
    expect(() => requireDevDatabaseName(`postgres://localhost/${name}`)).toThrow(/DATABASE_URL/);
  });
});
