import type { Texts } from '@yedina/contract/texts';

export const places = {
  governorate: { fr: 'Gouvernorat', ar: 'الولاية', en: 'Governorate' },
  useMyLocation: { fr: 'Utiliser ma position', ar: 'استعمال موقعي', en: 'Use my location' },
  denied: {
    fr: 'Yedina n’a pas accès à votre position. Choisissez un gouvernorat.',
    ar: 'التطبيق غير مسموح له بمعرفة موقعك. يرجى اختيار ولاية.',
    en: 'Yedina has no access to your location. Choose a governorate.',
  },
  unavailable: {
    fr: 'Votre position est introuvable. Choisissez un gouvernorat.',
    ar: 'تعذّر تحديد موقعك. يرجى اختيار ولاية.',
    en: 'Your location could not be found. Choose a governorate.',
  },
  abroad: {
    fr: 'Ce lieu est hors de Tunisie. Choisissez un gouvernorat.',
    ar: 'هذا المكان خارج البلاد التونسية. يرجى اختيار ولاية.',
    en: 'This place is outside Tunisia. Choose a governorate.',
  },
  pinned: {
    fr: 'Repère placé. Vérifiez le gouvernorat.',
    ar: 'تم وضع العلامة. يرجى التثبّت من الولاية.',
    en: 'The pin is set. Check the governorate.',
  },
} as const satisfies Texts;
