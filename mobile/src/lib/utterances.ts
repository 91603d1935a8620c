import { hasArabicLetters, hasLatinLetters } from '@yedina/contract/direction';
import type { Locale } from '@yedina/contract/locale';

interface Utterance {
  text: string;
  locale: Locale;
}

/** By its script. Nothing for a text that has no letters, or has both kinds. */
export function languageOf(text: string, interfaceLocale: Locale): Locale | undefined {
  const isArabic = hasArabicLetters(text);
  if (isArabic === hasLatinLetters(text)) return undefined;
  if (isArabic) return 'ar';
  // In Tunisia, Latin letters beside Arabic are French.
  return interfaceLocale === 'ar' ? 'fr' : interfaceLocale;
}

/** Cuts a text where its script changes. Figures and signs go with the word that follows them. */
export function splitByScript(text: string, interfaceLocale: Locale): Utterance[] {
  const utterances: Utterance[] = [];

  function add(words: string[], locale: Locale): void {
    const last = utterances.at(-1);
    if (last?.locale === locale) last.text += ` ${words.join(' ')}`;
    else utterances.push({ text: words.join(' '), locale });
  }

  for (const line of text.split('\n')) {
    const waiting: string[] = [];
    for (const word of line.split(/\s+/).filter(Boolean)) {
      waiting.push(word);
      const locale = languageOf(word, interfaceLocale);
      if (locale) add(waiting.splice(0), locale);
    }
    if (waiting.length > 0) add(waiting, utterances.at(-1)?.locale ?? interfaceLocale);
  }
  return utterances;
}

const favouriteVoices: Record<Locale, string> = { fr: 'fr-FR', ar: 'ar-TN', en: 'en-GB' };

export function pickVoice(installedLanguages: string[], locale: Locale): string | undefined {
  const candidates = installedLanguages.filter((tag) => tag.split(/[-_]/)[0] === locale);
  return candidates.find((tag) => tag === favouriteVoices[locale]) ?? candidates[0];
}
