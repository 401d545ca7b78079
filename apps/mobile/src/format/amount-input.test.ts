import { formatAmountInput, parseAmount } from './amount-input';

describe('parseAmount', () => {
  it.each([
    ['70,000', '70000'],
    ['70,000원', '70000'],
    ['₩ 1,234,567', '1234567'],
    ['$189.20', '189.2'],
    ['1 234.5', '1234.5'],
    ['1.234', '1.234'],
    ['.5', '0.5'],
    ['5.', '5'],
    ['2,5', '2.5'],
    ['0,085', '0.085'],
    ['１２３', '123'],
    ['0.00000001', '0.00000001'],
    ['-3', '-3'],
  ])('reads "%s" as %s where the decimal separator is a point', (text, expected) => {
    expect(parseAmount(text, '.')).toBe(expected);
  });

  it.each([
    ['2,5', '2.5'],
    ['1,234', '1.234'],
    ['70.000', '70000'],
    ['1.234,56', '1234.56'],
    ['$189.20', '189.2'],
    ['0.085', '0.085'],
    ['1,234.56', '1234.56'],
  ])('reads "%s" as %s where the decimal separator is a comma', (text, expected) => {
    expect(parseAmount(text, ',')).toBe(expected);
  });

  it.each([
    '',
    '.',
    '$',
    'ten',
    '1e5',
    '1.2.3',
    '1,23,4',
    '7,0000',
    '1000,000',
    '10000,0000',
    '5-',
  ])('rejects "%s"', (text) => {
    expect(parseAmount(text, '.')).toBeNull();
  });
});

describe('formatAmountInput', () => {
  it('uses the decimal comma, so that 1.234 is not read back as 1234', () => {
    expect(formatAmountInput('1.234', ',')).toBe('1,234');
  });
});
