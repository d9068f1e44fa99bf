import type { Locator } from '@playwright/test';

/** Preloaded tabs are in the document and inert, which Playwright's locators ignore. */
export function excludeInert(locator: Locator): Locator {
  return locator.and(locator.page().locator(':not([inert] *)'));
}
