import {
  buildHolding,
  buildPortfolio,
  buildQuote,
  createFakeBackend,
  renderApp,
} from '@portfolio-brief/dev/testing';
import { screen } from '@testing-library/react-native';

const TWO_CURRENCY_PORTFOLIO = buildPortfolio({
  holdings: [
    buildHolding(),
    buildHolding({ id: 'samsung', market: 'KOSPI', quote: buildQuote({ currency: 'KRW' }) }),
  ],
  day_change: { usd: '27.50', krw: '60000' },
  trading_dates: ['2027-01-06', '2027-01-07'],
  day_change_breakdown: {
    markets: [
      { market: 'US', trading_dates: ['2027-01-06'], amount: { usd: '40.00', krw: '56000' } },
      { market: 'KOSPI', trading_dates: ['2027-01-07'], amount: { usd: '-10.00', krw: '-14000' } },
    ],
    currency_effect: { usd: '-2.50', krw: '18000' },
  },
});

async function openSheet({ areAmountsHidden = false } = {}) {
  const backend = createFakeBackend();
  backend.respond('GET /portfolio', TWO_CURRENCY_PORTFOLIO);
  const { user } = await renderApp({ backend, preferences: { areAmountsHidden } });
  await user.press(await screen.findByRole('button', { name: /\(\+2\.00%\)/ }));
}

it('lists each market with its date, and the exchange rate apart', async () => {
  await openSheet();

  expect(screen.getByLabelText('US stocks & ETFs, +$40.00, Wed, Jan 6')).toBeVisible();
  expect(screen.getByLabelText('KOSPI, −$10.00, Thu, Jan 7')).toBeVisible();
  expect(screen.getByLabelText(/^Exchange rate, −\$2\.50, Fri, Jan 8/)).toBeVisible();
});

it('dates the total through the rate’s date when the rate moved it', async () => {
  await openSheet();

  expect(screen.getByLabelText(/^Total, \+\$27\.50, Jan 6.*8$/)).toBeVisible();
});

it('masks the lines while amounts are hidden', async () => {
  await openSheet({ areAmountsHidden: true });

  expect(screen.getByLabelText('KOSPI, amount hidden, Thu, Jan 7')).toBeVisible();
});

it('has no breakdown for one market in the display currency', async () => {
  await renderApp();

  expect(await screen.findByText('+$40.00 (+2.00%)')).toBeVisible();
  expect(screen.queryByRole('button', { name: /\(\+2\.00%\)/ })).toBeNull();
});
