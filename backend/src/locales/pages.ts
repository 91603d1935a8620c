import type { Texts } from '@yedina/contract/texts';

export const pageTexts = {
  appName: { fr: 'Yedina', ar: 'يدينا', en: 'Yedina' },
  returnTitle: {
    fr: 'Continuez dans l’application',
    ar: 'واصل في التطبيق',
    en: 'Continue in the app',
  },
  returnBody: {
    fr: 'Si Yedina ne s’ouvre pas tout seul, touchez ce bouton.',
    ar: 'إذا لم يُفتح تطبيق يدينا تلقائيا، اضغط على هذا الزر.',
    en: 'If Yedina does not open by itself, tap this button.',
  },
  returnLink: { fr: 'Revenir à l’application', ar: 'العودة إلى التطبيق', en: 'Return to the app' },
} satisfies Texts;
