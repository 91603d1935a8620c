import type { Texts } from '@yedina/contract/texts';

export const nextSteps = {
  buyer_awaiting_payment: {
    fr: 'À vous de payer, avant le {{deadline}}.',
    ar: 'بقي أن تدفع، قبل {{deadline}}.',
    en: 'It is yours to pay, before {{deadline}}.',
  },
  buyer_awaiting_transfer: {
    fr: 'Faites un virement de {{amount, money}} avant le {{deadline}}. La boutique confirmera sa réception.',
    ar: 'حوّل {{amount, money}} قبل {{deadline}}. سيؤكد المتجر وصول المبلغ.',
    en: 'Transfer {{amount, money}} before {{deadline}}. The shop will confirm when it arrives.',
  },
  buyer_paid: {
    fr: 'La boutique va accepter votre commande. Sans réponse le {{deadline}}, vous pourrez l’annuler.',
    ar: 'في انتظار قبول المتجر. إن لم يردّ قبل {{deadline}} يمكنك إلغاء الطلب.',
    en: 'The shop will now accept your order. With no answer by {{deadline}}, you can cancel it.',
  },
  buyer_accepted: {
    fr: 'La boutique prépare votre commande.',
    ar: 'المتجر يحضّر طلبك.',
    en: 'The shop is preparing your order.',
  },
  buyer_shipped: {
    fr: 'Dites-nous quand le colis arrive. Sans nouvelles, il comptera comme livré le {{deadline}}.',
    ar: 'أخبرنا عند وصول الطرد، وإلا اعتُبر مسلَّما يوم {{deadline}}.',
    en: 'Tell us when the parcel arrives. Otherwise it counts as delivered on {{deadline}}.',
  },
  buyer_delivered: {
    fr: 'Merci : votre achat fait vivre un atelier.',
    ar: 'شكرا، شراؤك يدعم عمل ورشة.',
    en: 'Thank you: your purchase keeps a workshop going.',
  },
  buyer_problem: {
    fr: 'Un modérateur examine votre signalement.',
    ar: 'ينظر مشرف في بلاغك.',
    en: 'A moderator is looking into your report.',
  },

  seller_awaiting_payment: {
    fr: 'L’acheteur n’a pas encore payé. N’envoyez rien.',
    ar: 'لم يدفع المشتري بعد. لا ترسل شيئا.',
    en: 'The buyer has not paid yet. Do not send anything.',
  },
  seller_awaiting_transfer: {
    fr: 'Cherchez sur votre compte un virement de {{amount, money}}, référence {{reference, code}}. Confirmez-le avant le {{deadline}}.',
    ar: 'ابحث في حسابك عن تحويل بمبلغ {{amount, money}} ومرجعه {{reference, code}}. أكّده قبل {{deadline}}.',
    en: 'Look in your account for a transfer of {{amount, money}}, reference {{reference, code}}. Confirm it before {{deadline}}.',
  },
  seller_paid: {
    fr: 'C’est payé. Acceptez ou refusez avant le {{deadline}}.',
    ar: 'تم الدفع. اقبل الطلب أو ارفضه قبل {{deadline}}.',
    en: 'It is paid. Accept or reject it before {{deadline}}.',
  },
  seller_accepted: {
    fr: 'Préparez le colis, puis indiquez son envoi.',
    ar: 'حضّر الطرد، ثم سجّل إرساله.',
    en: 'Prepare the parcel, then mark it shipped.',
  },
  seller_shipped: {
    fr: 'L’acheteur va confirmer la réception. Sinon, le colis comptera comme livré le {{deadline}}.',
    ar: 'سيؤكد المشتري الاستلام، وإلا اعتُبر الطرد مسلَّما يوم {{deadline}}.',
    en: 'The buyer will confirm receipt. Otherwise the parcel counts as delivered on {{deadline}}.',
  },
  seller_delivered: {
    fr: 'Vente terminée. Les {{amount, money}} sont à vous en entier.',
    ar: 'اكتمل البيع. مبلغ {{amount, money}} لك كاملا.',
    en: 'The sale is complete. All {{amount, money}} is yours.',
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
    fr: 'La boutique doit confirmer le virement avant le {{deadline}}. Sur preuve, vous pouvez le faire pour elle.',
    ar: 'على المتجر تأكيد التحويل قبل {{deadline}}. يمكنك تأكيده بدلا عنه إن توفّر إثبات.',
    en: 'The shop has to confirm the transfer before {{deadline}}. Given proof, you can do so for it.',
  },
  moderator_paid: {
    fr: 'La boutique doit répondre avant le {{deadline}}.',
    ar: 'على المتجر أن يردّ قبل {{deadline}}.',
    en: 'The shop has to answer before {{deadline}}.',
  },
  moderator_accepted: {
    fr: 'La boutique doit envoyer le colis.',
    ar: 'على المتجر إرسال الطرد.',
    en: 'The shop has to send the parcel.',
  },
  moderator_shipped: {
    fr: 'Le colis comptera comme livré le {{deadline}}.',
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
    ar: 'اقرأ البلاغ في المراحل، ثم قرّر.',
    en: 'Read the report in the history, then decide.',
  },

  cancelled: {
    fr: 'Cette commande est annulée.',
    ar: 'أُلغي هذا الطلب.',
    en: 'This order is cancelled.',
  },
  rejected: {
    fr: 'La boutique n’a pas pu honorer cette commande.',
    ar: 'لم يتمكن المتجر من تلبية هذا الطلب.',
    en: 'The shop could not fulfil this order.',
  },
  awaiting_qr: {
    fr: 'Le paiement est possible tant que le code QR est valable.',
    ar: 'يمكن الدفع ما دام رمز QR صالحا.',
    en: 'It can be paid for as long as its QR code lasts.',
  },
} as const satisfies Texts;
