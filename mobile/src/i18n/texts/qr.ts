import type { Texts } from '@yedina/contract/texts';

export const qr = {
  title: { fr: 'Vente sur place', ar: 'بيع على عين المكان', en: 'Sell in person' },
  enterAmount: {
    fr: 'Tapez le montant, en dinars',
    ar: 'أدخل المبلغ بالدينار',
    en: 'Enter the amount, in dinars',
  },
  decimalKey: { fr: 'Virgule', ar: 'فاصلة', en: 'Decimal point' },
  eraseKey: { fr: 'Effacer', ar: 'مسح رقم', en: 'Erase' },
  minimum: {
    fr: 'À partir de {{least, money}}.',
    ar: 'ابتداء من {{least, money}}.',
    en: 'From {{least, money}}.',
  },
  showCode: { fr: 'Afficher le code', ar: 'عرض الرمز', en: 'Show the code' },
  codeLabel: {
    fr: 'Code QR à faire scanner',
    ar: 'رمز QR ليمسحه المشتري',
    en: 'QR code for the buyer to scan',
  },
  showToBuyer: {
    fr: 'Tournez l’écran vers l’acheteur.',
    ar: 'وجّه الشاشة نحو المشتري.',
    en: 'Turn the screen towards the buyer.',
  },
  timeLeft: {
    fr: 'Encore {{minutes}} min {{seconds}} s',
    ar: 'بقي {{minutes}} دق و{{seconds}} ث',
    en: '{{minutes}} min {{seconds}} s left',
  },
  cannotCheck: {
    fr: 'Impossible de vérifier le paiement pour l’instant. Attendez « Payé » avant de remettre l’article.',
    ar: 'تعذّر التحقق من الدفع حاليا. انتظر ظهور «تم الدفع» قبل تسليم القطعة.',
    en: 'We cannot check the payment just now. Wait for “Paid” before you hand the piece over.',
  },
  cancel: { fr: 'Annuler ce code', ar: 'إلغاء هذا الرمز', en: 'Cancel this code' },
  paid: { fr: 'Payé', ar: 'تم الدفع', en: 'Paid' },
  receiptCode: { fr: 'Code du reçu', ar: 'رمز الوصل', en: 'Receipt code' },
  nextSale: { fr: 'Nouvelle vente', ar: 'بيع جديد', en: 'New sale' },
  expiredTitle: {
    fr: 'Ce code a expiré',
    ar: 'انتهت صلاحية هذا الرمز',
    en: 'This code has expired',
  },
  expiredForSeller: {
    fr: 'Rien n’a été payé. Affichez un nouveau code.',
    ar: 'لم يُدفع شيء. اعرض رمزا جديدا.',
    en: 'Nothing was paid. Show a new code.',
  },
  expiredMessage: {
    fr: 'Demandez-en un nouveau au vendeur.',
    ar: 'اطلب من البائع رمزا جديدا.',
    en: 'Ask the seller for a new one.',
  },
  alreadyPaidTitle: {
    fr: 'Ce code est déjà payé',
    ar: 'هذا الرمز مدفوع من قبل',
    en: 'This code is already paid',
  },
  alreadyPaidMessage: {
    fr: 'Un code ne sert qu’une fois. Demandez-en un nouveau au vendeur.',
    ar: 'يُستعمل الرمز مرة واحدة. اطلب من البائع رمزا جديدا.',
    en: 'A code works only once. Ask the seller for a new one.',
  },
  paidWithYou: {
    fr: 'Cette vente figure dans vos commandes.',
    ar: 'هذه العملية مسجّلة في طلباتك.',
    en: 'This sale is among your orders.',
  },
  refundedIfCharged: {
    fr: 'Si votre carte a été débitée, vous serez remboursé.',
    ar: 'إن خُصم المبلغ من بطاقتك فسيُعاد إليك.',
    en: 'If your card was charged, you will be refunded.',
  },
  seeOrder: { fr: 'Voir la commande', ar: 'عرض الطلب', en: 'See the order' },
  todaysSales: { fr: 'Ventes du jour', ar: 'مبيعات اليوم', en: 'Today’s sales' },
  sales: {
    fr: { one: '{{count}} vente', other: '{{count}} ventes' },
    ar: {
      zero: 'لا مبيعات',
      one: 'عملية بيع واحدة',
      two: 'عمليتا بيع',
      few: '{{count}} عمليات بيع',
      many: '{{count}} عملية بيع',
      other: '{{count}} عملية بيع',
    },
    en: { one: '{{count}} sale', other: '{{count}} sales' },
  },
  noSalesTitle: { fr: 'Pas encore de vente', ar: 'لا مبيعات بعد', en: 'No sales yet' },
  noSalesMessage: {
    fr: 'Chaque code payé aujourd’hui apparaîtra ici.',
    ar: 'سيظهر هنا كل رمز يُدفع اليوم.',
    en: 'Each code paid today will appear here.',
  },
  offTitle: {
    fr: 'Le QR n’est pas encore ouvert',
    ar: 'الدفع بالرمز غير مفعّل بعد',
    en: 'QR is not open yet',
  },
  offMessage: {
    fr: 'Il demande le paiement en ligne, qui n’est pas encore disponible. Les commandes par virement fonctionnent.',
    ar: 'يحتاج إلى الدفع الإلكتروني، وهو غير متاح بعد. الطلب بالتحويل البنكي متاح.',
    en: 'It needs online payment, which is not available yet. Orders by bank transfer work.',
  },
} as const satisfies Texts;
