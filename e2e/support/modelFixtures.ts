import { startLanguageModelServer, type LanguageModelServer } from '../../backend/test/languageModelServer.ts';
import { test as baseTest } from './fixtures.ts';

/** Tests whose backend reaches the stand-in language model over HTTP. */
export const test = baseTest.extend<object, { model: LanguageModelServer }>({
  model: [
    // Playwright requires an object pattern, and ESLint forbids an empty one.
    async ({ browserName: _browserName }, use) => {
      const model = await startLanguageModelServer();
      await use(model);
      await model.close();
    },
    { scope: 'worker' },
  ],
  backendOptions: [
    ({ model }, use) => use({ environment: { ...model.environment, COACH_TIMEOUT_MS: '5000' } }),
    { scope: 'worker' },
  ],
});
