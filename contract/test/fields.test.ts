import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  ibanSchema,
  millimesSchema,
  phoneSchema,
  postalCodeSchema,
  textSchema,
  typedCountSchema,
} from '../src/fields';
import { describeProblem } from '../src/problems';

function complaintAbout(schema, input, locale = 'en') {
  return schema.safeParse(input, { error: (issue) => describeProblem(issue, locale) }).error
    ?.issues[0].message;
}

describe('a bank account', () => {
  test.each([
    'tn59 0800 0000 0000 0000 0161',
    '08000000000000000161',
    '08-000-0000000000001-61',
    '\u2066TN5908000000000000000161\u2069',
  ])('%s is one and the same IBAN', (typed) => {
    expect(ibanSchema.parse(typed)).toBe('TN5908000000000000000161');
  });

  test('any one wrong digit is caught', () => {
    const rib = '08000000000000000161';
    fc.assert(
      fc.property(fc.nat(19), fc.integer({ min: 1, max: 9 }), (position, shift) => {
        const mistyped = `${rib.slice(0, position)}${(Number(rib[position]) + shift) % 10}${rib.slice(position + 1)}`;
        expect(complaintAbout(ibanSchema, mistyped)).toMatch(/A digit is wrong/);
      }),
      { seed: 1 },
    );
  });

  test('a wrong RIB is refused even inside an IBAN that passes the generic check', () => {
    expect(complaintAbout(ibanSchema, 'TN3210006035183598478832')).toMatch(/A digit is wrong/);
  });

  test('a foreign IBAN is told what is expected', () => {
    expect(complaintAbout(ibanSchema, 'FR1420041010050500013M02606')).toMatch(/20-digit RIB/);
  });
});

describe('a phone number', () => {
  test.each(['٢٠١٢٣٤٥٦', '+216 20 123 456', '0021620123456', '20.123.456'])(
    '%s is one and the same number',
    (typed) => {
      expect(phoneSchema.parse(typed)).toBe('+21620123456');
    },
  );

  test.each(['2012345', '+33 6 12 34 56 78', 'none'])('%s is refused', (typed) => {
    expect(complaintAbout(phoneSchema, typed)).toBe('Enter an 8-digit Tunisian number.');
  });
});

describe('a count', () => {
  test.each([
    ['٣', 3],
    [' 12 ', 12],
    ['1 000', 1000],
  ])('%s is %i', (typed, count) => {
    expect(typedCountSchema.parse(typed)).toBe(count);
  });

  test.each(['2,5', '-1', 'two'])('%s is refused', (typed) => {
    expect(complaintAbout(typedCountSchema, typed)).toMatch(/whole number/);
  });
});

test('a postal code may be typed in Arabic digits', () => {
  expect(postalCodeSchema.parse('٢٠٧٠')).toBe('2070');
});

test.each(['a\u0000b', 'half \uD83D'])(
  'text that PostgreSQL cannot store is refused: %j',
  (text) => {
    expect(complaintAbout(textSchema(0, 10), text)).toMatch(/unreadable character/);
  },
);

test('text keeps its line breaks and emoji', () => {
  expect(textSchema(0, 20).parse(' laine\nsoie 🧶 ')).toBe('laine\nsoie 🧶');
});

test('a limit on money is given in dinars, in the reader’s language', () => {
  expect(complaintAbout(millimesSchema(500), 499, 'fr')).toBe('Le minimum est 0,500\u00A0DT.');
});
