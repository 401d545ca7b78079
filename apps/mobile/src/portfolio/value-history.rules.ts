import type { Currency, HistoryPoint } from '@portfolio-brief/api-client';
import Big from 'big.js';

import { selectAmount } from '~/format';

export interface DatedAmount {
  date: string;
  amount: string;
}

/** The history in one currency. A day without a value is left out, and never drawn as zero. */
export function selectHistory(history: readonly HistoryPoint[], currency: Currency): DatedAmount[] {
  return history.flatMap(({ date, value }) => {
    const amount = selectAmount(value, currency);
    return amount === null ? [] : [{ date, amount }];
  });
}

/** The change from the first point to the last, in percent, or null when it has no base. */
export function getChangePercent(points: readonly DatedAmount[]): Big | null {
  const first = points[0];
  const last = points.at(-1);
  if (first === undefined || last === undefined || Big(first.amount).eq(0)) {
    return null;
  }
  return Big(last.amount).div(first.amount).minus(1).times(100);
}
