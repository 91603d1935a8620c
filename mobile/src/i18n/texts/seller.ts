import type { Texts } from '@yedina/contract/texts';

export const seller = {
  noShopTitle: { fr: 'Ouvrez votre boutique', ar: 'متجرك يبدأ من هنا', en: 'Open your shop' },
  noShopMessage: {
    fr: 'Il vous faut un nom de boutique, le nom de votre association et votre RIB. L’argent de chaque vente vous revient en entier.',
    ar: 'يلزمك اسم للمتجر واسم جمعيتك ورقم حسابك البنكي. ثمن كل بيع يعود إليك كاملا.',
    en: 'You need a shop name, your association’s name and your bank details. You keep the full amount of every sale.',
  },
  standing_draft: {
    fr: 'Boutique à compléter',
    ar: 'المتجر غير مكتمل',
    en: 'Your shop is not finished',
  },
  about_draft: {
    fr: 'Relisez ses informations, puis demandez sa vérification.',
    ar: 'يرجى مراجعة معلوماته، ثم طلب التوثيق.',
    en: 'Check its details, then submit it for verification.',
  },
  standing_pending: {
    fr: 'Vérification en cours',
    ar: 'في انتظار التوثيق',
    en: 'Verification under way',
  },
  about_pending: {
    fr: 'Un modérateur vérifie votre association. En attendant, préparez vos produits en brouillon.',
    ar: 'يتثبّت المشرف من جمعيتك. في الأثناء، يمكنك تحضير منتجاتك كمسودات.',
    en: 'A moderator is checking your association. Meanwhile, prepare your products as drafts.',
  },
  standing_suspended: { fr: 'Boutique suspendue', ar: 'المتجر موقوف', en: 'Shop suspended' },
  about_suspended: {
    fr: 'Vos produits sont masqués et vos versements bloqués. Vous pouvez encore expédier les commandes payées.',
    ar: 'منتجاتك مخفية ومستحقاتك معلّقة. ما زال بإمكانك إرسال الطلبات المدفوعة.',
    en: 'Your products are hidden and your payouts are held. You can still ship paid orders.',
  },
  moderatorSaid: {
    fr: 'Remarque du modérateur : {{reason}}',
    ar: 'ملاحظة المشرف: {{reason}}',
    en: 'The moderator wrote: {{reason}}',
  },
  changeWaiting: {
    fr: 'Un modérateur doit valider votre nouveau RIB ou nom d’association. En attendant, l’ancien reste valable.',
    ar: 'تغيير رقم حسابك البنكي أو اسم جمعيتك في انتظار موافقة المشرف. في الأثناء، يبقى القديم ساريا.',
    en: 'A moderator has to approve your new bank details or association. Until then, the old details apply.',
  },
  changeRefused: {
    fr: 'Votre modification a été refusée : {{reason}}',
    ar: 'رُفض تعديلك: {{reason}}',
    en: 'Your change was rejected: {{reason}}',
  },
  completeShop: { fr: 'Compléter ma boutique', ar: 'إكمال متجري', en: 'Finish my shop' },
  seeShop: { fr: 'Voir ma boutique', ar: 'عرض متجري', en: 'See my shop' },
  marketplace: { fr: 'Visiter le marché', ar: 'تصفّح السوق', en: 'Visit the marketplace' },

  toDo: { fr: 'À faire maintenant', ar: 'ما عليك فعله الآن', en: 'To do now' },
  nothingToDo: {
    fr: 'Rien à faire pour l’instant.',
    ar: 'لا شيء عليك فعله حاليا.',
    en: 'Nothing to do for now.',
  },
  ordersToAnswer: { fr: 'Commandes à accepter', ar: 'طلبات تنتظر قبولك', en: 'Orders to accept' },
  ordersToShip: { fr: 'Colis à expédier', ar: 'طرود للإرسال', en: 'Parcels to ship' },
  transfersToConfirm: {
    fr: 'Virements à vérifier',
    ar: 'تحويلات للتثبّت',
    en: 'Transfers to check',
  },
  refundsToSend: { fr: 'Remboursements à faire', ar: 'مبالغ عليك إرجاعها', en: 'Refunds to send' },

  owed: { fr: 'On vous doit', ar: 'مستحقاتك', en: 'You are owed' },
  heldMillimes: {
    fr: 'À verser après livraison',
    ar: 'للصرف بعد التسليم',
    en: 'Held until delivery',
  },
  pendingMillimes: { fr: 'Versement en attente', ar: 'في انتظار الصرف', en: 'Payout pending' },
  sentMillimes: { fr: 'Déjà versé', ar: 'تم صرفه لك', en: 'Already sent to you' },
  directMillimes: { fr: 'Reçu par virement', ar: 'وصلك بتحويل بنكي', en: 'Received by transfer' },
  openProjects: { fr: 'Projets en cours', ar: 'مشاريع جارية', en: 'Open projects' },
} as const satisfies Texts;
