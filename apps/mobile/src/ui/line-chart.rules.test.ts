import { getChartPoints, getNearestIndex } from './line-chart.rules';

describe('getChartPoints', () => {
  it('puts the lowest value at the bottom and the highest at the top', () => {
    expect(getChartPoints([10, 30, 20], 110, 50)).toEqual([
      { x: 5, y: 45 },
      { x: 55, y: 5 },
      { x: 105, y: 25 },
    ]);
  });

  it('centers a constant series', () => {
    expect(getChartPoints([7, 7], 110, 50).map((point) => point.y)).toEqual([25, 25]);
  });
});

describe('getNearestIndex', () => {
  it.each([
    [-40, 0],
    [60, 1],
    [400, 2],
  ])('maps x = %d to index %d', (x, expected) => {
    expect(getNearestIndex(x, 110, 3)).toBe(expected);
  });
});
