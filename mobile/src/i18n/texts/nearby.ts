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
  emptyTitle: { fr: 'Pas d’atelier par ici', ar: 'لا ورشات هنا', en: 'No workshop here' },
  emptyAround: {
    fr: 'Élargissez la distance, ou choisissez un gouvernorat.',
    ar: 'وسّع المسافة، أو اختر ولاية.',
    en: 'Widen the distance, or choose a governorate.',
  },
  emptyInGovernorate: {
    fr: 'Essayez un gouvernorat voisin. Tous les ateliers livrent dans tout le pays.',
    ar: 'جرّب ولاية مجاورة. كل الورشات توصل إلى كامل البلاد.',
    en: 'Try a neighbouring governorate. Every workshop ships across the country.',
  },
} as const satisfies Texts;
