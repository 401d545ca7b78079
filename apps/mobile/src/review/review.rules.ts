import type { Share } from '@portfolio-brief/api-client';
import Big from 'big.js';

import { CHART_SERIES } from '~/theme';
import type { AllocationSegment } from '~/ui';

const REMAINDER_COLOR = CHART_SERIES[4];
const MAX_LEGEND_ITEM_COUNT = 6;

/** The four largest shares have their own colors, and the others share gray. */
export function getShareColor(index: number): string {
  return CHART_SERIES[index] ?? REMAINDER_COLOR;
}

export function sumPercents(shares: readonly Share[]): number {
  return shares.reduce((sum, share) => sum + share.percent, 0);
}

/** When `shares` exceeds the legend's length, its last item combines the smallest shares. */
export function splitRemainder(shares: readonly Share[]) {
  const count = shares.length > MAX_LEGEND_ITEM_COUNT ? MAX_LEGEND_ITEM_COUNT - 1 : shares.length;
  return { largestShares: shares.slice(0, count), remainingShares: shares.slice(count) };
}

/** One segment per color. */
export function buildSegments(shares: readonly Share[]): AllocationSegment[] {
  return CHART_SERIES.map((color) => ({
    key: color,
    color,
    weight: sumPercents(shares.filter((_, index) => getShareColor(index) === color)),
  }));
}

/** The number of equal holdings that has the same HHI, to one decimal. */
export function getEqualHoldingCount(hhi: string): string {
  return new Big(1).div(hhi).round(1).toFixed();
}

/** Splits stored text before each heading. */
export function splitSections(body: string): string[] {
  return body.split(/\n\n(?=## )/);
}
