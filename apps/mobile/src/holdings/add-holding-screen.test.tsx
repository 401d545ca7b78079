import {
  advanceTime,
  buildHolding,
  buildInstrument,
  buildKoreanInstrument,
  createFakeBackend,
  refuse,
  renderApp,
} from '@portfolio-brief/dev/testing';
import { act, screen } from '@testing-library/react-native';

type SearchReply = Parameters<ReturnType<typeof createFakeBackend>['respond']>[1];

async function renderAddHolding(searchReply: SearchReply = { results: [buildKoreanInstrument()] }) {
  const backend = createFakeBackend();
  backend.respond('GET /instruments', searchReply);
  backend.respond('POST /holdings', buildHolding());
  const app = await renderApp({ backend, initialRoutes: [{ name: 'AddHolding' }] });
  async function search(text: string) {
    await app.user.type(screen.getByLabelText('Search'), text);
    await advanceTime(250);
  }
  return { ...app, search };
}

describe('Add Holding', () => {
  it('fills the price and a quantity of 1 from a popular ticker', async () => {
    const { user } = await renderAddHolding();

    await user.press(await screen.findByRole('button', { name: 'AAPL' }));

    expect(await screen.findByLabelText('Shares')).toHaveDisplayValue('1');
    expect(screen.getByLabelText('Cost per share (optional)')).toHaveDisplayValue('204');
  });

  it('lists a result with its code and market', async () => {
    const { search } = await renderAddHolding();

    await search('삼성');

    expect(
      await screen.findByRole('button', { name: 'Samsung Electronics, 005930 · 삼성전자, KOSPI' }),
    ).toBeOnTheScreen();
  });

  it('sends one request for a typed word', async () => {
    const { backend, search } = await renderAddHolding();

    await search('samsung');

    const queries = backend.getRequests('GET /instruments').map(({ query }) => query);
    expect(queries).toEqual([{ query: 'samsung' }]);
  });

  it('fetches the price of the selected result', async () => {
    const { backend, search, user } = await renderAddHolding();
    await search('samsung');

    await user.press(await screen.findByRole('button', { name: /^Samsung Electronics/ }));

    expect(backend.getRequests('GET /instruments/KOSPI/005930')).toHaveLength(1);
  });

  it('suggests the exact symbol when nothing matches', async () => {
    const { search } = await renderAddHolding({ results: [] });

    await search('zzzz');

    expect(await screen.findByText(/^Type the exact symbol/)).toBeOnTheScreen();
  });

  it('looks up a symbol that only names matched', async () => {
    const { search, user } = await renderAddHolding(({ query }) => ({
      results: [
        query.lookup ? buildInstrument({ symbol: 'APP', name: 'AppLovin' }) : buildInstrument(),
      ],
    }));
    await search('app');

    await user.press(await screen.findByRole('button', { name: 'Look up APP as a symbol' }));

    expect(await screen.findByRole('button', { name: 'APP, AppLovin, US' })).toBeOnTheScreen();
  });

  it('says when symbols cannot be looked up', async () => {
    const { search } = await renderAddHolding(refuse(503, 'market_data_unavailable'));

    await search('zzzz');

    expect(await screen.findByText(/can’t look up symbols right now/)).toBeOnTheScreen();
  });

  it('disables the popular tickers while offline', async () => {
    const { services } = await renderAddHolding();
    await screen.findByRole('button', { name: 'AAPL' });

    act(() => services.networkMonitor.setConnected(false));

    expect(screen.getByRole('button', { name: 'AAPL' })).toBeDisabled();
  });

  it('saves cash in the selected currency', async () => {
    const { backend, user } = await renderAddHolding();
    await user.press(screen.getByRole('radio', { name: 'Cash' }));
    await user.press(screen.getByRole('radio', { name: 'Korean won' }));
    await user.type(screen.getByLabelText('Amount'), '700,000');

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(backend.getRequests('POST /holdings')[0]?.body).toMatchObject({
      symbol: 'KRW',
      market: 'CASH',
      quantity: '700000',
    });
  });

  it('shows how a cash amount was read', async () => {
    const { user } = await renderAddHolding();
    await user.press(screen.getByRole('radio', { name: 'Cash' }));

    await user.paste(screen.getByLabelText('Amount'), '1200,5');

    expect(screen.getByLabelText('Position value, $1,200.50')).toBeOnTheScreen();
  });

  it('refuses cents after the currency changes to won', async () => {
    const { user } = await renderAddHolding();
    await user.press(screen.getByRole('radio', { name: 'Cash' }));
    await user.type(screen.getByLabelText('Amount'), '10.50');

    await user.press(screen.getByRole('radio', { name: 'Korean won' }));

    expect(await screen.findByText('Enter whole won, with no decimals.')).toBeOnTheScreen();
  });

  describe('after switching away from a typed cash amount', () => {
    async function renderWithHiddenCash() {
      const app = await renderAddHolding();
      await app.user.press(screen.getByRole('radio', { name: 'Cash' }));
      await app.user.press(screen.getByRole('radio', { name: 'Korean won' }));
      await app.user.type(screen.getByLabelText('Amount'), '700,000');
      await app.user.press(screen.getByRole('radio', { name: /^Stock/ }));
      return app;
    }

    it('keeps the amount and its currency', async () => {
      const { user } = await renderWithHiddenCash();

      await user.press(screen.getByRole('radio', { name: 'Cash' }));

      expect(screen.getByLabelText('Amount')).toHaveDisplayValue('700,000');
      expect(screen.getByRole('radio', { name: 'Korean won' })).toBeChecked();
    });

    it('asks for confirmation on Close', async () => {
      const { user } = await renderWithHiddenCash();

      await user.press(screen.getByRole('button', { name: 'Close' }));

      expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
    });

    it('returns to Home when a stock is saved', async () => {
      const { user } = await renderWithHiddenCash();
      await user.press(await screen.findByRole('button', { name: 'AAPL' }));

      await user.press(await screen.findByRole('button', { name: 'Save' }));

      expect(await screen.findByText('Total value')).toBeOnTheScreen();
    });
  });
});
