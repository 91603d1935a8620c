import type { Texts } from '@yedina/contract/texts';

export const settings = {
  language: { fr: 'Langue', ar: 'اللغة', en: 'Language' },
  restartsForArabic: {
    fr: 'L’application redémarre quand le sens de lecture change.',
    ar: 'يُعاد تشغيل التطبيق عندما يتغيّر اتجاه القراءة.',
    en: 'The app restarts when the reading direction changes.',
  },
  accessibility: { fr: 'Accessibilité', ar: 'سهولة الاستعمال', en: 'Accessibility' },
  largeButtons: { fr: 'Grands boutons', ar: 'أزرار كبيرة', en: 'Large buttons' },
  highContrast: { fr: 'Contraste élevé', ar: 'تباين عالٍ', en: 'High contrast' },
  autoSpeak: { fr: 'Lecture automatique', ar: 'قراءة تلقائية', en: 'Read aloud automatically' },
  notifications: { fr: 'Notifications', ar: 'التنبيهات', en: 'Notifications' },
  notificationsDetail: {
    fr: 'Une alerte à chaque nouvelle.',
    ar: 'تنبيه عند كل جديد.',
    en: 'An alert when there is news.',
  },
  notificationsDenied: {
    fr: 'Le téléphone refuse les alertes. Vous ne manquez rien : tout arrive dans votre boîte de réception.',
    ar: 'الهاتف يمنع التنبيهات. لن يفوتك شيء، فكل جديد يصل إلى صندوق الوارد.',
    en: 'The phone does not allow alerts. You miss nothing: everything reaches your inbox.',
  },
  guestMessage: {
    fr: 'Connectez-vous pour commander ou pour vendre.',
    ar: 'سجّل الدخول لتشتري أو تبيع.',
    en: 'Sign in to order or to sell.',
  },
  signOut: { fr: 'Se déconnecter', ar: 'تسجيل الخروج', en: 'Sign out' },
  signOutMessage: {
    fr: 'Votre panier et votre adresse seront effacés de ce téléphone. Vos commandes restent sur votre compte.',
    ar: 'ستُمحى سلّتك وعنوانك من هذا الهاتف، وتبقى طلباتك في حسابك.',
    en: 'Your cart and address will be erased from this phone. Your orders stay on your account.',
  },
  signOutDrafts: {
    fr: 'Des brouillons ne sont pas encore envoyés. Ils seront perdus.',
    ar: 'لديك مسودات لم تُرسل بعد، وستضيع.',
    en: 'Some drafts have not been sent yet. They will be lost.',
  },
} as const satisfies Texts;
