import {
  getBarLayout,
  getFollowOffset,
  getListenMinutes,
  getSpokenIndex,
  isSlotExpired,
} from './briefs.rules';

const TIMINGS = [
  { start: 4, end: 19.5 },
  { start: 20, end: 45 },
];

function layOutAmounts(...amounts: string[]) {
  return getBarLayout(amounts.map((amount) => ({ label: 'NVDA', amount, currency: 'USD' })));
}

describe('getSpokenIndex', () => {
  it.each([
    [0, -1],
    [4, 0],
    [19.7, 0],
    [19.98, 1],
    [45, 1],
  ])('at %d seconds is %d', (positionSeconds, expectedIndex) => {
    expect(getSpokenIndex(TIMINGS, positionSeconds)).toBe(expectedIndex);
  });
});

describe('getFollowOffset', () => {
  const viewport = { y: 100, height: 600 };

  it('does not scroll to a visible paragraph', () => {
    expect(getFollowOffset({ y: 500, height: 200 }, viewport)).toBeNull();
  });

  it('centers a paragraph that ends below the viewport', () => {
    expect(getFollowOffset({ y: 600, height: 200 }, viewport)).toBe(400);
  });

  it('shows the start of a paragraph that is taller than the viewport', () => {
    expect(getFollowOffset({ y: 600, height: 800 }, viewport)).toBe(600);
  });
});

describe('getListenMinutes', () => {
  it.each([
    [20, 1],
    [89, 1],
    [90, 2],
  ])('rounds %d seconds to %d', (durationSeconds, expectedMinutes) => {
    expect(getListenMinutes(durationSeconds)).toBe(expectedMinutes);
  });
});

describe('getBarLayout', () => {
  it('puts gains and losses on one scale, on either side of the axis', () => {
    expect(layOutAmounts('300', '-100')).toMatchObject({
      axis: 0.25,
      bars: [
        { start: 0.25, width: 0.75 },
        { start: 0, width: 0.25 },
      ],
    });
  });

  it('puts the axis at the right edge when every amount is a loss', () => {
    expect(layOutAmounts('-50', '-100').axis).toBe(1);
  });

  it('gives an amount of 0 no width', () => {
    expect(layOutAmounts('0')).toMatchObject({ axis: 0, bars: [{ start: 0, width: 0 }] });
  });
});

describe('isSlotExpired', () => {
  it.each([
    ['us_pre', '2027-01-08', '2027-01-08T12:30-05:00', '2027-01-08T13:00-05:00'],
    ['us_mid', '2027-01-08', '2027-01-08T16:30-05:00', '2027-01-08T17:00-05:00'],
    ['us_close', '2027-01-08', '2027-01-11T16:30-05:00', '2027-01-11T17:00-05:00'],
    ['kr_open', '2027-11-18', '2027-11-18T16:45+09:00', '2027-11-18T17:00+09:00'],
    ['kr_close', '2027-11-18', '2027-11-21T16:45+09:00', '2027-11-21T17:00+09:00'],
    ['weekend', '2027-01-09', '2027-01-12T10:00-12:00', '2027-01-12T11:00-12:00'],
  ] as const)('expires %s of %s after %s', (type, slotDate, serverDeadline, expiryTime) => {
    expect(isSlotExpired(type, slotDate, Date.parse(serverDeadline))).toBe(false);
    expect(isSlotExpired(type, slotDate, Date.parse(expiryTime))).toBe(true);
  });
});
