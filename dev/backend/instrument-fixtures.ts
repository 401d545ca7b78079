import type { Instrument, InstrumentDetail, InstrumentHistory } from '@portfolio-brief/api-client';

import { buildPortfolio, buildQuote } from './portfolio-fixtures';

export function buildInstrument(overrides: Partial<Instrument> = {}): Instrument {
  return {
    symbol: 'AAPL',
    market: 'US',
    name: 'Apple',
    name_ko: '애플',
    asset_class: 'us_equity',
    currency: 'USD',
    ...overrides,
  };
}

export function buildKoreanInstrument(): Instrument {
  return {
    symbol: '005930',
    market: 'KOSPI',
    name: 'Samsung Electronics',
    name_ko: '삼성전자',
    asset_class: 'kr_equity',
    currency: 'KRW',
  };
}

/** AAPL at $204. USD/KRW is 1,400. */
export function buildInstrumentDetail(overrides: Partial<InstrumentDetail> = {}): InstrumentDetail {
  return {
    instrument: buildInstrument(),
    quote: buildQuote(),
    fx_rate: buildPortfolio().fx_rate,
    ...overrides,
  };
}

export function buildInstrumentHistory(): InstrumentHistory {
  return {
    bars: [
      { date: '2026-12-08', close: '160' },
      { date: '2026-12-30', close: '180' },
      { date: '2027-01-08', close: '203' },
    ],
  };
}
