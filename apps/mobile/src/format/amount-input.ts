import Big from 'big.js';

export type DecimalSeparator = '.' | ',';

const IGNORED_TEXT = /US\$|USD|KRW|[\s$₩원'’]/gi;

/** The accepted notations. Each captures the integer part and the fraction. */
const POINT_NOTATION = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;
const COMMA_NOTATION = /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;

/** Four-digit groups such as "7,0000" are a Korean habit, and not a decimal comma. */
const FOUR_DIGIT_GROUP = /^[1-9]\d{0,3},\d{4}$/;

/**
 * Parses a typed or pasted amount into a decimal string, or returns null.
 * The device's notation is tried first, so it decides an ambiguous text such as "1,234".
 */
export function parseAmount(text: string, decimalSeparator: DecimalSeparator): string | null {
  const signedText = text.normalize('NFKC').replace(IGNORED_TEXT, '');
  const digits = signedText.replace(/^[-−]/, '');
  if (!/\d/.test(digits) || (decimalSeparator === '.' && FOUR_DIGIT_GROUP.test(digits))) {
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

/** Formats a decimal for a text field, such that `parseAmount` returns the same value. */
export function formatAmountInput(value: Big.BigSource, separator: DecimalSeparator): string {
  return Big(value).toFixed().replace('.', separator);
}
