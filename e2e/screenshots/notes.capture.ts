import { API_URL, captureScreen, type Scene } from '../support';

async function openNote({ page, api, signIn, translate }: Scene): Promise<void> {
  await api.addHoldings({ symbol: 'NVDA', market: 'US', quantity: '85' });
  await signIn();
  await page.getByRole('button', { name: /^NVDA/ }).click();
  await page
    .getByRole('heading', { name: translate('What moved it', '움직임과 소식') })
    .evaluate((heading) => heading.scrollIntoView());
}

captureScreen('note', async (scene) => {
  await openNote(scene);
  await scene.page
    .getByText(scene.translate(/^Price as of/, /시세 기준$/))
    .evaluate((caption) => caption.scrollIntoView({ block: 'center' }));
  await scene.capture('note');
});

const STATES = {
  loading: undefined,
  unavailable: { status: 404, json: { code: 'note_unavailable' } },
  error: { status: 400, json: { code: 'bad_request' } },
};

for (const [state, response] of Object.entries(STATES)) {
  captureScreen(`note ${state}`, async (scene) => {
    const url = `${API_URL}/holdings/*/note`;
    await scene.page.route(
      url,
      (route) =>
        response && route.fulfill({ ...response, contentType: 'application/problem+json' }),
    );
    await openNote(scene);
    await scene.capture(`note-${state}`);
  });
}
