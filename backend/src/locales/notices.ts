import type { Texts } from '@yedina/contract/texts';

/** What the inbox can say. Stored items name these keys, so renaming one takes a migration. */
export const noticeTexts = {
  order_placed: {
    fr: 'Commande {{reference, code}} enregistrée : {{amount, money}} à payer.',
    ar: 'سُجّل الطلب {{reference, code}}. المبلغ المطلوب {{amount, money}}.',
    en: 'Order {{reference, code}} is placed: {{amount, money}} to pay.',
  },
  transfer_expected: {
    fr: 'Nouvelle commande {{reference, code}} : guettez un virement de {{amount, money}}.',
    ar: 'طلب جديد {{reference, code}}: ترقّب تحويلا بمبلغ {{amount, money}}.',
    en: 'New order {{reference, code}}: watch for a transfer of {{amount, money}}.',
  },
  transfer_reminder: {
    fr: 'Le virement de {{amount, money}} n’est pas confirmé. Sans lui, la commande {{reference, code}} sera bientôt annulée.',
    ar: 'لم يُؤكَّد تحويل {{amount, money}} بعد. من دونه سيُلغى الطلب {{reference, code}} قريبا.',
    en: 'The transfer of {{amount, money}} is not confirmed. Without it, order {{reference, code}} will soon be cancelled.',
  },
  order_paid: {
    fr: 'Commande {{reference, code}} payée : {{amount, money}}.',
    ar: 'تم دفع الطلب {{reference, code}}: {{amount, money}}.',
    en: 'Order {{reference, code}} is paid: {{amount, money}}.',
  },
  order_to_answer: {
    fr: 'Commande {{reference, code}} payée : {{amount, money}}. Acceptez-la ou refusez-la.',
    ar: 'تم دفع الطلب {{reference, code}}: {{amount, money}}. اقبله أو ارفضه.',
    en: 'Order {{reference, code}} is paid: {{amount, money}}. Accept or reject it.',
  },
  order_accepted: {
    fr: 'Commande {{reference, code}} acceptée : elle est en préparation.',
    ar: 'قُبل الطلب {{reference, code}} وهو قيد التحضير.',
    en: 'Order {{reference, code}} is accepted and being prepared.',
  },
  order_shipped: {
    fr: 'La commande {{reference, code}} est en route.',
    ar: 'الطلب {{reference, code}} في الطريق.',
    en: 'Order {{reference, code}} is on its way.',
  },
  order_delivered: {
    fr: 'La commande {{reference, code}} est livrée.',
    ar: 'تم تسليم الطلب {{reference, code}}.',
    en: 'Order {{reference, code}} is delivered.',
  },
  order_rejected: {
    fr: 'La boutique a refusé la commande {{reference, code}}.',
    ar: 'رفض المتجر الطلب {{reference, code}}.',
    en: 'The shop rejected order {{reference, code}}.',
  },
  order_cancelled: {
    fr: 'La commande {{reference, code}} est annulée.',
    ar: 'أُلغي الطلب {{reference, code}}.',
    en: 'Order {{reference, code}} is cancelled.',
  },
  order_out_of_stock: {
    fr: 'La commande {{reference, code}} est annulée : le stock ne suffisait plus.',
    ar: 'أُلغي الطلب {{reference, code}} لأن الكمية لم تعد كافية.',
    en: 'Order {{reference, code}} is cancelled: there was no longer enough stock.',
  },
  order_lapsed: {
    fr: 'La commande {{reference, code}} est annulée : elle n’a pas été payée à temps.',
    ar: 'أُلغي الطلب {{reference, code}} لأنه لم يُدفع في الأجل.',
    en: 'Order {{reference, code}} is cancelled: it was not paid in time.',
  },
  late_transfer: {
    fr: 'Le virement de la commande {{reference, code}} est arrivé après son annulation.',
    ar: 'وصل تحويل الطلب {{reference, code}} بعد إلغائه.',
    en: 'The transfer for order {{reference, code}} arrived after it was cancelled.',
  },
  problem_reported: {
    fr: 'Un problème est signalé sur la commande {{reference, code}}. Un modérateur va l’examiner.',
    ar: 'تم الإبلاغ عن مشكلة في الطلب {{reference, code}}. سينظر فيها مشرف.',
    en: 'A problem is reported on order {{reference, code}}. A moderator will look into it.',
  },
  problem_closed: {
    fr: 'Le signalement sur la commande {{reference, code}} est clos.',
    ar: 'أُغلق البلاغ الخاص بالطلب {{reference, code}}.',
    en: 'The report on order {{reference, code}} is closed.',
  },

  refund_due: {
    fr: '{{amount, money}} vont vous être remboursés pour la commande {{reference, code}}.',
    ar: 'سيُعاد إليك مبلغ {{amount, money}} عن الطلب {{reference, code}}.',
    en: '{{amount, money}} will be refunded to you for order {{reference, code}}.',
  },
  refund_needs_iban: {
    fr: 'Donnez votre RIB pour recevoir les {{amount, money}} de la commande {{reference, code}}.',
    ar: 'أدخل معرّفك البنكي لاسترجاع {{amount, money}} عن الطلب {{reference, code}}.',
    en: 'Give your bank account to get back {{amount, money}} for order {{reference, code}}.',
  },
  refund_to_send: {
    fr: 'Remboursez {{amount, money}} pour la commande {{reference, code}} : l’acheteur a donné son RIB.',
    ar: 'أعِد {{amount, money}} عن الطلب {{reference, code}}: قدّم المشتري معرّفه البنكي.',
    en: 'Refund {{amount, money}} for order {{reference, code}}: the buyer has given a bank account.',
  },
  refund_account_changed: {
    fr: 'Commande {{reference, code}} : l’acheteur a changé de RIB. Si vous l’avez déjà remboursé, ne renvoyez rien.',
    ar: 'الطلب {{reference, code}}: غيّر المشتري معرّفه البنكي. إن كنت قد أعدت المبلغ فلا ترسله مرة أخرى.',
    en: 'Order {{reference, code}}: the buyer changed bank account. If you have already refunded it, do not send it again.',
  },
  refund_sent: {
    fr: 'Remboursement de {{amount, money}} envoyé pour la commande {{reference, code}}.',
    ar: 'أُعيد مبلغ {{amount, money}} عن الطلب {{reference, code}}.',
    en: 'A refund of {{amount, money}} was sent for order {{reference, code}}.',
  },
  payout_sent: {
    fr: '{{amount, money}} vous ont été versés pour la commande {{reference, code}}.',
    ar: 'حُوّل إليك مبلغ {{amount, money}} عن الطلب {{reference, code}}.',
    en: '{{amount, money}} was sent to you for order {{reference, code}}.',
  },

  order_note: {
    fr: 'Nouveau message sur la commande {{reference, code}}.',
    ar: 'رسالة جديدة بشأن الطلب {{reference, code}}.',
    en: 'New note on order {{reference, code}}.',
  },
  project_note: {
    fr: 'Nouveau message sur le projet « {{title}} ».',
    ar: 'رسالة جديدة بشأن مشروع «{{title}}».',
    en: 'New note on the project “{{title}}”.',
  },
  project_sent: {
    fr: 'Nouveau projet : « {{title}} ». Envoyez votre devis.',
    ar: 'مشروع جديد: «{{title}}». أرسل عرض سعرك.',
    en: 'New project: “{{title}}”. Send your quote.',
  },
  project_quoted: {
    fr: 'Devis reçu pour « {{title}} » : {{amount, money}}.',
    ar: 'وصل عرض سعر لـ«{{title}}»: {{amount, money}}.',
    en: 'A quote has come for “{{title}}”: {{amount, money}}.',
  },
  project_accepted: {
    fr: 'Votre devis pour « {{title}} » est accepté. Attendez le paiement pour commencer.',
    ar: 'قُبل عرض سعرك لـ«{{title}}». انتظر الدفع قبل أن تبدأ.',
    en: 'Your quote for “{{title}}” is accepted. Wait for the payment before you start.',
  },
  project_reopened: {
    fr: '« {{title}} » n’a pas été payé. Son devis peut de nouveau être accepté.',
    ar: 'لم يُدفع «{{title}}». يمكن قبول عرض سعره من جديد.',
    en: '“{{title}}” was not paid. Its quote can be accepted again.',
  },
  project_milestone: {
    fr: '« {{title}} » est réalisé à {{percent}} %.',
    ar: 'بلغ إنجاز «{{title}}» نسبة {{percent}}٪.',
    en: '“{{title}}” is {{percent}}% done.',
  },
  project_completed: {
    fr: 'Le projet « {{title}} » est terminé.',
    ar: 'اكتمل مشروع «{{title}}».',
    en: 'The project “{{title}}” is complete.',
  },
  project_declined: {
    fr: 'L’atelier a décliné le projet « {{title}} ».',
    ar: 'اعتذرت الورشة عن مشروع «{{title}}».',
    en: 'The workshop declined the project “{{title}}”.',
  },
  project_cancelled: {
    fr: 'Le projet « {{title}} » est annulé.',
    ar: 'أُلغي مشروع «{{title}}».',
    en: 'The project “{{title}}” is cancelled.',
  },
  project_withdrawn: {
    fr: 'Un de vos projets est retiré : l’autre partie a supprimé son compte.',
    ar: 'سُحب أحد مشاريعك لأن الطرف الآخر حذف حسابه.',
    en: 'One of your projects is withdrawn: the other side deleted their account.',
  },

  review_received: {
    fr: 'Nouvel avis sur « {{title}} » : {{stars}} sur 5.',
    ar: 'تقييم جديد لـ«{{title}}»: {{stars}} من 5.',
    en: 'New review of “{{title}}”: {{stars}} out of 5.',
  },
  shop_verified: {
    fr: 'Votre boutique est vérifiée. Vous pouvez publier vos produits.',
    ar: 'تم توثيق متجرك. يمكنك نشر منتجاتك.',
    en: 'Your shop is verified. You can publish your products.',
  },
  shop_refused: {
    fr: 'Votre boutique demande une correction avant d’être vérifiée.',
    ar: 'يحتاج متجرك إلى تصحيح قبل توثيقه.',
    en: 'Your shop needs a correction before it is verified.',
  },
  shop_change_approved: {
    fr: 'Les nouvelles informations de votre boutique sont validées.',
    ar: 'تمت الموافقة على معلومات متجرك الجديدة.',
    en: 'Your shop’s new details are approved.',
  },
  shop_change_refused: {
    fr: 'Les nouvelles informations de votre boutique sont refusées. Les anciennes restent valables.',
    ar: 'رُفضت معلومات متجرك الجديدة، وتبقى القديمة سارية.',
    en: 'Your shop’s new details are refused. The old ones still apply.',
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
    fr: 'Un modérateur a masqué « {{title}} ».',
    ar: 'أخفى مشرف «{{title}}».',
    en: 'A moderator hid “{{title}}”.',
  },
  product_restored: {
    fr: 'Vous pouvez de nouveau publier « {{title}} ».',
    ar: 'يمكنك نشر «{{title}}» من جديد.',
    en: 'You can publish “{{title}}” again.',
  },
} satisfies Texts;

export type NoticeKind = keyof typeof noticeTexts;
