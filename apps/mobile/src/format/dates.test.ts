import { formatDate, formatDateRange, formatTimestamp } from './dates';

describe('formatDate', () => {
  it.each([
    ['en', 'short', 'Mar 6'],
    ['en', 'weekday', 'Fri, Mar 6'],
    ['en', 'full', 'Fri, Mar 6, 2026'],
    ['ko', 'weekday', '3월 6일 (금)'],
  ] as const)('keeps the calendar date west of UTC (%s, %s)', (language, style, expected) => {
    expect(formatDate('2026-03-06', language, style)).toBe(expected);
  });
});

describe('formatDateRange', () => {
  it('names the weekday of a single date', () => {
    expect(formatDateRange(['2026-03-06'], 'en')).toBe('Fri, Mar 6');
  });

  it('spans the earliest and the latest date', () => {
    expect(formatDateRange(['2026-03-05', '2026-03-04'], 'en')).toBe('Mar 4 – Mar 5');
  });
});

describe('formatTimestamp', () => {
  it('uses the device time zone', () => {
    expect(formatTimestamp('2026-03-05T01:30:00Z', 'en')).toMatch(/^Mar 4, 8:30\sPM$/);
  });
});
