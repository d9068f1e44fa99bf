import { MINUTE_MS } from '@kerteriz/shared/locale';
import { expect, it } from 'vitest';
import { setUpBackend } from '../../../../test/setUpBackend.ts';
import { rateLimits } from '../../../db/schema/auth.ts';
import { createAuthenticator } from '../authenticator.ts';
import { deleteExpiredCounters, RATE_LIMITS } from '../rateLimits.ts';

const backend = await setUpBackend();
const { db } = backend.dependencies;
const authenticate = createAuthenticator(backend.dependencies, 'userRequests');

/** Returns the user id or the error code for each token. */
function authenticateBatch(tokens) {
  return Promise.all(
    tokens.map((token) =>
      authenticate(token).then(
        ({ id }) => id,
        ({ code }) => code,
      ),
    ),
  );
}

it('resolves each token of a batch on its own', async () => {
  const [first, second] = [await backend.createUser(), await backend.createUser()];

  const results = await authenticateBatch([second.token, 'unknown', first.token, second.token]);

  expect(results).toEqual([second.id, 'unauthenticated', first.id, second.id]);
});

it('admits only the requests of a batch that fit the limit', async () => {
  const { id, token } = await backend.createUser();
  await authenticate(token);
  await db.update(rateLimits).set({ requestCount: RATE_LIMITS.userRequests.maxCount - 2 });

  expect(await authenticateBatch([token, token, token])).toEqual([id, id, 'rate_limited']);
});

it('deletes only the counters whose window has ended', async () => {
  const [idleUser, activeUser] = [await backend.createUser(), await backend.createUser()];
  await authenticate(idleUser.token);
  backend.setNow(new Date(Date.now() + 2 * MINUTE_MS).toISOString());
  await authenticate(activeUser.token);

  await deleteExpiredCounters(backend.dependencies);

  expect(await db.select().from(rateLimits)).toMatchObject([{ key: `userRequests:${activeUser.id}` }]);
});
