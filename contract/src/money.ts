import { leftToRight } from './direction';
import type { Locale } from './locale';
import { plainDigits } from './typing';

const millimesPerDinar = 1000;

export type AmountProblem = 'amountUnreadable' | 'amountNegative' | 'amountTooPrecise';
export type TypedAmount = { millimes: number } | { problem: AmountProblem };

export function splitDinars(amountMillimes: number): { dinars: number; millimes: number } {
  return {
    dinars: Math.floor(amountMillimes / millimesPerDinar),
    millimes: amountMillimes % millimesPerDinar,
  };
}

/** People often count in millimes, so from 1,000 dinars we ask whether they meant it. */
export function mayBeMeantInMillimes(amountMillimes: number): boolean {
  return amountMillimes >= 1000 * millimesPerDinar;
}

/** The bare figure, as a field shows it. Not `Intl`, whose output varies from phone to phone. */
export function formatAmount(amountMillimes: number, locale: Locale): string {
  const { dinars, millimes } = splitDinars(amountMillimes);
  const [groupMark, decimalMark] = locale === 'en' ? [',', '.'] : ['\u00A0', ','];
  const groupedDinars = String(dinars).replace(/\B(?=(\d{3})+$)/g, groupMark);
  return `${groupedDinars}${decimalMark}${String(millimes).padStart(3, '0')}`;
}

export const currencySigns: Record<Locale, string> = { fr: 'DT', ar: 'د.ت', en: 'TND' };

export function formatMoney(amountMillimes: number, locale: Locale): string {
  const amount = formatAmount(amountMillimes, locale);
  return `${locale === 'ar' ? leftToRight(amount) : amount}\u00A0${currencySigns[locale]}`;
}

const dinarWord = String.raw`(?:dinars?|tnd|dt|d|دنانير|دينارا?|د\.?ت\.?|د)`;
const dinarsThenMillimes = new RegExp(String.raw`^(\d+)${dinarWord}(\d+)(millimes?|مليما?)?$`);
const currencyAtAnEnd = new RegExp(`^${dinarWord}|${dinarWord}$`);

/** Reads an amount in dinars as people write it: 45,5 · 45.500 DT · 45d500 · ٤٥٫٥٠٠ · 1.250,500. */
export function readAmount(typed: string): TypedAmount {
  const text = plainDigits(typed).toLowerCase().replace(/٬/g, '').replace(/[٫،]/g, ',');
  if (/^[-−]/.test(text)) return { problem: 'amountNegative' };
  // Only thousands are set apart by a space. "45 5" is not 455.
  if (/\d\s+(?!\d{3}(\D|$))\d/.test(text)) return { problem: 'amountUnreadable' };

  const compact = text.replace(/\s/g, '');
  const [, dinars, millimes, millimeWord] = dinarsThenMillimes.exec(compact) ?? [];
  if (dinars && millimes) {
    // "45d5" could be 5 or 500 millimes.
    if (!millimeWord && millimes.length < 3) return { problem: 'amountUnreadable' };
    return fromDigits(dinars, millimes.padStart(3, '0'));
  }
  return readFigure(compact.replace(currencyAtAnEnd, ''));
}

/** A lone mark is the decimal one, even before three digits. Of two kinds, the last is. */
const figureShapes = [
  /^(\d+)[.,]?()$/,
  /^(\d*)[.,](\d+)$/,
  /^(\d{1,3}(?:\.\d{3})+),(\d+)$/,
  /^(\d{1,3}(?:,\d{3})+)\.(\d+)$/,
];

function readFigure(figure: string): TypedAmount {
  const match = figureShapes.map((shape) => shape.exec(figure)).find(Boolean);
  if (!match) return { problem: 'amountUnreadable' };
  const [, dinars = '', decimals = ''] = match;
  return fromDigits(dinars.replace(/[.,]/g, ''), decimals);
}

function fromDigits(dinars: string, decimals: string): TypedAmount {
  if (decimals.length > 3) return { problem: 'amountTooPrecise' };
  return { millimes: Number(dinars) * millimesPerDinar + Number(decimals.padEnd(3, '0')) };
}
