import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/environment';

import { test } from './fixtures';
import type { ServerApi } from './server-api';

const VARIANTS = [
  { colorScheme: 'light', language: 'en', width: 390, height: 844 },
  { colorScheme: 'dark', language: 'ko', width: 430, height: 932 },
  { colorScheme: 'dark', language: 'en', width: 320, height: 640 },
  { colorScheme: 'light', language: 'ko', width: 320, height: 640 },
] as const;

const REGIONS = {
  en: { locale: 'en-US', timezoneId: 'America/New_York', currency: 'USD' },
  ko: { locale: 'ko-KR', timezoneId: 'Asia/Seoul', currency: 'KRW' },
};

export interface Scene {
  page: Page;
  api: ServerApi;
  signIn: () => Promise<void>;
  /** Returns the English or the Korean value, for the variant's language. */
  translate: <Value>(english: Value, korean: Value) => Value;
  /** Saves `screenshots/<name>-<variant>.png`. */
  capture: (name: string) => Promise<void>;
}

/** Runs `script` once per variant of color scheme, language and width, with a new account. */
export function captureScreen(title: string, script: (scene: Scene) => Promise<void>): void {
  for (const { colorScheme, language, width, height } of VARIANTS) {
    const variantName = `${colorScheme}-${language}`;
    const { locale, timezoneId, currency } = REGIONS[language];

    test.describe(variantName, () => {
      test.use({ colorScheme, locale, timezoneId, viewport: { width, height } });

      test(title, async ({ page, api, signIn }) => {
        await page.emulateMedia({ reducedMotion: 'reduce' });
        await api.send('PATCH', '/profile', {
          language,
          display_currency: currency,
          time_zone: timezoneId,
        });
        await script({
          page,
          api,
          signIn,
          translate: (english, korean) => (language === 'ko' ? korean : english),
          capture: async (name) => {
            const fileName = `${name}-${variantName}.png`;
            await page.screenshot({
              path: path.join(ROOT_DIRECTORY, 'screenshots', fileName),
              animations: 'disabled',
            });
          },
        });
      });
    });
  }
}
