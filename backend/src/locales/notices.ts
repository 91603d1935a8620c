import type { Texts } from '@yedina/contract/texts';

/** What the inbox can say. Stored items name these keys, so renaming one takes a migration. */
export const noticeTexts = {
  order_placed: {
    fr: 'Commande {{reference, code}} enregistrée : {{amount, money}} à payer.',
    ar: 'سُجّل الطلب {{reference, code}}. المبلغ المطلوب {{amount, money}}.',
    en: 'Order {{reference, code}} was placed: {{amount, money}} to pay.',
  },
  transfer_expected: {
    fr: 'Nouvelle commande {{reference, code}} : attendez un virement de {{amount, money}}.',
    ar: 'طلب جديد {{reference, code}}: في انتظار تحويل بمبلغ {{amount, money}}.',
    en: 'New order {{reference, code}}: expect a transfer of {{amount, money}}.',
  },
  transfer_reminder: {
    fr: 'Le virement de {{amount, money}} n’est pas encore confirmé. Sans confirmation, la commande {{reference, code}} sera bientôt annulée.',
    ar: 'لم يتم بعدُ تأكيد تحويل {{amount, money}}. دون تأكيد، سيُلغى الطلب {{reference, code}} قريبا.',
    en: 'The transfer of {{amount, money}} is not confirmed yet. Unless it is, order {{reference, code}} will soon be cancelled.',
  },
  order_paid: {
    fr: 'Commande {{reference, code}} payée : {{amount, money}}.',
    ar: 'تم دفع ثمن الطلب {{reference, code}}: {{amount, money}}.',
    en: 'Order {{reference, code}} is paid: {{amount, money}}.',
  },
  order_to_answer: {
    fr: 'Commande {{reference, code}} payée : {{amount, money}}. Acceptez-la ou refusez-la.',
    ar: 'تم دفع ثمن الطلب {{reference, code}}: {{amount, money}}. يرجى قبول الطلب أو رفضه.',
    en: 'Order {{reference, code}} is paid: {{amount, money}}. Accept or reject it.',
  },
  order_accepted: {
    fr: 'Commande {{reference, code}} acceptée : elle est en préparation.',
    ar: 'قُبل الطلب {{reference, code}} وهو قيد التحضير.',
    en: 'Order {{reference, code}} was accepted and is being prepared.',
  },
  order_shipped: {
    fr: 'La commande {{reference, code}} est en route.',
    ar: 'الطلب {{reference, code}} في الطريق.',
    en: 'Order {{reference, code}} is on its way.',
  },
  order_delivered: {
    fr: 'La commande {{reference, code}} a été livrée.',
    ar: 'تم تسليم الطلب {{reference, code}}.',
    en: 'Order {{reference, code}} was delivered.',
  },
  order_rejected: {
    fr: 'La boutique a refusé la commande {{reference, code}}.',
    ar: 'رفض المتجر الطلب {{reference, code}}.',
    en: 'The shop rejected order {{reference, code}}.',
  },
  order_cancelled: {
    fr: 'La commande {{reference, code}} est annulée.',
    ar: 'أُلغي الطلب {{reference, code}}.',
    en: 'Order {{reference, code}} was cancelled.',
  },
  order_out_of_stock: {
    fr: 'La commande {{reference, code}} est annulée : le stock ne suffisait plus.',
    ar: 'أُلغي الطلب {{reference, code}} لأن الكمية المتوفرة لم تعد كافية.',
    en: 'Order {{reference, code}} was cancelled: there was no longer enough stock.',
  },
  order_lapsed: {
    fr: 'La commande {{reference, code}} est annulée : elle n’a pas été payée à temps.',
    ar: 'أُلغي الطلب {{reference, code}} لأن ثمنه لم يُدفع في الأجل.',
    en: 'Order {{reference, code}} was cancelled: it was not paid in time.',
  },
  late_transfer: {
    fr: 'Le virement est arrivé après l’annulation de la commande {{reference, code}}.',
    ar: 'التحويل الخاص بالطلب {{reference, code}} وصل بعد إلغاء الطلب.',
    en: 'The transfer arrived after order {{reference, code}} was cancelled.',
  },
  problem_reported: {
    fr: 'Un problème a été signalé sur la commande {{reference, code}}. Un modérateur va l’examiner.',
    ar: 'تم الإبلاغ عن مشكلة في الطلب {{reference, code}}. سينظر فيها مشرف.',
    en: 'A problem was reported with order {{reference, code}}. A moderator will look into it.',
  },
  problem_closed: {
    fr: 'Le signalement sur la commande {{reference, code}} est clôturé.',
    ar: 'أُغلق البلاغ الخاص بالطلب {{reference, code}}.',
    en: 'The report on order {{reference, code}} is closed.',
  },

  refund_due: {
    fr: 'La somme de {{amount, money}} vous sera remboursée pour la commande {{reference, code}}.',
    ar: 'سيتم إرجاع {{amount, money}} إليك عن الطلب {{reference, code}}.',
    en: '{{amount, money}} will be refunded to you for order {{reference, code}}.',
  },
  refund_needs_iban: {
    fr: 'Indiquez votre RIB pour recevoir le remboursement de {{amount, money}} de la commande {{reference, code}}.',
    ar: 'يرجى إدخال رقم حسابك البنكي لإرجاع {{amount, money}} إليك عن الطلب {{reference, code}}.',
    en: 'Add your bank details to get your refund of {{amount, money}} for order {{reference, code}}.',
  },
  refund_to_send: {
    fr: 'Remboursez {{amount, money}} pour la commande {{reference, code}} : l’acheteur a indiqué son RIB.',
    ar: 'يرجى إرجاع {{amount, money}} عن الطلب {{reference, code}}: قدّم المشتري رقم حسابه البنكي.',
    en: 'Refund {{amount, money}} for order {{reference, code}}: the buyer has added their bank details.',
  },
  refund_account_changed: {
    fr: 'Commande {{reference, code}} : l’acheteur a changé de RIB. Si vous l’avez déjà remboursé, ne renvoyez rien.',
    ar: 'الطلب {{reference, code}}: غيّر المشتري رقم حسابه البنكي. إن سبق إرجاع المبلغ فيجب عدم إرساله مرة أخرى.',
    en: 'Order {{reference, code}}: the buyer changed their bank details. If you have already sent the refund, do not send it again.',
  },
  refund_sent: {
    fr: 'Remboursement de {{amount, money}} envoyé pour la commande {{reference, code}}.',
    ar: 'تم إرجاع {{amount, money}} عن الطلب {{reference, code}}.',
    en: 'A refund of {{amount, money}} was sent for order {{reference, code}}.',
  },
  payout_sent: {
    fr: 'La somme de {{amount, money}} vous a été versée pour la commande {{reference, code}}.',
    ar: 'تم صرف مستحقاتك عن الطلب {{reference, code}}: {{amount, money}}.',
    en: 'A payout of {{amount, money}} was sent to you for order {{reference, code}}.',
  },

  order_note: {
    fr: 'Nouveau message sur la commande {{reference, code}}.',
    ar: 'رسالة جديدة بشأن الطلب {{reference, code}}.',
    en: 'New message about order {{reference, code}}.',
  },
  project_note: {
    fr: 'Nouveau message sur le projet « {{title}} ».',
    ar: 'رسالة جديدة بشأن مشروع «{{title}}».',
    en: 'New message about the project “{{title}}”.',
  },
  project_sent: {
    fr: 'Nouveau projet : « {{title}} ». Envoyez votre devis.',
    ar: 'مشروع جديد: «{{title}}». يرجى إرسال عرض السعر.',
    en: 'New project: “{{title}}”. Send your quote.',
  },
  project_quoted: {
    fr: 'Devis reçu pour « {{title}} » : {{amount, money}}.',
    ar: 'وصلك عرض سعر لمشروع «{{title}}»: {{amount, money}}.',
    en: 'You have a quote for “{{title}}”: {{amount, money}}.',
  },
  project_accepted: {
    fr: 'Votre devis pour « {{title}} » est accepté. Attendez le paiement pour commencer.',
    ar: 'قُبل عرض السعر لمشروع «{{title}}». يرجى انتظار الدفع قبل بدء العمل.',
    en: 'Your quote for “{{title}}” was accepted. Wait for the payment before you start.',
  },
  project_reopened: {
    fr: 'Le projet « {{title}} » n’a pas été payé. Son devis peut de nouveau être accepté.',
    ar: 'لم يُدفع ثمن مشروع «{{title}}». يمكن قبول عرض السعر من جديد.',
    en: 'The project “{{title}}” was not paid for. Its quote can be accepted again.',
  },
  project_milestone: {
    fr: 'Le projet « {{title}} » est réalisé à {{percent}} %.',
    ar: 'بلغت نسبة إنجاز مشروع «{{title}}» {{percent}}٪.',
    en: '“{{title}}” is {{percent}}% done.',
  },
  project_completed: {
    fr: 'Le projet « {{title}} » est terminé.',
    ar: 'اكتمل مشروع «{{title}}».',
    en: 'The project “{{title}}” is complete.',
  },
  project_declined: {
    fr: 'L’atelier a refusé le projet « {{title}} ».',
    ar: 'رفضت الورشة مشروع «{{title}}».',
    en: 'The workshop declined the project “{{title}}”.',
  },
  project_cancelled: {
    fr: 'Le projet « {{title}} » est annulé.',
    ar: 'أُلغي مشروع «{{title}}».',
    en: 'The project “{{title}}” was cancelled.',
  },
  project_withdrawn: {
    fr: 'Un de vos projets a été retiré : l’autre partie a supprimé son compte.',
    ar: 'سُحب أحد مشاريعك لأن الطرف الآخر حذف حسابه.',
    en: 'One of your projects was withdrawn: the other side deleted their account.',
  },

  review_received: {
    fr: 'Nouvel avis sur « {{title}} » : {{stars}} sur 5.',
    ar: 'تقييم جديد للمنتج «{{title}}»: {{stars}} من 5.',
    en: 'New review of “{{title}}”: {{stars}} out of 5.',
  },
  shop_verified: {
    fr: 'Votre boutique est vérifiée. Vous pouvez publier vos produits.',
    ar: 'تم توثيق متجرك. يمكنك نشر منتجاتك.',
    en: 'Your shop is verified. You can publish your products.',
  },
  shop_refused: {
    fr: 'Corrigez les informations de votre boutique pour qu’elle soit vérifiée.',
    ar: 'يحتاج متجرك إلى تصحيح قبل توثيقه.',
    en: 'Your shop’s details need correcting before it can be verified.',
  },
  shop_change_approved: {
    fr: 'Les nouvelles informations de votre boutique sont validées.',
    ar: 'تمت الموافقة على معلومات متجرك الجديدة.',
    en: 'Your shop’s new details were approved.',
  },
  shop_change_refused: {
    fr: 'Les nouvelles informations de votre boutique sont refusées. Les anciennes restent valables.',
    ar: 'رُفضت معلومات متجرك الجديدة، وتبقى القديمة سارية.',
    en: 'Your shop’s new details were rejected. The old ones still apply.',
  },
  shop_suspended: {
    fr: 'Votre boutique est suspendue.',
    ar: 'تم إيقاف متجرك.',
    en: 'Your shop is suspended.',
  },
  shop_reinstated: {
    fr: 'Votre boutique est de nouveau ouverte.',
    ar: 'أُعيد فتح متجرك.',
    en: 'Your shop is open again.',
  },
  product_hidden: {
    fr: 'Un modérateur a masqué « {{title}} ».',
    ar: 'أخفى المشرف المنتج «{{title}}».',
    en: 'A moderator hid “{{title}}”.',
  },
  product_restored: {
    fr: 'Vous pouvez de nouveau publier « {{title}} ».',
    ar: 'يمكنك نشر «{{title}}» من جديد.',
    en: 'You can publish “{{title}}” again.',
  },
} satisfies Texts;

export type NoticeKind = keyof typeof noticeTexts;
