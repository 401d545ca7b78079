import type { Portfolio } from '@portfolio-brief/api-client';
import {
  advanceTime,
  buildHolding,
  buildPortfolio,
  buildQuote,
  createFakeBackend,
  neverRespond,
  refuse,
  renderApp,
} from '@portfolio-brief/dev/testing';
import { act, screen } from '@testing-library/react-native';

import * as instrumentAvatar from '~/ui/instrument-avatar';

const SAMSUNG = buildHolding({
  id: 'holding-samsung',
  symbol: '005930',
  market: 'KOSPI',
  name: 'Samsung Electronics',
  name_ko: '삼성전자',
  asset_class: 'kr_equity',
  quantity: '20',
  quote: buildQuote({ symbol: '005930', market: 'KOSPI', price: '70000', currency: 'KRW' }),
  value: { usd: '1000.00', krw: '1400000' },
  day_change_pct: '-1.06',
});

async function renderHome(portfolio: Partial<Portfolio>, preferences = {}) {
  const backend = createFakeBackend();
  backend.respond('GET /portfolio', buildPortfolio(portfolio));
  const app = await renderApp({ backend, preferences });
  await advanceTime(1);
  return app;
}

describe('the summary', () => {
  it('labels the day change with its trading date', async () => {
    await renderHome({ trading_dates: ['2027-01-07'] });

    expect(screen.getByText('+$40.00 (+2.00%)')).toBeOnTheScreen();
    expect(screen.getByText('Thu, Jan 7')).toBeOnTheScreen();
  });

  it('says that the total is incomplete when a price is missing', async () => {
    await renderHome({ is_complete: false });

    expect(screen.getByText(/this total leaves those holdings out/)).toBeOnTheScreen();
  });

  it('labels simulated prices', async () => {
    await renderHome({ holdings: [buildHolding({ quote: buildQuote({ source: 'simulator' }) })] });

    expect(screen.getByText('Simulated prices')).toBeOnTheScreen();
  });

  it('summarizes the chart for screen readers', async () => {
    await renderHome({});

    expect(screen.getByRole('img', { name: /from \$1,900\.00 to \$2,040\.00/ })).toBeOnTheScreen();
  });

  it('states the change over the chart', async () => {
    await renderHome({});

    expect(screen.getByText('Current holdings, past month +7.4%')).toBeOnTheScreen();
  });

  it('hides every amount and quantity on request', async () => {
    const { user } = await renderHome({});

    await user.press(screen.getByRole('button', { name: 'Hide amounts' }));

    expect(screen.queryAllByText(/\$|10 shares/)).toEqual([]);
    expect(screen.queryAllByLabelText(/\$|10 shares/)).toEqual([]);
    expect(screen.getByText('+2.00%')).toBeOnTheScreen();
  });
});

describe('the holdings', () => {
  it('are grouped by asset class with subtotals', async () => {
    const value = { usd: '1234.00', krw: '1727600' };

    await renderHome({ holdings: [SAMSUNG], groups: [{ asset_class: 'kr_equity', value }] });

    expect(screen.getByRole('heading', { name: 'Korean stocks' })).toBeOnTheScreen();
    expect(screen.getByText('$1,234.00')).toBeOnTheScreen();
  });

  it('state cash in the display currency once', async () => {
    const cash = buildHolding({ market: 'CASH', symbol: 'USD', quantity: '2040', quote: null });

    await renderHome({ holdings: [cash] });

    expect(screen.getByRole('button', { name: /, USD, \$2,040\.00/ })).toBeOnTheScreen();
  });

  it('use Korean names in Korean', async () => {
    await renderHome({ holdings: [SAMSUNG] }, { language: 'ko' });

    expect(screen.getByLabelText('삼성전자, 20주, $1,000.00, −1.06%')).toBeOnTheScreen();
  });

  it('show "No price" in place of a value that is unknown', async () => {
    const value = { usd: null, krw: null };

    await renderHome({ holdings: [buildHolding({ quote: null, value, day_change_pct: null })] });

    expect(screen.getByLabelText('AAPL, 10 shares, No price')).toBeOnTheScreen();
  });

  it('tag a brokerage holding as synced', async () => {
    await renderHome({ holdings: [buildHolding({ source: 'brokerage', connection_id: 'one' })] });

    expect(screen.getByText('synced')).toBeOnTheScreen();
  });

  it('tag a quote as delayed once it ages past 20 minutes', async () => {
    const quote = buildQuote({ market: 'CRYPTO', as_of: '2027-01-08T21:10:15Z' });
    await renderHome({ holdings: [buildHolding({ quote })] });
    expect(screen.queryByText('delayed')).not.toBeOnTheScreen();

    await advanceTime(30_000);

    expect(screen.getByText('delayed')).toBeOnTheScreen();
  });

  it('render only the changed row on a quote update', async () => {
    const renderAvatar = jest.spyOn(instrumentAvatar, 'InstrumentAvatar');
    const { backend } = await renderHome({ holdings: [buildHolding(), SAMSUNG] });
    const apple = buildHolding({ day_change_pct: '3.00' });
    backend.respond('GET /portfolio', buildPortfolio({ holdings: [apple, SAMSUNG] }));
    renderAvatar.mockClear();

    act(() => backend.emit({ type: 'quotes.updated' }));

    await screen.findByText('+3.00%');
    expect(renderAvatar.mock.calls.map(([props]) => props.instrument.symbol)).toEqual(['AAPL']);
  });

  it('mount only the first rows of 1,000', async () => {
    const holdings = Array.from({ length: 1_000 }, (_, index) =>
      buildHolding({ id: `holding-${index}` }),
    );

    await renderHome({ holdings });

    expect(screen.getAllByText('AAPL')).toHaveLength(13);
  });
});

describe('without a portfolio to show', () => {
  it('offers the ways to add a first holding', async () => {
    await renderHome({ holdings: [] });

    expect(screen.getByRole('button', { name: 'Add your first holding' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Connect a brokerage' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Import a CSV file' })).toBeEnabled();
  });

  it('shows a skeleton while loading', async () => {
    const backend = createFakeBackend();
    backend.respond('GET /portfolio', neverRespond);

    await renderApp({ backend });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    const backend = createFakeBackend();
    backend.respond('GET /portfolio', refuse(500, 'server_error'));
    const { user } = await renderApp({ backend });
    await advanceTime(1);
    backend.respond('GET /portfolio', buildPortfolio());

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('AAPL')).toBeOnTheScreen();
  });

  it('recovers from a rendering error on Reload', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const { backend, user } = await renderHome({ total_value: { usd: 'corrupt', krw: null } });
    backend.respond('GET /portfolio', buildPortfolio());

    await user.press(screen.getByRole('button', { name: 'Reload' }));

    expect(await screen.findByText('AAPL')).toBeOnTheScreen();
    logError.mockRestore();
  });
});
