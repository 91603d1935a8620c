import { createInstance, type i18n as Translator, type ResourceLanguage } from 'i18next';
import { defaultLocale, locales, localeSchema, type Locale } from './locale';
import { formatMoney } from './money';
import type { CountedText, Texts } from './texts';

/** An i18next instance over side-by-side texts. `{{total, money}}` formats millimes. */
export function createTranslator(areas: Record<string, Texts>): Translator {
  const translator = createInstance();
  void translator.init({
    lng: defaultLocale,
    resources: Object.fromEntries(locales.map((locale) => [locale, resourcesIn(locale, areas)])),
    initAsync: false,
    // Text is escaped where it enters a web page, and nowhere else.
    interpolation: { escapeValue: false },
  });
  translator.services.formatter?.add('money', (millimes: number, language) =>
    formatMoney(millimes, localeSchema.parse(language)),
  );
  return translator;
}

function resourcesIn(locale: Locale, areas: Record<string, Texts>): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(areas).map(([area, texts]) => [area, textsIn(locale, texts)]),
  );
}

function textsIn(locale: Locale, texts: Texts): Record<string, string> {
  return Object.fromEntries(
    Object.entries(texts).flatMap(([key, text]) => resourceEntries(key, text[locale])),
  );
}

function resourceEntries(key: string, text: string | CountedText[Locale]): [string, string][] {
  if (typeof text === 'string') return [[key, text]];
  const forms = Object.entries(text).map(([form, value]): [string, string] => [
    `${key}_${form}`,
    value,
  ]);
  // The bare key serves the one form we do not spell out: French for round millions.
  return [[key, text.other], ...forms];
}
