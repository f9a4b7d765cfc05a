import { defineConfig } from '@playwright/test';

import e2eConfig from '../playwright.config';
import type { VariantOptions } from './support/fixtures';

const { webServer, ...baseConfig } = e2eConfig;

/** Each project is a variant, with a directory of its name in the output. */
export default defineConfig<VariantOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.ts',
  outputDir: '../test-results/screenshots',
  timeout: 300_000,
  use: { ...baseConfig.use, permissions: ['clipboard-read', 'clipboard-write'] },
  projects: [
    { name: 'default', use: { hasDarkCapture: true } },
    { name: 'narrow', use: { viewport: { width: 320, height: 690 } } },
    { name: 'large-text', use: { fontScale: 2 } },
    { name: 'overview', testMatch: 'overview.ts', use: { deviceScaleFactor: 2 } },
  ],
  // A `cwd` is relative to its configuration file.
  webServer: [webServer].flat().map(server => ({ ...server, cwd: `../${server.cwd ?? ''}` })),
});
