import type { MarketSession, Quote } from '@portfolio-brief/api-client';

const MAX_QUOTE_AGE_MS = 20 * 60 * 1000;

function isMarketOpen(quote: Quote, sessions: readonly MarketSession[], now: number): boolean {
  return (
    quote.market === 'CRYPTO' ||
    sessions.some(
      ({ market, opens_at, closes_at }) =>
        market === quote.market && Date.parse(opens_at) <= now && now < Date.parse(closes_at),
    )
  );
}

/** A quote is delayed when it is older than 20 minutes during its market's hours. */
export function isQuoteDelayed(
  quote: Quote | null,
  sessions: readonly MarketSession[],
  now: number,
): boolean {
  return (
    quote !== null &&
    now - Date.parse(quote.as_of) > MAX_QUOTE_AGE_MS &&
    isMarketOpen(quote, sessions, now)
  );
}

export function isSimulated(quote: { source: string } | null): boolean {
  return quote?.source === 'simulator';
}
