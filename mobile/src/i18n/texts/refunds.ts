import type { Texts } from '@yedina/contract/texts';

export const refunds = {
  title: { fr: 'Remboursements', ar: 'المبالغ المسترجعة', en: 'Refunds' },
  status_due: { fr: 'Remboursement dû', ar: 'استرجاع مستحق', en: 'Refund due' },
  status_sent: { fr: 'Remboursé', ar: 'أُعيد المبلغ', en: 'Refunded' },
  reason_out_of_stock: {
    fr: 'Le stock ne suffisait plus.',
    ar: 'لم تعد الكمية كافية.',
    en: 'There was no longer enough stock.',
  },
  reason_rejected: {
    fr: 'La commande a été refusée.',
    ar: 'رُفض الطلب.',
    en: 'The order was rejected.',
  },
  reason_cancelled: {
    fr: 'La commande a été annulée.',
    ar: 'أُلغي الطلب.',
    en: 'The order was cancelled.',
  },
  reason_paid_twice: {
    fr: 'C’était déjà payé.',
    ar: 'كان المبلغ مدفوعا من قبل.',
    en: 'It had already been paid.',
  },
  reason_wrong_amount: {
    fr: 'Le montant reçu n’était pas le bon.',
    ar: 'المبلغ الذي وصل غير صحيح.',
    en: 'The amount received was not the right one.',
  },
  reason_paid_too_late: {
    fr: 'Le paiement est arrivé trop tard.',
    ar: 'وصل الدفع بعد فوات الأوان.',
    en: 'The payment arrived too late.',
  },
  toCard: {
    fr: 'L’argent retourne sur la carte utilisée.',
    ar: 'يعود المبلغ إلى البطاقة المستعملة.',
    en: 'The money goes back to the card that was used.',
  },
  byModerator: {
    fr: 'Un modérateur doit envoyer l’argent.',
    ar: 'سيرسل مشرف المبلغ.',
    en: 'A moderator has to send the money.',
  },
  byShop: {
    fr: 'La boutique doit faire le virement.',
    ar: 'على المتجر إجراء التحويل.',
    en: 'The shop has to make the transfer.',
  },
  needsAccount: {
    fr: 'La boutique attend le RIB de l’acheteur.',
    ar: 'ينتظر المتجر المعرّف البنكي للمشتري.',
    en: 'The shop is waiting for the buyer’s bank account.',
  },
  giveAccount: { fr: 'Indiquer le RIB', ar: 'إدخال المعرّف البنكي', en: 'Give the bank account' },
  changeAccount: { fr: 'Changer de RIB', ar: 'تغيير المعرّف البنكي', en: 'Change the bank account' },
  accountPrivacy: {
    fr: 'Il sert seulement à ce remboursement.',
    ar: 'يُستعمل لإعادة هذا المبلغ فقط.',
    en: 'It is used for this refund only.',
  },
  paymentRef: { fr: 'Référence du paiement', ar: 'مرجع الدفع', en: 'Payment reference' },
} as const satisfies Texts;
