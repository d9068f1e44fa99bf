import { randomUUID } from 'node:crypto';
import { routes } from '@kerteriz/backend/src/routes/index.ts';
import { syncHandlers } from '@kerteriz/backend/src/services/sync/handlers.ts';
import { buildMutation, sendMutations } from '@kerteriz/backend/test/factories/sync.ts';
import { setUpBackend } from '@kerteriz/backend/test/setUpBackend.ts';
import { getTableName } from 'drizzle-orm';
import camelCase from 'lodash/camelCase.js';
import { afterEach, expect, it } from 'vitest';
import { seedHistory } from '../seed/seedHistory.ts';

const backend = await setUpBackend();
const [owner, otherUser] = await Promise.all([1, 2].map(() => backend.createUser({ plan: 'premium' })));
for (const user of [owner, otherUser]) await seedHistory(user.context);
await owner.client.get('/daily-action').expect(200);
await owner.client
  .post('/expert-sessions')
  .send({ topic: 'İki teklif arasında karar vermek istiyorum.', preferredTimes: 'Salı akşamı' })
  .expect(200);

async function exportOwnerRows() {
  const { body } = await owner.client.post('/export').expect(200);
  return Object.fromEntries(Object.entries(body).filter(([, rows]) => Array.isArray(rows)));
}

const ownerRows = await exportOwnerRows();
const getOwnerRecordId = (collectionName) => ownerRows[camelCase(collectionName)][0].id ?? owner.id;

/** Valid bodies, so that ownership is the only reason left to refuse a request. */
const REQUEST_BODIES = {
  'put /jobs/:id/tailoring': { selectedChangeIds: [] },
  'put /mock-sessions/:id': { mode: 'text' },
  'put /mock-sessions/:id/turns/:index': { transcript: 'Bütçeyi hazırladım.' },
  'post /mock-sessions/:id/retry': { mode: 'text' },
};

afterEach(async () => expect(await exportOwnerRows()).toEqual(ownerRows));

const recordRoutes = routes.filter(({ access, path }) => access === 'user' && path.includes('/:id'));
it.each(recordRoutes)("refuses $method $path for another user's record", async ({ method, path }) => {
  const url = path.replace(':id', getOwnerRecordId(path.split('/')[1])).replace(':index', '0');

  const response = await otherUser.client[method](`${url}?format=pdf`).send(
    method === 'get' ? undefined : (REQUEST_BODIES[`${method} ${path}`] ?? {}),
  );

  expect(response.body.error).toMatchObject({ code: 'not_found' });
});

const listRoutes = routes.filter(
  ({ access, method, path }) => access === 'user' && method === 'get' && !path.includes(':'),
);
it.each(listRoutes)("shows no id of another user's records in GET $path", async ({ path }) => {
  const ownerIds = [
    owner.id,
    ...Object.values(ownerRows)
      .flat()
      .flatMap((row) => row.id ?? []),
  ];

  const { text } = await otherUser.client.get(path).query({ query: 'a', name: 'SQL' }).expect(200);

  expect(ownerIds.filter((id) => text.includes(id))).toEqual([]);
});

it.each(syncHandlers)("rejects mutations of another user's $entityName", async ({ entityName, table }) => {
  const recordId = table ? getOwnerRecordId(getTableName(table)) : owner.id;
  const mutations = ['upsert', 'delete'].map((operation) => buildMutation({ entity: entityName, recordId, operation }));

  const rejection = { status: 'rejected', error: { code: 'not_found' } };
  expect(await sendMutations(otherUser, mutations)).toMatchObject([rejection, rejection]);
});

const APPLICATION = { company: 'Toros Ambalaj', role: 'Analist' };
const OFFER = { company: 'Toros Ambalaj', amountType: 'net', monthlyAmount: 90_000 };
const CV_VERSION = { title: 'CV', lines: [{ id: '1', text: 'Elif Kaya', section: 'header', kind: 'name' }] };
const MOCK_SESSION = { role: 'Analist', questionSetId: 'competency', mode: 'text' };
it.each([
  ['put', '/applications', 'jobId', 'jobs', APPLICATION],
  ['put', '/applications', 'cvVersionId', 'cvVersions', APPLICATION],
  ['put', '/cv-versions', 'parentId', 'cvVersions', CV_VERSION],
  ['put', '/offers', 'applicationId', 'applications', OFFER],
  ['post', '/offers', 'applicationId', 'applications', OFFER],
  ['post', '/mock-sessions', 'applicationId', 'applications', MOCK_SESSION],
])("refuses %s %s whose %s is another user's", async (method, path, field, collectionName, fields) => {
  const url = method === 'put' ? `${path}/${randomUUID()}` : path;

  const response = await otherUser.client[method](url).send({ ...fields, [field]: getOwnerRecordId(collectionName) });

  expect(response.body.error).toMatchObject({ code: 'not_found' });
});
