import type { Texts } from '@yedina/contract/texts';

export const voice = {
  readAloud: { fr: 'Lire à voix haute', ar: 'قراءة بصوت عالٍ', en: 'Read aloud' },
  stopReading: { fr: 'Arrêter la lecture', ar: 'إيقاف القراءة', en: 'Stop reading' },
  missing_fr: {
    fr: 'Ce téléphone n’a pas de voix française',
    ar: 'لا يوجد صوت فرنسي في هذا الهاتف',
    en: 'This phone has no French voice',
  },
  missing_ar: {
    fr: 'Ce téléphone n’a pas de voix arabe',
    ar: 'لا يوجد صوت عربي في هذا الهاتف',
    en: 'This phone has no Arabic voice',
  },
  missing_en: {
    fr: 'Ce téléphone n’a pas de voix anglaise',
    ar: 'لا يوجد صوت إنجليزي في هذا الهاتف',
    en: 'This phone has no English voice',
  },
  howToInstall: {
    fr: 'Ajoutez-la dans les réglages du téléphone : Accessibilité, puis Synthèse vocale ou Contenu énoncé.',
    ar: 'يمكنك إضافته من إعدادات الهاتف: تسهيل الاستخدام، ثم تحويل النص إلى كلام أو المحتوى المنطوق.',
    en: 'Add it in the phone’s settings: Accessibility, then Text-to-speech or Spoken Content.',
  },
  dictate: { fr: 'Dicter : {{label}}', ar: 'إملاء: {{label}}', en: 'Dictate: {{label}}' },
  stopDictating: {
    fr: 'Arrêter de dicter : {{label}}',
    ar: 'إيقاف الإملاء: {{label}}',
    en: 'Stop dictating: {{label}}',
  },
  dictation_denied: {
    fr: 'Yedina n’a pas accès au micro. Autorisez-le, ou écrivez au clavier.',
    ar: 'التطبيق غير مسموح له باستعمال الميكروفون. يمكنك السماح له أو استعمال لوحة المفاتيح.',
    en: 'Yedina has no access to the microphone. Allow it, or use the keyboard.',
  },
  dictation_language: {
    fr: 'Sur ce téléphone, la dictée n’est pas disponible dans cette langue. Écrivez au clavier.',
    ar: 'الإملاء بهذه اللغة غير متاح في هذا الهاتف. يرجى استعمال لوحة المفاتيح.',
    en: 'This phone cannot take dictation in this language. Use the keyboard.',
  },
  dictation_silence: {
    fr: 'Le téléphone n’a rien entendu. Touchez le micro, puis parlez.',
    ar: 'لم يُسمع شيء. يرجى الضغط على الميكروفون ثم التكلم.',
    en: 'Nothing was heard. Tap the microphone, then speak.',
  },
  dictation_network: {
    fr: 'Sur ce téléphone, il faut une connexion Internet pour dicter.',
    ar: 'الإملاء في هذا الهاتف يحتاج إلى اتصال بالإنترنت.',
    en: 'On this phone, dictation needs an internet connection.',
  },
  dictation_unavailable: {
    fr: 'La dictée n’est pas disponible. Écrivez au clavier.',
    ar: 'الإملاء غير متاح. يرجى استعمال لوحة المفاتيح.',
    en: 'Dictation is not available. Use the keyboard.',
  },
  dictation_full: {
    fr: 'Le champ est plein : la fin de la dictée n’a pas été ajoutée.',
    ar: 'امتلأت الخانة، فلم تُضَف نهاية الإملاء.',
    en: 'The field is full: the end of what you said was not added.',
  },
} as const satisfies Texts;
