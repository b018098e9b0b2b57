import { chromium, type FullConfig } from '@playwright/test';

import { DEV_SETTINGS_KEY } from '@/dev/devSettings';

const BUILD_TIMEOUT_MS = 600_000;

/** Metro builds on the first request. Making it here keeps the build out of the tests' timeouts. */
export default async function buildPreview(config: FullConfig) {
  const { baseURL, launchOptions } = config.projects[0].use;
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ baseURL });
  await page.addInitScript(
    (key) => localStorage.setItem(key, '{"isOffline":true}'),
    DEV_SETTINGS_KEY,
  );
  // Closing the page ends the waits below, which would otherwise last until their timeout.
  page.on('pageerror', (error) => page.close({ reason: error.message }));
  const [bundleResponse] = await Promise.all([
    page.waitForResponse(/\.bundle/, { timeout: BUILD_TIMEOUT_MS }),
    page.goto('/', { timeout: BUILD_TIMEOUT_MS }),
  ]);
  if (!bundleResponse.ok())
    throw new Error(`Metro failed to build: ${await bundleResponse.text()}`);
  await page.getByTestId('dev-menu-handle').waitFor({ timeout: BUILD_TIMEOUT_MS });
  await browser.close();
}
