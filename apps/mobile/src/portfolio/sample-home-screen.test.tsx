import {
  advanceTime,
  buildPortfolio,
  buildSample,
  createFakeBackend,
  renderApp,
} from '@portfolio-brief/dev/testing';
import { act, screen } from '@testing-library/react-native';

describe('Sample Home', () => {
  it('shows a visitor the sample holdings with their values', async () => {
    await renderApp({ isSignedIn: false });

    expect(await screen.findByLabelText('AAPL, 10 shares, $2,040.00, +2.00%')).toBeOnTheScreen();
    expect(screen.getByText('Sample portfolio')).toBeOnTheScreen();
  });

  it('switches to won without saving anything on the server', async () => {
    const { backend, user } = await renderApp({ isSignedIn: false });

    await user.press(screen.getByRole('radio', { name: 'KRW' }));

    expect(await screen.findByText('+₩56,000 (+2.00%)')).toBeOnTheScreen();
    expect(backend.getRequests('PATCH /profile')).toEqual([]);
  });

  it('updates its prices on a quotes.updated event', async () => {
    const { backend } = await renderApp({ isSignedIn: false });
    await screen.findByText('Total value');
    const portfolio = buildPortfolio({ total_value: { usd: '2100.00', krw: '2940000' } });
    backend.respond('GET /sample', buildSample({ portfolio }));

    act(() => backend.emit({ type: 'quotes.updated' }));

    expect(await screen.findByText('$2,100.00')).toBeOnTheScreen();
  });

  it('requests the sample in Korean for a Korean user', async () => {
    const { backend } = await renderApp({ isSignedIn: false, preferences: { language: 'ko' } });

    expect(await screen.findByText('샘플 포트폴리오')).toBeOnTheScreen();
    expect(backend.getRequests('GET /sample')[0]?.query).toEqual({ language: 'ko' });
  });

  it('loads without user action once an unreachable server returns', async () => {
    const backend = createFakeBackend();
    backend.setReachable(false);
    await renderApp({ backend, isSignedIn: false });
    await screen.findByText('We can’t reach Portfolio Brief. Check your connection.');

    backend.setReachable(true);
    await advanceTime(5_000);

    expect(await screen.findByText('Sample portfolio')).toBeOnTheScreen();
  });
});
