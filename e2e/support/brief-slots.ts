import type { Brief } from '@portfolio-brief/api-client';

import type { ServerApi } from './server-api';

const DAY_MS = 24 * 60 * 60 * 1000;

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** The latest Saturday that has ended in UTC. The simulator only has bars for the past year. */
export function getLastSaturday(): string {
  const now = new Date();
  return addDays(now.toISOString(), -(now.getUTCDay() + 1));
}

/** Writes the account's briefs that are due at the ISO 8601 time `at`, and returns them. */
export async function writeDueBriefs(api: ServerApi, at: string): Promise<Brief[]> {
  return (await api.send<{ results: Brief[] }>('POST', '/dev/slots', { at })).results;
}

/** Writes the Weekend Read of the latest week whose Friday was a US trading day. */
export async function writeWeekendRead(api: ServerApi): Promise<{ saturday: string }> {
  // NYSE closes on at most two consecutive Fridays, Christmas and New Year's Day.
  for (const weekCount of [0, 1, 2]) {
    const saturday = addDays(getLastSaturday(), -7 * weekCount);
    const briefs = await writeDueBriefs(api, `${saturday}T15:30:00Z`);
    const friday = addDays(saturday, -1);
    if (briefs.some((brief) => brief.type === 'us_close' && brief.slot_date === friday)) {
      return { saturday };
    }
  }
  throw new Error('No US close brief was written for any of the last three Fridays');
}
