import type { Currency, Money } from '@portfolio-brief/api-client';
import Big from 'big.js';

export const CURRENCY_SYMBOLS: Record<Currency, string> = { USD: '$', KRW: '₩' };
export const HIDDEN_AMOUNT = '••••';
export const UNKNOWN_VALUE = '—';

const MINUS_SIGN = '−';
const CURRENCY_DECIMALS: Record<Currency, number> = { USD: 2, KRW: 0 };
const PRICE_SIGNIFICANT_DIGITS = 4;

export interface SignOptions {
  /** Prefix a positive value with "+". */
  isSigned?: boolean;
}

function formatMagnitude(value: Big, decimals?: number): string {
  const [integer = '', fraction] = value.abs().toFixed(decimals).split('.');
  const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction === undefined ? groupedInteger : `${groupedInteger}.${fraction}`;
}

/** Takes a rounded value, so that one that rounds to zero has no sign. */
function formatSign(roundedValue: Big, { isSigned }: SignOptions): string {
  if (roundedValue.lt(0)) {
    return MINUS_SIGN;
  }
  return isSigned && roundedValue.gt(0) ? '+' : '';
}

function formatCurrency(value: Big, currency: Currency, decimals: number, options: SignOptions) {
  const rounded = value.round(decimals, Big.roundHalfUp);
  const magnitude = formatMagnitude(rounded, decimals);
  return `${formatSign(rounded, options)}${CURRENCY_SYMBOLS[currency]}${magnitude}`;
}

export function formatMoney(
  amount: Big.BigSource | null,
  currency: Currency,
  options: SignOptions = {},
): string {
  if (amount === null) {
    return UNKNOWN_VALUE;
  }
  return formatCurrency(Big(amount), currency, CURRENCY_DECIMALS[currency], options);
}

/** Like `formatMoney`, except that a small price keeps four significant digits. */
export function formatPrice(
  price: Big.BigSource | null,
  currency: Currency,
  options: SignOptions = {},
): string {
  if (price === null) {
    return UNKNOWN_VALUE;
  }
  const value = Big(price);
  const significant = value.prec(PRICE_SIGNIFICANT_DIGITS, Big.roundHalfUp);
  const significantDecimals = significant.toFixed().split('.')[1]?.length ?? 0;
  const isSmall = value.abs().lt(currency === 'USD' ? 1 : 100);
  const decimals = Math.max(CURRENCY_DECIMALS[currency], isSmall ? significantDecimals : 0);
  return formatCurrency(value, currency, decimals, options);
}

/** `percent` is in percent: 2.5 formats as "2.50%". */
export function formatPercent(
  percent: Big.BigSource | null,
  { decimals = 2, ...options }: SignOptions & { decimals?: number } = {},
): string {
  if (percent === null) {
    return UNKNOWN_VALUE;
  }
  const rounded = Big(percent).round(decimals, Big.roundHalfUp);
  return `${formatSign(rounded, options)}${formatMagnitude(rounded, decimals)}%`;
}

export function formatQuantity(quantity: Big.BigSource): string {
  const value = Big(quantity);
  return `${formatSign(value, {})}${formatMagnitude(value)}`;
}

/** Won per dollar, with two decimals. */
export function formatRate(rate: Big.BigSource): string {
  return formatMagnitude(Big(rate), 2);
}

export function getChangeTone(change: Big.BigSource | null): 'gain' | 'loss' | 'secondary' {
  if (change === null || Big(change).eq(0)) {
    return 'secondary';
  }
  return Big(change).gt(0) ? 'gain' : 'loss';
}

export function selectAmount(money: Money | null, currency: Currency): string | null {
  return (currency === 'USD' ? money?.usd : money?.krw) ?? null;
}
