import { expect, it } from 'vitest';
import { postOffer } from '../../../../test/factories/negotiation.ts';
import { putOnboardingProfile } from '../../../../test/factories/onboarding.ts';
import { setUpBackend } from '../../../../test/setUpBackend.ts';

const QUERY = { function: 'finance', grade: 'G4', city: 'İstanbul' };

const backend = await setUpBackend();

it('refuses a lookup on the Free plan', async () => {
  const { client } = await backend.createUser({ plan: 'free' });

  expect((await client.post('/salary-lookups').send(QUERY)).body.error.code).toBe('plan_required');
});

it('allows the 50th lookup and refuses the 51st', async () => {
  const { client } = await backend.createUser({ plan: 'standard', usage: { salaryLookups: 49 } });

  expect((await client.post('/salary-lookups').send(QUERY)).body.band).toMatchObject(QUERY);
  expect((await client.post('/salary-lookups').send(QUERY)).body.error.code).toBe('quota_exceeded');
});

it('does not count the onboarding band, an offer’s band or a reopened lookup', async () => {
  const user = await backend.createUser({ plan: 'pro' });
  const lookup = await user.client.post('/salary-lookups').send(QUERY);

  await putOnboardingProfile(user);
  await postOffer(user);
  await user.client.get('/salary-lookups').expect({ items: [lookup.body] });

  expect((await user.client.get('/usage')).body.salaryLookups).toBe(1);
});
