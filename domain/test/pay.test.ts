import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertPay, formatRupees, monthlyPay, readPay } from '../src/pay';

test.each([
  ['800', 80000],
  ['₹ 800', 80000],
  ['1,00,000', 10000000],
  ['100,000', 10000000],
  ['625.50', 62550],
  ['625.5', 62550],
  ['८००', 80000],
  ['Rs. 800/-', 80000],
  ['800 रुपये', 80000],
  ['15 000', 1500000],
  ['800.', 80000],
])('%s is %i paise', (typed, value) => {
  expect(readPay(typed)).toEqual({ value });
});

test.each([
  ['', 'pay_required'],
  ['0', 'pay_not_positive'],
  ['-5', 'pay_not_positive'],
  ['1,00,001', 'pay_too_high'],
  ['500-600', 'pay_is_range'],
  ['500 to 600', 'pay_is_range'],
  ['500 600', 'pay_unclear'],
  ['625,50', 'pay_unclear'],
  ['15.000', 'pay_unclear'],
  ['1e3', 'pay_unclear'],
])('%s is refused as %s', (typed, problem) => {
  expect(readPay(typed)).toEqual({ problem });
});

test('money is shown in Indian groups', () => {
  expect([10000000, 62550, 80000, 1234567805].map(formatRupees)).toEqual([
    '₹1,00,000',
    '₹625.50',
    '₹800',
    '₹1,23,45,678.05',
  ]);
});

test('any amount that is shown reads back as itself', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10000000 }), (paise) => {
      expect(readPay(formatRupees(paise))).toEqual({ value: paise });
    }),
    { seed: 1 },
  );
});

test('units convert at 8 hours a day and 26 days a month', () => {
  expect([monthlyPay(10000, 'hour'), monthlyPay(80000, 'day')]).toEqual([2080000, 2080000]);
  expect(convertPay(10000, 'hour', 'day')).toBe(80000);
  expect(convertPay(1500000, 'month', 'day')).toBe(57700);
});
