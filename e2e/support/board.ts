import type { Locator, Page } from '@playwright/test';

const LONG_PRESS_MS = 700;

/** Long-presses `card` and holds it over `stageTab`. `page.mouse.up()` drops it. */
export async function dragCardOver(page: Page, card: Locator, stageTab: Locator): Promise<void> {
  await card.hover();
  const target = await stageTab.boundingBox();
  if (!target) throw new Error('stageTab is not visible');
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 8 });
}
