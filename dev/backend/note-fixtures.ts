import type { HoldingNote } from '@portfolio-brief/api-client';

import { buildFigure, buildSource } from './brief-fixtures';

export function buildNote(overrides: Partial<HoldingNote> = {}): HoldingNote {
  return {
    id: 'note-1',
    holding_id: 'holding-aapl',
    body: 'Apple rose [2%](figure:f1), ahead of the S&P 500.',
    figures: [buildFigure({ value: '2', label: 'Apple price change' })],
    headlines: [buildSource()],
    as_of: '2027-01-08',
    quoted_at: '2027-01-08T21:00:00Z',
    ...overrides,
  };
}
