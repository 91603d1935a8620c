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
    ar: 'هنا يمكنك تتبّع كل طرد، من الورشة إلى بابك.',
    en: 'Track each parcel here, from the workshop to your door.',
  },
  empty_sold: {
    fr: 'Les commandes de votre boutique arriveront ici.',
    ar: 'ستظهر هنا الطلبات التي تصل إلى متجرك.',
    en: 'Your shop’s orders will appear here.',
  },
  signInMessage: {
    fr: 'Connectez-vous pour suivre vos commandes.',
    ar: 'يرجى تسجيل الدخول لتتبّع طلباتك.',
    en: 'Sign in to track your orders.',
  },
  andMore: {
    fr: '{{title}} et {{more}} de plus',
    ar: '{{title}} ومنتجات أخرى ({{more}})',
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
  status_shipped: { fr: 'Expédiée', ar: 'تم الإرسال', en: 'Shipped' },
  status_delivered: { fr: 'Livrée', ar: 'تم التسليم', en: 'Delivered' },
  status_cancelled: { fr: 'Annulée', ar: 'ملغى', en: 'Cancelled' },
  status_rejected: { fr: 'Refusée', ar: 'مرفوض', en: 'Rejected' },
  problemOpen: { fr: 'Problème signalé', ar: 'بلاغ مفتوح', en: 'Problem reported' },
  stockShort: {
    fr: 'Le stock ne suffit plus. Si cette commande est payée maintenant, elle sera annulée et remboursée.',
    ar: 'الكمية المتوفرة لم تعد كافية. إن تم الدفع الآن فسيتم إلغاء الطلب وإرجاع المبلغ.',
    en: 'There is no longer enough stock. If paid now, this order would be cancelled and refunded.',
  },

  method_online: { fr: 'Paiement en ligne', ar: 'دفع إلكتروني', en: 'Online payment' },
  method_transfer: { fr: 'Virement bancaire', ar: 'تحويل بنكي', en: 'Bank transfer' },
  method_qr: {
    fr: 'Sur place, par code QR',
    ar: 'دفع على عين المكان برمز QR',
    en: 'In person, by QR code',
  },
  beneficiary: { fr: 'Bénéficiaire', ar: 'المستفيد', en: 'Beneficiary' },
  quoteReference: {
    fr: 'Écrivez la référence dans le motif du virement.',
    ar: 'يرجى كتابة المرجع في خانة سبب التحويل.',
    en: 'Write the reference in the transfer’s description.',
  },

  history: { fr: 'Historique', ar: 'السجل', en: 'History' },
  parcel: { fr: 'Le colis', ar: 'الطرد', en: 'The parcel' },
  carrier: { fr: 'Transporteur', ar: 'الناقل', en: 'Carrier' },
  carrier_poste: {
    fr: 'La Poste / Rapid-Poste',
    ar: 'البريد التونسي / البريد السريع',
    en: 'La Poste / Rapid-Poste',
  },
  carrier_aramex: { fr: 'Aramex', ar: 'أرامكس', en: 'Aramex' },
  carrier_hand: { fr: 'En main propre', ar: 'تسليم باليد', en: 'By hand' },
  anotherCarrier: { fr: 'Autre', ar: 'ناقل آخر', en: 'Other' },
  carrierName: { fr: 'Nom du transporteur', ar: 'اسم الناقل', en: 'Carrier’s name' },
  trackingNo: { fr: 'Numéro de suivi', ar: 'رقم التتبع', en: 'Tracking number' },
  track: {
    fr: 'Suivre le colis',
    ar: 'تتبّع الطرد',
    en: 'Track the parcel',
  },
  inPerson: { fr: 'Paiement sur place', ar: 'دفع على عين المكان', en: 'In-person payment' },
} as const satisfies Texts;
