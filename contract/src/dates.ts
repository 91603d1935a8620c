import { format } from 'date-fns/format';
import { arTN } from 'date-fns/locale/ar-TN';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';
import type { Locale } from './locale';

const calendars = { fr, ar: arTN, en: enGB };

/** Takes an instant, or a calendar day such as "2027-12-20". */
export function formatDay(time: string, locale: Locale): string {
  return format(parseISO(time), 'd MMMM yyyy', { locale: calendars[locale] });
}

export function formatMoment(time: string, locale: Locale): string {
  return `${formatDay(time, locale)}${locale === 'ar' ? '،' : ','} ${format(parseISO(time), 'HH:mm')}`;
}
