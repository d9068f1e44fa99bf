import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{shared,backend,dev/server}/**/*.test.ts'],
    setupFiles: ['backend/test/setup.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
