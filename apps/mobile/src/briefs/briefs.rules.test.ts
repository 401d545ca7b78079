import { getBarLayout, getFollowOffset, getListenMinutes, getSpokenIndex } from './briefs.rules';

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
