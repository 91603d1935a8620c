const arabicDigits = /[\u0660-\u0669\u06F0-\u06F9]/g;
const directionMarks = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

/** Latin digits for those of an Arabic keyboard, without the unseen marks that pasting brings. */
export function plainDigits(typed: string): string {
  return (
    typed
      .replace(directionMarks, '')
      // Both Arabic digit blocks start at a multiple of 16.
      .replace(arabicDigits, (digit) => String(digit.charCodeAt(0) % 16))
      .trim()
  );
}

/** Keeps an amount, IBAN, phone or reference in its own order inside Arabic text. */
export function leftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}
