import type { Language } from '@portfolio-brief/api-client';

const LOCALES: Record<Language, string> = { en: 'en-US', ko: 'ko-KR' };

const DATE_STYLES = {
  short: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'short', month: 'short', day: 'numeric' },
  year: { year: 'numeric', month: 'short', day: 'numeric' },
  full: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const TIMESTAMP_STYLES = {
  date: DATE_STYLES.short,
  weekdayDate: DATE_STYLES.weekday,
  dateTime: { ...DATE_STYLES.short, hour: 'numeric', minute: '2-digit' },
  time: { hour: 'numeric', minute: '2-digit' },
  weekdayName: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;
export type TimestampStyle = keyof typeof TIMESTAMP_STYLES;

/** Formats a calendar date (YYYY-MM-DD). The result is the same in every time zone. */
export function formatDate(date: string, language: Language, style: DateStyle = 'short'): string {
  const options = { ...DATE_STYLES[style], timeZone: 'UTC' };
  return new Intl.DateTimeFormat(LOCALES[language], options).format(new Date(`${date}T00:00:00Z`));
}

/** Formats the span of calendar dates: "Fri, Jan 8" for one day, "Jan 7 – Jan 8" for several. */
export function formatDateRange(dates: readonly string[], language: Language): string {
  const sortedDates = [...dates].sort();
  const firstDate = sortedDates[0];
  const lastDate = sortedDates.at(-1);
  if (firstDate === undefined || lastDate === undefined) {
    return '';
  }
  return firstDate === lastDate
    ? formatDate(firstDate, language, 'weekday')
    : `${formatDate(firstDate, language)} – ${formatDate(lastDate, language)}`;
}

/** Formats an instant (ISO 8601 or epoch milliseconds) in the device's time zone. */
export function formatTimestamp(
  timestamp: string | number,
  language: Language,
  style: TimestampStyle = 'dateTime',
): string {
  const formatter = new Intl.DateTimeFormat(LOCALES[language], TIMESTAMP_STYLES[style]);
  return formatter.format(new Date(timestamp));
}
