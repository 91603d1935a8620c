import type { Texts } from '@yedina/contract/texts';

export const market = {
  bannerTitle: { fr: 'Fait main, en Tunisie', ar: 'صُنع يدويا في تونس', en: 'Handmade in Tunisia' },
  bannerMessage: {
    fr: 'Chaque dinar va à l’atelier qui a créé la pièce.',
    ar: 'كل دينار يذهب إلى الورشة التي صنعت القطعة.',
    en: 'Every dinar goes to the workshop that made the piece.',
  },
  everything: { fr: 'Tout', ar: 'الكل', en: 'All' },
  browse: { fr: 'Découvrir les produits', ar: 'تصفّح المنتجات', en: 'Browse products' },
  emptyTitle: { fr: 'Rien ici pour l’instant', ar: 'لا شيء هنا حاليا', en: 'Nothing here yet' },
  emptyMessage: {
    fr: 'Les ateliers sont au travail. Revenez bientôt.',
    ar: 'الورشات تعمل، وستظهر منتجاتها هنا.',
    en: 'The workshops are at work. Come back soon.',
  },
  product: { fr: 'Produit', ar: 'المنتج', en: 'Product' },
  madeBy: { fr: 'par {{shop}}', ar: 'من صنع {{shop}}', en: 'by {{shop}}' },
  soldOut: { fr: 'Épuisé', ar: 'نفدت الكمية', en: 'Sold out' },
  soldOutWhy: {
    fr: 'Ce produit est épuisé.',
    ar: 'نفدت كمية هذا المنتج.',
    en: 'This product is sold out.',
  },
  notOnSale: {
    fr: 'Ce produit n’est pas en vente.',
    ar: 'هذا المنتج غير معروض للبيع.',
    en: 'This product is not for sale.',
  },
  inStock: { fr: '{{stock}} en stock', ar: 'المتوفر: {{stock}}', en: '{{stock}} in stock' },
  freeShipping: { fr: 'Livraison gratuite', ar: 'توصيل مجاني', en: 'Free shipping' },
  shippingCosts: {
    fr: 'Livraison {{amount, money}}',
    ar: 'التوصيل {{amount, money}}',
    en: 'Shipping {{amount, money}}',
  },
  maker: { fr: 'L’atelier', ar: 'الورشة', en: 'The workshop' },
  moreFromShop: { fr: 'De la même boutique', ar: 'من المتجر نفسه', en: 'More from this shop' },
  shop: { fr: 'Boutique', ar: 'المتجر', en: 'Shop' },
  verified: { fr: 'Vérifié', ar: 'موثَّق', en: 'Verified' },
  story: { fr: 'Notre histoire', ar: 'حكايتنا', en: 'Our story' },
  noStory: {
    fr: 'Cet atelier laisse parler ses créations.',
    ar: 'هذه الورشة تترك منتجاتها تتحدث عنها.',
    en: 'This workshop lets its work speak for itself.',
  },
  contact: { fr: 'Contact', ar: 'للتواصل', en: 'Contact' },
  creations: { fr: 'Les produits', ar: 'المنتجات', en: 'Products' },
  shopEmptyMessage: {
    fr: 'Cette boutique n’a encore rien publié.',
    ar: 'لم ينشر هذا المتجر شيئا بعد.',
    en: 'This shop has not published anything yet.',
  },
} as const satisfies Texts;
