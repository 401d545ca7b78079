import type { Bar, Quote } from '@portfolio-brief/api-client';
import Big from 'big.js';

export interface PriceChange {
  amount: Big;
  percent: Big;
}

/** The stored closes, ending at the live price. */
export function appendLivePrice(bars: readonly Bar[], quote: Quote): Bar[] {
  const earlierBars = bars.filter(({ date }) => date < quote.trading_date);
  return [...earlierBars, { date: quote.trading_date, close: quote.price }];
}

export function calculatePriceChange(startPrice: string, endPrice: string): PriceChange {
  const amount = Big(endPrice).minus(startPrice);
  return { amount, percent: amount.times(100).div(startPrice) };
}
