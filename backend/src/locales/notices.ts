import type { Texts } from '@yedina/contract/texts';

/** What the inbox can say. Stored items name these keys, so renaming one takes a migration. */
export const noticeTexts = {
  order_placed: {
    fr: 'Commande {{reference}} enregistrée : {{amount, money}} à payer.',
    ar: 'سُجّل الطلب {{reference}}. المبلغ المطلوب {{amount, money}}.',
    en: 'Order {{reference}} is placed: {{amount, money}} to pay.',
  },
  transfer_expected: {
    fr: 'Nouvelle commande {{reference}} : guettez un virement de {{amount, money}}.',
    ar: 'طلب جديد {{reference}}: ترقّب تحويلا بمبلغ {{amount, money}}.',
    en: 'New order {{reference}}: watch for a transfer of {{amount, money}}.',
  },
  transfer_reminder: {
    fr: 'Le virement de {{amount, money}} n’est pas confirmé. Sans lui, la commande {{reference}} sera bientôt annulée.',
    ar: 'لم يُؤكَّد تحويل {{amount, money}} بعد. من دونه سيُلغى الطلب {{reference}} قريبا.',
    en: 'The transfer of {{amount, money}} is not confirmed. Without it, order {{reference}} will soon be cancelled.',
  },
  order_paid: {
    fr: 'Commande {{reference}} payée : {{amount, money}}.',
    ar: 'تم دفع الطلب {{reference}}: {{amount, money}}.',
    en: 'Order {{reference}} is paid: {{amount, money}}.',
  },
  order_to_answer: {
    fr: 'Commande {{reference}} payée : {{amount, money}}. Acceptez-la ou refusez-la.',
    ar: 'تم دفع الطلب {{reference}}: {{amount, money}}. اقبله أو ارفضه.',
    en: 'Order {{reference}} is paid: {{amount, money}}. Accept or reject it.',
  },
  order_accepted: {
    fr: 'Commande {{reference}} acceptée : elle est en préparation.',
    ar: 'قُبل الطلب {{reference}} وهو قيد التحضير.',
    en: 'Order {{reference}} is accepted and being prepared.',
  },
  order_shipped: {
    fr: 'La commande {{reference}} est en route.',
    ar: 'الطلب {{reference}} في الطريق.',
    en: 'Order {{reference}} is on its way.',
  },
  order_delivered: {
    fr: 'La commande {{reference}} est livrée.',
    ar: 'تم تسليم الطلب {{reference}}.',
    en: 'Order {{reference}} is delivered.',
  },
  order_rejected: {
    fr: 'La boutique a refusé la commande {{reference}}.',
    ar: 'رفض المتجر الطلب {{reference}}.',
    en: 'The shop rejected order {{reference}}.',
  },
  order_cancelled: {
    fr: 'La commande {{reference}} est annulée.',
    ar: 'أُلغي الطلب {{reference}}.',
    en: 'Order {{reference}} is cancelled.',
  },
  order_out_of_stock: {
    fr: 'La commande {{reference}} est annulée : le stock ne suffisait plus.',
    ar: 'أُلغي الطلب {{reference}} لأن الكمية لم تعد كافية.',
    en: 'Order {{reference}} is cancelled: there was no longer enough stock.',
  },
  order_lapsed: {
    fr: 'La commande {{reference}} est annulée : elle n’a pas été payée à temps.',
    ar: 'أُلغي الطلب {{reference}} لأنه لم يُدفع في الأجل.',
    en: 'Order {{reference}} is cancelled: it was not paid in time.',
  },
  late_transfer: {
    fr: 'Le virement de la commande {{reference}} est arrivé après son annulation.',
    ar: 'وصل تحويل الطلب {{reference}} بعد إلغائه.',
    en: 'The transfer for order {{reference}} arrived after it was cancelled.',
  },
  problem_reported: {
    fr: 'Un problème est signalé sur la commande {{reference}}. Un modérateur va l’examiner.',
    ar: 'تم الإبلاغ عن مشكلة في الطلب {{reference}}. سينظر فيها مشرف.',
    en: 'A problem is reported on order {{reference}}. A moderator will look into it.',
  },
  problem_closed: {
    fr: 'Le signalement sur la commande {{reference}} est clos.',
    ar: 'أُغلق البلاغ الخاص بالطلب {{reference}}.',
    en: 'The report on order {{reference}} is closed.',
  },

  refund_due: {
    fr: '{{amount, money}} vont vous être remboursés pour la commande {{reference}}.',
    ar: 'سيُعاد إليك مبلغ {{amount, money}} عن الطلب {{reference}}.',
    en: '{{amount, money}} will be refunded to you for order {{reference}}.',
  },
  refund_needs_iban: {
    fr: 'Donnez votre RIB pour recevoir les {{amount, money}} de la commande {{reference}}.',
    ar: 'أدخل معرّفك البنكي لاسترجاع {{amount, money}} عن الطلب {{reference}}.',
    en: 'Give your bank account to get back {{amount, money}} for order {{reference}}.',
  },
  refund_to_send: {
    fr: 'Remboursez {{amount, money}} pour la commande {{reference}} : l’acheteur a donné son RIB.',
    ar: 'أعِد {{amount, money}} عن الطلب {{reference}}: قدّم المشتري معرّفه البنكي.',
    en: 'Refund {{amount, money}} for order {{reference}}: the buyer has given a bank account.',
  },
  refund_sent: {
    fr: 'Remboursement de {{amount, money}} envoyé pour la commande {{reference}}.',
    ar: 'أُعيد مبلغ {{amount, money}} عن الطلب {{reference}}.',
    en: 'A refund of {{amount, money}} was sent for order {{reference}}.',
  },
  payout_sent: {
    fr: '{{amount, money}} vous ont été versés pour la commande {{reference}}.',
    ar: 'حُوّل إليك مبلغ {{amount, money}} عن الطلب {{reference}}.',
    en: '{{amount, money}} was sent to you for order {{reference}}.',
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
