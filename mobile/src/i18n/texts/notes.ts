import type { Texts } from '@yedina/contract/texts';

export const notes = {
  write_buyer: { fr: 'Écrire à la boutique', ar: 'مراسلة المتجر', en: 'Write to the shop' },
  write_seller: { fr: 'Écrire à l’acheteur', ar: 'مراسلة المشتري', en: 'Write to the buyer' },
  fromYou: { fr: 'Votre message', ar: 'رسالتك', en: 'Your note' },
  from_buyer: { fr: 'Message de l’acheteur', ar: 'رسالة من المشتري', en: 'Note from the buyer' },
  from_seller: { fr: 'Message de la boutique', ar: 'رسالة من المتجر', en: 'Note from the shop' },
  readyPhrases: { fr: 'Phrases prêtes', ar: 'عبارات جاهزة', en: 'Ready phrases' },
  readyPhrasesHelp: {
    fr: 'Chacun les lit dans sa langue.',
    ar: 'يقرؤها كل طرف بلغته.',
    en: 'Each side reads them in its own language.',
  },
  ownWords: { fr: 'Vos propres mots', ar: 'بكلماتك', en: 'Your own words' },
  send: { fr: 'Envoyer', ar: 'إرسال', en: 'Send' },
  sent: { fr: 'Message envoyé', ar: 'أُرسلت الرسالة', en: 'Note sent' },

  write_only: {
    fr: 'Écrivez-moi, pas d’appel.',
    ar: 'راسلوني، دون مكالمات.',
    en: 'Please write; no calls.',
  },
  when: {
    fr: 'Quand l’envoi est-il prévu ?',
    ar: 'متى موعد الإرسال؟',
    en: 'When will it be sent?',
  },
  ships_soon: {
    fr: 'Le colis part très bientôt.',
    ar: 'سيُرسل الطرد قريبا جدا.',
    en: 'It will be sent very soon.',
  },
  needs_more_time: {
    fr: 'Il me faut un peu plus de temps.',
    ar: 'أحتاج إلى وقت إضافي قليل.',
    en: 'I need a little more time.',
  },
  confirm_address: {
    fr: 'L’adresse est-elle la bonne ?',
    ar: 'هل العنوان صحيح؟',
    en: 'Is the address right?',
  },
  transfer_made: {
    fr: 'J’ai fait le virement.',
    ar: 'أجريت التحويل.',
    en: 'I have made the transfer.',
  },
  thanks: { fr: 'Merci beaucoup !', ar: 'شكرا جزيلا!', en: 'Thank you very much!' },
} as const satisfies Texts;
