import type { Locale } from './locale';

export function hasArabicLetters(text: string): boolean {
  return /[\u0621-\u064A\u066E-\u06D3]/.test(text);
}

export function hasLatinLetters(text: string): boolean {
  return /[A-Za-zÀ-ÖØ-öø-ÿ]/.test(text);
}

/** Keeps an amount, IBAN, phone or reference in its own order inside Arabic text. */
export function leftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** In Arabic text, the groups of a phone number would otherwise be laid out backwards. */
export function withNumbersInOrder(text: string): string {
  return text.replace(/\+?\d+(?: \d+)+|\+\d+/g, leftToRight);
}

/** Stops a name in the other script from reordering the sentence around it. */
export function isolateIfForeign(text: string, locale: Locale): string {
  const isForeign = locale === 'ar' ? hasLatinLetters(text) : hasArabicLetters(text);
  return isForeign ? `\u2068${text}\u2069` : text;
}

export function withoutDirectionMarks(text: string): string {
  return text.replace(/[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g, '');
}
