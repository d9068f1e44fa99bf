import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import type { Environment } from '../src/config/loadConfig.ts';
import { startBackendProcess, type BackendProcess } from './backendProcess.ts';
import type { TestBackend, TestUser } from './testBackend.ts';

/** Starts a production process on the database of `backend`, and kills it when the test ends. */
export async function startTestProcess(backend: TestBackend, environment: Environment = {}): Promise<BackendProcess> {
  const backendProcess = await startBackendProcess({ ...backend.environment, ...environment });
  onTestFinished(async () => void (await backendProcess.stop()));
  return backendProcess;
}

export function createProcessClient({ url }: BackendProcess, { token }: TestUser): supertest.Agent {
  return supertest.agent(url).auth(token, { type: 'bearer' });
}
