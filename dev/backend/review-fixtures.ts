import type { Review } from '@portfolio-brief/api-client';

export function buildReview(overrides: Partial<Review> = {}): Review {
  return {
    id: 'review-1',
    body: '## What it leaves out\n\nThere are no bonds.',
    figures: [],
    data_as_of: '2027-01-08',
    top_instrument: {
      symbol: 'NVDA',
      market: 'US',
      name: 'Nvidia',
      name_ko: '엔비디아',
      asset_class: 'us_equity',
      currency: 'USD',
    },
    concentration_top1_pct: '25.30',
    is_concentrated: true,
    hhi: '0.1800',
    allocations: {
      asset_class: [
        { key: 'us_equity', percent: 83 },
        { key: 'kr_equity', percent: 17 },
      ],
      sector: [
        { key: 'technology', percent: 87 },
        { key: 'unclassified', percent: 13 },
      ],
      currency: [
        { key: 'USD', percent: 83 },
        { key: 'KRW', percent: 17 },
      ],
    },
    trigger: 'change',
    created_at: '2027-01-08T21:25:00Z',
    ...overrides,
  };
}
