import type { Texts } from '@yedina/contract/texts';

export const settings = {
  language: { fr: 'Langue', ar: 'اللغة', en: 'Language' },
  restartsForArabic: {
    fr: 'L’application redémarre quand vous choisissez ou quittez l’arabe.',
    ar: 'يُعاد تشغيل التطبيق عند الانتقال إلى العربية أو منها.',
    en: 'The app restarts when you switch to or from Arabic.',
  },
  accessibility: { fr: 'Accessibilité', ar: 'سهولة الاستعمال', en: 'Accessibility' },
  largeButtons: { fr: 'Grands boutons', ar: 'أزرار كبيرة', en: 'Large buttons' },
  highContrast: { fr: 'Contraste élevé', ar: 'تباين عالٍ', en: 'High contrast' },
  autoSpeak: {
    fr: 'Lecture vocale automatique',
    ar: 'قراءة صوتية تلقائية',
    en: 'Read aloud automatically',
  },
  notifications: { fr: 'Notifications', ar: 'الإشعارات', en: 'Notifications' },
  notificationsDetail: {
    fr: 'Dès qu’il y a du nouveau.',
    ar: 'إشعار عند كل جديد.',
    en: 'Whenever there is an update.',
  },
  notificationsDenied: {
    fr: 'Le téléphone bloque les notifications. Vous ne manquerez rien : tout arrive dans votre boîte de réception.',
    ar: 'الهاتف يمنع الإشعارات. لن يفوتك شيء، فكل جديد يصل إلى صندوق الوارد.',
    en: 'The phone is blocking notifications. You will not miss anything: everything reaches your inbox.',
  },
  guestMessage: {
    fr: 'Connectez-vous pour commander ou pour vendre.',
    ar: 'يرجى تسجيل الدخول للشراء أو البيع.',
    en: 'Sign in to order or to sell.',
  },
  signOut: { fr: 'Se déconnecter', ar: 'تسجيل الخروج', en: 'Sign out' },
  signOutMessage: {
    fr: 'Votre panier et votre adresse seront effacés de ce téléphone. Vos commandes restent sur votre compte.',
    ar: 'ستُحذف سلّتك وعنوانك من هذا الهاتف، وتبقى طلباتك في حسابك.',
    en: 'Your cart and address will be erased from this phone. Your orders stay on your account.',
  },
  signOutDrafts: {
    fr: 'Certains brouillons ne sont pas encore envoyés. Ils seront perdus.',
    ar: 'لديك مسودات لم تُرسل بعد، وستضيع.',
    en: 'Some drafts have not been sent yet. They will be lost.',
  },
} as const satisfies Texts;
