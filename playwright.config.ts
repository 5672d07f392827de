import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE } from './scripts/chromium';

const port = Number(process.env.PORT ?? 8377);

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 15_000,
  },
  webServer: { command: `http-server dev/dist -a 127.0.0.1 -p ${port} --silent`, port },
});
