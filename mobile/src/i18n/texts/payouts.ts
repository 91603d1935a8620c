import type { Texts } from '@yedina/contract/texts';

export const payouts = {
  title: { fr: 'Versements', ar: 'المستحقات', en: 'Payouts' },
  status_pending: { fr: 'En attente', ar: 'في انتظار الصرف', en: 'Pending' },
  status_held: {
    fr: 'Bloqué : boutique suspendue',
    ar: 'معلَّق: المتجر موقوف',
    en: 'Held: shop suspended',
  },
  status_sent: { fr: 'Versé', ar: 'تم الصرف', en: 'Sent' },
  emptyTitle: { fr: 'Pas encore de versement', ar: 'لا مستحقات بعد', en: 'No payouts yet' },
  emptyMessage: {
    fr: 'Le montant de chaque commande payée en ligne vous est versé en entier, après la livraison.',
    ar: 'بعد التسليم، يُصرف لك كامل مبلغ كل طلب مدفوع إلكترونيا.',
    en: 'You get the full amount of each order paid online, once it is delivered.',
  },
} as const satisfies Texts;
