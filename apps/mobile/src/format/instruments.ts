import type { Language, Market } from '@portfolio-brief/api-client';

export interface NamedInstrument {
  symbol: string;
  market: Market;
  name: string;
  name_ko: string;
}

export function isKoreanMarket(market: Market): boolean {
  return market === 'KOSPI' || market === 'KOSDAQ';
}

export function getInstrumentName(instrument: NamedInstrument, language: Language): string {
  return (language === 'ko' && instrument.name_ko) || instrument.name || instrument.symbol;
}

/** What people call the instrument: its name for Korean stocks and cash, otherwise its symbol. */
export function getInstrumentTitle(instrument: NamedInstrument, language: Language): string {
  const isKnownByName = isKoreanMarket(instrument.market) || instrument.market === 'CASH';
  return isKnownByName ? getInstrumentName(instrument, language) : instrument.symbol;
}
