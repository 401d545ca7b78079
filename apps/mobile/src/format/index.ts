export { parseAmount } from './amount-input';
export { isKoreanMarket, type NamedInstrument } from './instruments';
export {
  CURRENCY_SYMBOLS,
  formatQuantity,
  getChangeTone,
  HIDDEN_AMOUNT,
  selectAmount,
  UNKNOWN_VALUE,
} from './numbers';
export { useFormat } from './use-format';
