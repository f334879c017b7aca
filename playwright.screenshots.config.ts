import { defineConfig } from '@playwright/test';
import { baseConfig } from './e2e/support/playwrightConfig';

export default defineConfig(baseConfig, {
  testDir: 'e2e/scenes',
  testMatch: '*.scenes.ts',
  outputDir: 'build/scene-failures',
  globalSetup: './e2e/support/globalSetup.ts',
  // React logs its warnings only in a development build.
  metadata: { hasSimulator: true, previewMode: 'development' },
  use: { deviceScaleFactor: 2 },
});
