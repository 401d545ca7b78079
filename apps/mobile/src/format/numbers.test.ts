import {
  formatMoney,
  formatPercent,
  formatPrice,
  formatQuantity,
  formatRate,
  getChangeTone,
} from './numbers';

describe('formatMoney', () => {
  it.each([
    ['62580.7', 'USD', '$62,580.70'],
    ['1.005', 'USD', '$1.01'],
    ['-80000', 'KRW', '−₩80,000'],
    ['12345678901.5', 'KRW', '₩12,345,678,902'],
    ['9007199254740993.01', 'USD', '$9,007,199,254,740,993.01'],
    [null, 'USD', '—'],
  ] as const)('formats %s %s as %s', (amount, currency, expected) => {
    expect(formatMoney(amount, currency)).toBe(expected);
  });

  it.each([
    ['40', '+$40.00'],
    ['0', '$0.00'],
    ['-0.004', '$0.00'],
  ])('formats the change %s as %s', (amount, expected) => {
    expect(formatMoney(amount, 'USD', { isSigned: true })).toBe(expected);
  });
});

describe('formatPrice', () => {
  it.each([
    ['243.184', 'USD', '$243.18'],
    ['0.5', 'USD', '$0.50'],
    ['0.000012345678', 'USD', '$0.00001235'],
    ['71000', 'KRW', '₩71,000'],
    ['0.01728', 'KRW', '₩0.01728'],
  ] as const)('formats %s %s as %s', (price, currency, expected) => {
    expect(formatPrice(price, currency)).toBe(expected);
  });
});

describe('formatPercent', () => {
  it.each([
    ['3.405', '+3.41%'],
    ['-1.06', '−1.06%'],
    ['-0.001', '0.00%'],
    ['1250', '+1,250.00%'],
  ])('formats the change %s as %s', (percent, expected) => {
    expect(formatPercent(percent, { isSigned: true })).toBe(expected);
  });
});

describe('formatQuantity', () => {
  it.each([
    ['0.00042', '0.00042'],
    ['0.00000001', '0.00000001'],
    ['1200.50000', '1,200.5'],
  ])('formats %s as %s', (quantity, expected) => {
    expect(formatQuantity(quantity)).toBe(expected);
  });
});

describe('getChangeTone', () => {
  it.each([
    ['0.01', 'gain'],
    ['-0.01', 'loss'],
    ['0.00', 'secondary'],
    [null, 'secondary'],
  ])('maps %s to %s', (change, expected) => {
    expect(getChangeTone(change)).toBe(expected);
  });
});

describe('formatRate', () => {
  it.each([
    ['1425', '1,425.00'],
    ['1429.945', '1,429.95'],
  ])('formats %s as %s', (rate, expected) => {
    expect(formatRate(rate)).toBe(expected);
  });
});
