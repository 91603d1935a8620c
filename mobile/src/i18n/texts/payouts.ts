import type { Texts } from '@yedina/contract/texts';

export const payouts = {
  title: { fr: 'Versements', ar: 'المستحقات', en: 'Payouts' },
  status_pending: { fr: 'À verser', ar: 'في انتظار التحويل', en: 'Pending' },
  status_held: {
    fr: 'Retenu : boutique suspendue',
    ar: 'معلّق: المتجر موقوف',
    en: 'Held: shop suspended',
  },
  status_sent: { fr: 'Versé', ar: 'تم التحويل', en: 'Sent' },
  emptyTitle: { fr: 'Pas encore de versement', ar: 'لا مستحقات بعد', en: 'No payouts yet' },
  emptyMessage: {
    fr: 'Chaque commande payée en ligne vous est versée en entier, une fois livrée.',
    ar: 'يُحوَّل إليك مبلغ كل طلب مدفوع إلكترونيا كاملا بعد تسليمه.',
    en: 'Each order paid online is sent to you in full, once it is delivered.',
  },
} as const satisfies Texts;
