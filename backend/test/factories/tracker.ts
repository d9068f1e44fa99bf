import { randomUUID } from 'node:crypto';
import type { Application, ApplicationFields } from '@kerteriz/shared/tracker';
import type { TestUser } from '../testBackend.ts';

export const JOB_IDENTITY = { company: 'Boğaziçi Enerji', role: 'Finansal Kontrolör' };

export async function putApplication(user: TestUser, id: string, fields: ApplicationFields): Promise<Application> {
  return (await user.client.put(`/applications/${id}`).send(fields).expect(200)).body as Application;
}

/** Without `jobId`, the application gets JOB_IDENTITY unless `fields` overrides it. */
export function createApplication(user: TestUser, fields: ApplicationFields = {}): Promise<Application> {
  return putApplication(user, randomUUID(), fields.jobId ? fields : { ...JOB_IDENTITY, ...fields });
}
