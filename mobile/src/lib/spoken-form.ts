import { withoutDirectionMarks } from '@yedina/contract/direction';
import { splitDinars } from '@yedina/contract/money';
import type { TFunction } from 'i18next';

/** What `formatMoney` writes, in any of the three languages. */
const writtenMoney = /\u2066?(\d{1,3}(?:[\u00A0,]\d{3})*[.,]\d{3})\u2069?\u00A0(?:DT|TND|د\.ت)/g;
/** What `leftToRight` marks: an IBAN, a phone, a reference. */
const writtenCode = /\u2066([^\u2069]*)\u2069/g;

/** A text as it should be heard. Left alone, a voice reads 45,500 as forty-five thousand. */
export function spokenForm(text: string, t: TFunction): string {
  return withoutDirectionMarks(
    text
      .replace(writtenMoney, (_written, figure: string) =>
        spokenMoney(Number(figure.replace(/\D/g, '')), t),
      )
      .replace(writtenCode, (_written, code: string) => spelledInGroups(code)),
  );
}

function spokenMoney(amountMillimes: number, t: TFunction): string {
  const { dinars, millimes } = splitDinars(amountMillimes);
  // "45 dinars 5" would be heard as 45 and a half.
  if (dinars === 0 || millimes < 100) return moneyInWords(amountMillimes, t);
  return t('money.dinarsThenMillimes', {
    dinars: t('money.dinars', { count: dinars }),
    millimes: String(millimes),
  });
}

/** "45 dinars 500 millimes": how an amount that was typed is read back. */
export function moneyInWords(amountMillimes: number, t: TFunction): string {
  const { dinars, millimes } = splitDinars(amountMillimes);
  const words = {
    dinars: t('money.dinars', { count: dinars }),
    millimes: t('money.millimes', { count: millimes }),
  };
  if (millimes === 0) return words.dinars;
  return dinars === 0 ? words.millimes : t('money.dinarsThenMillimes', words);
}

function spelledInGroups(code: string): string {
  const groups = code
    .split(/[\s-]/)
    .flatMap((group) => (group.length > 4 ? (group.match(/.{1,3}/g) ?? []) : [group]));
  return groups.map((group) => [...group].join(' ')).join(', ');
}
