import type { Texts } from '@yedina/contract/texts';

export const moderator = {
  queue_shops: { fr: 'Boutiques à vérifier', ar: 'متاجر للتوثيق', en: 'Shops to verify' },
  'queue_shop-changes': {
    fr: 'RIB et associations modifiés',
    ar: 'تغييرات الحساب البنكي والجمعية',
    en: 'Bank and association changes',
  },
  queue_problems: { fr: 'Problèmes signalés', ar: 'مشاكل مبلَّغ عنها', en: 'Reported problems' },
  queue_transfers: { fr: 'Virements attendus', ar: 'تحويلات منتظرة', en: 'Expected transfers' },
  queue_payouts: { fr: 'Versements à faire', ar: 'مستحقات للصرف', en: 'Payouts to send' },
  queue_refunds: {
    fr: 'Remboursements à suivre',
    ar: 'مبالغ للإرجاع',
    en: 'Refunds to follow up',
  },
  queue_reviews: { fr: 'Avis signalés', ar: 'تقييمات مبلَّغ عنها', en: 'Reported reviews' },
  'queue_suspended-shops': {
    fr: 'Boutiques suspendues',
    ar: 'متاجر موقوفة',
    en: 'Suspended shops',
  },
  'queue_hidden-products': { fr: 'Produits masqués', ar: 'منتجات مخفية', en: 'Hidden products' },
  findOrder: { fr: 'Trouver une commande', ar: 'البحث عن طلب', en: 'Find an order' },
  find: { fr: 'Rechercher', ar: 'بحث', en: 'Find' },
  noSuchOrder: {
    fr: 'Aucune commande ne porte cette référence.',
    ar: 'لا يوجد طلب بهذا المرجع.',
    en: 'No order has this reference.',
  },
  registration: { fr: 'Matricule fiscal', ar: 'المعرّف الجبائي', en: 'Tax number' },
  newAssociation: {
    fr: 'Nouvelle association demandée : {{name}}',
    ar: 'الجمعية الجديدة المطلوبة: {{name}}',
    en: 'New association requested: {{name}}',
  },
  newIban: {
    fr: 'Nouvel IBAN demandé : {{iban, code}}',
    ar: 'رقم IBAN الجديد المطلوب: {{iban, code}}',
    en: 'New IBAN requested: {{iban, code}}',
  },

  verify: { fr: 'Valider', ar: 'توثيق', en: 'Verify' },
  about_verify: {
    fr: 'Vous avez vérifié que « {{name}} » appartient à cette association et que le RIB est bien le sien.',
    ar: 'التأكيد يعني أنه تم التثبّت من انتماء متجر «{{name}}» إلى هذه الجمعية ومن أنه صاحب الحساب البنكي.',
    en: 'You have checked that “{{name}}” belongs to this association and that the bank details are its own.',
  },
  refuse: { fr: 'Refuser', ar: 'رفض', en: 'Reject' },
  about_refuse: {
    fr: 'Dites à « {{name}} » ce qu’il faut corriger.',
    ar: 'يرجى توضيح ما يجب تصحيحه في متجر «{{name}}».',
    en: 'Tell “{{name}}” what needs correcting.',
  },
  suspend: { fr: 'Suspendre la boutique', ar: 'إيقاف المتجر', en: 'Suspend the shop' },
  about_suspend: {
    fr: 'La boutique « {{name}} » sera retirée du marché. Ses commandes non payées seront annulées et ses versements bloqués.',
    ar: 'سيُسحب متجر «{{name}}» من السوق، وتُلغى طلباته غير المدفوعة وتُعلَّق مستحقاته.',
    en: '“{{name}}” will be taken off the marketplace. Its unpaid orders will be cancelled and its payouts held.',
  },
  reinstate: { fr: 'Rouvrir la boutique', ar: 'إعادة فتح المتجر', en: 'Reopen the shop' },
  about_reinstate: {
    fr: '« {{name}} » retrouvera ses produits et ses versements.',
    ar: 'سيستعيد متجر «{{name}}» منتجاته ومستحقاته.',
    en: '“{{name}}” will get its products and its payouts back.',
  },
  hide: { fr: 'Masquer le produit', ar: 'إخفاء المنتج', en: 'Hide the product' },
  about_hide: {
    fr: 'Le produit « {{name}} » sera retiré du marché. La boutique lira votre explication.',
    ar: 'سيُسحب المنتج «{{name}}» من السوق، وسيقرأ المتجر توضيحك.',
    en: '“{{name}}” will be taken off the marketplace. The shop will read your explanation.',
  },
  restore: { fr: 'Rétablir le produit', ar: 'إلغاء إخفاء المنتج', en: 'Restore the product' },
  about_restore: {
    fr: 'La boutique pourra de nouveau publier « {{name}} ».',
    ar: 'سيتمكن المتجر من نشر «{{name}}» من جديد.',
    en: 'The shop will be able to publish “{{name}}” again.',
  },
  'queue_unanswered-orders': {
    fr: 'Commandes sans réponse',
    ar: 'طلبات بلا رد',
    en: 'Unanswered orders',
  },
  closedShop: {
    fr: 'Boutique d’un compte supprimé',
    ar: 'متجر لحساب محذوف',
    en: 'Shop of a deleted account',
  },
} as const satisfies Texts;
