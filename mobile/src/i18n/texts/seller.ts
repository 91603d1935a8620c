import type { Texts } from '@yedina/contract/texts';

export const seller = {
  noShopTitle: { fr: 'Ouvrez votre boutique', ar: 'افتح متجرك', en: 'Open your shop' },
  noShopMessage: {
    fr: 'Il vous faut un nom, votre association et votre RIB. Chaque vente vous revient en entier.',
    ar: 'يلزمك اسم وجمعيتك ومعرّفك البنكي. ثمن كل بيع يعود إليك كاملا.',
    en: 'You need a name, your association and your bank account. Every sale is yours in full.',
  },
  standing_draft: {
    fr: 'Boutique à compléter',
    ar: 'المتجر غير مكتمل',
    en: 'Your shop needs finishing',
  },
  about_draft: {
    fr: 'Relisez ses informations, puis demandez sa vérification.',
    ar: 'راجع معلوماته، ثم اطلب توثيقه.',
    en: 'Check its details, then ask for verification.',
  },
  standing_pending: {
    fr: 'Vérification en cours',
    ar: 'التوثيق جارٍ',
    en: 'Verification under way',
  },
  about_pending: {
    fr: 'Un modérateur vérifie votre association. En attendant, préparez vos produits en brouillon.',
    ar: 'يتحقق مشرف من جمعيتك. في الأثناء، حضّر منتجاتك كمسودات.',
    en: 'A moderator is checking your association. Meanwhile, prepare your products as drafts.',
  },
  standing_suspended: { fr: 'Boutique suspendue', ar: 'المتجر موقوف', en: 'Shop suspended' },
  about_suspended: {
    fr: 'Vos produits sont masqués et vos versements retenus. Vous pouvez encore envoyer les commandes payées.',
    ar: 'منتجاتك مخفية ومستحقاتك معلّقة. ما زال بإمكانك إرسال الطلبات المدفوعة.',
    en: 'Your products are hidden and your payouts are held. You can still ship paid orders.',
  },
  moderatorSaid: {
    fr: 'Mot du modérateur : {{reason}}',
    ar: 'ملاحظة المشرف: {{reason}}',
    en: 'The moderator wrote: {{reason}}',
  },
  changeWaiting: {
    fr: 'Votre nouveau RIB ou nom d’association attend un modérateur. L’ancien reste valable.',
    ar: 'معرّفك البنكي أو اسم جمعيتك الجديد ينتظر مشرفا، ويبقى القديم ساريا.',
    en: 'Your new bank account or association awaits a moderator. The old one still applies.',
  },
  changeRefused: {
    fr: 'Votre modification a été refusée : {{reason}}',
    ar: 'رُفض تعديلك: {{reason}}',
    en: 'Your change was refused: {{reason}}',
  },
  completeShop: { fr: 'Compléter ma boutique', ar: 'إكمال متجري', en: 'Finish my shop' },
  seeShop: { fr: 'Voir ma vitrine', ar: 'عرض واجهة متجري', en: 'See my shop window' },
  marketplace: { fr: 'Visiter le marché', ar: 'تصفّح السوق', en: 'Visit the marketplace' },

  toDo: { fr: 'À faire maintenant', ar: 'ما عليك فعله الآن', en: 'To do now' },
  nothingToDo: {
    fr: 'Rien ne vous attend.',
    ar: 'لا شيء ينتظرك.',
    en: 'Nothing is waiting for you.',
  },
  ordersToAnswer: { fr: 'Commandes à accepter', ar: 'طلبات تنتظر قبولك', en: 'Orders to accept' },
  ordersToShip: { fr: 'Colis à envoyer', ar: 'طرود للإرسال', en: 'Parcels to send' },
  transfersToConfirm: {
    fr: 'Virements à vérifier',
    ar: 'تحويلات للتثبّت',
    en: 'Transfers to check',
  },
  refundsToSend: { fr: 'Remboursements à faire', ar: 'مبالغ عليك إعادتها', en: 'Refunds to make' },

  owed: { fr: 'On vous doit', ar: 'مستحقاتك', en: 'You are owed' },
  heldMillimes: { fr: 'Après livraison', ar: 'بعد التسليم', en: 'Held until delivery' },
  pendingMillimes: { fr: 'Versement en cours', ar: 'في انتظار التحويل', en: 'Payout pending' },
  sentMillimes: { fr: 'Déjà versé', ar: 'حُوّل إليك', en: 'Already sent to you' },
  directMillimes: { fr: 'Reçu par virement', ar: 'وصلك بتحويل مباشر', en: 'Received by transfer' },
  openProjects: { fr: 'Projets en cours', ar: 'مشاريع مفتوحة', en: 'Open projects' },
} as const satisfies Texts;
