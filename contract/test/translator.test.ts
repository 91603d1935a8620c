import { expect, test } from 'vitest';
import { createTranslator } from '../src/translator';

const { t } = createTranslator({
  sale: {
    line: {
      fr: '{{title}} : {{price, money}}',
      ar: '{{title}}: {{price, money}}',
      en: '{{title}}: {{price, money}}',
    },
  },
});

test('millimes in a text are written as money in that language', () => {
  expect(t('sale:line', { lng: 'fr', title: 'Bol', price: 45_500 })).toBe('Bol : 45,500\u00A0DT');
});

test.each(['Fils & Cie <b>', '$t(sale:line)', '$& and $1', '{{price, money}}'])(
  'a user’s text stays as typed: %s',
  (title) => {
    expect(t('sale:line', { lng: 'en', title, price: 1000 })).toBe(`${title}: 1.000\u00A0TND`);
  },
);
