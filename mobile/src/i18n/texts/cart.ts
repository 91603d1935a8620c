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
  alreadyIn: { fr: 'Voir dans le panier', ar: 'عرض في السلة', en: 'View in cart' },
  full: {
    fr: 'Le panier est limité à {{most}} produits.',
    ar: 'أقصى عدد للمنتجات في السلة هو {{most}}.',
    en: 'A cart holds at most {{most}} products.',
  },
  emptyTitle: { fr: 'Votre panier est vide', ar: 'سلّتك فارغة', en: 'Your cart is empty' },
  emptyMessage: {
    fr: 'Les pièces que vous choisissez vous attendront ici.',
    ar: 'ستظهر هنا القطع التي اخترتها.',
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
    fr: '« {{title}} » n’est plus disponible. Retirez cet article pour continuer.',
    ar: 'المنتج «{{title}}» لم يعد متوفرا. يجب حذفه للمواصلة.',
    en: '“{{title}}” is no longer available. Remove it to continue.',
  },
  short: {
    fr: '« {{title}} » : il n’en reste que {{stock}}.',
    ar: '«{{title}}»: الكمية المتوفرة {{stock}} فقط.',
    en: '“{{title}}”: only {{stock}} left.',
  },
  fixFirst: {
    fr: 'Le stock ne suffit pas pour un article du panier.',
    ar: 'أحد منتجات السلة غير متوفر بالكمية المطلوبة.',
    en: 'There is not enough stock for an item in your cart.',
  },
  oneOrderPerShop: {
    fr: 'Chaque boutique expédie son colis : vous aurez une commande et un paiement par boutique.',
    ar: 'كل متجر يرسل طرده، لذلك لكل متجر طلب يُدفع ثمنه على حدة.',
    en: 'Each shop ships its own parcel, so there is one order and one payment per shop.',
  },
  checkOut: { fr: 'Commander', ar: 'إتمام الطلب', en: 'Checkout' },
  priceChanged: {
    fr: 'Le prix de « {{title}} » est passé de {{before, money}} à {{now, money}}.',
    ar: 'تغيّر سعر «{{title}}» من {{before, money}} إلى {{now, money}}.',
    en: 'The price of “{{title}}” has changed from {{before, money}} to {{now, money}}.',
  },
} as const satisfies Texts;
