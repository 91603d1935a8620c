import type { Texts } from '@yedina/contract/texts';

export const states = {
  loading: { fr: 'Chargement', ar: 'جارٍ التحميل', en: 'Loading' },
  retry: { fr: 'Réessayer', ar: 'إعادة المحاولة', en: 'Try again' },
  failedTitle: { fr: 'Cela n’a pas marché', ar: 'لم تنجح العملية', en: 'That did not work' },
  goneTitle: { fr: 'Introuvable', ar: 'غير موجود', en: 'Not found' },
  unexpected: {
    fr: 'Un problème est survenu. Réessayez.',
    ar: 'حدث خلل. يرجى إعادة المحاولة.',
    en: 'Something went wrong. Try again.',
  },
  crashed: {
    fr: 'Votre panier et vos brouillons ne sont pas perdus.',
    ar: 'سلّتك ومسوداتك محفوظة.',
    en: 'Your cart and your drafts are safe.',
  },
  slow: {
    fr: 'Cela prend trop de temps. Réessayez.',
    ar: 'تأخّر الرد كثيرا. يرجى إعادة المحاولة.',
    en: 'This is taking too long. Try again.',
  },
  notRefreshed: {
    fr: 'Cet écran n’est peut-être pas à jour.',
    ar: 'قد لا تكون هذه الصفحة محيَّنة.',
    en: 'This screen may be out of date.',
  },
  offlineStrip: {
    fr: 'Vous êtes hors ligne',
    ar: 'لا يوجد اتصال بالإنترنت',
    en: 'You are offline',
  },
  backOnline: {
    fr: 'La connexion Internet est rétablie',
    ar: 'عاد الاتصال بالإنترنت',
    en: 'You are back online',
  },
  offlineTitle: {
    fr: 'Pas de connexion Internet',
    ar: 'في انتظار الاتصال بالإنترنت',
    en: 'Waiting for a connection',
  },
  offlineMessage: {
    fr: 'Cet écran s’affichera dès le retour de la connexion.',
    ar: 'ستظهر هذه الصفحة فور عودة الاتصال.',
    en: 'This screen will appear as soon as you are back online.',
  },
  offlineFailure: {
    fr: 'La connexion Internet a été coupée. Rien n’est perdu : réessayez quand elle reviendra.',
    ar: 'انقطع الاتصال بالإنترنت ولم يضِع شيء. يرجى إعادة المحاولة عند عودته.',
    en: 'The connection dropped. Nothing is lost: try again when it is back.',
  },
  needsNetwork: {
    fr: 'Il faut une connexion Internet.',
    ar: 'يلزم اتصال بالإنترنت.',
    en: 'You need an internet connection.',
  },
  allDoneTitle: { fr: 'Tout est à jour', ar: 'لا شيء في الانتظار', en: 'All caught up' },
  allDoneMessage: {
    fr: 'Il n’y a rien à traiter ici.',
    ar: 'لا يوجد هنا ما يحتاج إلى معالجة.',
    en: 'There is nothing to deal with here.',
  },
  seeTheRest: { fr: 'Voir le reste', ar: 'عرض البقية', en: 'See the rest' },
} as const satisfies Texts;
