export { findAmountCurrency, parseAmount } from './amount-input';
export { isKoreanMarket, type NamedInstrument } from './instruments';
export {
  CURRENCY_SYMBOLS,
  formatQuantity,
  formatRate,
  getChangeTone,
  HIDDEN_AMOUNT,
  selectAmount,
  UNKNOWN_VALUE,
} from './numbers';
export { useFormat } from './use-format';
