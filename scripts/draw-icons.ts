/** Draws the PNG files in apps/mobile/assets from the logo's geometry. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { LOGO_BARS, LOGO_SIZE } from '../apps/mobile/src/theme/logo';
import { BRAND_GRADIENT } from '../apps/mobile/src/theme/tokens';
import { requireChromium } from './prerequisites';

const OUTPUT_DIRECTORY = path.join(__dirname, '../apps/mobile/assets');

function drawBackground(cornerRadius = 0): string {
  return `
    <linearGradient id="brand" x2="1" y2="1">
      <stop stop-color="${BRAND_GRADIENT[0]}"/><stop offset="1" stop-color="${BRAND_GRADIENT[1]}"/>
    </linearGradient>
    <rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" rx="${cornerRadius}" fill="url(#brand)"/>`;
}

function drawBars(scale = 1, color?: string): string {
  const bars = LOGO_BARS.map(
    ({ x, y, width, height, rx, fill }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" fill="${color ?? fill}"/>`,
  );
  return `<g transform="scale(${scale})" transform-origin="center">${bars.join('')}</g>`;
}

const IMAGES = [
  { name: 'icon', size: 1024, content: drawBackground() + drawBars() },
  { name: 'adaptive-icon-background', size: 1024, content: drawBackground() },
  // Android masks an adaptive icon down to its central two thirds.
  { name: 'adaptive-icon-foreground', size: 1024, content: drawBars(2 / 3) },
  { name: 'splash-icon', size: 512, content: drawBackground(LOGO_SIZE / 4) + drawBars() },
  { name: 'lock-screen-artwork', size: 512, content: drawBackground() + drawBars(0.8) },
  { name: 'notification-icon', size: 96, content: drawBars(1.5, 'white') },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: requireChromium() });
  const page = await browser.newPage();
  for (const { name, size, content } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<svg viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}" style="position:fixed;inset:0">${content}</svg>`,
    );
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void drawIcons();
