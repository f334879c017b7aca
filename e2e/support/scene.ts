import path from 'node:path';
import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';
import { appTest } from './appTest';
import { findScreenDefects } from './screenAudit';

export { expect } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
const LAYOUT_DELAY_MS = 400;

const REGULAR_PHONE = { width: 390, height: 844, insets: { top: 54, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

type Phone = typeof REGULAR_PHONE;

interface CaptureOptions {
  /** Also captures at this height, to show a long screen whole. */
  fullHeight?: number;
  /** The same, at the small phone's width. */
  smallFullHeight?: number;
  /** Scrolled into view at each size. */
  scrollTo?: Locator;
}

async function emulatePhone(page: Page, session: CDPSession, { width, height, insets }: Phone) {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}

async function captureScreen(page: Page, session: CDPSession, name: string, options: CaptureOptions = {}) {
  const phones = [REGULAR_PHONE, SMALL_PHONE];
  if (options.fullHeight) phones.push({ ...REGULAR_PHONE, height: options.fullHeight });
  if (options.smallFullHeight) phones.push({ ...SMALL_PHONE, height: options.smallFullHeight });

  for (const phone of phones) {
    await emulatePhone(page, session, phone);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await options.scrollTo?.scrollIntoViewIfNeeded();
      const fileName = `${name}.${colorScheme}.${phone.width}x${phone.height}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), animations: 'disabled' });
    }
    expect.soft(await findScreenDefects(page), `defects of ${name} at width ${phone.width}`).toEqual([]);
  }
  await emulatePhone(page, session, REGULAR_PHONE);
}

/**
 * Drives the app on simulated data. `capture(name)` saves the current screen in both themes and sizes,
 * and fails the scene for any defect that `findScreenDefects` reports.
 */
export const scene = appTest.extend<{ capture: (name: string, options?: CaptureOptions) => Promise<void> }>({
  capture: async ({ page, context }, use) => {
    const session = await context.newCDPSession(page);
    await emulatePhone(page, session, REGULAR_PHONE);
    await use((name, options) => captureScreen(page, session, name, options));
  },
});
