import type { Texts } from '@yedina/contract/texts';

/** Each key is the `code` of an error answer, or the message of one refused field. */
export const refusalTexts = {
  invalid_input: {
    fr: 'Certaines informations sont à corriger.',
    ar: 'بعض المعلومات تحتاج إلى تصحيح.',
    en: 'Some details need correcting.',
  },
  unreadable_request: {
    fr: 'La demande est illisible.',
    ar: 'تعذّرت قراءة الطلب.',
    en: 'The request could not be read.',
  },
  request_too_large: {
    fr: 'La demande dépasse {{kilobytes}} ko.',
    ar: 'حجم الطلب يتجاوز {{kilobytes}} كيلوبايت.',
    en: 'The request is larger than {{kilobytes}} kB.',
  },
  too_many_requests: {
    fr: 'Trop de demandes. Réessayez dans une minute.',
    ar: 'محاولات كثيرة. أعد المحاولة بعد دقيقة.',
    en: 'Too many requests. Try again in a minute.',
  },
  not_found: {
    fr: 'Cet élément n’existe pas, ou plus.',
    ar: 'هذا العنصر غير موجود.',
    en: 'This does not exist, or no longer does.',
  },
  not_allowed: {
    fr: 'Votre compte ne permet pas cette action.',
    ar: 'حسابك لا يسمح بهذا الإجراء.',
    en: 'Your account cannot do this.',
  },
  server_fault: {
    fr: 'Un problème est survenu chez nous. Réessayez.',
    ar: 'حدث خلل من جهتنا. أعد المحاولة.',
    en: 'Something went wrong on our side. Try again.',
  },

  sign_in_needed: {
    fr: 'Connectez-vous pour continuer.',
    ar: 'سجّل الدخول للمواصلة.',
    en: 'Sign in to continue.',
  },
  sign_in_failed: {
    fr: 'La connexion n’a pas abouti. Réessayez.',
    ar: 'لم ينجح تسجيل الدخول. أعد المحاولة.',
    en: 'Signing in did not work. Try again.',
  },
  provider_unavailable: {
    fr: 'Ce mode de connexion n’est pas disponible. Essayez l’autre.',
    ar: 'طريقة الدخول هذه غير متاحة. جرّب الطريقة الأخرى.',
    en: 'This way of signing in is not available. Try the other one.',
  },
  role_locked: {
    fr: 'Le type de ce compte ne peut plus changer.',
    ar: 'لم يعد ممكنا تغيير نوع هذا الحساب.',
    en: 'The type of this account can no longer change.',
  },

  photo_missing: {
    fr: 'Envoyez une seule photo, dans le champ « photo ».',
    ar: 'أرسل صورة واحدة في الحقل «photo».',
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
    ar: 'إحدى الصور غير موجودة. أضفها من جديد.',
    en: 'One of the photos cannot be found. Add it again.',
  },

  shop_exists: {
    fr: 'Vous avez déjà une boutique.',
    ar: 'لديك متجر بالفعل.',
    en: 'You already have a shop.',
  },
  shop_needed: {
    fr: 'Ouvrez d’abord votre boutique.',
    ar: 'افتح متجرك أولا.',
    en: 'Open your shop first.',
  },
  shop_not_verified: {
    fr: 'Un modérateur doit d’abord vérifier que votre boutique appartient à une association. En attendant, vous pouvez préparer des brouillons.',
    ar: 'يجب أن يتحقق مشرف أولا من انتماء متجرك إلى جمعية. في الأثناء يمكنك إعداد مسودات.',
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
    fr: 'La boutique vient de modifier sa demande. Relisez-la.',
    ar: 'عدّل المتجر طلبه منذ قليل. أعد قراءته.',
    en: 'The shop has just edited its request. Read it again.',
  },
  product_hidden_by_moderator: {
    fr: 'Un modérateur a masqué ce produit. Seul un modérateur peut le rétablir.',
    ar: 'أخفى مشرف هذا المنتج، ولا يعيده إلا مشرف.',
    en: 'A moderator hid this product. Only a moderator can restore it.',
  },
  already_decided: {
    fr: 'Cela a déjà été traité.',
    ar: 'تمت معالجة هذا من قبل.',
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
    fr: '{{title}} : épuisé.',
    ar: '{{title}}: نفدت الكمية.',
    en: '{{title}}: sold out.',
  },
  line_short: {
    fr: '{{title}} : il n’en reste que {{stock}}.',
    ar: '{{title}}: الكمية المتبقية {{stock}} فقط.',
    en: '{{title}}: only {{stock}} left.',
  },
  line_price: {
    fr: '{{title}} : {{price, money}}, livraison {{shipping, money}}.',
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
    ar: 'أدخل اسم مؤسستك قبل طلبك الأول.',
    en: 'Give your company’s name before your first order.',
  },
  online_payment_off: {
    fr: 'Le paiement en ligne n’est pas encore ouvert. Le virement bancaire reste possible.',
    ar: 'الدفع الإلكتروني غير مفعّل بعد. التحويل البنكي متاح.',
    en: 'Online payment is not open yet. Bank transfer is available.',
  },
  gateway_unreachable: {
    fr: 'Le service de paiement ne répond pas. Réessayez dans un instant.',
    ar: 'خدمة الدفع لا تستجيب. أعد المحاولة بعد قليل.',
    en: 'The payment service is not answering. Try again in a moment.',
  },

  wrong_status: {
    fr: 'Cette action n’est pas possible à cette étape.',
    ar: 'هذا الإجراء غير ممكن في هذه المرحلة.',
    en: 'This cannot be done at this stage.',
  },
  explanation_needed: {
    fr: 'Écrivez quelques mots d’explication.',
    ar: 'اكتب توضيحا قصيرا.',
    en: 'Write a few words to explain.',
  },
  already_sent: {
    fr: 'Cet argent a déjà été envoyé.',
    ar: 'أُرسل هذا المبلغ من قبل.',
    en: 'This money has already been sent.',
  },
  refund_is_automatic: {
    fr: 'Ce remboursement part automatiquement sur la carte.',
    ar: 'يُعاد هذا المبلغ إلى البطاقة تلقائيا.',
    en: 'This refund goes back to the card by itself.',
  },
  refund_needs_iban: {
    fr: 'L’acheteur n’a pas encore donné son compte bancaire.',
    ar: 'لم يقدّم المشتري حسابه البنكي بعد.',
    en: 'The buyer has not given a bank account yet.',
  },

  expired: {
    fr: 'Ce code a expiré. Demandez-en un nouveau au vendeur.',
    ar: 'انتهت صلاحية هذا الرمز. اطلب من البائع رمزا جديدا.',
    en: 'This code has expired. Ask the seller for a new one.',
  },
  already_paid: {
    fr: 'Ce code est déjà payé.',
    ar: 'هذا الرمز مدفوع من قبل.',
    en: 'This code is already paid.',
  },
  deadline_passed: {
    fr: 'Cette date est déjà passée.',
    ar: 'هذا التاريخ قد مضى.',
    en: 'This date has already passed.',
  },
  too_many_notes: {
    fr: 'Vous avez atteint la limite de {{most}} messages.',
    ar: 'بلغت الحد الأقصى وهو {{most}} رسالة.',
    en: 'You have reached the limit of {{most}} notes.',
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
    fr: 'Vous avez déjà donné votre avis sur cet article.',
    ar: 'سبق أن قيّمت هذا المنتج.',
    en: 'You have already reviewed this item.',
  },
  review_locked: {
    fr: 'Cet avis ne peut plus être modifié.',
    ar: 'لم يعد ممكنا تعديل هذا التقييم.',
    en: 'This review can no longer be edited.',
  },
} satisfies Texts;

export type RefusalCode = keyof typeof refusalTexts;
