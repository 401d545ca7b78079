import type { Brief, Contribution, ParagraphTiming } from '@portfolio-brief/api-client';

/** A seek can land slightly before its target, which must not select the previous paragraph. */
const SEEK_TOLERANCE_SECONDS = 0.1;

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
