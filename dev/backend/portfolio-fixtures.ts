import type { HistoryPoint, Holding, Portfolio, Quote, Sample } from '@portfolio-brief/api-client';

export function buildQuote(overrides: Partial<Quote> = {}): Quote {
  return {
    symbol: 'AAPL',
    market: 'US',
    price: '204',
    previous_close: '200',
    currency: 'USD',
    as_of: '2027-01-08T21:00:00Z',
    trading_date: '2027-01-08',
    source: 'openbb',
    ...overrides,
  };
}

/** 10 shares of AAPL at $204, up 2%, with a cost of $150. USD/KRW is 1,400. */
export function buildHolding(overrides: Partial<Holding> = {}): Holding {
  return {
    id: 'holding-aapl',
    symbol: 'AAPL',
    market: 'US',
    name: 'Apple',
    name_ko: '애플',
    asset_class: 'us_equity',
    quantity: '10',
    cost_per_unit: '150',
    cost_currency: 'USD',
    source: 'manual',
    connection_id: null,
    updated_at: '2027-01-04T15:00:00Z',
    split_notice: null,
    quote: buildQuote(),
    value: { usd: '2040.00', krw: '2856000' },
    day_change_pct: '2.00',
    cost_gain: '540.00',
    cost_gain_pct: '36.00',
    ...overrides,
  };
}

/** The totals are those of the default holding. Groups follow `holdings`, with fixed subtotals. */
export function buildPortfolio(overrides: Partial<Portfolio> = {}): Portfolio {
  const holdings = overrides.holdings ?? [buildHolding()];
  const assetClasses = [...new Set(holdings.map((holding) => holding.asset_class))];
  const value = { usd: '2040.00', krw: '2856000' };
  const dayChange = { usd: '40.00', krw: '56000' };
  return {
    total_value: value,
    day_change: dayChange,
    day_change_pct: { usd: '2.00', krw: '2.00' },
    day_change_breakdown: {
      markets: [{ market: 'US', trading_dates: ['2027-01-08'], amount: dayChange }],
      currency_effect: { usd: '0.00', krw: '0' },
    },
    trading_dates: ['2027-01-08'],
    is_complete: true,
    fx_rate: {
      pair: 'USD/KRW',
      rate: '1400',
      previous_close: '1400',
      as_of: '2027-01-08T21:00:00Z',
      trading_date: '2027-01-08',
      source: 'openbb',
    },
    sessions: [
      {
        market: 'US',
        date: '2027-01-11',
        opens_at: '2027-01-11T14:30:00Z',
        closes_at: '2027-01-11T21:00:00Z',
      },
    ],
    groups: assetClasses.map((assetClass) => ({ asset_class: assetClass, value })),
    holdings,
    ...overrides,
  };
}

export function buildHistory(): HistoryPoint[] {
  return [
    { date: '2027-01-06', value: { usd: '1900.00', krw: '2660000' } },
    { date: '2027-01-07', value: { usd: '2000.00', krw: '2800000' } },
    { date: '2027-01-08', value: { usd: '2040.00', krw: '2856000' } },
  ];
}

export function buildSample(overrides: Partial<Sample> = {}): Sample {
  return { portfolio: buildPortfolio(), history: buildHistory(), brief: null, ...overrides };
}
