export { isQuoteDelayed, isSimulated } from './quote-status.rules';
export { useNow } from './use-now';
