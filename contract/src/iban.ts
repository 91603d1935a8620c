import { plainDigits } from './typing';

/** A right RIB is a multiple of 97, so every Tunisian IBAN has the same two check digits. */
const ibanPrefix = 'TN59';

export type TypedAccount = { iban: string } | { problem: 'ibanShape' | 'ibanMistyped' };

/** Reads a Tunisian IBAN or its 20-digit RIB, with any spacing and letter case. */
export function readBankAccount(typed: string): TypedAccount {
  const compact = plainDigits(typed)
    .toUpperCase()
    .replace(/[\s.-]/g, '');
  const [, prefix = ibanPrefix, rib] = /^(TN\d{2})?(\d{20})$/.exec(compact) ?? [];
  if (!rib) return { problem: 'ibanShape' };
  if (prefix !== ibanPrefix || BigInt(rib) % 97n !== 0n) return { problem: 'ibanMistyped' };
  return { iban: `${ibanPrefix}${rib}` };
}

export function formatIban(iban: string): string {
  return iban.replace(/(.{4})(?=.)/g, '$1 ');
}
