import { buildInstrument, buildKoreanInstrument } from '@portfolio-brief/dev/testing';

import { parseAmount } from '~/format';

import { createHoldingFormSchema } from './holding-form.schema';

const INSTRUMENTS = {
  us: buildInstrument(),
  korean: buildKoreanInstrument(),
  coin: buildInstrument({ symbol: 'BTC', market: 'CRYPTO' }),
  dollars: buildInstrument({ symbol: 'USD', market: 'CASH' }),
  won: buildInstrument({ symbol: 'KRW', market: 'CASH' }),
};

function parseForm(
  instrumentName: keyof typeof INSTRUMENTS,
  values: { quantity?: string; cost?: string },
  savedQuantity?: string,
) {
  const schema = createHoldingFormSchema({
    instrument: INSTRUMENTS[instrumentName],
    parseAmount: (text) => parseAmount(text, '.'),
    savedQuantity,
  });
  return schema.safeParse({ quantity: '1', cost: '', costCurrency: 'USD', ...values });
}

describe('holding form schema', () => {
  it.each([
    ['us', '', 'notANumber'],
    ['us', 'ten', 'notANumber'],
    ['us', '0', 'sharesNotPositive'],
    ['us', '-1', 'sharesNotPositive'],
    ['us', '1000000000000000', 'tooLarge'],
    ['korean', '1.5', 'wholeShares'],
    ['coin', '0', 'notPositive'],
    ['coin', '0.000000001', 'eightDecimals'],
    ['dollars', '1.005', 'twoDecimals'],
    ['won', '1000.5', 'wholeWon'],
  ] as const)('refuses the %s quantity "%s" as %s', (instrumentName, quantity, expected) => {
    expect(parseForm(instrumentName, { quantity }).error?.issues[0]?.message).toBe(expected);
  });

  it.each([
    ['us', '2.5', '2.5'],
    ['coin', '0.00000001', '0.00000001'],
    ['won', '70,000', '70000'],
  ] as const)('reads the %s quantity "%s" as %s', (instrumentName, quantity, expected) => {
    expect(parseForm(instrumentName, { quantity }).data?.quantity).toBe(expected);
  });

  it.each([
    ['$189.20', '189.2'],
    ['0', '0'],
    [' ', null],
  ])('reads the cost "%s" as %s', (cost, expected) => {
    expect(parseForm('us', { cost }).data?.cost).toBe(expected);
  });

  it.each([
    ['-1', 'negative'],
    ['free', 'notANumber'],
    ['0.0000000000001', 'twelveDecimals'],
  ])('refuses the cost "%s" as %s', (cost, expected) => {
    expect(parseForm('us', { cost }).error?.issues[0]?.message).toBe(expected);
  });

  it('accepts the fraction of a Korean share that a split left', () => {
    expect(parseForm('korean', { quantity: '1.5' }, '1.5').success).toBe(true);
  });
});
