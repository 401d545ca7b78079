import { connectBrokerage, expect, signInByEmailCode, test } from './support';

test('acceptance check 11: deleting the account leaves an empty portfolio', async ({
  page,
  api,
  signIn,
}) => {
  await signIn();
  await connectBrokerage(page);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete account' }).last().click();

  await expect(page.getByText('Sample portfolio')).toBeVisible();
  await signInByEmailCode(page, api.email);
  await expect(page.getByRole('heading', { name: 'Add holding' })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Start with one holding')).toBeVisible();
});

test('a notification setting is saved to the account', async ({ page, api, signIn }) => {
  await signIn();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await page.getByRole('switch', { name: 'US close' }).click();

  await expect
    .poll(async () => (await api.send<{ notify_types: string[] }>('GET', '/profile')).notify_types)
    .not.toContain('us_close');
});

test('the language setting survives a restart', async ({ page, signIn }) => {
  await signIn();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Language/ }).click();

  await page.getByRole('radio', { name: '한국어' }).click();
  await page.reload();

  await expect(page.getByRole('tab', { name: '설정' })).toBeVisible();
});
