import { defineConfig } from '@playwright/test';
import which from 'which';

import { EXPO_ENVIRONMENT } from './dev/scripts/expoEnvironment';

const previewPort = process.env.PREVIEW_PORT ?? '8097';
const previewUrl = `http://localhost:${previewPort}`;

function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath)
    throw new Error('Cannot find chromium on PATH: set CHROMIUM_PATH to its executable');
  return executablePath;
}

export default defineConfig({
  globalSetup: './e2e/support/buildPreview.ts',
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'accessibility', testDir: 'e2e/accessibility' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    baseURL: previewUrl,
    launchOptions: { executablePath: findChromium() },
    locale: 'en-US',
    timezoneId: 'UTC',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npx expo start dev --localhost --port ${previewPort}`,
    url: `${previewUrl}/status`,
    env: EXPO_ENVIRONMENT,
    reuseExistingServer: true,
    timeout: 180_000,
  },
});
