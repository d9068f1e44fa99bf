import { getTableName, sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { createNegotiator, postOffer } from '../../../../test/factories/negotiation.ts';
import { createApplicant } from '../../../../test/factories/tailoring.ts';
import { createApplication, putApplication } from '../../../../test/factories/tracker.ts';
import { setUpBackend } from '../../../../test/setUpBackend.ts';
import { cachedResults } from '../../../db/schema/resultCache.ts';
import { SOURCES_BY_CACHED_PATH } from '../../../routes/cachedReads.ts';
import { routes } from '../../../routes/index.ts';
import { CURRENT_DATE } from '../resultCache.ts';

const backend = await setUpBackend();
const { db } = backend.dependencies;

const user = await createApplicant(await createNegotiator(backend));
const getBody = async (path) => (await user.client.get(path).expect(200)).body;
const application = await createApplication(user);
await postOffer(user, { company: 'Lodos Makine', monthlyAmount: 150_000, applicationId: application.id });
await postOffer(user, { company: 'Poyraz Gıda', deadline: '2027-01-05' });
await user.client.post(`/jobs/${user.jobId}/tailor`).expect(200);
await user.client.post('/profile-audits').send({ headline: 'Budget Manager', about: '', activity: '' }).expect(200);
const recordIdsByCollection = {
  'cv-versions': (await getBody('/cv-versions')).items.find(({ jobId }) => !jobId).id,
  jobs: user.jobId,
  offers: (await postOffer(user, { kind: 'raise', includesOtherOffers: true })).id,
  skills: (await getBody('/skills')).items[0].id,
};
const getRecordId = (routePath) => recordIdsByCollection[routePath.split('/')[1]];
const buildPath = (routePath) => routePath.replace(':id', getRecordId(routePath));
const findRoute = (routePath) => routes.find(({ method, path }) => method === 'get' && path === routePath);
const runHandler = (route, overrides) =>
  route.handle({ ...user.context, ...overrides }, { params: { id: getRecordId(route.path) } });

/** A transaction keeps a lock on every table that it has read. */
function listTablesReadBy(route) {
  return db.transaction(async (transaction) => {
    await runHandler(route, { db: transaction });
    const { rows } = await transaction.execute(sql`
      select relname from pg_locks join pg_class on pg_class.oid = relation
      where pid = pg_backend_pid() and relkind = 'r' and relnamespace = 'public'::regnamespace`);
    return rows.map(({ relname }) => relname);
  });
}

beforeEach(() => db.delete(cachedResults));

describe.each(Object.entries(SOURCES_BY_CACHED_PATH))('GET %s', (routePath, sources) => {
  const route = findRoute(routePath);

  it('reads only the tables of its sources', async () => {
    const sourceTableNames = sources
      .filter((source) => source !== CURRENT_DATE)
      .map((selectSource) => getTableName(selectSource({ user, recordId: sql`null` }).table));

    expect(sourceTableNames).toEqual(expect.arrayContaining(await listTablesReadBy(route)));
  });

  it('takes no query, which the cache key would omit', () => {
    expect(route.query).toBeUndefined();
  });

  it('stores the computed body', async () => {
    const computedBody = await getBody(buildPath(routePath));

    expect(await db.select().from(cachedResults)).toMatchObject([{ json: JSON.stringify(computedBody) }]);
  });

  it('sends the stored body', async () => {
    await getBody(buildPath(routePath));

    await db.update(cachedResults).set({ json: '{"isStored":true}' });

    expect(await getBody(buildPath(routePath))).toEqual({ isStored: true });
  });

  it('does not send the cached body to another user', async () => {
    const cachedBody = await getBody(buildPath(routePath));
    const { client } = await createNegotiator(backend);

    expect((await client.get(buildPath(routePath))).body).not.toEqual(cachedBody);
  });
});

const UNDATED_PATHS = Object.keys(SOURCES_BY_CACHED_PATH).filter(
  (path) => !SOURCES_BY_CACHED_PATH[path].includes(CURRENT_DATE),
);

it.each(UNDATED_PATHS)(
  'GET %s computes the same result on the first and the last day of a month',
  async (routePath) => {
    const computeResult = (time) => runHandler(findRoute(routePath), { getNow: () => new Date(time) });

    expect(await computeResult('2027-01-01T09:00:00Z')).toEqual(await computeResult('2027-01-31T09:00:00Z'));
  },
);

it('GET /offers/:id drops a competing offer on the day after its deadline', async () => {
  backend.setNow('2027-01-15T20:59:00Z');
  const negotiator = await createNegotiator(backend);
  await postOffer(negotiator, { company: 'Lodos Makine', monthlyAmount: 150_000, deadline: '2027-01-15' });
  const { id } = await postOffer(negotiator, { kind: 'raise', includesOtherOffers: true });
  const getAlternative = async () => (await negotiator.client.get(`/offers/${id}`)).body.batna.bestAlternative;
  expect(await getAlternative()).toBe('other_offer');

  backend.setNow('2027-01-15T21:00:00Z');

  expect(await getAlternative()).toBe('current_job');
});

it.each([
  ['/cv-fixes', (body) => body.items],
  ['/cv-versions/:id', (body) => body.fixes],
  ['/jobs/:id/tailoring', (body) => body.cvVersion.fixes],
])('GET %s follows a change to a fix alone', async (routePath, getFixes) => {
  const [fix] = getFixes(await getBody(buildPath(routePath)));

  await db.execute(sql`update cv_fixes set suggestion = ${routePath} where id = ${fix.id}`);

  expect(getFixes(await getBody(buildPath(routePath)))[0].suggestion).toBe(routePath);
});

it('GET /offers/:id drops a competing offer whose application was closed', async () => {
  const getAlternative = async () => (await getBody(buildPath('/offers/:id'))).batna.bestAlternative;
  expect(await getAlternative()).toBe('other_offer');

  await putApplication(user, application.id, { stage: 'closed', outcome: 'rejected' });

  expect(await getAlternative()).toBe('current_job');
});
