import { afterAll } from 'vitest';
import { startLanguageModelServer, type LanguageModelServer } from './languageModelServer.ts';
import { setUpBackend } from './setUpBackend.ts';
import type { TestBackend, TestBackendOptions } from './testBackend.ts';

/** Like `setUpBackend`, with a stand-in language model. */
export async function setUpModelBackend(
  options: TestBackendOptions = {},
): Promise<{ backend: TestBackend; model: LanguageModelServer }> {
  const model = await startLanguageModelServer();
  const backend = await setUpBackend({ ...options, environment: { ...model.environment, ...options.environment } });
  afterAll(() => model.close());
  return { backend, model };
}
