import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import type { Language } from '@kerteriz/shared/locale';
import { expect, type Page } from '@playwright/test';
import type { AppDriver } from './appDriver.ts';
import { setFontScale } from './fontScale.ts';
import { PHONES } from './preview.ts';
import { findSmallTargets } from './touchTargets.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const LAYOUT_DELAY_MS = 300;
const MAX_FULL_HEIGHT = 2400;

/** A phone has no keyboard focus to give a scroll view. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
    );
}

function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
  });
}

/** Returns the regular phone, made tall enough to show the screen without scrolling. */
async function measureUnscrolledPhone(page: Page): Promise<typeof PHONES.regular> {
  const { viewport, insets } = PHONES.regular;
  const height = Math.min(viewport.height + (await measureScrollOverflow(page)), MAX_FULL_HEIGHT);
  return { insets, viewport: { ...viewport, height } };
}

/** Saves the state on both phones, unscrolled and at 200% text, and checks it with axe and for small targets. */
export async function captureScreen({ page, setPhone }: AppDriver, name: string, language: Language): Promise<void> {
  async function resizePhone(phone: typeof PHONES.regular): Promise<void> {
    await setPhone(phone);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
  }

  async function saveScreenshot(suffix: string, phone: typeof PHONES.regular): Promise<void> {
    await resizePhone(phone);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${language}.${suffix}.png`) });
  }

  const { regular, small } = PHONES;
  await saveScreenshot('390', regular);
  expect.soft(await findSeriousViolations(page), `axe on ${name}`).toEqual([]);
  expect.soft(await findSmallTargets(page), `targets on ${name}`).toEqual([]);

  // The unscrolled sizes come last, because they reset the scroll position.
  const unscrolledPhone = await measureUnscrolledPhone(page);
  await saveScreenshot('320', small);
  if (unscrolledPhone.viewport.height > regular.viewport.height) await saveScreenshot('full', unscrolledPhone);
  await resizePhone(regular);
  await setFontScale(page, 2);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await saveScreenshot('large-text', await measureUnscrolledPhone(page));
  await setFontScale(page, 1);
  await resizePhone(regular);
}
