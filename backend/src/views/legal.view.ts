import type { LegalDocument, LegalDocumentName } from '@yedina/contract/legal';
import type { Locale } from '@yedina/contract/locale';
import type { Dependencies } from '../dependencies';
import { translate } from '../locales/translate';

const sectionsOf = {
  privacy: ['operator', 'kept', 'seen', 'phone', 'deletion', 'rights'],
  terms: ['operator', 'service', 'buying', 'problems', 'selling', 'business', 'conduct'],
} as const;

export function toLegalDocument(
  name: LegalDocumentName,
  locale: Locale,
  { operator }: Dependencies['settings'],
): LegalDocument {
  return {
    title: translate(locale, `legal.${name}`),
    sections: sectionsOf[name].map((section) => ({
      heading: translate(locale, `legal.${section}Heading`),
      body: translate(locale, `legal.${section}`, operator),
    })),
  };
}
