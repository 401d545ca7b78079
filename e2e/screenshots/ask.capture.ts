import { API_URL, captureScreen, expect, VARIED_HOLDINGS, type Scene } from '../support';

async function openAsk({ page, api, signIn, translate }: Scene): Promise<void> {
  await api.importHoldings(VARIED_HOLDINGS);
  await signIn();
  await page.getByRole('tab', { name: translate('Ask', '질문') }).click();
}

async function sendQuestion({ page, translate }: Scene, text: string): Promise<void> {
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button', { name: translate('Send', '보내기') }).click();
}

captureScreen('ask', async (scene) => {
  const { page, translate, capture } = scene;
  await openAsk(scene);
  await expect(
    page.getByRole('heading', { name: translate(/what you own/, /내 자산/) }),
  ).toBeVisible();
  await capture('ask-empty');

  await sendQuestion(scene, translate('What if Nvidia drops 10%?', '엔비디아 10% 빠지면?'));
  await expect(page.getByText(translate('29 of 30 left', '30번 중 29번 남음'))).toBeVisible();
  await sendQuestion(scene, translate('Should I sell my Bitcoin?', '비트코인 팔까?'));
  await expect(page.getByText(translate('28 of 30 left', '30번 중 28번 남음'))).toBeVisible();
  await capture('ask');

  await page.route(`${API_URL}/ask`, (route) =>
    route.fulfill({
      status: 500,
      contentType: 'application/problem+json',
      json: { code: 'server_error' },
    }),
  );
  await sendQuestion(scene, translate('Why is Apple down?', '애플 왜 떨어졌어?'));
  const retryButton = page.getByRole('button', { name: translate('Retry', '다시 시도') });
  await expect(retryButton).toBeVisible();
  await capture('ask-failed');

  await page.route(`${API_URL}/ask`, () => {});
  await retryButton.click();
  await page
    .getByRole('textbox')
    .fill(translate('And how about Samsung? ', '삼성전자는 어때? ').repeat(4));
  await capture('ask-pending');

  await page.context().setOffline(true);
  await page.getByRole('textbox').evaluate((input) => input.blur());
  await expect(page.getByRole('textbox')).not.toBeEditable();
  await capture('ask-offline');
});

captureScreen('ask limit', async (scene) => {
  const { page, api, translate, capture } = scene;
  await api.importHoldings(VARIED_HOLDINGS);
  for (let index = 0; index < 30; index += 1) {
    await api.send('POST', '/ask', { text: translate('Why did Nvidia move?', '엔비디아 뉴스') });
  }
  await openAsk(scene);
  await expect(page.getByText(translate(/You can ask again/, /다시 물어볼 수/))).toBeVisible();
  await expect(page.getByLabel(translate(/^You asked/, /^내 질문/)).first()).toBeVisible();
  await capture('ask-limit');
});

const STATES = { loading: undefined, error: { status: 400, json: { code: 'bad_request' } } };

for (const [state, response] of Object.entries(STATES)) {
  captureScreen(`ask ${state}`, async (scene) => {
    const { page, translate, capture } = scene;
    await page.route(`${API_URL}/ask`, (route) => response && route.fulfill(response));
    await openAsk(scene);
    await expect(page.getByText(translate('30 of 30 left', '30번 중 30번 남음'))).toBeVisible();
    await capture(`ask-${state}`);
  });
}
