import { zodResolver } from '@hookform/resolvers/zod';
import type { Currency, Holding, Quote } from '@portfolio-brief/api-client';
import Big from 'big.js';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { findAmountCurrency, isKoreanMarket, useFormat } from '~/format';

import { createHoldingFormSchema } from './holding-form.schema';
import {
  convertAmount,
  getInstrumentCurrency,
  roundCost,
  type HoldableInstrument,
} from './position.rules';

export interface HoldingFormOptions {
  instrument: HoldableInstrument;
  quote: Quote | null;
  /** Won per dollar. */
  rate: string | null;
  editedHolding?: Holding;
  initialQuantity?: string;
}

function getInitialCost({ instrument, quote, editedHolding }: HoldingFormOptions) {
  if (editedHolding === undefined) {
    return { amount: quote?.price ?? null, currency: getInstrumentCurrency(instrument) };
  }
  const { cost_per_unit: cost, cost_currency: currency } = editedHolding;
  return { amount: cost === null ? null : roundCost(Big(cost), currency), currency };
}

export function useHoldingForm(options: HoldingFormOptions) {
  const { instrument, editedHolding, initialQuantity = editedHolding?.quantity } = options;
  const { parseAmount, formatAmountInput } = useFormat();
  // A live price must not change a cost that the user has already seen in the field.
  const [initialCost] = useState(() => ({ ...getInitialCost(options), rate: options.rate }));

  function formatInitialCost(currency: Currency): string {
    const cost = convertAmount(
      initialCost.amount,
      initialCost.currency,
      currency,
      initialCost.rate,
    );
    if (cost === null) {
      return '';
    }
    return formatAmountInput(currency === initialCost.currency ? cost : roundCost(cost, currency));
  }

  const savedQuantity = editedHolding?.quantity;
  const schema = createHoldingFormSchema({ instrument, parseAmount, savedQuantity });
  const form = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: {
      quantity: initialQuantity === undefined ? '' : formatAmountInput(initialQuantity),
      cost: formatInitialCost(initialCost.currency),
      costCurrency: initialCost.currency,
    },
  });
  const { control, getValues, setValue, trigger } = form;
  const [quantity, cost, costCurrency] = useWatch({
    control,
    name: ['quantity', 'cost', 'costCurrency'],
  });
  const isCostInitial = cost === formatInitialCost(costCurrency);

  // The two cash currencies allow different decimals.
  useEffect(() => {
    if (getValues('quantity') !== '') {
      void trigger('quantity');
    }
  }, [instrument.symbol, getValues, trigger]);

  // A pasted "140,000원" must not be saved as dollars. A Korean stock's cost is always in won.
  const pastedCurrency = isKoreanMarket(instrument.market) ? null : findAmountCurrency(cost);
  useEffect(() => {
    if (pastedCurrency !== null) {
      setValue('costCurrency', pastedCurrency, { shouldDirty: true });
    }
  }, [pastedCurrency, setValue]);

  /** Converts the prefilled cost, and leaves a typed one as it is. */
  function selectCostCurrency(currency: Currency) {
    if (isCostInitial) {
      setValue('cost', formatInitialCost(currency), { shouldValidate: true });
    }
    setValue('costCurrency', currency, { shouldDirty: true });
  }

  return {
    form,
    /** Undefined while a field is invalid. */
    position: schema.safeParse({ quantity, cost, costCurrency }).data,
    costCurrency,
    isCostEmpty: cost.trim() === '',
    isCostInitial,
    selectCostCurrency,
  };
}
