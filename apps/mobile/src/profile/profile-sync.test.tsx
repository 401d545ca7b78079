import {
  advanceTime,
  buildProfile,
  createFakeBackend,
  neverRespond,
  renderApp,
  type FakeBackend,
} from '@portfolio-brief/dev/testing';
import { screen } from '@testing-library/react-native';

const getSavedFields = (backend: FakeBackend) =>
  backend.getRequests('PATCH /profile').map((request) => request.body);

const pressWon = ({ user }: Awaited<ReturnType<typeof renderApp>>) =>
  user.press(screen.getByRole('radio', { name: 'KRW' }));

describe('the display currency', () => {
  it('comes from the profile', async () => {
    const backend = createFakeBackend();
    backend.respond('GET /profile', buildProfile({ display_currency: 'KRW' }));

    await renderApp({ backend });

    expect(await screen.findByText('+₩56,000 (+2.00%)')).toBeOnTheScreen();
  });

  it('changes without waiting for the server', async () => {
    const app = await renderApp();
    app.backend.respond('PATCH /profile', neverRespond);

    await pressWon(app);

    expect(await screen.findByText('+₩56,000 (+2.00%)')).toBeOnTheScreen();
  });

  it('is saved to the profile once', async () => {
    const app = await renderApp();

    await pressWon(app);
    await advanceTime(1_000);

    expect(getSavedFields(app.backend)).toEqual([{ display_currency: 'KRW' }]);
  });

  it('is saved after reconnection when it was chosen offline', async () => {
    const app = await renderApp();
    app.backend.setReachable(false);
    await pressWon(app);

    app.backend.setReachable(true);
    await advanceTime(5_000);

    expect(getSavedFields(app.backend)).toEqual([{ display_currency: 'KRW' }]);
  });
});

describe('the profile', () => {
  it('receives the time zone of the device when it differs', async () => {
    const backend = createFakeBackend();
    backend.respond('GET /profile', buildProfile({ time_zone: 'Asia/Seoul' }));

    await renderApp({ backend });
    await advanceTime(1_000);

    expect(getSavedFields(backend)).toEqual([{ time_zone: 'America/New_York' }]);
  });

  it('receives the language of the app when it differs', async () => {
    const { backend } = await renderApp({ preferences: { language: 'ko' } });

    await advanceTime(1_000);

    expect(getSavedFields(backend)).toEqual([{ language: 'ko' }]);
  });

  it('is not written when nothing differs', async () => {
    const { backend } = await renderApp();

    await advanceTime(1_000);

    expect(getSavedFields(backend)).toEqual([]);
  });
});
