import { openMatterTexts } from '@yedina/contract/deletion-texts';
import type { Locale } from '@yedina/contract/locale';
import { createTranslator } from '@yedina/contract/translator';
import { legalTexts } from './legal';
import { noticeTexts } from './notices';
import { pageTexts } from './pages';
import { refusalTexts } from './refusals';
import { wordTexts } from './words';

const areas = {
  legal: legalTexts,
  notices: noticeTexts,
  openMatters: openMatterTexts,
  pages: pageTexts,
  refusals: refusalTexts,
  words: wordTexts,
};
type Areas = typeof areas;

type TextKey = { [Area in keyof Areas]: `${Area}.${keyof Areas[Area] & string}` }[keyof Areas];
export type TextValues = Record<string, string | number>;

const translators = {
  fr: createTranslator(areas, 'fr'),
  ar: createTranslator(areas, 'ar'),
  en: createTranslator(areas, 'en'),
};

export function translate(locale: Locale, key: TextKey, values: TextValues = {}): string {
  return translators[locale].t(key, { replace: values });
}
