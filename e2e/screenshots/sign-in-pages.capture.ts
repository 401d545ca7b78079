import { captureScreen, expect } from '../support';

captureScreen('sign-in pages', async ({ page, api, translate, capture }) => {
  const { authorization_url: url } = await api.send<{ authorization_url: string }>(
    'POST',
    '/auth/start',
    {
      code_challenge: 'a'.repeat(43),
      state: crypto.randomUUID(),
      redirect_uri: 'portfoliobrief://auth',
      language: translate('en', 'ko'),
    },
  );
  await page.goto(url);
  await capture('sign-in-page-email');

  await page.getByRole('textbox').fill(api.email);
  await page.keyboard.press('Enter');
  await expect(page.getByText(api.email)).toBeVisible();
  await capture('sign-in-page-code');

  await page.getByRole('textbox').fill('000000');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-page-wrong-code');

  await page.context().clearCookies();
  await page.reload();
  await capture('sign-in-page-expired');
});
