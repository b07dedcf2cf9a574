import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/chromium';

const PORT = process.env.E2E_PORT ?? '4173';
// Set E2E_URL to drive a running `npm start` instead of the exported build.
const running = process.env.E2E_URL;

export default defineConfig({
  testDir: 'e2e',
  timeout: 300_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  // A flow spends about a third of its time waiting for a screen to settle.
  workers: '150%',
  forbidOnly: Boolean(process.env.CI),
  // CI runs these beside Jest. A flow that passes only at its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: running ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // Drawing a sheet's every frame is a quarter of a flow's work. Flows that it bears on turn it on.
    reducedMotion: 'reduce',
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-software-rasterizer'],
    },
  },
  webServer: running
    ? undefined
    : { command: `sirv dist/web --port ${PORT} --quiet`, port: Number(PORT) },
});
