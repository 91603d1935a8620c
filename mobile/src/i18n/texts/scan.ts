import type { Texts } from '@yedina/contract/texts';

export const scan = {
  title: { fr: 'Scanner pour payer', ar: 'امسح لتدفع', en: 'Scan to pay' },
  advice: {
    fr: 'Visez l’écran du vendeur. Le téléphone vibre dès qu’il a lu le code.',
    ar: 'وجّه الهاتف نحو شاشة البائع. سيهتز فور قراءة الرمز.',
    en: 'Point at the seller’s screen. The phone vibrates once it has read the code.',
  },
  needsNetwork: {
    fr: 'Le paiement par QR demande une connexion.',
    ar: 'الدفع بالرمز يحتاج إلى اتصال.',
    en: 'Paying by QR needs a connection.',
  },
  deniedMessage: {
    fr: 'Autorisez l’appareil photo, ou scannez le code avec l’application photo du téléphone.',
    ar: 'اسمح باستعمال الكاميرا، أو امسح الرمز بتطبيق الكاميرا في هاتفك.',
    en: 'Allow the camera, or scan the code with the phone’s own camera app.',
  },
  foreignTitle: {
    fr: 'Ce n’est pas un code Yedina',
    ar: 'هذا ليس رمزا من يدينا',
    en: 'This is not a Yedina code',
  },
  foreignMessage: {
    fr: 'Nous ne l’avons pas ouvert. Demandez au vendeur son code Yedina.',
    ar: 'لم نفتحه. اطلب من البائع رمز يدينا.',
    en: 'We did not open it. Ask the seller for their Yedina code.',
  },
  brokenTitle: {
    fr: 'L’appareil photo ne démarre pas',
    ar: 'تعذّر تشغيل الكاميرا',
    en: 'The camera will not start',
  },
  brokenMessage: {
    fr: 'Réessayez, ou scannez le code avec l’application photo du téléphone.',
    ar: 'أعد المحاولة، أو امسح الرمز بتطبيق الكاميرا في هاتفك.',
    en: 'Try again, or scan the code with the phone’s own camera app.',
  },
  again: { fr: 'Scanner de nouveau', ar: 'المسح من جديد', en: 'Scan again' },
  another: { fr: 'Scanner un autre code', ar: 'مسح رمز آخر', en: 'Scan another code' },
} as const satisfies Texts;
