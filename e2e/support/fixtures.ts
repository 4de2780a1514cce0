import { test as baseTest, expect } from '@playwright/test';
import { PREVIEW_DIRECTORY } from './globalSetup';
import { createServerClient } from './serverClient';
import { startServerHost } from './serverHost';

export { expect };
export { TEST_LOGINS } from './serverClient';

export const test = baseTest.extend({
  serverHost: [
    async ({}, provide) => {
      const host = await startServerHost();
      await provide({ ...host, previewUrl: await host.servePreview(PREVIEW_DIRECTORY) });
      host.close();
    },
    { scope: 'worker' },
  ],

  /** A real server on a fresh copy of the seeded database. */
  server: async ({ serverHost }, provide) => {
    await provide(createServerClient(await serverHost.startServer(JSON.parse(process.env.SERVER_TEMPLATE))));
    await serverHost.stopServer();
  },

  /**
   * Opens the app, signed in as `account` if one is given. An uncaught error in the app fails the test.
   * Options: `link` (a dhuri:// link), `settings` (dhuri.dev.* values), `page` (a second phone).
   */
  openApp: async ({ page: defaultPage, server, serverHost }, provide) => {
    const pageErrors = [];
    const pages = [];
    await provide(async (account?, { link, settings, page = defaultPage } = {}) => {
      pages.push(page);
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await page.addInitScript(
        (values) => Object.entries(values).forEach(([name, value]) => localStorage.setItem(`dhuri.dev.${name}`, value)),
        { apiUrl: server.url, hidePanel: 'true', ...(account && { refreshToken: account.refreshToken }), ...settings },
      );
      await page.goto(serverHost.previewUrl);
      if (link) await openLink(page, link);
    });
    // A route handler that still fetches when the server stops would fail the test.
    for (const page of pages) if (!page.isClosed()) await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(pageErrors).toEqual([]);
  },

  /** A page with its own storage, for a second user. */
  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

export async function openLink(page, link) {
  await page.evaluate((url) => globalThis.dhuriDev.openLink(url), link);
}
