import type { Texts } from '@yedina/contract/texts';

export const certificates = {
  emptyTitle: { fr: 'Pas encore de certificat', ar: 'لا شهادات بعد', en: 'No certificates yet' },
  emptyMessage: {
    fr: 'Pour chaque achat payé, vous recevez un certificat d’impact en PDF.',
    ar: 'لك شهادة أثر بصيغة PDF عن كل عملية شراء مدفوعة.',
    en: 'Each paid purchase earns you an impact certificate, as a PDF.',
  },
  yearTitle: {
    fr: 'Votre impact en {{year}}',
    ar: 'أثرك في سنة {{year}}',
    en: 'Your impact in {{year}}',
  },
  workshops: {
    fr: { one: '{{count}} atelier', other: '{{count}} ateliers' },
    ar: {
      zero: 'لا ورشات',
      one: 'ورشة واحدة',
      two: 'ورشتان',
      few: '{{count}} ورشات',
      many: '{{count}} ورشة',
      other: '{{count}} ورشة',
    },
    en: { one: '{{count}} workshop', other: '{{count}} workshops' },
  },
  valid: { fr: 'Valide', ar: 'سارية', en: 'Valid' },
  void: { fr: 'Non valide', ar: 'لاغية', en: 'Void' },
  download: { fr: 'Télécharger', ar: 'تنزيل', en: 'Download' },
  share: { fr: 'Partager', ar: 'مشاركة', en: 'Share' },

  attests: { fr: 'Yedina atteste que', ar: 'تشهد منصة يدينا أن', en: 'Yedina attests that' },
  boughtFrom: {
    fr: 'a acheté des pièces faites main auprès de',
    ar: 'اقتنت منتجات مصنوعة يدويا من',
    en: 'bought handmade goods from',
  },
  memberOf: {
    fr: 'atelier vérifié d’une association de personnes handicapées',
    ar: 'وهي ورشة موثّقة تابعة لجمعية للأشخاص ذوي الإعاقة',
    en: 'a verified workshop of an association of people with disabilities',
  },
  otherPieces: { fr: 'Autres articles', ar: 'منتجات أخرى', en: 'Other items' },
  shippingIncluded: { fr: 'Dont livraison', ar: 'منها معلوم التوصيل', en: 'Of which shipping' },
  scanToVerify: {
    fr: 'Scannez ce code pour vérifier que ce certificat est toujours valide.',
    ar: 'يمكن مسح هذا الرمز للتثبّت من أن الشهادة ما زالت سارية.',
    en: 'Scan this code to check that this certificate is still valid.',
  },
  voidNotice: {
    fr: 'Certificat non valide : la commande a été refusée ou annulée',
    ar: 'شهادة لاغية: رُفض الطلب أو أُلغي',
    en: 'Void: the order was rejected or cancelled',
  },
} as const satisfies Texts;
