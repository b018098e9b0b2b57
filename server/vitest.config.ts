import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Stops Vite from looking for a PostCSS configuration in the app's directory.
  css: { postcss: {} },
  test: {
    globalSetup: 'test/support/globalSetup.ts',
    // The AWS SDK is pinned to a release that supports Node 20; its notice concerns later ones.
    env: { AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true' },
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
