import { describe, expect, it } from 'vitest';
import { setUpBackend } from '../../../../test/setUpBackend.ts';
import { updateSettings } from '../../account/settings.ts';
import { runMeteredAction } from '../meteredAction.ts';
import { assertPlanFeature } from '../usage.ts';

const backend = await setUpBackend();

const createUserWithUsage = (tailoredCvs) => backend.createUser({ plan: 'standard', usage: { tailoredCvs } });
const getUsage = async (user) => (await user.client.get('/usage')).body;

function tailorCv(context, storeResult = async () => 'variant') {
  return runMeteredAction(context, 'tailoredCvs', (commitUsage) => commitUsage(storeResult));
}

/** Starts an action that holds its reservation until `resume` is called. */
async function startSlowAction(context) {
  const [reservation, resumption] = [Promise.withResolvers(), Promise.withResolvers()];
  const result = runMeteredAction(context, 'tailoredCvs', async (commitUsage) => {
    reservation.resolve();
    await resumption.promise;
    return commitUsage(async () => 'slow variant');
  });
  await reservation.promise;
  return { result, resume: resumption.resolve };
}

describe('the monthly limit', () => {
  it('admits exactly one of ten concurrent actions at 29 of 30', async () => {
    const user = await createUserWithUsage(29);

    const results = await Promise.allSettled(Array.from({ length: 10 }, () => tailorCv(user.context)));

    expect(results.filter(({ reason }) => reason?.code === 'quota_exceeded')).toHaveLength(9);
    expect((await getUsage(user)).tailoredCvs).toBe(30);
  });

  it('names the exhausted meter', async () => {
    const user = await backend.createUser({ usage: { tailoredCvs: 1 } });

    await expect(tailorCv(user.context)).rejects.toMatchObject({
      code: 'quota_exceeded',
      details: { meter: 'tailoredCvs' },
    });
  });

  it('is separate for each meter', async () => {
    const user = await backend.createUser({ plan: 'standard', usage: { salaryLookups: 50 } });

    expect(await tailorCv(user.context)).toBe('variant');
  });

  it('resets at midnight on the 1st in Istanbul', async () => {
    backend.setNow('2026-12-31T20:59:59Z');
    const user = await createUserWithUsage(30);
    await expect(tailorCv(user.context)).rejects.toMatchObject({ code: 'quota_exceeded' });

    backend.setNow('2026-12-31T21:00:00Z');
    await tailorCv(user.context);

    expect(await getUsage(user)).toMatchObject({ month: '2027-01', tailoredCvs: 1, resetDate: '2027-02-01' });
  });
});

describe('a reservation', () => {
  it('is released after a failure', async () => {
    const user = await createUserWithUsage(29);

    await expect(tailorCv(user.context, () => Promise.reject(new Error('failure')))).rejects.toThrow('failure');

    expect(await tailorCv(user.context)).toBe('variant');
  });

  it('is released when the action returns without committing', async () => {
    const user = await createUserWithUsage(29);

    await runMeteredAction(user.context, 'tailoredCvs', async () => 'nothing to change');

    expect(await tailorCv(user.context)).toBe('variant');
  });

  it('counts and stores nothing after a timeout', async () => {
    const user = await createUserWithUsage(29);
    const controller = new AbortController();

    const result = tailorCv({ ...user.context, signal: controller.signal }, async (context) => {
      await updateSettings(context, { language: 'en' });
      controller.abort();
    });

    await expect(result).rejects.toMatchObject({ code: 'coach_timeout' });
    expect((await getUsage(user)).tailoredCvs).toBe(29);
    expect((await user.client.get('/me')).body.language).toBe('tr');
  });

  it('expires when its process hangs, and cannot be committed afterwards', async () => {
    const user = await createUserWithUsage(29);
    const hungAction = await startSlowAction(user.context);
    backend.advanceClock(backend.dependencies.config.COACH_TIMEOUT_MS);

    await tailorCv(user.context);
    hungAction.resume();

    await expect(hungAction.result).rejects.toMatchObject({ code: 'coach_timeout' });
    expect((await getUsage(user)).tailoredCvs).toBe(30);
  });
});

describe('a retry with the same idempotency key', () => {
  it('receives the first result and counts once, even at the limit', async () => {
    const user = await createUserWithUsage(29);
    const context = { ...user.context, idempotencyKey: 'key' };
    await tailorCv(context, async () => ({ attempt: 1 }));

    expect(await tailorCv(context, async () => ({ attempt: 2 }))).toEqual({ attempt: 1 });
    expect((await getUsage(user)).tailoredCvs).toBe(30);
  });

  it('waits for a first attempt that still runs', async () => {
    const context = { ...(await createUserWithUsage(0)).context, idempotencyKey: 'key' };
    const firstAttempt = await startSlowAction(context);

    const retry = tailorCv(context);
    firstAttempt.resume();

    expect(await Promise.all([firstAttempt.result, retry])).toEqual(['slow variant', 'slow variant']);
  });
});

it('refuses a gated feature with plan_required', async () => {
  const user = await backend.createUser({ plan: 'standard' });

  expect(() => assertPlanFeature(user.context, 'negotiation')).toThrow(
    expect.objectContaining({ code: 'plan_required', message: 'negotiation requires plan pro or above' }),
  );
});
