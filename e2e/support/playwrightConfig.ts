import { spawnSync } from 'node:child_process';
import type { PlaywrightTestConfig } from '@playwright/test';

function findChromium(): string | undefined {
  const lookup = spawnSync('sh', ['-c', 'command -v chromium || command -v chromium-browser'], {
    encoding: 'utf8',
  });
  return process.env.CHROMIUM_PATH ?? (lookup.stdout?.trim() || undefined);
}

const executablePath = findChromium();

export const baseConfig: PlaywrightTestConfig = {
  // The tests share one server and database.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    channel: executablePath ? undefined : 'chrome',
    launchOptions: { executablePath },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
};
