import type { Page } from '@playwright/test';

import { getEndToEndEnvironment } from '../../scripts/environment';

const CONTROL_URL = `http://127.0.0.1:${getEndToEndEnvironment().FAKE_BROKERAGE_PORT}/control`;

/** docs/brokerage.md lists the actions. */
export async function controlFakeBrokerage(page: Page, action: string): Promise<void> {
  await page.request.post(`${CONTROL_URL}/${action}`, { failOnStatusCode: true });
}

export function getPortalButton(page: Page, name: 'Allow' | 'Deny') {
  return page.getByTitle('Brokerage portal').contentFrame().getByRole('button', { name });
}

/** Starts from the empty Home, and ends on Home with the imported holdings. */
export async function connectBrokerage(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Connect a brokerage' }).click();
  await getPortalButton(page, 'Allow').click();
  await page.getByRole('button', { name: 'Import 3 positions' }).click();
  await page.getByRole('button', { name: /^VOO, 22 shares.*synced/ }).waitFor();
}
