import type { Texts } from '@yedina/contract/texts';

export const refunds = {
  title: { fr: 'Remboursements', ar: 'إرجاع المبالغ', en: 'Refunds' },
  status_due: { fr: 'Remboursement en attente', ar: 'في انتظار إرجاع المبلغ', en: 'Refund due' },
  status_sent: { fr: 'Remboursé', ar: 'تم إرجاع المبلغ', en: 'Refunded' },
  reason_out_of_stock: {
    fr: 'Le stock ne suffisait plus.',
    ar: 'الكمية المتوفرة لم تعد كافية.',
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
    fr: 'Cet achat était déjà payé.',
    ar: 'كان المبلغ مدفوعا من قبل.',
    en: 'This purchase had already been paid for.',
  },
  reason_wrong_amount: {
    fr: 'Le montant reçu n’était pas le bon.',
    ar: 'المبلغ الذي وصل غير صحيح.',
    en: 'The amount received was not the right one.',
  },
  reason_paid_too_late: {
    fr: 'Le paiement est arrivé trop tard.',
    ar: 'تم الدفع بعد فوات الأجل.',
    en: 'The payment arrived too late.',
  },
  toCard: {
    fr: 'L’argent sera remboursé sur la carte utilisée.',
    ar: 'سيتم إرجاع المبلغ إلى البطاقة المستعملة.',
    en: 'The money goes back to the card that was used.',
  },
  byModerator: {
    fr: 'Un modérateur doit envoyer l’argent.',
    ar: 'على المشرف إرسال المبلغ.',
    en: 'A moderator has to send the money.',
  },
  byShop: {
    fr: 'La boutique doit faire le virement.',
    ar: 'على المتجر إجراء التحويل.',
    en: 'The shop has to make the transfer.',
  },
  needsAccount: {
    fr: 'La boutique attend le RIB de l’acheteur.',
    ar: 'ينتظر المتجر رقم الحساب البنكي للمشتري.',
    en: 'The shop is waiting for the buyer’s bank details.',
  },
  giveAccount: { fr: 'Indiquer le RIB', ar: 'إدخال رقم الحساب البنكي', en: 'Add bank details' },
  changeAccount: { fr: 'Changer de RIB', ar: 'تغيير رقم الحساب البنكي', en: 'Change bank details' },
  accountPrivacy: {
    fr: 'Ce RIB sert seulement à ce remboursement.',
    ar: 'يُستعمل هذا الرقم لإرجاع هذا المبلغ فقط.',
    en: 'These details are used for this refund only.',
  },
  paymentRef: { fr: 'Référence du paiement', ar: 'مرجع الدفع', en: 'Payment reference' },
} as const satisfies Texts;
