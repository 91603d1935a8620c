import { formatDay } from '@yedina/contract/dates';
import { leftToRight } from '@yedina/contract/direction';
import { formatMoney } from '@yedina/contract/money';
import { areas } from '../../src/i18n/areas';
import { translatorFor } from '../../src/i18n/translator';
import { afterKey } from '../../src/lib/keypad';
import { spokenForm } from '../../src/lib/spoken-form';
import { splitByScript } from '../../src/lib/utterances';

const spoken = (text, locale) => spokenForm(text, translatorFor(locale).t);

test('Arabic counts have six forms, with no help from the engine', () => {
  const forms = [0, 1, 2, 3, 11, 100].map((count) =>
    translatorFor('ar').t('cart.items', { count }),
  );
  expect(forms).toEqual(['لا منتجات', 'منتج واحد', 'منتجان', '3 منتجات', '11 منتجا', '100 منتج']);
});

test('Arabic dates use the Tunisian month names', () => {
  expect(formatDay('2027-07-25', 'ar')).toBe('25 جويلية 2027');
});

test('each text has the same blanks in all three languages', () => {
  const blanksIn = (text) => String((text.other ?? text).match(/\{\{.*?\}\}/g)?.sort());
  const uneven = Object.values(areas)
    .flatMap(Object.values)
    .filter(({ fr, ar, en }) => new Set([fr, ar, en].map(blanksIn)).size > 1);
  expect(uneven).toEqual([]);
});

test.each([
  [45_500, 'fr', '45 dinars 500'],
  [45_000, 'en', '45 dinars'],
  [1_250_005, 'en', '1250 dinars 5 millimes'],
  [500, 'fr', '500 millimes'],
  [3500, 'ar', '3 دنانير و500'],
])('%i millimes are spoken in %s as "%s"', (millimes, locale, words) => {
  expect(spoken(formatMoney(millimes, locale), locale)).toBe(words);
});

test.each([
  ['TN59 0800', 'T N 5 9, 0 8 0 0'],
  ['K7M2QX', 'K 7 M, 2 Q X'],
])('the code %s is spelled out in groups', (code, words) => {
  expect(spoken(leftToRight(code), 'en')).toBe(words);
});

test('a French name in an Arabic sentence gets a French voice', () => {
  expect(splitByScript('من صنع Atelier Nour', 'ar')).toEqual([
    { text: 'من صنع', locale: 'ar' },
    { text: 'Atelier Nour', locale: 'fr' },
  ]);
});

test.each([
  [',5', '0,5'],
  ['007', '7'],
  ['1,2,3456', '1,234'],
  ['12345678', '123456'],
])('the keys %s make the amount %s', (keys, amount) => {
  expect([...keys].reduce((typed, key) => afterKey(typed, key), '')).toBe(amount);
});
