import type { Texts } from '@yedina/contract/texts';

export const account = {
  welcome: { fr: 'Bienvenue sur Yedina', ar: 'مرحبا بك في يدينا', en: 'Welcome to Yedina' },
  promise: {
    fr: 'Le fait main de Tunisie, en direct des ateliers.',
    ar: 'صناعات يدوية تونسية، من الورشة إليك.',
    en: 'Handmade in Tunisia, straight from the workshop.',
  },
  continueWith_google: {
    fr: 'Continuer avec Google',
    ar: 'المتابعة بحساب Google',
    en: 'Continue with Google',
  },
  continueWith_facebook: {
    fr: 'Continuer avec Facebook',
    ar: 'المتابعة بحساب Facebook',
    en: 'Continue with Facebook',
  },
  lastUsed: { fr: 'Utilisé la dernière fois', ar: 'استعملته آخر مرة', en: 'Used last time' },
  whatIsKept: {
    fr: 'Nous gardons seulement votre nom, votre photo et votre e-mail. Nous ne publions jamais rien.',
    ar: 'نحتفظ باسمك وصورتك وبريدك الإلكتروني فقط، ولا ننشر شيئا أبدا.',
    en: 'We keep only your name, photo and e-mail. We never post anything.',
  },
  lookAround: { fr: 'Visiter d’abord', ar: 'التصفّح أولا', en: 'Look around first' },
  expired: {
    fr: 'Votre session a pris fin. Reconnectez-vous : votre panier et vos brouillons vous attendent.',
    ar: 'انتهت جلستك. سجّل الدخول من جديد، فسلّتك ومسوداتك في انتظارك.',
    en: 'Your session has ended. Sign in again: your cart and drafts are waiting.',
  },
  signInToGoOn: {
    fr: 'Connectez-vous pour continuer là où vous étiez.',
    ar: 'سجّل الدخول لتواصل من حيث توقفت.',
    en: 'Sign in to carry on where you were.',
  },
  notFinished: {
    fr: 'La connexion n’a pas été terminée. Vous pouvez réessayer.',
    ar: 'لم يكتمل تسجيل الدخول. يمكنك إعادة المحاولة.',
    en: 'Signing in was not finished. You can try again.',
  },
  signIn: { fr: 'Se connecter', ar: 'تسجيل الدخول', en: 'Sign in' },
  signInTitle: {
    fr: 'Vous visitez sans compte',
    ar: 'أنت تتصفح دون حساب',
    en: 'You are browsing as a guest',
  },

  accountType: { fr: 'Type de compte', ar: 'نوع الحساب', en: 'Account type' },
  roleQuestion: {
    fr: 'Que venez-vous faire sur Yedina ?',
    ar: 'ماذا تريد أن تفعل في يدينا؟',
    en: 'What brings you to Yedina?',
  },
  as_shopper: { fr: 'J’achète pour moi', ar: 'أشتري لنفسي', en: 'I buy for myself' },
  about_shopper: {
    fr: 'Découvrir et commander des pièces faites main.',
    ar: 'اكتشاف قطع مصنوعة يدويا وطلبها.',
    en: 'Find and order handmade pieces.',
  },
  as_business: {
    fr: 'J’achète pour une entreprise',
    ar: 'أشتري لمؤسسة',
    en: 'I buy for a company',
  },
  about_business: {
    fr: 'Cadeaux, commandes sur mesure et certificats d’impact.',
    ar: 'هدايا وطلبات خاصة وشهادات أثر.',
    en: 'Gifts, custom orders and impact certificates.',
  },
  as_artisan: { fr: 'Je vends mes créations', ar: 'أبيع منتجاتي', en: 'I sell what I make' },
  about_artisan: {
    fr: 'Pour un artisan ou l’atelier d’une association.',
    ar: 'للحرفي أو لورشة جمعية.',
    en: 'For an artisan, or an association’s workshop.',
  },
  roleCanChange: {
    fr: 'Vous pourrez changer tant que vous n’avez ni boutique, ni projet, ni certificat.',
    ar: 'يمكنك التغيير ما دمت لا تملك متجرا ولا مشروعا ولا شهادة.',
    en: 'You can change this until you have a shop, a project or a certificate.',
  },
  useAnother: { fr: 'Utiliser un autre compte', ar: 'استعمال حساب آخر', en: 'Use another account' },
  role_shopper: { fr: 'Particulier', ar: 'مشترٍ', en: 'Shopper' },
  role_business: { fr: 'Entreprise', ar: 'مؤسسة', en: 'Business' },
  role_artisan: { fr: 'Artisan', ar: 'حرفي', en: 'Artisan' },
  role_moderator: { fr: 'Modérateur', ar: 'مشرف', en: 'Moderator' },

  yourCompany: { fr: 'Votre entreprise', ar: 'مؤسستك', en: 'Your company' },
  companyName: { fr: 'Nom de l’entreprise', ar: 'اسم المؤسسة', en: 'Company name' },
  companyNameWhy: {
    fr: 'Ce nom figurera sur vos prochains certificats d’impact.',
    ar: 'سيظهر هذا الاسم في شهادات الأثر القادمة.',
    en: 'This name will appear on your next impact certificates.',
  },
  notGiven: { fr: 'Non renseigné', ar: 'غير مذكور', en: 'Not given' },
} as const satisfies Texts;
