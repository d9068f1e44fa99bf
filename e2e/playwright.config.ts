import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/chromium.ts';
import type { TestOptions } from './support/fixtures.ts';
import { PHONES, previewUrl } from './support/preview.ts';

export default defineConfig<TestOptions>({
  timeout: 240_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: PHONES.regular.viewport,
    timezoneId: 'Europe/Istanbul',
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'acceptance', testDir: 'acceptance', use: { locale: 'en-GB' } },
    { name: 'bench', testDir: '../bench/screens' },
    ...(['tr', 'en'] as const).map((language) => ({
      name: `screenshots-${language}`,
      testDir: 'screenshots',
      use: { language, locale: language, contextOptions: { reducedMotion: 'reduce' as const } },
    })),
  ],
  webServer: process.env.PREVIEW_URL
    ? undefined
    : { command: 'node support/servePreview.ts', url: previewUrl, timeout: 1_200_000 },
});
