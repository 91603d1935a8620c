import type { Texts } from '@yedina/contract/texts';

export const orderMoves = {
  'confirm-transfer': {
    fr: 'Confirmer le virement',
    ar: 'تأكيد وصول التحويل',
    en: 'Confirm the transfer',
  },
  'about_confirm-transfer': {
    fr: 'Confirmez seulement si le relevé indique {{amount, money}} avec la référence {{reference, code}}.',
    ar: 'قبل التأكيد، يجب أن يظهر في كشف الحساب مبلغ {{amount, money}} بالمرجع {{reference, code}}.',
    en: 'Confirm only if the statement shows {{amount, money}} with the reference {{reference, code}}.',
  },
  shortOnConfirm: {
    fr: 'Le stock ne suffit plus. Si vous confirmez, la commande sera annulée et la boutique devra la rembourser. Pour l’éviter, augmentez d’abord le stock.',
    ar: 'الكمية المتوفرة لم تعد كافية. التأكيد سيلغي الطلب ويُلزم المتجر بإرجاع المبلغ. لتفادي ذلك، يجب زيادة الكمية المتوفرة أولا.',
    en: 'There is no longer enough stock. Confirming will cancel the order, and the shop will have to refund it. To avoid that, add stock first.',
  },
  accept: { fr: 'Accepter la commande', ar: 'قبول الطلب', en: 'Accept the order' },
  about_accept: {
    fr: 'L’acheteur saura que vous préparez son colis.',
    ar: 'سيعلم المشتري أن طرده قيد التحضير.',
    en: 'The buyer will know that you are preparing the parcel.',
  },
  reject: { fr: 'Refuser la commande', ar: 'رفض الطلب', en: 'Reject the order' },
  about_reject: {
    fr: 'L’acheteur lira votre explication et sera remboursé de {{amount, money}}.',
    ar: 'سيقرأ المشتري توضيحك، وسيتم إرجاع {{amount, money}} إليه.',
    en: 'The buyer will read your explanation and be refunded {{amount, money}}.',
  },
  ship: { fr: 'Confirmer l’expédition', ar: 'تأكيد إرسال الطرد', en: 'Mark as shipped' },
  byHand: {
    fr: 'Un numéro de bon de livraison sera créé pour vous.',
    ar: 'سننشئ لك رقم وصل تسليم.',
    en: 'We will create a delivery note number for you.',
  },
  deliver: { fr: 'J’ai reçu le colis', ar: 'استلمتُ الطرد', en: 'I received the parcel' },
  about_deliver: {
    fr: 'C’est définitif. Si quelque chose ne va pas, signalez plutôt un problème.',
    ar: 'هذا التأكيد نهائي. إن كان هناك خلل فيرجى الإبلاغ عن مشكلة بدل التأكيد.',
    en: 'This is final. If something is wrong, report a problem instead.',
  },
  cancel: { fr: 'Annuler la commande', ar: 'إلغاء الطلب', en: 'Cancel the order' },
  about_cancel: {
    fr: 'La commande sera annulée et la somme de {{amount, money}} sera remboursée.',
    ar: 'سيتم إلغاء الطلب وإرجاع {{amount, money}}.',
    en: 'The order will be cancelled and {{amount, money}} will be refunded.',
  },
  'about_cancel-unpaid': {
    fr: 'La commande sera annulée définitivement. Aucun paiement n’a été reçu.',
    ar: 'سيُلغى الطلب نهائيا. لم يصل أي مبلغ.',
    en: 'The order will be cancelled for good. No payment has been received.',
  },
  'record-late-transfer': {
    fr: 'Le virement est arrivé',
    ar: 'تسجيل وصول التحويل',
    en: 'The transfer arrived',
  },
  'about_record-late-transfer': {
    fr: 'La commande {{reference, code}} reste annulée. La boutique devra rembourser {{amount, money}}.',
    ar: 'يبقى الطلب {{reference, code}} ملغى، وعلى المتجر إرجاع {{amount, money}}.',
    en: 'Order {{reference, code}} stays cancelled. The shop will have to refund {{amount, money}}.',
  },
  'report-problem': { fr: 'Signaler un problème', ar: 'الإبلاغ عن مشكلة', en: 'Report a problem' },
  'about_report-problem': {
    fr: 'Un modérateur et la boutique liront votre explication.',
    ar: 'سيقرأ المشرف والمتجر توضيحك.',
    en: 'A moderator and the shop will read your explanation.',
  },
  'close-problem': { fr: 'Clôturer le signalement', ar: 'إغلاق البلاغ', en: 'Close the report' },
  'about_close-problem': {
    fr: 'La commande reprend son cours. Les deux parties liront votre explication.',
    ar: 'يواصل الطلب مساره، وسيقرأ الطرفان توضيحك.',
    en: 'The order carries on. Both sides will read your explanation.',
  },
} as const satisfies Texts;
