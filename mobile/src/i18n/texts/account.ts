import type { Texts } from '@yedina/contract/texts';

export const account = {
  welcome: { fr: 'Bienvenue sur Yedina', ar: 'مرحبا بك في يدينا', en: 'Welcome to Yedina' },
  promise: {
    fr: 'Le fait main tunisien, de l’atelier à chez vous.',
    ar: 'صناعات يدوية تونسية، من الورشة إليك.',
    en: 'Handmade in Tunisia, straight from the workshop.',
  },
  continueWith_google: {
    fr: 'Continuer avec Google',
    ar: 'المواصلة بحساب Google',
    en: 'Continue with Google',
  },
  continueWith_facebook: {
    fr: 'Continuer avec Facebook',
    ar: 'المواصلة بحساب Facebook',
    en: 'Continue with Facebook',
  },
  lastUsed: { fr: 'Utilisé la dernière fois', ar: 'آخر حساب استُعمل', en: 'Used last time' },
  whatIsKept: {
    fr: 'Nous gardons seulement votre nom, votre photo et votre e-mail. Nous ne publions jamais rien.',
    ar: 'نحتفظ باسمك وصورتك وبريدك الإلكتروني فقط، ولا ننشر شيئا أبدا.',
    en: 'We keep only your name, photo and e-mail. We never post anything.',
  },
  lookAround: { fr: 'Visiter d’abord', ar: 'التصفّح أولا', en: 'Look around first' },
  expired: {
    fr: 'Votre session a expiré. Reconnectez-vous : votre panier et vos brouillons vous attendent.',
    ar: 'انتهت الجلسة. يرجى تسجيل الدخول من جديد، فسلّتك ومسوداتك محفوظة.',
    en: 'Your session has ended. Sign in again: your cart and drafts are waiting.',
  },
  signInToGoOn: {
    fr: 'Connectez-vous pour continuer.',
    ar: 'يرجى تسجيل الدخول للمواصلة.',
    en: 'Sign in to continue.',
  },
  notFinished: {
    fr: 'La connexion a été interrompue. Vous pouvez réessayer.',
    ar: 'لم يكتمل تسجيل الدخول. يمكنك إعادة المحاولة.',
    en: 'You did not finish signing in. You can try again.',
  },
  signIn: { fr: 'Se connecter', ar: 'تسجيل الدخول', en: 'Sign in' },
  signInTitle: {
    fr: 'Vous visitez sans compte',
    ar: 'زيارة دون حساب',
    en: 'You are browsing as a guest',
  },

  accountType: { fr: 'Type de compte', ar: 'نوع الحساب', en: 'Account type' },
  roleQuestion: {
    fr: 'Que voulez-vous faire sur Yedina ?',
    ar: 'ما الذي يهمّك في يدينا؟',
    en: 'What brings you to Yedina?',
  },
  as_shopper: { fr: 'J’achète pour moi', ar: 'أشتري لنفسي', en: 'I buy for myself' },
  about_shopper: {
    fr: 'Découvrir et commander des pièces faites main.',
    ar: 'اكتشاف قطع مصنوعة يدويا وشراؤها.',
    en: 'Find and order handmade pieces.',
  },
  as_business: {
    fr: 'J’achète pour une entreprise',
    ar: 'أشتري لمؤسسة',
    en: 'I buy for a business',
  },
  about_business: {
    fr: 'Cadeaux, commandes sur mesure et certificats d’impact.',
    ar: 'هدايا وطلبات خاصة وشهادات أثر.',
    en: 'Gifts, custom orders and impact certificates.',
  },
  as_artisan: { fr: 'Je vends mes créations', ar: 'أبيع منتجاتي', en: 'I sell what I make' },
  about_artisan: {
    fr: 'Pour un artisan ou l’atelier d’une association.',
    ar: 'للحرفيين والحرفيات وورشات الجمعيات.',
    en: 'For an artisan, or an association’s workshop.',
  },
  roleCanChange: {
    fr: 'Vous pourrez changer tant que vous n’avez ni boutique, ni projet, ni certificat.',
    ar: 'يمكنك تغيير اختيارك ما لم يكن لديك متجر أو مشروع أو شهادة.',
    en: 'You can change this until you have a shop, a project or a certificate.',
  },
  useAnother: { fr: 'Utiliser un autre compte', ar: 'استعمال حساب آخر', en: 'Use another account' },
  role_shopper: { fr: 'Particulier', ar: 'مشترٍ', en: 'Shopper' },
  role_business: { fr: 'Entreprise', ar: 'مؤسسة', en: 'Business' },
  role_artisan: { fr: 'Artisan', ar: 'حرفي', en: 'Artisan' },
  role_moderator: { fr: 'Modérateur', ar: 'مشرف', en: 'Moderator' },

  yourCompany: { fr: 'Votre entreprise', ar: 'مؤسستك', en: 'Your business' },
  companyName: { fr: 'Nom de l’entreprise', ar: 'اسم المؤسسة', en: 'Business name' },
  companyNameWhy: {
    fr: 'Ce nom figurera sur vos prochains certificats d’impact.',
    ar: 'سيظهر هذا الاسم في شهادات الأثر القادمة.',
    en: 'This name will appear on your next impact certificates.',
  },
  notGiven: { fr: 'Non renseigné', ar: 'غير مذكور', en: 'Not given' },
} as const satisfies Texts;
