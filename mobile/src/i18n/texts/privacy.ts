import type { Texts } from '@yedina/contract/texts';

export const privacy = {
  privacy: { fr: 'Vos données', ar: 'الخصوصية', en: 'Privacy' },
  terms: { fr: 'Conditions d’utilisation', ar: 'شروط الاستعمال', en: 'Terms of use' },

  deleteTitle: { fr: 'Supprimer mes données', ar: 'حذف بياناتي', en: 'Delete my data' },
  goes: { fr: 'Ce qui disparaît', ar: 'ما يُحذف', en: 'What goes' },
  goesMessage: {
    fr: 'Votre profil, vos photos, vos favoris, vos messages et votre boutique, tout de suite. Vos avis restent, sans votre nom.',
    ar: 'ملفك وصورك ومفضلتك ورسائلك ومتجرك، في الحين. تبقى تقييماتك دون اسمك.',
    en: 'Your profile, photos, favourites, notes and shop, at once. Your reviews stay, without your name.',
  },
  open: { fr: 'Ce qui est en cours', ar: 'ما هو جارٍ', en: 'What is open' },
  nothingOpen: {
    fr: 'Aucune commande ni aucun projet en cours.',
    ar: 'لا توجد طلبات ولا مشاريع جارية.',
    en: 'No order or project is open.',
  },
  kept: { fr: 'Ce qui est gardé', ar: 'ما يُحفظ', en: 'What is kept' },
  keptMessage: {
    fr: 'Pour la comptabilité, vos commandes, avec leur adresse, leur projet, leurs paiements et leur certificat, sont gardées {{years}} ans. Un RIB et un contact restent tant qu’une somme est due.',
    ar: 'لأغراض المحاسبة تُحفظ طلباتك بعناوينها ومشاريعها ودفعاتها وشهاداتها {{years}} سنوات. يبقى معرّف بنكي ووسيلة تواصل ما دام هناك مبلغ مستحق.',
    en: 'For accounting, your orders, with their address, project, payments and certificate, are kept for {{years}} years. A bank account and a contact stay for as long as money is owed.',
  },
  ibanWhy: {
    fr: 'Un remboursement vous est dû. Sans RIB, un modérateur devra vous joindre pour l’envoyer.',
    ar: 'لك مبلغ لم يُسترجع بعد. من دون معرّف بنكي سيضطر مشرف إلى الاتصال بك لإرساله.',
    en: 'You are owed a refund. Without a bank account, a moderator will have to reach you to send it.',
  },
  deleteAccount: { fr: 'Supprimer mon compte', ar: 'حذف حسابي', en: 'Delete my account' },
  lastQuestion: {
    fr: 'Supprimer votre compte ?',
    ar: 'هل تريد حذف حسابك؟',
    en: 'Delete your account?',
  },
  noWayBack: {
    fr: 'Il ne pourra pas être récupéré.',
    ar: 'لا يمكن استرجاعه بعد ذلك.',
    en: 'It cannot be brought back.',
  },
  deleteForGood: { fr: 'Supprimer définitivement', ar: 'الحذف نهائيا', en: 'Delete for good' },
  deleted: { fr: 'Votre compte est supprimé', ar: 'تم حذف حسابك', en: 'Your account is deleted' },
  ibanInCase: {
    fr: 'Facultatif. Il servira si un achat payé par virement doit vous être remboursé.',
    ar: 'اختياري. يُستعمل إن وجب أن يُعاد إليك مبلغ دفعته بتحويل.',
    en: 'Optional. It is used if a purchase you paid by transfer has to be refunded.',
  },
} as const satisfies Texts;
