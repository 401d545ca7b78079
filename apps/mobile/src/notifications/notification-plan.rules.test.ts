import type { BriefType } from '@portfolio-brief/api-client';

import { parseNotificationId, planNotifications } from './notification-plan.rules';

const ALL_TYPES: BriefType[] = ['us_pre', 'us_mid', 'us_close', 'kr_open', 'kr_close', 'weekend'];

/** A date-time without an offset is in the device's time zone. */
const parseLocalTime = (localTime: string) => new Date(localTime).getTime();

function createSlot(type: BriefType, localTime: string) {
  const notifyAt = new Date(localTime).toISOString();
  return { type, slot_date: '2027-01-11', scheduled_at: notifyAt, notify_at: notifyAt };
}

const NIGHT_SLOTS = [
  createSlot('us_pre', '2027-01-11T23:00'),
  createSlot('us_mid', '2027-01-12T02:30'),
  createSlot('us_close', '2027-01-12T06:30'),
];
const OPTIONS = { notifyTypes: ALL_TYPES, seenIds: [], now: parseLocalTime('2027-01-11T00:00') };

describe('planNotifications', () => {
  it.each([
    ['2027-01-11T07:00', '2027-01-11T07:00'],
    ['2027-01-11T21:59', '2027-01-11T21:59'],
    ['2027-01-11T22:00', '2027-01-12T07:00'],
    ['2027-01-11T06:59', '2027-01-11T07:00'],
    ['2027-01-31T23:00', '2027-02-01T07:00'],
  ])('delivers a slot due at %s at %s', (notifyAt, expected) => {
    expect(planNotifications([createSlot('us_pre', notifyAt)], OPTIONS)).toEqual([
      { id: 'us_pre:2027-01-11', type: 'us_pre', timestamp: parseLocalTime(expected) },
    ]);
  });

  it('keeps only the latest slot of a night', () => {
    expect(planNotifications(NIGHT_SLOTS, OPTIONS).map(({ type }) => type)).toEqual(['us_close']);
  });

  it('keeps the latest enabled slot of a night', () => {
    const plan = planNotifications(NIGHT_SLOTS, { ...OPTIONS, notifyTypes: ['us_pre', 'us_mid'] });

    expect(plan.map(({ type }) => type)).toEqual(['us_mid']);
  });

  it('plans nothing for a night whose latest brief was seen', () => {
    const options = { ...OPTIONS, seenIds: ['us_close:2027-01-11'] };

    expect(planNotifications(NIGHT_SLOTS, options)).toEqual([]);
  });

  it('keeps a night slot that has passed until 07:00', () => {
    const options = { ...OPTIONS, now: parseLocalTime('2027-01-12T06:45') };

    expect(planNotifications(NIGHT_SLOTS, options)).toHaveLength(1);
  });

  it('drops a slot that has passed', () => {
    const options = { ...OPTIONS, now: parseLocalTime('2027-01-11T09:00') };

    expect(planNotifications([createSlot('us_pre', '2027-01-11T09:00')], options)).toEqual([]);
  });
});

describe('parseNotificationId', () => {
  it.each([
    ['us_close:2027-01-08', { type: 'us_close', slotDate: '2027-01-08' }],
    ['unknown:2027-01-08', null],
    ['us_close', null],
  ])('parses %s', (notificationId, expected) => {
    expect(parseNotificationId(notificationId)).toEqual(expected);
  });
});
