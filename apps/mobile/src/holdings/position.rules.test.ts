import { buildHolding } from '@portfolio-brief/dev/testing';
import Big from 'big.js';

import { mergePositions, roundCost } from './position.rules';

describe('mergePositions', () => {
  it('averages the costs by quantity without float residue', () => {
    const held = buildHolding({ quantity: '0.1', cost_per_unit: '60000' });

    const merged = mergePositions(
      held,
      { quantity: '0.2', cost: '90000', costCurrency: 'USD' },
      null,
    );

    expect(merged).toEqual({ quantity: '0.3', cost: '80000', costCurrency: 'USD' });
  });

  it('converts a cost into the currency of the holding', () => {
    const added = { quantity: '10', cost: '280000', costCurrency: 'KRW' } as const;

    expect(mergePositions(buildHolding(), added, '1400').cost).toBe('175');
  });

  it.each([
    { reason: 'the held cost is unknown', heldCost: null, cost: '280000', rate: '1400' },
    { reason: 'the added cost is unknown', heldCost: '150', cost: null, rate: '1400' },
    { reason: 'the rate is missing', heldCost: '150', cost: '280000', rate: null },
  ])('has no cost when $reason', ({ heldCost, cost, rate }) => {
    const held = buildHolding({ cost_per_unit: heldCost });

    expect(
      mergePositions(held, { quantity: '1', cost, costCurrency: 'KRW' }, rate).cost,
    ).toBeNull();
  });
});

describe('roundCost', () => {
  it.each([
    ['133.333333333333', 'USD', '133.3333'],
    ['0.000009123456', 'USD', '0.000009123'],
    ['71233.5', 'KRW', '71234'],
    ['0', 'KRW', '0'],
  ] as const)('rounds %s %s to %s', (cost, currency, expected) => {
    expect(roundCost(Big(cost), currency).toFixed()).toBe(expected);
  });
});
