import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Stops Vite from looking for a PostCSS configuration in the app's directory.
  css: { postcss: {} },
  test: {
    globalSetup: 'test/support/globalSetup.ts',
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
