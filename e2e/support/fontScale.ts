import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** Scales the drawn text as a phone's font size setting would. react-native-web has no such setting. */
export function setFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(async (testFontScale) => {
    // `maxFontSizeMultiplier` does not reach the DOM, so it is read from the element's React props.
    function getMaxScale(element: Element): number {
      let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1] as Fiber | null;
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      return fiber?.memoizedProps?.maxFontSizeMultiplier ?? Infinity;
    }

    // The app renders first, so that the text that a large-text layout mounts is scaled too.
    Object.assign(globalThis, { testFontScale });
    window.visualViewport?.dispatchEvent(new Event('resize'));
    await new Promise(requestAnimationFrame);

    for (const animation of document.getAnimations()) if (animation.id === 'fontScale') animation.cancel();
    const scaledStyles = [...document.querySelectorAll('[class*=font-inter]')].map((element) => {
      const scale = Math.min(testFontScale, getMaxScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scaleLength = (length: string): string =>
        length.endsWith('px') ? `${parseFloat(length) * scale}px` : length;
      return { element, scale, style: { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) } };
    });
    // A held animation overrides the styles without touching the attributes that React manages.
    for (const { element, scale, style } of scaledStyles) {
      if (scale > 1) element.animate(style, { id: 'fontScale', fill: 'forwards' });
    }
  }, fontScale);
}
