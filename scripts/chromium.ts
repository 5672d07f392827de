import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

function findChromium(): string {
  const found =
    process.env.CHROMIUM ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!found)
    throw new Error('Chromium was not found. Put it on the PATH, or set CHROMIUM to its executable.');
  return found;
}

/** The installed Chromium. Playwright downloads no browser of its own. */
export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
};

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  permissions: ['clipboard-read', 'clipboard-write'],
};
