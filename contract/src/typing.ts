import { withoutDirectionMarks } from './direction';

const arabicDigits = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Latin digits for those of an Arabic keyboard, without the unseen marks that pasting brings. */
export function plainDigits(typed: string): string {
  // Both Arabic digit blocks start at a multiple of 16.
  return withoutDirectionMarks(typed)
    .replace(arabicDigits, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
}
