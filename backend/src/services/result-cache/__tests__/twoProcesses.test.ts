import supertest from 'supertest';
import { afterAll, expect, it } from 'vitest';
import { startBackendProcess } from '../../../../test/backendProcess.ts';
import { createApplicant } from '../../../../test/factories/tailoring.ts';
import { setUpBackend } from '../../../../test/setUpBackend.ts';

const backend = await setUpBackend();
const otherProcess = await startBackendProcess(backend.environment);
afterAll(() => otherProcess.stop());

it("shows another process's write in a cached read at once", async () => {
  const { client, token, jobId } = await createApplicant(await backend.createUser());
  await client.get('/jobs').expect(200);

  await supertest(otherProcess.url)
    .put(`/jobs/${jobId}`)
    .auth(token, { type: 'bearer' })
    .send({ company: 'Trakya Un' });

  expect((await client.get('/jobs')).body.items).toMatchObject([{ company: 'Trakya Un' }]);
});
