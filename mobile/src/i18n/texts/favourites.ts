import type { Texts } from '@yedina/contract/texts';

export const favourites = {
  title: { fr: 'Favoris', ar: 'المفضلة', en: 'Favourites' },
  toggle: { fr: 'Favori', ar: 'في المفضلة', en: 'Favourite' },
  signInMessage: {
    fr: 'Connectez-vous pour garder vos pièces préférées.',
    ar: 'يرجى تسجيل الدخول لحفظ القطع المفضلة لديك.',
    en: 'Sign in to keep your favourite pieces.',
  },
  emptyTitle: { fr: 'Pas encore de favoris', ar: 'لا شيء في المفضلة', en: 'No favourites yet' },
  emptyMessage: {
    fr: 'Touchez le cœur sur un produit pour le retrouver ici.',
    ar: 'يكفي الضغط على القلب في صفحة المنتج ليظهر هنا.',
    en: 'Tap the heart on a product to find it here.',
  },
} as const satisfies Texts;
