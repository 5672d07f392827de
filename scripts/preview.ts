import type { AddressInfo } from 'node:net';
import type { Server } from 'node:http';
import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import { createServer } from 'http-server';
import { LAUNCH_OPTIONS, PHONE } from './chromium';

/** Opens a fresh install of the preview, with `query` in its address. */
export type OpenPreview = (query?: string, options?: BrowserContextOptions) => Promise<Page>;

/** Serves dev/dist on this machine and runs Chromium for as long as `work` takes. */
export async function withPreview(work: (open: OpenPreview) => Promise<void>): Promise<void> {
  const server = createServer({ root: 'dev/dist' });
  const port = await new Promise<number>((resolve) =>
    server.listen(0, '127.0.0.1', function (this: Server) {
      resolve((this.address() as AddressInfo).port);
    }),
  );
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  try {
    await work(async (query = '', options = {}) => {
      const page = await browser.newPage({ ...PHONE, ...options });
      // tsx wraps functions in this helper, including those that are sent to the page.
      await page.addInitScript('window.__name = (named) => named');
      await page.goto(`http://127.0.0.1:${port}/${query}`);
      await page.getByTestId('new-calculation').waitFor();
      return page;
    });
  } finally {
    await browser.close();
    server.close();
  }
}

export async function tap(page: Page, ...testIds: string[]): Promise<void> {
  for (const id of testIds) await page.getByTestId(id).filter({ visible: true }).first().tap();
}

export const copy = (page: Page, text: string): Promise<void> =>
  page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
