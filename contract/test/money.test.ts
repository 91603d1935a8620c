import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { locales } from '../src/locale';
import { formatAmount, formatMoney, mayBeMeantInMillimes, readAmount } from '../src/money';

describe('reading a typed amount', () => {
  test.each([
    '45,5',
    '45.500',
    '45,500',
    '45,500 DT',
    '45d500',
    '45D500',
    '٤٥٫٥٠٠',
    '45د500',
    ' 45.5 tnd ',
    '45 dinars 500 millimes',
  ])('%s is 45 dinars 500', (typed) => {
    expect(readAmount(typed)).toEqual({ millimes: 45_500 });
  });

  test.each(['1 250,500', '1.250,500', '1,250.500'])('%s is 1,250 dinars 500', (typed) => {
    expect(readAmount(typed)).toEqual({ millimes: 1_250_500 });
  });

  test('1.005 loses nothing to floating point', () => {
    expect(readAmount('1.005')).toEqual({ millimes: 1005 });
  });

  test.each([
    ['45.5000', 'amountTooPrecise'],
    ['-3', 'amountNegative'],
    ['abc', 'amountUnreadable'],
    ['45d5', 'amountUnreadable'],
    ['45 5', 'amountUnreadable'],
    ['1e3', 'amountUnreadable'],
  ])('%s is refused as %s', (typed, problem) => {
    expect(readAmount(typed)).toEqual({ problem });
  });

  test('any amount that the app writes reads back the same', () => {
    const writers = fc.constantFrom(formatAmount, formatMoney);
    fc.assert(
      fc.property(fc.nat(1e9), fc.constantFrom(...locales), writers, (millimes, locale, write) => {
        expect(readAmount(write(millimes, locale))).toEqual({ millimes });
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

test.each([
  ['fr', '1\u00A0250,500\u00A0DT'],
  ['en', '1,250.500\u00A0TND'],
  ['ar', '\u20661\u00A0250,500\u2069\u00A0د.ت'],
] as const)('money in %s has its own marks and sign', (locale, written) => {
  expect(formatMoney(1_250_500, locale)).toBe(written);
});

test('an amount is questioned from 1,000 dinars', () => {
  expect([999_999, 1_000_000].map(mayBeMeantInMillimes)).toEqual([false, true]);
});
