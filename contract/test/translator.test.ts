import { expect, test } from 'vitest';
import { createTranslator } from '../src/translator';

const line = {
  fr: '{{title}} : {{price, money}}',
  ar: '{{title}} نفد',
  en: '{{title}}: {{price, money}}',
};
const lineIn = (locale, values) =>
  createTranslator({ sale: { line } }, locale).t('sale.line', values);

test('millimes in a text are written as money in that language', () => {
  expect(lineIn('fr', { title: 'Bol', price: 45_500 })).toBe('Bol : 45,500\u00A0DT');
});

test.each(['Fils & Cie <b>', '$t(sale.line)', '$& and $1', '{{price, money}}'])(
  'a user’s text stays as typed: %s',
  (title) => {
    expect(lineIn('en', { title, price: 1000 })).toBe(`${title}: 1.000\u00A0TND`);
  },
);

test('an Arabic name cannot pull the figure after it to its other side', () => {
  expect(lineIn('fr', { title: 'زربية', price: 1000 })).toBe('\u2068زربية\u2069 : 1,000\u00A0DT');
});

test('a Latin name cannot turn an Arabic sentence left to right', () => {
  expect(lineIn('ar', { title: 'Tapis' })).toBe('\u2068Tapis\u2069 نفد');
});
