import type { Page } from '@playwright/test';

import { expect, test } from './support';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getAudio = (page: Page) => page.locator('audio');
const getPosition = (page: Page) =>
  getAudio(page).evaluate((audio: HTMLAudioElement) => audio.currentTime);

async function openSampleBrief(page: Page): Promise<void> {
  await page.goto('/');
  await page.getByRole('button', { name: /min listen$/ }).click();
  await expect(page.getByRole('slider')).toBeVisible();
}

test('plays a brief at the selected speed', async ({ page }) => {
  await openSampleBrief(page);

  await getButton(page, 'Playback speed 1×').click();
  await getButton(page, 'Playback speed 1.25×').click();
  await getButton(page, 'Play').click();

  await expect.poll(() => getPosition(page)).toBeGreaterThan(1);
  await expect(getAudio(page)).toHaveJSProperty('playbackRate', 1.5);
});

test('skips 15 seconds', async ({ page }) => {
  await openSampleBrief(page);

  await getButton(page, 'Skip forward 15 seconds').click();

  await expect(getAudio(page)).toHaveJSProperty('currentTime', 15);
});

test('seeks to the tapped point of the seek bar', async ({ page }) => {
  await openSampleBrief(page);
  const slider = page.getByRole('slider');
  const durationSeconds = Number(await slider.getAttribute('aria-valuemax'));

  await slider.tap();

  await expect.poll(async () => (await getPosition(page)) / durationSeconds).toBeCloseTo(0.5, 1);
});

test('highlights a tapped paragraph and seeks to it', async ({ page }) => {
  await openSampleBrief(page);
  const paragraph = page.getByLabel(/\(\w{3} \d+.*\.$/).nth(1);

  await paragraph.click({ position: { x: 4, y: 4 } });

  await expect(paragraph).toHaveAttribute('aria-selected', 'true');
  await expect.poll(() => getPosition(page)).toBeGreaterThan(5);
});

test('keeps playing in the mini player after leaving the reader', async ({ page }) => {
  await openSampleBrief(page);
  await getButton(page, 'Play').click();

  await getButton(page, 'Back').click();

  await expect(page.getByRole('button', { name: /^Now playing/ })).toContainText(/0:0[2-9] \//);
});

test('plays the latest brief offline', async ({ page, context, api, signIn }) => {
  await api.addHoldings({ symbol: 'AAPL', market: 'US', quantity: '2' });
  await signIn();
  await expect(page.getByText(/^Downloaded · /)).toBeVisible();
  await context.setOffline(true);

  await getButton(page, 'Play').click();

  await expect.poll(() => getPosition(page)).toBeGreaterThan(1);
});
