import type { Texts } from '@yedina/contract/texts';

export const orders = {
  order: { fr: 'Commande', ar: 'الطلب', en: 'Order' },
  numbered: {
    fr: 'Commande {{reference, code}}',
    ar: 'الطلب {{reference, code}}',
    en: 'Order {{reference, code}}',
  },
  sold: { fr: 'Mes ventes', ar: 'مبيعاتي', en: 'My sales' },
  bought: { fr: 'Mes achats', ar: 'مشترياتي', en: 'My purchases' },
  emptyTitle: { fr: 'Pas encore de commande', ar: 'لا طلبات بعد', en: 'No orders yet' },
  empty_bought: {
    fr: 'Vous suivrez ici chaque colis, de l’atelier à votre porte.',
    ar: 'ستتابع هنا كل طرد، من الورشة إلى بابك.',
    en: 'Here you will follow each parcel, from the workshop to your door.',
  },
  empty_sold: {
    fr: 'Les commandes de vos clients arriveront ici.',
    ar: 'ستصل طلبات حرفائك إلى هنا.',
    en: 'Your customers’ orders will arrive here.',
  },
  signInMessage: {
    fr: 'Connectez-vous pour suivre vos commandes.',
    ar: 'سجّل الدخول لمتابعة طلباتك.',
    en: 'Sign in to follow your orders.',
  },
  andMore: {
    fr: '{{title}} et {{more}} de plus',
    ar: '{{title}} و{{more}} غيره',
    en: '{{title}} and {{more}} more',
  },
  timesTitle: { fr: '{{qty}} × {{title}}', ar: '{{title}} × {{qty}}', en: '{{qty}} × {{title}}' },
  timesPrice: {
    fr: '{{qty}} × {{price, money}}',
    ar: '{{price, money}} × {{qty}}',
    en: '{{qty}} × {{price, money}}',
  },

  status_awaiting_payment: {
    fr: 'En attente de paiement',
    ar: 'في انتظار الدفع',
    en: 'Awaiting payment',
  },
  status_paid: { fr: 'Payée', ar: 'مدفوع', en: 'Paid' },
  status_accepted: { fr: 'En préparation', ar: 'قيد التحضير', en: 'Being prepared' },
  status_shipped: { fr: 'Expédiée', ar: 'في الطريق', en: 'Shipped' },
  status_delivered: { fr: 'Livrée', ar: 'تم التسليم', en: 'Delivered' },
  status_cancelled: { fr: 'Annulée', ar: 'ملغى', en: 'Cancelled' },
  status_rejected: { fr: 'Refusée', ar: 'مرفوض', en: 'Rejected' },
  problemOpen: { fr: 'Problème signalé', ar: 'بلاغ مفتوح', en: 'Problem reported' },
  stockShort: {
    fr: 'Le stock ne suffit plus. Payée maintenant, cette commande serait annulée et remboursée.',
    ar: 'الكمية لم تعد كافية. إن دُفع هذا الطلب الآن فسيُلغى ويُعاد مبلغه.',
    en: 'There is no longer enough stock. If paid now, this order would be cancelled and refunded.',
  },

  method_online: { fr: 'Paiement en ligne', ar: 'دفع إلكتروني', en: 'Online payment' },
  method_transfer: { fr: 'Virement bancaire', ar: 'تحويل بنكي', en: 'Bank transfer' },
  method_qr: {
    fr: 'Paiement sur place, par QR',
    ar: 'دفع على عين المكان برمز QR',
    en: 'In person, by QR',
  },
  beneficiary: { fr: 'Bénéficiaire', ar: 'المستفيد', en: 'Beneficiary' },
  quoteReference: {
    fr: 'Écrivez la référence dans le motif du virement.',
    ar: 'اكتب المرجع في خانة سبب التحويل.',
    en: 'Write the reference in the transfer’s description.',
  },

  history: { fr: 'Historique', ar: 'المراحل', en: 'History' },
  parcel: { fr: 'Le colis', ar: 'الطرد', en: 'The parcel' },
  carrier: { fr: 'Transporteur', ar: 'الناقل', en: 'Carrier' },
  carrier_poste: {
    fr: 'La Poste / Rapid-Poste',
    ar: 'البريد التونسي / البريد السريع',
    en: 'La Poste / Rapid-Poste',
  },
  carrier_aramex: { fr: 'Aramex', ar: 'أرامكس', en: 'Aramex' },
  carrier_hand: { fr: 'En main propre', ar: 'تسليم باليد', en: 'By hand' },
  anotherCarrier: { fr: 'Autre', ar: 'ناقل آخر', en: 'Another' },
  carrierName: { fr: 'Nom du transporteur', ar: 'اسم الناقل', en: 'Carrier’s name' },
  trackingNo: { fr: 'Numéro de suivi', ar: 'رقم التتبع', en: 'Tracking number' },
  track: {
    fr: 'Suivre chez le transporteur',
    ar: 'التتبع في موقع الناقل',
    en: 'Track with the carrier',
  },
} as const satisfies Texts;
