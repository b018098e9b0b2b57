import { test as baseTest, type BrowserContext, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { DEV_SETTINGS_KEY, type DevSettings } from '@/dev/devSettings';
import { startTestServer, type TestServer } from '@/test/support/server';

import { Phone } from './Phone';

const EXPECTED_MESSAGES = [
  // react-native-web, for React Navigation and the bottom sheet.
  'props.pointerEvents is deprecated',
  // Chromium, for a 4xx response.
  'Failed to load resource',
  '[Reanimated] Reduced motion setting is enabled',
  'Error: Simulated failure',
];

/** Installs the app on a new phone. Phones of one test share their test login. */
export type OpenPhone = (devSettings?: Partial<DevSettings>) => Promise<Phone>;

function isUnexpectedWarning(message: string): boolean {
  return !EXPECTED_MESSAGES.some((expectedMessage) => message.includes(expectedMessage));
}

export const test = baseTest.extend<{ openPhone: OpenPhone }, { server: TestServer }>({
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
    expect(warnings.filter(isUnexpectedWarning)).toEqual([]);
  },
});

export { expect };
