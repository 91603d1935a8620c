import { createInstance, type i18n as Translator } from 'i18next';
import { isolateIfForeign, leftToRight } from './direction';
import type { Locale } from './locale';
import { formatMoney } from './money';
import type { CountedText, Texts } from './texts';

/**
 * An i18next instance for one language of the side-by-side texts.
 * `{{total, money}}` formats millimes, and `{{reference, code}}` marks what is spelled out.
 */
export function createTranslator(areas: Record<string, Texts>, locale: Locale): Translator {
  const translation = Object.fromEntries(
    Object.entries(areas).map(([area, texts]) => [area, textsIn(locale, texts)]),
  );
  const translator = createInstance();
  void translator.init({
    lng: locale,
    resources: { [locale]: { translation } },
    initAsync: false,
    // In place of HTML escaping, which is done where text enters a web page.
    interpolation: { escape: (value) => isolateIfForeign(value, locale) },
  });
  translator.services.formatter?.add('money', (millimes: number) => formatMoney(millimes, locale));
  translator.services.formatter?.add('code', leftToRight);
  return translator;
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
