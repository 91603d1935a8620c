import type { Texts } from '@yedina/contract/texts';

export const common = {
  appName: { fr: 'Yedina', ar: 'يدينا', en: 'Yedina' },
  back: { fr: 'Retour', ar: 'رجوع', en: 'Back' },
  close: { fr: 'Fermer', ar: 'إغلاق', en: 'Close' },
  notNow: { fr: 'Pas maintenant', ar: 'ليس الآن', en: 'Not now' },
  confirm: { fr: 'Confirmer', ar: 'تأكيد', en: 'Confirm' },
  continue: { fr: 'Continuer', ar: 'مواصلة', en: 'Continue' },
  save: { fr: 'Enregistrer', ar: 'حفظ', en: 'Save' },
  saved: { fr: 'Enregistré', ar: 'تم الحفظ', en: 'Saved' },
  done: { fr: 'C’est fait', ar: 'تمّ', en: 'Done' },
  choose: { fr: 'Choisir…', ar: 'اختيار…', en: 'Choose…' },
  showMore: { fr: 'Voir la suite', ar: 'عرض المزيد', en: 'Show more' },
  copy: { fr: 'Copier : {{label}}', ar: 'نسخ {{label}}', en: 'Copy: {{label}}' },
  copied: { fr: 'Copié : {{label}}', ar: 'تم نسخ {{label}}', en: 'Copied: {{label}}' },
  percent: { fr: '{{percent}} %', ar: '{{percent}}٪', en: '{{percent}}%' },
  explanation: { fr: 'Explication', ar: 'التوضيح', en: 'Explanation' },
  optionalNote: { fr: 'Remarque (facultatif)', ar: 'ملاحظة (اختياري)', en: 'Note (optional)' },
  openPhoneSettings: {
    fr: 'Ouvrir les réglages du téléphone',
    ar: 'فتح إعدادات الهاتف',
    en: 'Open the phone’s settings',
  },
  leaveTitle: {
    fr: 'Quitter sans enregistrer ?',
    ar: 'الخروج دون حفظ؟',
    en: 'Leave without saving?',
  },
  leaveMessage: {
    fr: 'Ce que vous avez saisi sera perdu.',
    ar: 'ستضيع المعلومات التي أدخلتها.',
    en: 'What you entered will be lost.',
  },
  leave: { fr: 'Quitter', ar: 'خروج', en: 'Leave' },
} as const satisfies Texts;
