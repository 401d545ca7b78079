export { formatAmountInput, parseAmount } from './amount-input';
export { formatDate, formatDateRange, formatTimestamp } from './dates';
export {
  getInstrumentName,
  getInstrumentTitle,
  isKoreanMarket,
  type NamedInstrument,
} from './instruments';
export {
  CURRENCY_SYMBOLS,
  formatMoney,
  formatPercent,
  formatPrice,
  formatQuantity,
  getChangeTone,
  HIDDEN_AMOUNT,
  selectAmount,
  UNKNOWN_VALUE,
} from './numbers';
export { useFormat } from './use-format';
