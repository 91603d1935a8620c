import type { Texts } from '@yedina/contract/texts';

export const pageTexts = {
  appName: { fr: 'Yedina', ar: 'يدينا', en: 'Yedina' },
  returnTitle: {
    fr: 'Continuez dans l’application',
    ar: 'المواصلة في التطبيق',
    en: 'Continue in the app',
  },
  returnBody: {
    fr: 'Si Yedina ne s’ouvre pas tout seul, touchez ce bouton.',
    ar: 'إذا لم يُفتح تطبيق يدينا تلقائيا، يرجى الضغط على هذا الزر.',
    en: 'If Yedina does not open by itself, tap this button.',
  },
  returnLink: { fr: 'Revenir à l’application', ar: 'العودة إلى التطبيق', en: 'Return to the app' },
  errorTitle: { fr: 'Cela n’a pas marché', ar: 'لم تنجح العملية', en: 'That did not work' },

  verifiedShop: { fr: 'Boutique vérifiée', ar: 'متجر موثَّق', en: 'Verified shop' },
  openInApp: { fr: 'Ouvrir dans Yedina', ar: 'فتح في تطبيق يدينا', en: 'Open in Yedina' },
  needsApp: {
    fr: 'Le paiement se fait dans l’application Yedina. Si vous ne l’avez pas, installez-la puis revenez sur cette page.',
    ar: 'يتم الدفع في تطبيق يدينا. إن لم يكن لديك فيرجى تثبيته، ثم العودة إلى هذه الصفحة.',
    en: 'You pay in the Yedina app. If you do not have it, install it and come back to this page.',
  },
  qr_paid: { fr: 'Déjà payé', ar: 'سبق الدفع', en: 'Already paid' },
  qr_expired: { fr: 'Code expiré', ar: 'انتهت صلاحية الرمز', en: 'Code expired' },

  certificateValid: {
    fr: 'Ce certificat est valide.',
    ar: 'هذه الشهادة سارية.',
    en: 'This certificate is valid.',
  },
  certificateVoid: {
    fr: 'Ce certificat n’est plus valide : la commande a été refusée ou annulée.',
    ar: 'هذه الشهادة لاغية: رُفض الطلب أو أُلغي.',
    en: 'This certificate is void: its order was rejected or cancelled.',
  },

  deleteTitle: { fr: 'Supprimer mon compte', ar: 'حذف حسابي', en: 'Delete my account' },
  deleteHow: {
    fr: 'Connectez-vous pour prouver que ce compte est le vôtre. Nous vous demanderons ensuite de confirmer.',
    ar: 'يرجى تسجيل الدخول لإثبات أن الحساب حسابك. سنطلب منك التأكيد بعد ذلك.',
    en: 'Sign in to show that the account is yours. We will then ask you to confirm.',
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
  notMyAccount: {
    fr: 'Ce n’est pas mon compte',
    ar: 'هذا ليس حسابي',
    en: 'This is not my account',
  },
  deleteIban: {
    fr: 'RIB ou IBAN, si un remboursement vous est encore dû (facultatif)',
    ar: 'رقم الحساب البنكي (RIB أو IBAN)، إن كان لك مبلغ في انتظار الإرجاع (اختياري)',
    en: 'RIB or IBAN, if you are still owed a refund (optional)',
  },
  deleteConfirm: { fr: 'Supprimer définitivement', ar: 'حذف نهائي', en: 'Delete for good' },
  deleted: {
    fr: 'Votre compte est supprimé.',
    ar: 'تم حذف حسابك.',
    en: 'Your account is deleted.',
  },
  nothingToDelete: {
    fr: 'Aucun compte Yedina ne correspond à cette connexion. Rien n’a été supprimé ni enregistré.',
    ar: 'لا يوجد في يدينا حساب مرتبط بهذا الدخول. لم يُحذف شيء ولم يُحفظ شيء.',
    en: 'No Yedina account matches this sign-in. Nothing was deleted, and nothing was stored.',
  },
} satisfies Texts;
