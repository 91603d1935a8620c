import type { Texts } from '@yedina/contract/texts';

export const nearby = {
  title: { fr: 'Ateliers à proximité', ar: 'ورشات قريبة', en: 'Nearby creators' },
  radius: { fr: 'Distance', ar: 'المسافة', en: 'Distance' },
  kilometres: { fr: '{{distance}} km', ar: '{{distance}} كم', en: '{{distance}} km' },
  chooseGovernorate: {
    fr: 'Choisir un gouvernorat',
    ar: 'اختيار ولاية',
    en: 'Choose a governorate',
  },
  emptyTitle: { fr: 'Pas d’atelier par ici', ar: 'لا ورشات هنا', en: 'No workshops here' },
  emptyAround: {
    fr: 'Augmentez la distance, ou choisissez un gouvernorat.',
    ar: 'يمكنك زيادة المسافة أو اختيار ولاية.',
    en: 'Increase the distance, or choose a governorate.',
  },
  emptyInGovernorate: {
    fr: 'Essayez un gouvernorat voisin. Tous les ateliers livrent dans tout le pays.',
    ar: 'يمكنك اختيار ولاية مجاورة. كل الورشات توفّر التوصيل إلى كامل البلاد.',
    en: 'Try a neighbouring governorate. Every workshop ships across the country.',
  },
} as const satisfies Texts;
