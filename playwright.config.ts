import {defineConfig} from '@playwright/test';
import {getChromiumLaunchOptions} from './scripts/lib/chromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/browser-test-results',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: {timeout: 20_000},
  use: {
    launchOptions: getChromiumLaunchOptions(),
    permissions: ['clipboard-read', 'clipboard-write'],
    viewport: {width: 390, height: 844},
  },
});
