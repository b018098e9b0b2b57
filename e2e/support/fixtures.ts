import { test as baseTest, type BrowserContext, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { DEV_SETTINGS_KEY, type DevSettings } from '@/dev/devSettings';
import { startTestServer, type TestServer } from '@/test/support/server';

import { Phone } from './Phone';

// Logged by react-native-web for React Navigation and the bottom sheet, and by Chromium for 4xx.
const LIBRARY_MESSAGE_PATTERN = /^props\.pointerEvents is deprecated|^Failed to load resource/;

interface Fixtures {
  /** Installs the app on a new phone. Phones of one test share their test login. */
  openPhone: (devSettings?: Partial<DevSettings>) => Promise<Phone>;
}

export const test = baseTest.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  async openPhone({ browser, server }, provide) {
    const contexts: BrowserContext[] = [];
    const warnings: string[] = [];
    const testAccount = randomUUID();

    await provide(async (devSettings) => {
      const context = await browser.newContext();
      contexts.push(context);
      // Keeps Metro from reloading the page when a source file changes.
      await context.routeWebSocket(/\/(hot|message)/, () => undefined);
      await context.addInitScript(
        ([key, value]) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
        [DEV_SETTINGS_KEY, JSON.stringify({ apiUrl: server.url, testAccount, ...devSettings })],
      );

      const page = await context.newPage();
      page.on('pageerror', (error) => warnings.push(error.message));
      page.on('console', (message) => {
        if (['warning', 'error'].includes(message.type())) warnings.push(message.text());
      });
      const phone = new Phone(page);
      await phone.restartApp();
      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(warnings.filter((warning) => !LIBRARY_MESSAGE_PATTERN.test(warning))).toEqual([]);
  },
});

export { expect };
