import {
  advanceTime,
  buildPortfolio,
  createFakeBackend,
  neverRespond,
  renderApp,
} from '@portfolio-brief/dev/testing';
import { screen } from '@testing-library/react-native';

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

const RETRY_INTERVAL_MS = 5_000;

const SCREENS: [string, RenderOptions][] = [
  ['Home', {}],
  ['Sample Home', { isSignedIn: false }],
  ['Briefs', { tab: 'Briefs' }],
  ['Ask', { tab: 'Ask' }],
  ['Review', { initialRoutes: [{ name: 'Review' }] }],
  ['Brief Reader', { initialRoutes: [{ name: 'BriefReader', params: { briefId: 'brief-1' } }] }],
  ['Holding Detail', { initialRoutes: [{ name: 'HoldingDetail', params: { holdingId: '1' } }] }],
  [
    'Holding Form',
    { initialRoutes: [{ name: 'HoldingForm', params: { symbol: 'AAPL', market: 'US' } }] },
  ],
];

/** Renders an error state. Each later request stays pending. */
async function renderErrorState(options: RenderOptions = {}) {
  const backend = createFakeBackend();
  backend.setReachable(false);
  const app = await renderApp({ backend, ...options });
  await screen.findByRole('button', { name: 'Retry' });
  backend.respond('GET /.*', neverRespond);
  backend.setReachable(true);
  return app;
}

describe('an error without cached data', () => {
  it.each(SCREENS)('stays on %s during an automatic retry', async (_name, options) => {
    const { backend } = await renderErrorState(options);

    await advanceTime(RETRY_INTERVAL_MS + 100);

    expect(backend.getRequests('GET /.*')).not.toEqual([]);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('is replaced by the data of a successful retry', async () => {
    const { backend } = await renderErrorState();
    backend.respond('GET /portfolio', buildPortfolio());

    await advanceTime(RETRY_INTERVAL_MS);

    expect(await screen.findByText('AAPL')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });

  it('shows progress on Retry while its request is pending', async () => {
    const { user } = await renderErrorState();

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByRole('button', { name: 'Retry', busy: true })).toBeOnTheScreen();
  });
});
