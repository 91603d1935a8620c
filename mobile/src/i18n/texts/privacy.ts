import type { Texts } from '@yedina/contract/texts';

export const privacy = {
  privacy: { fr: 'Vos données', ar: 'الخصوصية', en: 'Privacy' },
  terms: { fr: 'Conditions d’utilisation', ar: 'شروط الاستعمال', en: 'Terms of use' },

  deleteTitle: { fr: 'Supprimer mes données', ar: 'حذف معطياتي', en: 'Delete my data' },
  goes: { fr: 'Ce qui est supprimé', ar: 'ما يُحذف', en: 'What is deleted' },
  goesMessage: {
    fr: 'Votre profil, vos photos, vos favoris, vos messages et votre boutique sont supprimés tout de suite. Vos avis restent, sans votre nom.',
    ar: 'يُحذف في الحين ملفك الشخصي وصورك ومفضلتك ورسائلك ومتجرك. تبقى تقييماتك دون اسمك.',
    en: 'Your profile, photos, favourites, messages and shop are deleted at once. Your reviews stay, without your name.',
  },
  open: { fr: 'Ce qui est en cours', ar: 'ما هو جارٍ', en: 'What is still open' },
  nothingOpen: {
    fr: 'Aucune commande ni aucun projet en cours.',
    ar: 'لا توجد طلبات ولا مشاريع جارية.',
    en: 'You have no open orders or projects.',
  },
  kept: { fr: 'Ce qui est gardé', ar: 'ما يُحفظ', en: 'What is kept' },
  keptMessage: {
    fr: 'Pour la comptabilité, nous gardons vos commandes {{years}} ans, avec leur adresse, leur projet, leurs paiements et leur certificat. Nous gardons aussi un RIB et un contact tant qu’une somme est due.',
    ar: 'للمحاسبة، نحتفظ بطلباتك مدة {{years}} سنوات، مع عناوينها ومشاريعها ودفعاتها وشهاداتها. ونحتفظ برقم الحساب البنكي ووسيلة تواصل ما دام هناك مبلغ لم يُدفع.',
    en: 'For accounting, we keep your orders for {{years}} years, with their address, project, payments and certificate. We also keep bank and contact details for as long as money is owed.',
  },
  ibanWhy: {
    fr: 'Un remboursement vous est dû. Sans RIB, un modérateur devra vous joindre pour l’envoyer.',
    ar: 'لك مبلغ في انتظار الإرجاع. دون رقم حسابك البنكي، سيضطر المشرف إلى الاتصال بك لإرساله.',
    en: 'You are owed a refund. Without your bank details, a moderator will have to contact you to send it.',
  },
  deleteAccount: { fr: 'Supprimer mon compte', ar: 'حذف حسابي', en: 'Delete my account' },
  lastQuestion: {
    fr: 'Supprimer votre compte ?',
    ar: 'حذف حسابك؟',
    en: 'Delete your account?',
  },
  noWayBack: {
    fr: 'Vous ne pourrez pas le récupérer.',
    ar: 'لا يمكن استرجاعه بعد ذلك.',
    en: 'You cannot undo this.',
  },
  deleteForGood: { fr: 'Supprimer définitivement', ar: 'حذف نهائي', en: 'Delete for good' },
  deleted: { fr: 'Votre compte est supprimé', ar: 'تم حذف حسابك', en: 'Your account is deleted' },
  ibanInCase: {
    fr: 'Facultatif. Il servira si un achat payé par virement doit vous être remboursé.',
    ar: 'اختياري. نحتاج إليه إن وجب إرجاع مبلغ دفعته بتحويل.',
    en: 'Optional. It is used if a purchase you paid by transfer has to be refunded.',
  },
} as const satisfies Texts;
