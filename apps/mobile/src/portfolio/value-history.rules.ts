import type { Currency, HistoryPoint } from '@portfolio-brief/api-client';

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
