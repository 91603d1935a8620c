import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { plainDigits } from './typing';

/** The international form of a Tunisian number, however it was typed; null if it is not one. */
export function readPhone(typed: string): string | null {
  const phone = parsePhoneNumberFromString(plainDigits(typed), 'TN');
  return phone?.country === 'TN' && phone.isValid() ? phone.number : null;
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
