import type { HoldingInput } from './server-api';

export const VARIED_HOLDINGS: HoldingInput[] = [
  { symbol: 'NVDA', market: 'US', quantity: '85', cost_per_unit: '121.41' },
  { symbol: 'VOO', market: 'US', quantity: '22', cost_per_unit: '480' },
  { symbol: 'AAPL', market: 'US', quantity: '40', cost_per_unit: '189.2' },
  { symbol: '005930', market: 'KOSPI', quantity: '120', cost_per_unit: '71200' },
  { symbol: '247540', market: 'KOSDAQ', quantity: '15', cost_per_unit: '168000' },
  { symbol: 'BTC', market: 'CRYPTO', quantity: '0.085', cost_per_unit: '69000' },
  { symbol: 'USD', market: 'CASH', quantity: '4200' },
];
