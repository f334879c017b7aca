import type { Page } from '@playwright/test';

/** The multiplier of the largest accessibility text size on iOS. Android stops at 2. */
export const LARGEST_FONT_SCALE = 3.571;

/** Runs in the page. Scales each text element as React Native does, within the limit in its React props. */
function scaleTextElements(fontScale: number) {
  const scaledElements = new WeakSet<Element>();

  function getScaleLimit(element: Element): number {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  function hasInheritedSize(element: Element): boolean {
    const parentSize = getComputedStyle(element.parentElement).fontSize;
    return element.tagName === 'SPAN' && getComputedStyle(element).fontSize === parentSize;
  }

  function scaleElement(element: HTMLElement) {
    scaledElements.add(element);
    if (hasInheritedSize(element)) return;
    const scale = Math.min(fontScale, getScaleLimit(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span')) {
      if (!scaledElements.has(element)) scaleElement(element);
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Emulates the system text size, which browsers lack. Call it before `page.goto`. */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript(scaleTextElements, fontScale);
  // react-native-web's useWindowDimensions returns a constant fontScale of 1.
  await page.route('**/assets/*.js', async route => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale: 1,', `fontScale: ${fontScale},`);
    await route.fulfill({ response, body });
  });
}
