import type { Texts } from '@yedina/contract/texts';

export const moderator = {
  queue_shops: { fr: 'Boutiques à vérifier', ar: 'متاجر للتوثيق', en: 'Shops to verify' },
  'queue_shop-changes': {
    fr: 'RIB et associations modifiés',
    ar: 'تغييرات الحساب والجمعية',
    en: 'Bank and association changes',
  },
  queue_problems: { fr: 'Problèmes signalés', ar: 'مشاكل مبلَّغ عنها', en: 'Reported problems' },
  queue_transfers: { fr: 'Virements attendus', ar: 'تحويلات منتظرة', en: 'Awaited transfers' },
  queue_payouts: { fr: 'Versements à envoyer', ar: 'مستحقات للتحويل', en: 'Payouts to send' },
  queue_refunds: {
    fr: 'Remboursements à suivre',
    ar: 'استرجاعات للمتابعة',
    en: 'Refunds to follow',
  },
  queue_reviews: { fr: 'Avis signalés', ar: 'تقييمات مبلَّغ عنها', en: 'Reported reviews' },
  'queue_suspended-shops': {
    fr: 'Boutiques suspendues',
    ar: 'متاجر موقوفة',
    en: 'Suspended shops',
  },
  'queue_hidden-products': { fr: 'Produits masqués', ar: 'منتجات مخفية', en: 'Hidden products' },
  findOrder: { fr: 'Trouver une commande', ar: 'البحث عن طلب', en: 'Find an order' },
  find: { fr: 'Chercher', ar: 'بحث', en: 'Find' },
  noSuchOrder: {
    fr: 'Aucune commande ne porte cette référence.',
    ar: 'لا يوجد طلب بهذا المرجع.',
    en: 'No order has this reference.',
  },
  registration: { fr: 'Matricule', ar: 'المعرّف الجبائي', en: 'Registration number' },
  newAssociation: {
    fr: 'Nouvelle association demandée : {{name}}',
    ar: 'الجمعية الجديدة المطلوبة: {{name}}',
    en: 'New association requested: {{name}}',
  },
  newIban: {
    fr: 'Nouvel IBAN demandé : {{iban, code}}',
    ar: 'الحساب الجديد المطلوب: {{iban, code}}',
    en: 'New IBAN requested: {{iban, code}}',
  },

  verify: { fr: 'Valider', ar: 'توثيق', en: 'Verify' },
  about_verify: {
    fr: 'Vous avez vérifié que « {{name}} » appartient à cette association et que le compte est le sien.',
    ar: 'تحققت من انتماء «{{name}}» إلى هذه الجمعية ومن أن الحساب حسابه.',
    en: 'You have checked that “{{name}}” belongs to this association and that the account is its own.',
  },
  refuse: { fr: 'Refuser', ar: 'رفض', en: 'Refuse' },
  about_refuse: {
    fr: 'Dites à « {{name}} » ce qu’il faut corriger.',
    ar: 'أخبر «{{name}}» بما يجب تصحيحه.',
    en: 'Tell “{{name}}” what needs correcting.',
  },
  suspend: { fr: 'Suspendre la boutique', ar: 'إيقاف المتجر', en: 'Suspend the shop' },
  about_suspend: {
    fr: '« {{name}} » quitte le marché. Ses commandes non payées sont annulées et ses versements retenus.',
    ar: 'يُسحب «{{name}}» من السوق، وتُلغى طلباته غير المدفوعة وتُعلَّق مستحقاته.',
    en: '“{{name}}” leaves the marketplace. Its unpaid orders are cancelled and its payouts are held.',
  },
  reinstate: { fr: 'Rouvrir la boutique', ar: 'إعادة فتح المتجر', en: 'Reinstate the shop' },
  about_reinstate: {
    fr: '« {{name}} » retrouve ses produits et ses versements.',
    ar: 'يستعيد «{{name}}» منتجاته ومستحقاته.',
    en: '“{{name}}” gets its products and its payouts back.',
  },
  hide: { fr: 'Masquer le produit', ar: 'إخفاء المنتج', en: 'Hide the product' },
  about_hide: {
    fr: '« {{name}} » quitte le marché. La boutique lira votre explication.',
    ar: 'يُسحب «{{name}}» من السوق، وسيقرأ المتجر توضيحك.',
    en: '“{{name}}” leaves the marketplace. The shop will read your explanation.',
  },
  restore: { fr: 'Rétablir le produit', ar: 'إعادة المنتج', en: 'Restore the product' },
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
} as const satisfies Texts;
