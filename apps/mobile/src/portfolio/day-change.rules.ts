import type { Currency, Portfolio } from '@portfolio-brief/api-client';
import Big from 'big.js';

import { selectAmount } from '~/format';

function hasCurrencyEffect(portfolio: Portfolio, currency: Currency): boolean {
  const effect = selectAmount(portfolio.day_change_breakdown.currency_effect, currency);
  return effect !== null && !Big(effect).eq(0);
}

/** Whether the day change in `currency` is the sum of more than one line. */
export function hasBreakdown(portfolio: Portfolio, currency: Currency): boolean {
  const { holdings, day_change_breakdown: breakdown } = portfolio;
  const hasOtherCurrency = holdings.some(
    ({ market, symbol, quote }) =>
      (market === 'CASH' ? symbol : (quote?.currency ?? currency)) !== currency,
  );
  return hasOtherCurrency || breakdown.markets.length > 1;
}

/** The quotes' dates, and the rate's date when the rate is part of the change. Oldest first. */
export function getDayChangeDates(portfolio: Portfolio, currency: Currency): string[] {
  const { trading_dates: dates, fx_rate: fxRate } = portfolio;
  return fxRate && hasCurrencyEffect(portfolio, currency)
    ? [...new Set([...dates, fxRate.trading_date])].sort()
    : dates;
}
