import { expect, it } from 'vitest';
import { setUpBackend } from '../../../../test/setUpBackend.ts';

const backend = await setUpBackend();

it('requires the Standard plan', async () => {
  const { client } = await backend.createUser({ plan: 'free' });

  expect((await client.post('/profile-audits').send({})).body.error.code).toBe('plan_required');
});

it("lists the user's last five audits, newest first", async () => {
  const { client } = await backend.createUser({ plan: 'standard' });
  for (const headline of 'abcdef') await client.post('/profile-audits').send({ headline });

  const { items } = (await client.get('/profile-audits')).body;

  expect(items.map(({ headline }) => headline.original)).toEqual([...'fedcb']);
});
