import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './dev/chromium';
import { E2E_ADDRESS } from './dev/environment';

const baseURL = `http://${E2E_ADDRESS.host}:${E2E_ADDRESS.ports.app}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL,
    launchOptions: {
      executablePath: findChromiumPath(),
      // No test reaches another host. The Firestore SDK otherwise probes one when its server is down.
      args: [`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${E2E_ADDRESS.host}`],
    },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Africa/Cairo',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'tsx dev/serveForE2e.ts',
    url: baseURL,
    timeout: 240_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
  },
});
