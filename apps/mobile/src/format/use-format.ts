import type { Currency, Language, Market } from '@portfolio-brief/api-client';
import type Big from 'big.js';
import { getLocales } from 'expo-localization';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage, usePreferences } from '~/preferences';

import { formatAmountInput, parseAmount } from './amount-input';
import {
  formatDate,
  formatDateRange,
  formatTimestamp,
  type DateStyle,
  type TimestampStyle,
} from './dates';
import { getInstrumentName, getInstrumentTitle, type NamedInstrument } from './instruments';
import {
  formatMoney,
  formatPercent,
  formatPrice,
  formatQuantity,
  HIDDEN_AMOUNT,
  type SignOptions,
} from './numbers';

interface Position {
  quantity: string;
  market: Market;
  symbol: string;
}

function getDecimalSeparator() {
  return getLocales()[0].decimalSeparator === ',' ? ',' : '.';
}

function createFormatters(t: TFunction<'common'>, language: Language, areAmountsHidden: boolean) {
  const mask = (text: string) => (areAmountsHidden ? HIDDEN_AMOUNT : text);

  function formatPosition({ quantity, market, symbol }: Position): string {
    if (market === 'CASH') {
      return mask(formatMoney(quantity, symbol === 'KRW' ? 'KRW' : 'USD'));
    }
    const amount = mask(formatQuantity(quantity));
    if (market === 'CRYPTO') {
      return `${amount} ${symbol}`;
    }
    return t(amount === '1' ? 'share' : 'shares', { amount });
  }

  /** Joins a row's parts for a screen reader, which would read a mask as four bullets. */
  function formatSpokenLabel(...parts: (string | null)[]): string {
    return parts.filter(Boolean).join(', ').replaceAll(HIDDEN_AMOUNT, t('hiddenAmount'));
  }

  return {
    areAmountsHidden,
    formatCost: (cost: Big.BigSource | null, currency: Currency) =>
      mask(formatPrice(cost, currency)),
    formatMoney: (amount: Big.BigSource | null, currency: Currency, options?: SignOptions) =>
      mask(formatMoney(amount, currency, options)),
    formatQuantity: (quantity: Big.BigSource) => mask(formatQuantity(quantity)),
    formatPosition,
    formatSpokenLabel,
    formatPrice,
    formatPercent,
    formatDate: (date: string, style?: DateStyle) => formatDate(date, language, style),
    formatDateRange: (dates: readonly string[]) => formatDateRange(dates, language),
    formatTimestamp: (timestamp: string | number, style?: TimestampStyle) =>
      formatTimestamp(timestamp, language, style),
    getInstrumentName: (instrument: NamedInstrument) => getInstrumentName(instrument, language),
    getInstrumentTitle: (instrument: NamedInstrument) => getInstrumentTitle(instrument, language),
    parseAmount: (text: string) => parseAmount(text, getDecimalSeparator()),
    formatAmountInput: (value: Big.BigSource) => formatAmountInput(value, getDecimalSeparator()),
  };
}

type Formatters = ReturnType<typeof createFormatters>;

/** Formatters for the current language. Hidden amounts mask money, costs and quantities. */
export function useFormat(): Formatters {
  const { t } = useTranslation('common');
  const language = useLanguage();
  const areAmountsHidden = usePreferences((preferences) => preferences.areAmountsHidden);
  return useMemo(
    () => createFormatters(t, language, areAmountsHidden),
    [t, language, areAmountsHidden],
  );
}
