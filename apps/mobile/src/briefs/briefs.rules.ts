import type { Brief, BriefType, Contribution, ParagraphTiming } from '@portfolio-brief/api-client';

/** A seek can land slightly before its target, which must not select the previous paragraph. */
const SEEK_TOLERANCE_SECONDS = 0.1;

const HOUR_MS = 60 * 60 * 1000;
const CATCH_UP_HOURS = 3 * 24;

/**
 * Hours from 00:00 UTC of a slot's date until the server no longer creates its brief: when the
 * session's next slot is due, or after the catch-up window. Each is rounded up from its latest
 * case (New York's standard time, Seoul's late session, a Saturday in UTC-12).
 */
const SLOT_EXPIRY_HOURS: Record<BriefType, number> = {
  us_pre: 18,
  us_mid: 22,
  us_close: 22 + CATCH_UP_HOURS,
  kr_open: 8,
  kr_close: 8 + CATCH_UP_HOURS,
  weekend: 23 + CATCH_UP_HOURS,
  first: CATCH_UP_HOURS,
};

export interface BriefSection {
  slotDate: string;
  data: Brief[];
}

/** `start` and `width` are fractions of the chart's width. */
interface Bar extends Contribution {
  start: number;
  width: number;
}

interface VerticalRange {
  y: number;
  height: number;
}

export function isBeingWritten({ status }: Brief): boolean {
  return status === 'queued' || status === 'generating';
}

/** Whether a slot that has no brief at `timestamp` (epoch milliseconds) will never get one. */
export function isSlotExpired(type: BriefType, slotDate: string, timestamp: number): boolean {
  return timestamp >= Date.parse(slotDate) + SLOT_EXPIRY_HOURS[type] * HOUR_MS;
}

export function getListenMinutes(durationSeconds: number): number {
  return Math.max(Math.round(durationSeconds / 60), 1);
}

/** Returns one section per slot date, newest first. Briefs keep their order within a section. */
export function groupBySlotDate(briefs: readonly Brief[]): BriefSection[] {
  const slotDates = [...new Set(briefs.map((brief) => brief.slot_date))].sort().reverse();
  return slotDates.map((slotDate) => ({
    slotDate,
    data: briefs.filter((brief) => brief.slot_date === slotDate),
  }));
}

/** Returns the index of the paragraph spoken at `positionSeconds`, or -1 during the headline. */
export function getSpokenIndex(
  timings: readonly ParagraphTiming[],
  positionSeconds: number,
): number {
  return (
    timings.filter(({ start }) => start <= positionSeconds + SEEK_TOLERANCE_SECONDS).length - 1
  );
}

/** Returns the scroll offset that centers `paragraph`, or null when all of it is visible. */
export function getFollowOffset(paragraph: VerticalRange, viewport: VerticalRange): number | null {
  const isVisible =
    paragraph.y >= viewport.y && paragraph.y + paragraph.height <= viewport.y + viewport.height;
  if (isVisible) return null;
  const margin = Math.max(viewport.height - paragraph.height, 0) / 2;
  return Math.max(paragraph.y - margin, 0);
}

/** Lays the bars out on one scale: losses extend left of `axis`, and gains right of it. */
export function getBarLayout(contributions: readonly Contribution[]): {
  axis: number;
  bars: Bar[];
} {
  const amounts = contributions.map(({ amount }) => Number(amount));
  const minimum = Math.min(0, ...amounts);
  const range = Math.max(0, ...amounts) - minimum || 1;
  return {
    axis: Math.abs(minimum) / range,
    bars: contributions.map((contribution) => ({
      ...contribution,
      start: (Math.min(Number(contribution.amount), 0) - minimum) / range,
      width: Math.abs(Number(contribution.amount)) / range,
    })),
  };
}
