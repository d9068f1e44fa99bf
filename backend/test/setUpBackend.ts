import { afterAll, afterEach } from 'vitest';
import { startTestBackend, type TestBackend, type TestBackendOptions } from './testBackend.ts';

/** Starts a backend for the calling test file. Call it at the top level: `const backend = await setUpBackend()`. */
export async function setUpBackend(options?: TestBackendOptions): Promise<TestBackend> {
  const backend = await startTestBackend(options);
  afterEach(() => backend.setNow(null));
  afterAll(() => backend.close());
  return backend;
}
