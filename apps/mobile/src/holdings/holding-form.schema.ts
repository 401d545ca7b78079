import { Currency } from '@portfolio-brief/api-client';
import Big from 'big.js';
import { z } from 'zod';

import { isKoreanMarket } from '~/format';

import type { holdingsCopy } from './holdings-copy';
import { getQuantityUnit, type HoldableInstrument } from './position.rules';

const AMOUNT_LIMIT = '1e15';

/** The schema's messages are these keys of the copy. */
export type FieldErrorKey = keyof typeof holdingsCopy.en.fieldErrors;

interface Precision {
  decimals: number;
  errorKey: FieldErrorKey;
}

const COST_PRECISION: Precision = { decimals: 12, errorKey: 'twelveDecimals' };

function getQuantityPrecision({ market, symbol }: HoldableInstrument): Precision {
  if (market === 'CASH') {
    return symbol === 'KRW'
      ? { decimals: 0, errorKey: 'wholeWon' }
      : { decimals: 2, errorKey: 'twoDecimals' };
  }
  return isKoreanMarket(market)
    ? { decimals: 0, errorKey: 'wholeShares' }
    : { decimals: 8, errorKey: 'eightDecimals' };
}

function findSizeError(amount: Big, { decimals, errorKey }: Precision): FieldErrorKey | null {
  if (amount.gte(AMOUNT_LIMIT)) {
    return 'tooLarge';
  }
  return amount.round(decimals).eq(amount) ? null : errorKey;
}

function findQuantityError(quantity: Big, instrument: HoldableInstrument): FieldErrorKey | null {
  if (quantity.lte(0)) {
    return getQuantityUnit(instrument.market) === 'shares' ? 'sharesNotPositive' : 'notPositive';
  }
  return findSizeError(quantity, getQuantityPrecision(instrument));
}

function findCostError(cost: Big): FieldErrorKey | null {
  return cost.lt(0) ? 'negative' : findSizeError(cost, COST_PRECISION);
}

interface SchemaOptions {
  instrument: HoldableInstrument;
  parseAmount: (text: string) => string | null;
  /** The quantity being edited. It stays valid, since a split can leave a fraction of a share. */
  savedQuantity?: string;
}

export function createHoldingFormSchema({ instrument, parseAmount, savedQuantity }: SchemaOptions) {
  function parseField(
    text: string,
    context: z.RefinementCtx,
    findError: (amount: Big) => FieldErrorKey | null,
  ): string {
    const amount = parseAmount(text);
    const errorKey = amount === null ? 'notANumber' : findError(Big(amount));
    if (errorKey !== null) {
      context.addIssue({ code: 'custom', message: errorKey });
    }
    return amount ?? z.NEVER;
  }

  return z.object({
    quantity: z
      .string()
      .transform((text, context) =>
        parseField(text, context, (quantity) =>
          savedQuantity && quantity.eq(savedQuantity)
            ? null
            : findQuantityError(quantity, instrument),
        ),
      ),
    cost: z
      .string()
      .trim()
      .transform((text, context) =>
        text === '' ? null : parseField(text, context, findCostError),
      ),
    costCurrency: z.enum(Currency),
  });
}

export type HoldingFormValues = z.input<ReturnType<typeof createHoldingFormSchema>>;
