import type { Texts } from '@yedina/contract/texts';

export const cart = {
  title: { fr: 'Panier', ar: 'السلة', en: 'Cart' },
  items: {
    fr: { one: '{{count}} article', other: '{{count}} articles' },
    ar: {
      zero: 'لا منتجات',
      one: 'منتج واحد',
      two: 'منتجان',
      few: '{{count}} منتجات',
      many: '{{count}} منتجا',
      other: '{{count}} منتج',
    },
    en: { one: '{{count}} item', other: '{{count}} items' },
  },
  add: { fr: 'Ajouter au panier', ar: 'إضافة إلى السلة', en: 'Add to cart' },
  alreadyIn: { fr: 'Déjà au panier : voir', ar: 'في السلة: عرضها', en: 'In your cart: view' },
  full: {
    fr: 'Un panier contient au plus {{most}} produits.',
    ar: 'تتسع السلة لـ{{most}} منتج على الأكثر.',
    en: 'A cart holds at most {{most}} products.',
  },
  emptyTitle: { fr: 'Votre panier est vide', ar: 'سلّتك فارغة', en: 'Your cart is empty' },
  emptyMessage: {
    fr: 'Les pièces que vous choisissez vous attendront ici.',
    ar: 'ستنتظرك هنا القطع التي تختارها.',
    en: 'The pieces you choose will wait for you here.',
  },
  quantity: { fr: 'Quantité', ar: 'الكمية', en: 'Quantity' },
  quantityIs: {
    fr: 'Quantité : {{quantity}}',
    ar: 'الكمية: {{quantity}}',
    en: 'Quantity: {{quantity}}',
  },
  more: { fr: 'Un de plus : {{title}}', ar: 'زيادة الكمية: {{title}}', en: 'One more: {{title}}' },
  fewer: {
    fr: 'Un de moins : {{title}}',
    ar: 'إنقاص الكمية: {{title}}',
    en: 'One fewer: {{title}}',
  },
  remove: { fr: 'Retirer : {{title}}', ar: 'حذف: {{title}}', en: 'Remove: {{title}}' },
  removed: { fr: 'Retiré du panier', ar: 'حُذف من السلة', en: 'Removed from the cart' },
  unavailable: {
    fr: '« {{title}} » n’est plus disponible. Retirez-le pour continuer.',
    ar: '«{{title}}» لم يعد متوفرا. احذفه للمواصلة.',
    en: '“{{title}}” is no longer available. Remove it to continue.',
  },
  short: {
    fr: '« {{title}} » : il n’en reste que {{stock}}.',
    ar: '«{{title}}»: الكمية المتبقية {{stock}} فقط.',
    en: '“{{title}}”: only {{stock}} left.',
  },
  fixFirst: {
    fr: 'Un article du panier manque en stock.',
    ar: 'أحد منتجات السلة غير متوفر بالكمية المطلوبة.',
    en: 'An item in the cart is short of stock.',
  },
  oneOrderPerShop: {
    fr: 'Chaque boutique envoie son colis : vous aurez une commande et un paiement par boutique.',
    ar: 'كل متجر يرسل طرده، لذلك سيكون لكل متجر طلب ودفع.',
    en: 'Each shop sends its own parcel, so there is one order and one payment for each.',
  },
  checkOut: { fr: 'Commander', ar: 'إتمام الطلب', en: 'Checkout' },
} as const satisfies Texts;
