import type { Texts } from '@yedina/contract/texts';

export const shopForm = {
  openTitle: { fr: 'Ouvrir ma boutique', ar: 'فتح متجري', en: 'Open my shop' },
  editTitle: { fr: 'Modifier ma boutique', ar: 'تعديل متجري', en: 'Edit my shop' },
  identity: { fr: 'Votre boutique', ar: 'متجرك', en: 'Your shop' },
  name: { fr: 'Nom de la boutique', ar: 'اسم المتجر', en: 'Shop name' },
  story: { fr: 'Votre histoire (facultatif)', ar: 'حكايتك (اختياري)', en: 'Your story (optional)' },
  storyHelp: {
    fr: 'Ce que vous fabriquez, et comment.',
    ar: 'منتجاتك وطريقة صنعها.',
    en: 'What you make, and how.',
  },
  contact: {
    fr: 'Contact public (facultatif)',
    ar: 'وسيلة تواصل للعموم (اختياري)',
    en: 'Public contact (optional)',
  },
  contactHelp: {
    fr: 'Un numéro de téléphone ou un e-mail, visible par tous.',
    ar: 'رقم هاتف أو بريد إلكتروني يراه الجميع.',
    en: 'A phone number or an e-mail, which anyone can see.',
  },
  association: { fr: 'Association', ar: 'الجمعية', en: 'Association' },
  associationName: { fr: 'Nom de l’association', ar: 'اسم الجمعية', en: 'Association’s name' },
  registration: {
    fr: 'Matricule fiscal (facultatif)',
    ar: 'المعرّف الجبائي (اختياري)',
    en: 'Tax number (optional)',
  },
  registrationHelp: {
    fr: 'Il accélère la vérification. Seuls les modérateurs le voient.',
    ar: 'يسرّع التوثيق، ولا يراه إلا المشرفون.',
    en: 'It speeds up verification. Only moderators see it.',
  },
  place: { fr: 'Où vous trouver', ar: 'مكانك', en: 'Where to find you' },
  mapHelp: {
    fr: 'Touchez la carte pour déplacer le repère.',
    ar: 'يمكنك نقل العلامة بالضغط على الخريطة.',
    en: 'Tap the map to move the pin.',
  },
  placePrivacy: {
    fr: 'Le repère est placé à environ 1 km près. Votre adresse n’est jamais affichée.',
    ar: 'مكان العلامة تقريبي، في حدود كيلومتر. لا يظهر عنوانك أبدا.',
    en: 'The pin is rounded to about 1 km. Your address is never shown.',
  },
  money: { fr: 'Votre argent', ar: 'أموالك', en: 'Your money' },
  ibanHelp: {
    fr: 'Les 20 chiffres de votre compte bancaire ou postal.',
    ar: 'الأرقام العشرون لحسابك البنكي أو البريدي.',
    en: 'The 20 digits of your bank or postal account.',
  },
  shipping: { fr: 'Frais de livraison', ar: 'معلوم التوصيل', en: 'Shipping fee' },
  shippingHelp: {
    fr: 'Par commande, de 0 à {{most, money}}.',
    ar: 'عن كل طلب، من 0 إلى {{most, money}}.',
    en: 'Per order, from 0 to {{most, money}}.',
  },
  changesWait: {
    fr: 'Un modérateur doit valider tout changement de RIB ou de nom d’association.',
    ar: 'تغيير رقم الحساب البنكي أو اسم الجمعية يحتاج إلى موافقة المشرف.',
    en: 'A moderator has to approve any change of bank details or association.',
  },
  submit: { fr: 'Demander la vérification', ar: 'طلب التوثيق', en: 'Submit for verification' },
} as const satisfies Texts;
