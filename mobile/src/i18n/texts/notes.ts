import type { Texts } from '@yedina/contract/texts';

export const notes = {
  write_buyer: { fr: 'Écrire à la boutique', ar: 'مراسلة المتجر', en: 'Write to the shop' },
  write_seller: { fr: 'Écrire à l’acheteur', ar: 'مراسلة المشتري', en: 'Write to the buyer' },
  fromYou: { fr: 'Votre message', ar: 'رسالتك', en: 'Your message' },
  from_buyer: { fr: 'Message de l’acheteur', ar: 'رسالة من المشتري', en: 'Message from the buyer' },
  from_seller: { fr: 'Message de la boutique', ar: 'رسالة من المتجر', en: 'Message from the shop' },
  readyPhrases: { fr: 'Messages rapides', ar: 'رسائل جاهزة', en: 'Quick messages' },
  readyPhrasesHelp: {
    fr: 'Chacun les lit dans sa langue.',
    ar: 'يقرؤها كل طرف بلغته.',
    en: 'Everyone reads them in their own language.',
  },
  ownWords: { fr: 'Avec vos mots', ar: 'بكلماتك', en: 'In your own words' },
  send: { fr: 'Envoyer', ar: 'إرسال', en: 'Send' },
  sent: { fr: 'Message envoyé', ar: 'أُرسلت الرسالة', en: 'Message sent' },

  write_only: {
    fr: 'Merci de m’écrire au lieu d’appeler.',
    ar: 'أرجو التواصل بالكتابة، دون مكالمات.',
    en: 'Please write; no calls.',
  },
  when: {
    fr: 'Quand le colis sera-t-il expédié ?',
    ar: 'متى موعد الإرسال؟',
    en: 'When will it be shipped?',
  },
  ships_soon: {
    fr: 'Le colis sera expédié très bientôt.',
    ar: 'سيُرسل الطرد قريبا جدا.',
    en: 'It will be shipped very soon.',
  },
  needs_more_time: {
    fr: 'Il me faut un peu plus de temps.',
    ar: 'أحتاج إلى بعض الوقت الإضافي.',
    en: 'I need a little more time.',
  },
  confirm_address: {
    fr: 'L’adresse est-elle correcte ?',
    ar: 'هل العنوان صحيح؟',
    en: 'Is the address right?',
  },
  transfer_made: {
    fr: 'J’ai fait le virement.',
    ar: 'قمتُ بالتحويل.',
    en: 'I have made the transfer.',
  },
  thanks: { fr: 'Merci beaucoup !', ar: 'شكرا جزيلا!', en: 'Thank you very much!' },
} as const satisfies Texts;
