import type { Texts } from '@yedina/contract/texts';

export const orderMoves = {
  'confirm-transfer': {
    fr: 'Confirmer le virement',
    ar: 'تأكيد وصول التحويل',
    en: 'Confirm the transfer',
  },
  'about_confirm-transfer': {
    fr: 'Confirmez seulement si le relevé montre {{amount, money}} avec la référence {{reference, code}}.',
    ar: 'أكّد فقط إذا ظهر في كشف الحساب مبلغ {{amount, money}} بالمرجع {{reference, code}}.',
    en: 'Confirm only if the statement shows {{amount, money}} with the reference {{reference, code}}.',
  },
  shortOnConfirm: {
    fr: 'Le stock ne suffit plus. Confirmer annulera la commande et la boutique devra rembourser. Pour l’éviter, augmentez d’abord le stock.',
    ar: 'الكمية لم تعد كافية. التأكيد سيلغي الطلب ويُلزم المتجر بإعادة المبلغ. لتفادي ذلك زِد الكمية أولا.',
    en: 'There is no longer enough stock. Confirming will cancel the order, and the shop will have to refund it. To avoid that, raise the stock first.',
  },
  accept: { fr: 'Accepter la commande', ar: 'قبول الطلب', en: 'Accept the order' },
  about_accept: {
    fr: 'L’acheteur saura que vous préparez son colis.',
    ar: 'سيعلم المشتري أنك تحضّر طرده.',
    en: 'The buyer will know that you are preparing the parcel.',
  },
  reject: { fr: 'Refuser la commande', ar: 'رفض الطلب', en: 'Reject the order' },
  about_reject: {
    fr: 'L’acheteur lira votre explication et sera remboursé de {{amount, money}}.',
    ar: 'سيقرأ المشتري توضيحك ويسترجع {{amount, money}}.',
    en: 'The buyer will read your explanation and be refunded {{amount, money}}.',
  },
  ship: { fr: 'Indiquer l’envoi', ar: 'تسجيل الإرسال', en: 'Mark as shipped' },
  byHand: {
    fr: 'Un numéro de bon de livraison sera créé pour vous.',
    ar: 'سيُنشأ لك رقم وصل تسليم.',
    en: 'A delivery-note number will be made for you.',
  },
  deliver: { fr: 'J’ai reçu le colis', ar: 'استلمت الطرد', en: 'I received the parcel' },
  about_deliver: {
    fr: 'C’est définitif. Si quelque chose ne va pas, signalez plutôt un problème.',
    ar: 'هذا التأكيد نهائي. إن كان هناك خلل فأبلغ عن مشكلة بدلا منه.',
    en: 'This is final. If something is wrong, report a problem instead.',
  },
  cancel: { fr: 'Annuler la commande', ar: 'إلغاء الطلب', en: 'Cancel the order' },
  about_cancel: {
    fr: 'La commande sera annulée et {{amount, money}} seront remboursés.',
    ar: 'سيُلغى الطلب ويُعاد مبلغ {{amount, money}}.',
    en: 'The order will be cancelled and {{amount, money}} will be refunded.',
  },
  'about_cancel-unpaid': {
    fr: 'La commande sera annulée pour de bon. Aucun paiement n’a été reçu.',
    ar: 'سيُلغى الطلب نهائيا. لم يصل أي دفع.',
    en: 'The order will be cancelled for good. No payment has been received.',
  },
  'record-late-transfer': {
    fr: 'Le virement est arrivé',
    ar: 'وصل التحويل',
    en: 'The transfer arrived',
  },
  'about_record-late-transfer': {
    fr: 'La commande {{reference, code}} reste annulée. La boutique devra rembourser {{amount, money}}.',
    ar: 'يبقى الطلب {{reference, code}} ملغى، وعلى المتجر إعادة {{amount, money}}.',
    en: 'Order {{reference, code}} stays cancelled. The shop will have to refund {{amount, money}}.',
  },
  'report-problem': { fr: 'Signaler un problème', ar: 'الإبلاغ عن مشكلة', en: 'Report a problem' },
  'about_report-problem': {
    fr: 'Un modérateur et la boutique liront votre explication.',
    ar: 'سيقرأ مشرف والمتجر توضيحك.',
    en: 'A moderator and the shop will read your explanation.',
  },
  'close-problem': { fr: 'Clore le signalement', ar: 'إغلاق البلاغ', en: 'Close the report' },
  'about_close-problem': {
    fr: 'La commande reprend son cours. Les deux parties liront votre explication.',
    ar: 'يواصل الطلب مساره، وسيقرأ الطرفان توضيحك.',
    en: 'The order carries on. Both sides will read your explanation.',
  },
} as const satisfies Texts;
