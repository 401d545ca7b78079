import type { Currency } from '@portfolio-brief/api-client';
import Big from 'big.js';

export type DecimalSeparator = '.' | ',';

const IGNORED_TEXT = /US\$|USD|KRW|[\s$₩원'’]/gi;

/** The accepted notations. Each captures the integer part and the fraction. */
const POINT_NOTATION = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;
const COMMA_NOTATION = /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;

/** "7,0000" and "1000,000" are mistyped groups of digits, and not a decimal comma. */
const IRREGULAR_GROUP = /^([1-9]\d*,\d{4}|[1-9]\d{3,},\d{3})$/;

/**
 * Parses a typed or pasted amount into a decimal string, or returns null.
 * The device's notation is tried first, so it decides an ambiguous text such as "1,234".
 */
export function parseAmount(text: string, decimalSeparator: DecimalSeparator): string | null {
  const signedText = text.normalize('NFKC').replace(IGNORED_TEXT, '');
  const digits = signedText.replace(/^[-−]/, '');
  if (!/\d/.test(digits) || (decimalSeparator === '.' && IRREGULAR_GROUP.test(digits))) {
    return null;
  }
  const match =
    decimalSeparator === '.'
      ? (POINT_NOTATION.exec(digits) ?? COMMA_NOTATION.exec(digits))
      : (COMMA_NOTATION.exec(digits) ?? POINT_NOTATION.exec(digits));
  if (match === null) {
    return null;
  }
  const [, integer = '', fraction = ''] = match;
  const sign = digits === signedText ? '' : '-';
  return Big(`${sign}0${integer.replace(/\D/g, '')}.${fraction}0`).toFixed();
}

/** The currency that a pasted amount such as "70,000원" names, or null. */
export function findAmountCurrency(text: string): Currency | null {
  const normalizedText = text.normalize('NFKC');
  if (/KRW|₩|원/i.test(normalizedText)) {
    return 'KRW';
  }
  return /USD|\$/i.test(normalizedText) ? 'USD' : null;
}

/** Formats a decimal for a text field, such that `parseAmount` returns the same value. */
export function formatAmountInput(value: Big.BigSource, separator: DecimalSeparator): string {
  return Big(value).toFixed().replace('.', separator);
}
