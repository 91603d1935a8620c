import type { Texts } from '@yedina/contract/texts';

export const money = {
  dinars: {
    fr: { one: '{{count}} dinar', other: '{{count}} dinars' },
    ar: {
      zero: 'صفر دينار',
      one: 'دينار واحد',
      two: 'ديناران',
      few: '{{count}} دنانير',
      many: '{{count}} دينارا',
      other: '{{count}} دينار',
    },
    en: { one: '{{count}} dinar', other: '{{count}} dinars' },
  },
  millimes: {
    fr: { one: '{{count}} millime', other: '{{count}} millimes' },
    ar: {
      zero: 'صفر مليم',
      one: 'مليم واحد',
      two: 'مليمان',
      few: '{{count}} مليمات',
      many: '{{count}} مليما',
      other: '{{count}} مليم',
    },
    en: { one: '{{count}} millime', other: '{{count}} millimes' },
  },
  dinarsThenMillimes: {
    fr: '{{dinars}} {{millimes}}',
    ar: '{{dinars}} و{{millimes}}',
    en: '{{dinars}} {{millimes}}',
  },
  largeTitle: {
    fr: 'C’est bien ce montant ?',
    ar: 'هل هذا هو المبلغ المقصود؟',
    en: 'Is this the amount you mean?',
  },
  largeMessage: {
    fr: 'Ici, on compte en dinars. Si vous comptiez en millimes, écrivez plutôt {{smaller}}.',
    ar: 'المبالغ هنا بالدينار. إن كان قصدك بالمليم فيجب كتابة {{smaller}}.',
    en: 'Amounts here are in dinars. If you were counting in millimes, write {{smaller}} instead.',
  },
  largeConfirm: {
    fr: 'Oui, c’est ce montant',
    ar: 'نعم، هذا هو المبلغ',
    en: 'Yes, that is the amount',
  },
  correct: { fr: 'Corriger', ar: 'تصحيح', en: 'Correct it' },
  amount: { fr: 'Montant', ar: 'المبلغ', en: 'Amount' },
  subtotal: { fr: 'Sous-total', ar: 'المجموع الجزئي', en: 'Subtotal' },
  shipping: { fr: 'Livraison', ar: 'التوصيل', en: 'Shipping' },
  total: { fr: 'Total', ar: 'المجموع', en: 'Total' },
  reference: { fr: 'Référence', ar: 'المرجع', en: 'Reference' },
  rib: { fr: 'RIB', ar: 'رقم الحساب (RIB)', en: 'RIB' },
  iban: { fr: 'IBAN', ar: 'رقم IBAN', en: 'IBAN' },
  ribOrIban: { fr: 'RIB ou IBAN', ar: 'رقم الحساب البنكي (RIB أو IBAN)', en: 'RIB or IBAN' },
  bankReference: { fr: 'Référence bancaire', ar: 'مرجع العملية البنكية', en: 'Bank reference' },
  markSent: { fr: 'Marquer comme envoyé', ar: 'تأكيد إرسال المبلغ', en: 'Mark as sent' },
  markSentMessage: {
    fr: 'Confirmez que la banque a envoyé {{amount, money}} pour la commande {{reference, code}}.',
    ar: 'يرجى تأكيد أن البنك أرسل {{amount, money}} عن الطلب {{reference, code}}.',
    en: 'Confirm that the bank has sent {{amount, money}} for order {{reference, code}}.',
  },
  sentOn: {
    fr: 'Argent envoyé le {{day}}.',
    ar: 'أُرسل المبلغ يوم {{day}}.',
    en: 'Money sent on {{day}}.',
  },
  decimalMark: { fr: ',', ar: ',', en: '.' },
} as const satisfies Texts;
