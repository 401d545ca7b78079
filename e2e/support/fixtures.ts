import { test as baseTest, expect } from '@playwright/test';

import { getEndToEndEnvironment } from '../../scripts/environment';

import { ServerApi } from './server-api';

interface Fixtures {
  /** A new account, used through the API. */
  api: ServerApi;
  /** Opens the app signed in to the account of `api`. */
  signIn: () => Promise<void>;
  /** Fails every test in which the app throws, or calls a host other than this machine. */
  pageGuard: void;
}

export const API_URL = getEndToEndEnvironment().PUBLIC_URL;

const LOCAL_HOSTNAMES = ['', 'localhost', '127.0.0.1'];

export const test = baseTest.extend<Fixtures>({
  api: async ({ playwright }, provide) => {
    const request = await playwright.request.newContext({ baseURL: API_URL });
    await provide(await ServerApi.createAccount(request));
    await request.dispose();
  },

  signIn: async ({ page, api }, provide) => {
    await provide(async () => {
      // A static file puts the page on the app's origin without starting the app.
      await page.goto('/metadata.json');
      await page.evaluate((token) => localStorage.setItem('session-token', token), api.token);
      await page.goto('/');
    });
  },

  pageGuard: [
    async ({ context }, provide) => {
      const problems: string[] = [];
      context.on('weberror', (webError) => problems.push(String(webError.error())));
      context.on('request', (request) => {
        if (!LOCAL_HOSTNAMES.includes(new URL(request.url()).hostname)) {
          problems.push(`Request to ${request.url()}`);
        }
      });
      await provide();
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});
