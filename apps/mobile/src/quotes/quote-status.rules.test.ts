import { buildQuote } from '@portfolio-brief/dev/backend/portfolio-fixtures';

import { isQuoteDelayed } from './quote-status.rules';

const SESSIONS = [
  {
    market: 'US',
    date: '2027-01-08',
    opens_at: '2027-01-08T14:30:00Z',
    closes_at: '2027-01-08T21:00:00Z',
  },
] as const;

describe('isQuoteDelayed', () => {
  it.each([
    ['25 minutes old in market hours', 'US', '15:00:00', '15:25:00', true],
    ['exactly 20 minutes old', 'US', '15:00:00', '15:20:00', false],
    ['old before the open', 'US', '01:00:00', '14:29:59', false],
    ['old at the close', 'US', '15:00:00', '21:00:00', false],
    ['old while only another market is open', 'KOSPI', '06:30:00', '15:25:00', false],
    ['old for crypto, which never closes', 'CRYPTO', '22:00:00', '23:00:00', true],
  ] as const)('%s', (_name, market, quoteTime, currentTime, expected) => {
    const quote = buildQuote({ market, as_of: `2027-01-08T${quoteTime}Z` });

    expect(isQuoteDelayed(quote, SESSIONS, Date.parse(`2027-01-08T${currentTime}Z`))).toBe(
      expected,
    );
  });
});
