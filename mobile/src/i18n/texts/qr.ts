import type { Texts } from '@yedina/contract/texts';

export const qr = {
  title: { fr: 'Vente sur place', ar: 'بيع على عين المكان', en: 'Sell in person' },
  enterAmount: {
    fr: 'Entrez le montant, en dinars',
    ar: 'يرجى إدخال المبلغ بالدينار',
    en: 'Enter the amount, in dinars',
  },
  decimalKey: { fr: 'Virgule', ar: 'فاصلة', en: 'Decimal point' },
  eraseKey: { fr: 'Effacer', ar: 'حذف رقم', en: 'Delete' },
  minimum: {
    fr: 'Le minimum est {{least, money}}.',
    ar: 'الحد الأدنى هو {{least, money}}.',
    en: 'The minimum is {{least, money}}.',
  },
  showCode: { fr: 'Afficher le code', ar: 'عرض الرمز', en: 'Show the code' },
  codeLabel: {
    fr: 'Code QR à faire scanner',
    ar: 'رمز QR ليمسحه المشتري',
    en: 'QR code for the buyer to scan',
  },
  showToBuyer: {
    fr: 'Tournez l’écran vers l’acheteur.',
    ar: 'يرجى توجيه الشاشة نحو المشتري.',
    en: 'Turn the screen towards the buyer.',
  },
  timeLeft: {
    fr: 'Encore {{minutes}} min {{seconds}} s',
    ar: 'الدقائق المتبقية: {{minutes}}، الثواني: {{seconds}}',
    en: '{{minutes}} min {{seconds}} s left',
  },
  cannotCheck: {
    fr: 'Impossible de vérifier le paiement pour l’instant. Attendez « Payé » avant de remettre l’article.',
    ar: 'تعذّر التثبّت من الدفع حاليا. يجب انتظار ظهور «تم الدفع» قبل تسليم القطعة.',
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
    ar: 'لم يُدفع شيء. يمكنك عرض رمز جديد.',
    en: 'Nothing was paid. Show a new code.',
  },
  expiredMessage: {
    fr: 'Demandez-en un nouveau au vendeur.',
    ar: 'يرجى طلب رمز جديد من البائع.',
    en: 'Ask the seller for a new one.',
  },
  alreadyPaidTitle: {
    fr: 'Ce code est déjà payé',
    ar: 'سبق الدفع بهذا الرمز',
    en: 'This code is already paid',
  },
  alreadyPaidMessage: {
    fr: 'Un code ne sert qu’une fois. Demandez-en un nouveau au vendeur.',
    ar: 'يُستعمل الرمز مرة واحدة. يرجى طلب رمز جديد من البائع.',
    en: 'A code works only once. Ask the seller for a new one.',
  },
  paidWithYou: {
    fr: 'Vous trouverez ce paiement dans vos commandes.',
    ar: 'هذه العملية مسجّلة في طلباتك.',
    en: 'You can find this payment in your orders.',
  },
  refundedIfCharged: {
    fr: 'Si votre carte a été débitée, la somme vous sera remboursée.',
    ar: 'إن خُصم المبلغ من بطاقتك فسيتم إرجاعه إليك.',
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
    fr: 'Les ventes payées aujourd’hui par code QR apparaîtront ici.',
    ar: 'ستظهر هنا مبيعات اليوم المدفوعة برمز QR.',
    en: 'Sales paid by QR code today will appear here.',
  },
  offTitle: {
    fr: 'Le code QR n’est pas encore disponible',
    ar: 'الدفع برمز QR غير متاح بعد',
    en: 'QR codes are not available yet',
  },
  offMessage: {
    fr: 'Il faut d’abord que Yedina active le paiement en ligne. Les commandes par virement restent possibles.',
    ar: 'يجب أن تفعّل يدينا الدفع الإلكتروني أولا. يبقى الطلب بالتحويل البنكي متاحا.',
    en: 'Yedina has to turn on online payment first. Orders by bank transfer still work.',
  },
  cancelMessage: {
    fr: 'Il ne pourra plus être payé. Si l’acheteur est en train de payer, attendez.',
    ar: 'لن يمكن الدفع به بعد ذلك. إن كان المشتري يدفع الآن، فيُرجى الانتظار.',
    en: 'It can then no longer be paid. If the buyer is paying now, wait.',
  },
  staysPayable: {
    fr: 'Sans connexion, ce code ne peut pas être annulé. Il reste payable jusqu’à son expiration.',
    ar: 'لا يمكن إلغاء هذا الرمز دون اتصال. يبقى الدفع به ممكنا إلى أن تنتهي صلاحيته.',
    en: 'Without a connection, this code cannot be cancelled. It can still be paid until it expires.',
  },
} as const satisfies Texts;
