import type { Texts } from '@yedina/contract/texts';

export const search = {
  label: { fr: 'Rechercher', ar: 'بحث', en: 'Search' },
  examples: {
    fr: 'Tapis, poterie, couffin…',
    ar: 'زربية، فخار، قفة…',
    en: 'Rug, pottery, basket…',
  },
  clear: { fr: 'Effacer la recherche', ar: 'حذف نص البحث', en: 'Clear the search' },
  found: { fr: 'Résultats : {{number}}', ar: 'عدد النتائج: {{number}}', en: 'Results: {{number}}' },
  foundOver: {
    fr: 'Résultats : plus de {{number}}',
    ar: 'عدد النتائج: أكثر من {{number}}',
    en: 'Results: more than {{number}}',
  },
  emptyTitle: { fr: 'Aucun résultat', ar: 'لا توجد نتائج', en: 'Nothing matches' },
  emptyMessage: {
    fr: 'Essayez un seul mot, en français, en arabe ou en anglais, ou une autre catégorie.',
    ar: 'يمكنك البحث بكلمة واحدة بالعربية أو الفرنسية أو الإنجليزية، أو اختيار صنف آخر.',
    en: 'Try a single word, in French, Arabic or English, or another category.',
  },
  showEverything: { fr: 'Tout afficher', ar: 'عرض كل المنتجات', en: 'Show everything' },
  sortBy: { fr: 'Trier par', ar: 'الترتيب حسب', en: 'Sort by' },
  bestMatch: { fr: 'Pertinence', ar: 'الأنسب', en: 'Best match' },
  sort_newest: { fr: 'Nouveautés', ar: 'الأحدث', en: 'Newest' },
  sort_price: { fr: 'Moins chers', ar: 'الأقل ثمنا', en: 'Lowest price' },
  sort_price_desc: { fr: 'Plus chers', ar: 'الأعلى ثمنا', en: 'Highest price' },
  sort_rating: { fr: 'Mieux notés', ar: 'الأعلى تقييما', en: 'Best rated' },
} as const satisfies Texts;
