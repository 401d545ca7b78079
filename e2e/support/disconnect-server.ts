import type { Page } from '@playwright/test';

import { API_URL } from './fixtures';

/** Fails the API's requests and new sockets. The app's own files still load. */
export async function disconnectServer(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.routeWebSocket(/\/ws$/, (socket) => socket.close());
}
