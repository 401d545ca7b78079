import { captureScreen, expect } from '../support';

captureScreen('settings', async ({ page, signIn, translate, capture }) => {
  const pressButton = (english: RegExp, korean: RegExp) =>
    page
      .getByRole('button', { name: translate(english, korean) })
      .last()
      .click();
  const goBack = () => pressButton(/^Back$/, /^뒤로$/);
  await signIn();
  await page.getByRole('tab', { name: translate('Settings', '설정') }).click();
  await expect(page.getByRole('switch')).toHaveCount(6);
  await capture('settings');

  await pressButton(/^Language/, /^언어/);
  await capture('settings-language');
  await goBack();

  await pressButton(/^Gain and loss/, /^등락 색상/);
  await capture('settings-gain-color');
  await goBack();

  await pressButton(/^Privacy/, /^개인정보/);
  await capture('settings-privacy');
  await goBack();

  await page.getByText(translate('Version', '버전')).scrollIntoViewIfNeeded();
  await capture('settings-account');

  await pressButton(/^Sign out/, /^로그아웃/);
  await capture('settings-sign-out');
  await pressButton(/^Cancel/, /^취소/);

  await pressButton(/^Delete account/, /^계정 삭제/);
  await page.getByRole('textbox').fill('DELETE');
  await capture('settings-delete-account');
  await goBack();

  await page.context().setOffline(true);
  await page
    .getByText(translate(/Showing saved values/, /저장된 값/))
    .last()
    .scrollIntoViewIfNeeded();
  await capture('settings-offline');
});
