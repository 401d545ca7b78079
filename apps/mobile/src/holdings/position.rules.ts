import type { Currency, Holding, Instrument, Market } from '@portfolio-brief/api-client';
import Big from 'big.js';

import { isKoreanMarket } from '~/format';

const COST_DECIMALS: Record<Currency, number> = { USD: 4, KRW: 0 };
const MIN_COST_SIGNIFICANT_DIGITS = 4;

export type HoldableInstrument = Pick<Instrument, 'symbol' | 'market' | 'name' | 'name_ko'>;

export interface Position {
  quantity: string;
  cost: string | null;
  costCurrency: Currency;
}

export function getQuantityUnit(market: Market): 'shares' | 'coins' | 'cash' {
  if (market === 'CASH') {
    return 'cash';
  }
  return market === 'CRYPTO' ? 'coins' : 'shares';
}

export function getInstrumentCurrency({ market, symbol }: HoldableInstrument): Currency {
  return isKoreanMarket(market) || (market === 'CASH' && symbol === 'KRW') ? 'KRW' : 'USD';
}

/** The manual holding that a new entry of `instrument` merges into. */
export function findManualHolding(
  holdings: readonly Holding[],
  { symbol, market }: HoldableInstrument,
): Holding | undefined {
  return holdings.find(
    (holding) =>
      holding.source === 'manual' && holding.symbol === symbol && holding.market === market,
  );
}

/** `rate` is won per dollar. The result is null when a conversion needs a missing rate. */
export function convertAmount(
  amount: Big.BigSource | null,
  from: Currency,
  to: Currency,
  rate: string | null,
): Big | null {
  if (amount === null) {
    return null;
  }
  if (from === to) {
    return Big(amount);
  }
  if (rate === null) {
    return null;
  }
  return to === 'KRW' ? Big(amount).times(rate) : Big(amount).div(rate);
}

/** Shortens a computed cost for a text field. A small cost keeps its significant digits. */
export function roundCost(cost: Big, currency: Currency): Big {
  const significantDecimals = MIN_COST_SIGNIFICANT_DIGITS - 1 - cost.e;
  return cost.round(Math.max(COST_DECIMALS[currency], significantDecimals), Big.roundHalfUp);
}

/** Previews the server's merge: a weighted average in the holding's cost currency. */
export function mergePositions(held: Holding, added: Position, rate: string | null): Position {
  const quantity = Big(held.quantity).plus(added.quantity);
  const addedCost = convertAmount(added.cost, added.costCurrency, held.cost_currency, rate);
  const totalCost =
    held.cost_per_unit === null || addedCost === null
      ? null
      : Big(held.cost_per_unit).times(held.quantity).plus(addedCost.times(added.quantity));
  return {
    quantity: quantity.toFixed(),
    cost: totalCost?.div(quantity).toFixed() ?? null,
    costCurrency: held.cost_currency,
  };
}
