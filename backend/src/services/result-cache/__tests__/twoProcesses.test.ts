import { expect, it } from 'vitest';
import { createApplicant } from '../../../../test/factories/tailoring.ts';
import { setUpBackend } from '../../../../test/setUpBackend.ts';
import { createProcessClient, startTestProcess } from '../../../../test/testProcess.ts';

const backend = await setUpBackend();

it("shows another process's write in a cached read at once", async () => {
  const user = await createApplicant(await backend.createUser());
  const otherClient = createProcessClient(await startTestProcess(backend), user);
  await user.client.get('/jobs').expect(200);

  await otherClient.put(`/jobs/${user.jobId}`).send({ company: 'Trakya Un' }).expect(200);

  expect((await user.client.get('/jobs')).body.items).toMatchObject([{ company: 'Trakya Un' }]);
});
