import { defineConfig } from '@playwright/test';
import { baseConfig } from './e2e/support/playwrightConfig';

export default defineConfig(baseConfig, {
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: 'build/e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  metadata: { hasSimulator: false, previewMode: 'production' },
});
