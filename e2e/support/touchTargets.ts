import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';

/** Describes each visible control that is smaller than 44 points in either direction. */
export function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(
            (element) => element.checkVisibility() && Math.min(element.offsetWidth, element.offsetHeight) < minSize,
          )
          .map(
            ({ offsetWidth, offsetHeight, ariaLabel, textContent }) =>
              `${offsetWidth}×${offsetHeight} ${ariaLabel ?? textContent}`,
          ),
      MIN_TARGET_SIZE,
    );
}
