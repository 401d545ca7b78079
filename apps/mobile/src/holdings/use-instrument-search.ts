import { useSearchInstruments } from '@portfolio-brief/api-client';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;
const RESULT_RETENTION_MS = 60_000;
const SYMBOL_PATTERN = /^[A-Z]{1,5}([.-][A-Z])?$/;

/** Searches for `text` once typing pauses, and keeps the previous results until then. */
export function useInstrumentSearch(text: string) {
  const [query, setQuery] = useState('');
  const [lookedUpQuery, setLookedUpQuery] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setQuery(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const isLookedUp = lookedUpQuery === query;
  const search = useSearchInstruments(isLookedUp ? { query, lookup: true } : { query }, {
    query: {
      enabled: query !== '',
      gcTime: RESULT_RETENTION_MS,
      placeholderData: keepPreviousData,
    },
  });

  const symbol = query.toUpperCase();
  const hasSymbol = search.data?.results.some(
    (instrument) => instrument.symbol === symbol.replace('-', '.'),
  );
  return {
    query,
    search,
    /** The query as a symbol, when it could be one that the results lack. */
    missingSymbol: SYMBOL_PATTERN.test(symbol) && !hasSymbol ? symbol : null,
    isLookedUp,
    lookUpSymbol: () => setLookedUpQuery(query),
  };
}
