import type { PositionPreview, SkippedRow } from '@portfolio-brief/api-client';

/** 10 shares of AAPL at $204 with a cost of $150, which the user does not hold yet. */
export function buildPositionPreview(overrides: Partial<PositionPreview> = {}): PositionPreview {
  return {
    symbol: 'AAPL',
    market: 'US',
    name: 'Apple',
    name_ko: '애플',
    asset_class: 'us_equity',
    quantity: '10',
    cost_per_unit: '150',
    cost_currency: 'USD',
    value: { usd: '2040.00', krw: '2856000' },
    manual_holding: null,
    synced_quantity: null,
    ...overrides,
  };
}

export function buildSkippedRow(overrides: Partial<SkippedRow> = {}): SkippedRow {
  return {
    label: 'AAPL Mar 19 250 Call',
    reason: 'option',
    row_number: null,
    value: null,
    ...overrides,
  };
}
