export { AddHoldingScreen } from './add-holding-screen';
export { HoldingDetailScreen } from './holding-detail-screen';
export { HoldingFormScreen } from './holding-form-screen';
export { PopularTickers } from './popular-tickers';
