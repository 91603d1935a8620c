import './plural-rules';
import type { Locale } from '@yedina/contract/locale';
import type { Resources } from '@yedina/contract/texts';
import { createTranslator } from '@yedina/contract/translator';
import type { i18n as Translator } from 'i18next';
import { areas } from './areas';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Resources<typeof areas> };
    interpolationFormatTypeMap: { money: number; code: string };
  }
}

const translators: Partial<Record<Locale, Translator>> = {};

export function translatorFor(locale: Locale): Translator {
  return (translators[locale] ??= createTranslator(areas, locale));
}
