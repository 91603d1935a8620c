import type { Texts } from '@yedina/contract/texts';

/** Each key is the `code` of an error answer, or the message of one refused field. */
export const refusalTexts = {
  invalid_input: {
    fr: 'Certaines informations sont à corriger.',
    ar: 'بعض المعلومات تحتاج إلى تصحيح.',
    en: 'Some details need correcting.',
  },
  unreadable_request: {
    fr: 'Les informations envoyées sont illisibles.',
    ar: 'تعذّرت قراءة المعلومات المرسلة.',
    en: 'The request could not be read.',
  },
  request_too_large: {
    fr: 'Les informations envoyées dépassent {{kilobytes}} ko.',
    ar: 'حجم المعلومات المرسلة يتجاوز {{kilobytes}} كيلوبايت.',
    en: 'The request is larger than {{kilobytes}} kB.',
  },
  too_many_requests: {
    fr: 'Trop de tentatives. Réessayez dans une minute.',
    ar: 'محاولات كثيرة. يرجى إعادة المحاولة بعد دقيقة.',
    en: 'Too many requests. Try again in a minute.',
  },
  not_found: {
    fr: 'Cet élément n’existe pas ou n’existe plus.',
    ar: 'هذا العنصر غير موجود.',
    en: 'This does not exist, or has been removed.',
  },
  not_allowed: {
    fr: 'Votre compte ne permet pas cette action.',
    ar: 'حسابك لا يسمح بهذا الإجراء.',
    en: 'Your account cannot do this.',
  },
  server_fault: {
    fr: 'Un problème est survenu de notre côté. Réessayez.',
    ar: 'حدث خلل من جهتنا. يرجى إعادة المحاولة.',
    en: 'Something went wrong on our side. Try again.',
  },

  sign_in_needed: {
    fr: 'Connectez-vous pour continuer.',
    ar: 'يرجى تسجيل الدخول للمواصلة.',
    en: 'Sign in to continue.',
  },
  sign_in_failed: {
    fr: 'La connexion n’a pas abouti. Réessayez.',
    ar: 'لم ينجح تسجيل الدخول. يرجى إعادة المحاولة.',
    en: 'Signing in did not work. Try again.',
  },
  provider_unavailable: {
    fr: 'Ce mode de connexion n’est pas disponible. Essayez l’autre.',
    ar: 'طريقة الدخول هذه غير متاحة. يرجى تجربة الطريقة الأخرى.',
    en: 'This way of signing in is not available. Try the other one.',
  },
  role_locked: {
    fr: 'Vous ne pouvez plus changer de type de compte.',
    ar: 'لم يعد ممكنا تغيير نوع هذا الحساب.',
    en: 'You can no longer change your account type.',
  },

  photo_missing: {
    fr: 'Envoyez une seule photo, dans le champ « photo ».',
    ar: 'يجب إرسال صورة واحدة في الخانة «photo».',
    en: 'Send one photo, in the field “photo”.',
  },
  photo_unreadable: {
    fr: 'Ce fichier n’est pas une photo JPEG, PNG ou WebP lisible.',
    ar: 'هذا الملف ليس صورة صالحة بصيغة JPEG أو PNG أو WebP.',
    en: 'This file is not a readable JPEG, PNG or WebP photo.',
  },
  photo_too_large: {
    fr: 'Une photo ne peut pas dépasser {{megabytes}} Mo ni {{megapixels}} mégapixels.',
    ar: 'يجب ألّا تتجاوز الصورة {{megabytes}} ميغابايت ولا {{megapixels}} ميغابكسل.',
    en: 'A photo cannot be larger than {{megabytes}} MB or {{megapixels}} megapixels.',
  },
  photo_unknown: {
    fr: 'Une des photos est introuvable. Ajoutez-la de nouveau.',
    ar: 'إحدى الصور غير موجودة. يرجى إضافتها من جديد.',
    en: 'One of the photos cannot be found. Add it again.',
  },

  shop_exists: {
    fr: 'Vous avez déjà une boutique.',
    ar: 'سبق لك فتح متجر.',
    en: 'You already have a shop.',
  },
  shop_needed: {
    fr: 'Ouvrez d’abord votre boutique.',
    ar: 'يجب فتح متجرك أولا.',
    en: 'Open your shop first.',
  },
  shop_not_verified: {
    fr: 'Un modérateur doit d’abord vérifier que votre boutique appartient à une association. En attendant, vous pouvez préparer des brouillons.',
    ar: 'يجب أولا توثيق متجرك: يتثبّت المشرف من انتمائه إلى جمعية. في الأثناء، يمكنك تحضير مسودات.',
    en: 'A moderator must first verify that your shop belongs to an association. Meanwhile you can prepare drafts.',
  },
  shop_closed: {
    fr: 'Cette boutique ne prend pas de commandes.',
    ar: 'هذا المتجر لا يستقبل طلبات.',
    en: 'This shop is not taking orders.',
  },
  shop_suspended: {
    fr: 'Cette boutique est suspendue.',
    ar: 'هذا المتجر موقوف.',
    en: 'This shop is suspended.',
  },
  shop_moved_on: {
    fr: 'L’état de cette boutique ne permet pas cette action.',
    ar: 'حالة هذا المتجر لا تسمح بهذا الإجراء.',
    en: 'This shop’s status does not allow this.',
  },
  shop_edited: {
    fr: 'La boutique vient de modifier ses informations. Relisez-les.',
    ar: 'عدّل المتجر معلوماته منذ قليل. يرجى قراءتها من جديد.',
    en: 'The shop has just changed its details. Read them again.',
  },
  product_hidden_by_moderator: {
    fr: 'Un modérateur a masqué ce produit. Seul un modérateur peut le rétablir.',
    ar: 'أخفى المشرف هذا المنتج، ولا يلغي الإخفاء إلا مشرف.',
    en: 'A moderator hid this product. Only a moderator can restore it.',
  },
  already_decided: {
    fr: 'Cela a déjà été traité.',
    ar: 'سبق اتخاذ قرار في هذا الشأن.',
    en: 'This has already been dealt with.',
  },

  cart_changed: {
    fr: 'Votre panier a changé. Rien n’a été commandé.',
    ar: 'تغيّرت سلّتك. لم يُسجَّل أي طلب.',
    en: 'Your cart has changed. Nothing was ordered.',
  },
  total_changed: {
    fr: 'Le total est maintenant de {{total, money}}. Rien n’a été commandé.',
    ar: 'أصبح المجموع {{total, money}}. لم يُسجَّل أي طلب.',
    en: 'The total is now {{total, money}}. Nothing was ordered.',
  },
  total_too_large: {
    fr: 'Un total ne peut pas dépasser {{limit, money}}.',
    ar: 'لا يمكن أن يتجاوز المجموع {{limit, money}}.',
    en: 'A total cannot be more than {{limit, money}}.',
  },
  line_unavailable: {
    fr: 'Un article n’est plus en vente.',
    ar: 'أحد المنتجات لم يعد معروضا للبيع.',
    en: 'An item is no longer for sale.',
  },
  line_sold_out: {
    fr: '{{title}} : épuisé.',
    ar: '{{title}}: نفدت الكمية.',
    en: '{{title}}: sold out.',
  },
  line_short: {
    fr: '{{title}} : il n’en reste que {{stock}}.',
    ar: '{{title}}: الكمية المتوفرة {{stock}} فقط.',
    en: '{{title}}: only {{stock}} left.',
  },
  line_price: {
    fr: '{{title}} : {{price, money}}, livraison {{shipping, money}}.',
    ar: '{{title}}: {{price, money}}، والتوصيل {{shipping, money}}.',
    en: '{{title}}: {{price, money}}, shipping {{shipping, money}}.',
  },
  own_shop: {
    fr: 'Vous ne pouvez pas acheter dans votre propre boutique.',
    ar: 'لا يمكنك الشراء من متجرك.',
    en: 'You cannot buy from your own shop.',
  },
  company_name_needed: {
    fr: 'Indiquez le nom de votre entreprise avant votre première commande.',
    ar: 'يرجى إدخال اسم مؤسستك قبل طلبك الأول.',
    en: 'Enter your business name before your first order.',
  },
  online_payment_off: {
    fr: 'Le paiement en ligne n’est pas encore disponible. Le virement bancaire reste possible.',
    ar: 'الدفع الإلكتروني غير متاح بعد. يمكن الدفع بتحويل بنكي.',
    en: 'Online payment is not available yet. Bank transfer still works.',
  },
  gateway_unreachable: {
    fr: 'Le service de paiement ne répond pas. Réessayez dans un instant.',
    ar: 'خدمة الدفع لا تستجيب. يرجى إعادة المحاولة بعد قليل.',
    en: 'The payment service is not responding. Try again in a moment.',
  },

  wrong_status: {
    fr: 'Cette action n’est pas possible à cette étape.',
    ar: 'هذا الإجراء غير ممكن في هذه المرحلة.',
    en: 'This cannot be done at this stage.',
  },
  explanation_needed: {
    fr: 'Écrivez quelques mots d’explication.',
    ar: 'يرجى كتابة توضيح قصير.',
    en: 'Write a few words to explain.',
  },
  already_sent: {
    fr: 'Cet argent a déjà été envoyé.',
    ar: 'أُرسل هذا المبلغ من قبل.',
    en: 'This money has already been sent.',
  },
  refund_is_automatic: {
    fr: 'Ce remboursement se fait automatiquement sur la carte.',
    ar: 'يتم إرجاع هذا المبلغ إلى البطاقة تلقائيا.',
    en: 'This refund goes back to the card automatically.',
  },
  refund_needs_iban: {
    fr: 'L’acheteur n’a pas encore indiqué son RIB.',
    ar: 'لم يقدّم المشتري رقم حسابه البنكي بعد.',
    en: 'The buyer has not added their bank details yet.',
  },

  expired: {
    fr: 'Ce code a expiré. Demandez-en un nouveau au vendeur.',
    ar: 'انتهت صلاحية هذا الرمز. يرجى طلب رمز جديد من البائع.',
    en: 'This code has expired. Ask the seller for a new one.',
  },
  already_paid: {
    fr: 'Ce code est déjà payé.',
    ar: 'سبق الدفع بهذا الرمز.',
    en: 'This code is already paid.',
  },
  deadline_passed: {
    fr: 'Cette date est déjà passée.',
    ar: 'هذا التاريخ قد مضى.',
    en: 'This date has already passed.',
  },
  too_many_notes: {
    fr: 'Vous avez atteint la limite de {{most}} messages.',
    ar: 'تم بلوغ أقصى عدد للرسائل، وهو {{most}}.',
    en: 'You have reached the limit of {{most}} messages.',
  },
  reader_gone: {
    fr: 'Cette personne a supprimé son compte.',
    ar: 'حذف هذا الشخص حسابه.',
    en: 'This person has deleted their account.',
  },

  review_too_early: {
    fr: 'Vous pourrez donner votre avis après la livraison.',
    ar: 'يمكنك كتابة تقييم بعد التسليم.',
    en: 'You can leave a review once the order is delivered.',
  },
  review_not_ordered: {
    fr: 'Ce produit n’est pas dans cette commande.',
    ar: 'هذا المنتج ليس ضمن هذا الطلب.',
    en: 'This product is not in this order.',
  },
  review_exists: {
    fr: 'Vous avez déjà donné votre avis sur ce produit.',
    ar: 'سبق لك تقييم هذا المنتج.',
    en: 'You have already reviewed this product.',
  },
  review_locked: {
    fr: 'Cet avis ne peut plus être modifié.',
    ar: 'لم يعد ممكنا تعديل هذا التقييم.',
    en: 'This review can no longer be edited.',
  },
} satisfies Texts;

export type RefusalCode = keyof typeof refusalTexts;
