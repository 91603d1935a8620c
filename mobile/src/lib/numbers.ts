import type { Locale } from '@yedina/contract/locale';

export function formatTenths(value: number, locale: Locale): string {
  return value.toFixed(1).replace('.', locale === 'en' ? '.' : ',');
}
