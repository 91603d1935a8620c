import type { Texts } from '@yedina/contract/texts';

export const nextSteps = {
  buyer_awaiting_payment: {
    fr: 'Payez avant le {{deadline}}.',
    ar: 'يرجى الدفع قبل {{deadline}}.',
    en: 'Please pay before {{deadline}}.',
  },
  buyer_awaiting_transfer: {
    fr: 'Faites un virement de {{amount, money}} avant le {{deadline}}. La boutique confirmera sa réception.',
    ar: 'يرجى تحويل {{amount, money}} قبل {{deadline}}. سيؤكد المتجر وصول المبلغ.',
    en: 'Transfer {{amount, money}} before {{deadline}}. The shop will confirm when it arrives.',
  },
  buyer_paid: {
    fr: 'La boutique doit répondre avant le {{deadline}}. Sinon, vous pourrez annuler la commande.',
    ar: 'في انتظار رد المتجر. إن لم يردّ قبل {{deadline}} فيمكنك إلغاء الطلب.',
    en: 'The shop has until {{deadline}} to answer. If it does not, you can cancel the order.',
  },
  buyer_accepted: {
    fr: 'La boutique prépare votre commande.',
    ar: 'المتجر يحضّر طلبك.',
    en: 'The shop is preparing your order.',
  },
  buyer_shipped: {
    fr: 'À l’arrivée du colis, touchez « J’ai reçu le colis ». Sinon, il sera considéré comme livré le {{deadline}}.',
    ar: 'عند وصول الطرد، يرجى الضغط على «استلمتُ الطرد»، وإلا اعتُبر مسلَّما يوم {{deadline}}.',
    en: 'When the parcel arrives, tap “I received the parcel”. Otherwise it counts as delivered on {{deadline}}.',
  },
  buyer_delivered: {
    fr: 'Merci d’avoir choisi le fait main.',
    ar: 'شكرا على اختيارك الصناعة اليدوية.',
    en: 'Thank you for choosing handmade.',
  },
  buyer_problem: {
    fr: 'Un modérateur examine votre signalement.',
    ar: 'ينظر مشرف في بلاغك.',
    en: 'A moderator is looking into your report.',
  },

  seller_awaiting_payment: {
    fr: 'L’acheteur n’a pas encore payé. N’expédiez rien.',
    ar: 'لم يدفع المشتري بعد. يجب انتظار الدفع قبل إرسال الطرد.',
    en: 'The buyer has not paid yet. Do not ship anything.',
  },
  seller_awaiting_transfer: {
    fr: 'Cherchez sur votre relevé un virement de {{amount, money}}, référence {{reference, code}}. S’il y est, confirmez-le avant le {{deadline}}.',
    ar: 'يرجى البحث في كشف حسابك عن تحويل بمبلغ {{amount, money}}، مرجعه {{reference, code}}. إن وصل فيجب تأكيده قبل {{deadline}}.',
    en: 'Check your statement for a transfer of {{amount, money}}, reference {{reference, code}}. If it is there, confirm it before {{deadline}}.',
  },
  seller_paid: {
    fr: 'La commande est payée. Acceptez-la ou refusez-la avant le {{deadline}}.',
    ar: 'تم الدفع. يرجى قبول الطلب أو رفضه قبل {{deadline}}.',
    en: 'The order is paid. Accept or reject it before {{deadline}}.',
  },
  seller_accepted: {
    fr: 'Préparez et expédiez le colis, puis touchez « Confirmer l’expédition ».',
    ar: 'يرجى تحضير الطرد وإرساله، ثم الضغط على «تأكيد إرسال الطرد».',
    en: 'Prepare and ship the parcel, then tap “Mark as shipped”.',
  },
  seller_shipped: {
    fr: 'L’acheteur doit confirmer la réception. Sinon, le colis sera considéré comme livré le {{deadline}}.',
    ar: 'سيؤكد المشتري الاستلام، وإلا اعتُبر الطرد مسلَّما يوم {{deadline}}.',
    en: 'The buyer will confirm receipt. Otherwise the parcel counts as delivered on {{deadline}}.',
  },
  seller_delivered: {
    fr: 'Vente terminée. La somme de {{amount, money}} vous revient en entier.',
    ar: 'اكتمل البيع. مبلغ {{amount, money}} لك كاملا.',
    en: 'The sale is complete. The full {{amount, money}} is yours.',
  },
  seller_problem: {
    fr: 'L’acheteur a signalé un problème. Un modérateur l’examine.',
    ar: 'أبلغ المشتري عن مشكلة، وينظر فيها مشرف.',
    en: 'The buyer reported a problem. A moderator is looking into it.',
  },

  moderator_awaiting_payment: {
    fr: 'L’acheteur doit payer avant le {{deadline}}.',
    ar: 'على المشتري أن يدفع قبل {{deadline}}.',
    en: 'The buyer has to pay before {{deadline}}.',
  },
  moderator_awaiting_transfer: {
    fr: 'La boutique doit confirmer le virement avant le {{deadline}}. Avec une preuve, vous pouvez le faire à sa place.',
    ar: 'على المتجر تأكيد التحويل قبل {{deadline}}. يمكنك تأكيده بدلا عنه إن توفّر إثبات.',
    en: 'The shop has to confirm the transfer before {{deadline}}. If you have proof, you can confirm it yourself.',
  },
  moderator_paid: {
    fr: 'La boutique doit répondre avant le {{deadline}}.',
    ar: 'على المتجر أن يردّ قبل {{deadline}}.',
    en: 'The shop has to answer before {{deadline}}.',
  },
  moderator_accepted: {
    fr: 'La boutique doit expédier le colis.',
    ar: 'على المتجر إرسال الطرد.',
    en: 'The shop has to ship the parcel.',
  },
  moderator_shipped: {
    fr: 'Le colis sera considéré comme livré le {{deadline}}.',
    ar: 'يُعتبر الطرد مسلَّما يوم {{deadline}}.',
    en: 'The parcel counts as delivered on {{deadline}}.',
  },
  moderator_delivered: {
    fr: 'Cette commande est terminée.',
    ar: 'اكتمل هذا الطلب.',
    en: 'This order is complete.',
  },
  moderator_problem: {
    fr: 'Lisez le signalement dans l’historique, puis décidez.',
    ar: 'يرجى قراءة البلاغ في السجل، ثم اتخاذ القرار.',
    en: 'Read the report in the history, then decide.',
  },

  cancelled: {
    fr: 'Cette commande est annulée.',
    ar: 'أُلغي هذا الطلب.',
    en: 'This order is cancelled.',
  },
  rejected: {
    fr: 'La boutique a refusé cette commande.',
    ar: 'رفض المتجر هذا الطلب.',
    en: 'The shop rejected this order.',
  },
  awaiting_qr: {
    fr: 'Le paiement est possible tant que le code QR est valable.',
    ar: 'يمكن الدفع ما دام رمز QR صالحا.',
    en: 'This order can be paid until its QR code expires.',
  },
} as const satisfies Texts;
