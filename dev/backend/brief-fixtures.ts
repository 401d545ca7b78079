import type { Brief, Figure, Slot, Source } from '@portfolio-brief/api-client';

export function buildFigure(overrides: Partial<Figure> = {}): Figure {
  return {
    id: 'f1',
    value: '3.41',
    unit: 'percent',
    label: 'Nvidia day change',
    market: 'US',
    trading_date: '2027-01-08',
    start_date: null,
    as_of: '2027-01-08T21:00:00Z',
    is_signed: true,
    ...overrides,
  };
}

export function buildSource(overrides: Partial<Source> = {}): Source {
  return {
    id: 's1',
    title: 'Chipmakers climb on data center orders',
    source: 'Sample Wire',
    published_at: '2027-01-08T16:00:00Z',
    published_date: '2027-01-08',
    url: 'https://news.example.com/chipmakers',
    ...overrides,
  };
}

export function buildBrief(overrides: Partial<Brief> = {}): Brief {
  return {
    id: 'brief-1',
    user_id: 'user-1',
    type: 'us_close',
    status: 'ready',
    language: 'en',
    slot_date: '2027-01-08',
    scheduled_at: '2027-01-08T21:30:00Z',
    data_as_of: '2027-01-08',
    headline: 'Nvidia led your gain',
    body: [
      'Your portfolio gained [$494](figure:f2).',
      'Nvidia rose [3.4%](figure:f1).',
      'Sample Wire reported “[Chipmakers climb on data center orders](source:s1)”.',
    ].join('\n\n'),
    figures: [
      buildFigure(),
      buildFigure({ id: 'f2', value: '493.72', unit: 'USD', label: 'Day change', market: null }),
    ],
    sources: [buildSource()],
    contributions: [
      { label: 'NVDA', amount: '646.32', currency: 'USD' },
      { label: 'BTC', amount: '-152.60', currency: 'USD' },
    ],
    contributions_start_date: null,
    contributions_date: '2027-01-08',
    audio_status: 'ready',
    audio_url: 'https://api.example.com/briefs/brief-1/audio.m4a?signature=1',
    audio_duration: 68,
    paragraph_timings: [
      { start: 4, end: 20 },
      { start: 20, end: 45 },
      { start: 45, end: 68 },
    ],
    generated_at: '2027-01-08T21:30:00Z',
    created_at: '2027-01-08T21:30:00Z',
    ...overrides,
  };
}

export function buildBriefWithoutAudio(audioStatus: 'pending' | 'unavailable'): Brief {
  return buildBrief({
    audio_status: audioStatus,
    audio_url: null,
    audio_duration: null,
    paragraph_timings: [],
  });
}

/** A slot whose notification is due at its scheduled time. */
export function buildSlot(type: Slot['type'], slotDate: string, scheduledAt: string): Slot {
  return { type, slot_date: slotDate, scheduled_at: scheduledAt, notify_at: scheduledAt };
}
