import type { Page } from '@playwright/test';

/** Presses the button that opens the file picker, and picks a path or a file with `text`. */
export async function chooseFile(page: Page, buttonName: string, file: string | { text: string }) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const chooser = await chooserPromise;
  await chooser.setFiles(
    typeof file === 'string'
      ? file
      : { name: 'positions.csv', mimeType: 'text/csv', buffer: Buffer.from(file.text) },
  );
}
