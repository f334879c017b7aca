import type { Page } from '@playwright/test';
import * as resources from '../../src/ui/shared/i18n/resources';

const MIN_TARGET_SIZE = 44;
// The presentation role marks the focus trap that react-native-web adds around a modal.
const CONTROL_SELECTOR = 'button, input, select, textarea, [tabindex="0"]:not([role="presentation"])';

const TRANSLATION_KEY_PATTERN = `\\b(${Object.keys(resources).join('|')})\\.[a-z]\\w+`;
const INVALID_TEXT_PATTERN = `\\b(NaN|undefined|null|Infinity|Invalid Date)\\b|\\[object |\\{\\{|${TRANSLATION_KEY_PATTERN}`;

/** Lists the visible text and labels that contain a failed conversion or a translation key. */
function findInvalidText(page: Page): Promise<string[]> {
  return page.evaluate(pattern => {
    const labels = [...document.querySelectorAll('[aria-label]')].map(element => element.ariaLabel);
    return [...document.body.innerText.split('\n'), ...labels]
      .filter(text => new RegExp(pattern).test(text))
      .map(text => `Invalid text: ${text}`);
  }, INVALID_TEXT_PATTERN);
}

/** Lists the visible controls that have no role, no label or a side shorter than `MIN_TARGET_SIZE`. */
function findInvalidControls(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter(element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
        .flatMap(element => {
          const name = element.ariaLabel ?? element.outerHTML.slice(0, 200);
          const { offsetWidth: width, offsetHeight: height } = element;
          return [
            element.tagName === 'DIV' && !element.role && `No role: ${name}`,
            !element.ariaLabel && `No label: ${name}`,
            Math.min(width, height) < minSize && `Target of ${width} × ${height} pt: ${name}`,
          ].filter(Boolean);
        }),
    MIN_TARGET_SIZE,
  );
}

/** Lists the text that passes the edge of a view that clips it. Ellipses and horizontal scroll views are exempt. */
function findClippedText(page: Page): Promise<string[]> {
  return page.locator('[dir="auto"]').evaluateAll((elements: HTMLElement[]) =>
    elements.flatMap(element => {
      if (!element.checkVisibility() || element.closest('[aria-hidden="true"]') || !element.innerText.trim())
        return [];
      let clipper = element.parentElement;
      while (clipper.parentElement && getComputedStyle(clipper).overflowX === 'visible')
        clipper = clipper.parentElement;
      if (getComputedStyle(clipper).overflowX === 'auto') return [];
      // A centred label's box can be wider than its glyphs, and an ellipsis hides glyphs outside the box.
      const range = document.createRange();
      range.selectNodeContents(element);
      const glyphs = range.getBoundingClientRect();
      const box = element.getBoundingClientRect();
      const bounds = clipper.getBoundingClientRect();
      const isClipped =
        Math.max(glyphs.left, box.left) < bounds.left - 1 ||
        Math.min(glyphs.right, box.right) > bounds.right + 1;
      return isClipped ? [`Clipped text: ${element.innerText}`] : [];
    }),
  );
}

export async function findScreenDefects(page: Page): Promise<string[]> {
  return [
    ...(await findInvalidText(page)),
    ...(await findInvalidControls(page)),
    ...(await findClippedText(page)),
  ];
}
