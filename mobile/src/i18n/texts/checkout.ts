import type { Texts } from '@yedina/contract/texts';

export const checkout = {
  title: { fr: 'Livraison et paiement', ar: 'التوصيل والدفع', en: 'Delivery and payment' },
  address: { fr: 'Adresse de livraison', ar: 'عنوان التوصيل', en: 'Delivery address' },
  recipient: { fr: 'Nom du destinataire', ar: 'اسم المرسَل إليه', en: 'Recipient’s name' },
  street: { fr: 'Rue et numéro', ar: 'النهج والرقم', en: 'Street and number' },
  city: { fr: 'Ville', ar: 'المدينة', en: 'Town' },
  postal: { fr: 'Code postal', ar: 'الترقيم البريدي', en: 'Postal code' },
  phone: { fr: 'Téléphone', ar: 'الهاتف', en: 'Phone' },
  phoneHelp: { fr: 'Pour le livreur.', ar: 'ليتصل بك عون التوصيل.', en: 'For the courier.' },
  payment: { fr: 'Paiement', ar: 'الدفع', en: 'Payment' },
  about_online: {
    fr: 'Par carte, tout de suite.',
    ar: 'بالبطاقة، في الحين.',
    en: 'By card, straight away.',
  },
  about_transfer: {
    fr: 'Sur le compte de la boutique, dans les 7 jours.',
    ar: 'إلى حساب المتجر، خلال 7 أيام.',
    en: 'To the shop’s account, within 7 days.',
  },
  onlineOff: {
    fr: 'Le paiement en ligne n’est pas encore disponible.',
    ar: 'الدفع الإلكتروني غير متاح بعد.',
    en: 'Online payment is not available yet.',
  },
  submit_online: {
    fr: 'Payer {{total, money}}',
    ar: 'دفع {{total, money}}',
    en: 'Pay {{total, money}}',
  },
  submit_transfer: {
    fr: 'Commander pour {{total, money}}',
    ar: 'تأكيد الطلب بمبلغ {{total, money}}',
    en: 'Order for {{total, money}}',
  },
  placedOne: { fr: 'Votre commande', ar: 'طلبك', en: 'Your order' },
  placedMany: { fr: 'Vos commandes', ar: 'طلباتك', en: 'Your orders' },
  keepBrowsing: { fr: 'Continuer la visite', ar: 'مواصلة التصفّح', en: 'Keep browsing' },
  paymentOf: {
    fr: 'Paiement {{number}} sur {{total}}',
    ar: 'عملية الدفع {{number}} من {{total}}',
    en: 'Payment {{number}} of {{total}}',
  },
  paid: { fr: 'Paiement reçu. Merci !', ar: 'تم الدفع. شكرا!', en: 'Payment received. Thank you!' },
  notPaidTitle: { fr: 'Paiement non confirmé', ar: 'الدفع غير مؤكد', en: 'Payment not confirmed' },
  notPaidMessage: {
    fr: 'Nous n’avons reçu aucun paiement. Votre commande vous attend.',
    ar: 'لم يصلنا أي مبلغ. طلبك في انتظارك.',
    en: 'We have not received a payment. Your order is waiting for you.',
  },
  cannotCheck: {
    fr: 'Impossible de vérifier pour l’instant. Si vous avez payé, la commande se mettra à jour toute seule.',
    ar: 'تعذّر التثبّت حاليا. إن تم الدفع فستتغيّر حالة الطلب تلقائيا.',
    en: 'We cannot check just now. If you paid, the order will update by itself.',
  },
  payLater: { fr: 'Payer plus tard', ar: 'الدفع لاحقا', en: 'Pay later' },
  wentThrough: {
    fr: 'Votre commande était passée avant la coupure. La voici. Aucune autre n’a été créée.',
    ar: 'سُجِّل طلبك قبل انقطاع الاتصال، وهذا هو. لم يُسجَّل طلب آخر.',
    en: 'Your order had gone through before the connection failed. Here it is. No other was made.',
  },
  underWay: {
    fr: 'Un instant, votre commande est en cours d’envoi.',
    ar: 'لحظة، جارٍ إرسال طلبك.',
    en: 'One moment, your order is being sent.',
  },
} as const satisfies Texts;
