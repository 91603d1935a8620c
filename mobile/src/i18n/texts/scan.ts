import type { Texts } from '@yedina/contract/texts';

export const scan = {
  title: { fr: 'Scanner pour payer', ar: 'مسح الرمز للدفع', en: 'Scan to pay' },
  advice: {
    fr: 'Visez l’écran du vendeur. Le téléphone vibre dès qu’il a lu le code.',
    ar: 'يرجى توجيه الهاتف نحو شاشة البائع. سيهتز الهاتف فور قراءة الرمز.',
    en: 'Point your phone at the seller’s screen. It vibrates once it has read the code.',
  },
  needsNetwork: {
    fr: 'Il faut une connexion Internet pour payer par code QR.',
    ar: 'الدفع برمز QR يحتاج إلى اتصال بالإنترنت.',
    en: 'You need an internet connection to pay by QR code.',
  },
  deniedMessage: {
    fr: 'Autorisez l’appareil photo, ou scannez le code avec l’application photo du téléphone.',
    ar: 'يمكنك السماح باستعمال الكاميرا، أو مسح الرمز بتطبيق الكاميرا في هاتفك.',
    en: 'Allow camera access, or scan the code with the phone’s own camera app.',
  },
  foreignTitle: {
    fr: 'Ce n’est pas un code Yedina',
    ar: 'هذا الرمز ليس من تطبيق يدينا',
    en: 'This is not a Yedina code',
  },
  foreignMessage: {
    fr: 'Nous ne l’avons pas ouvert. Demandez au vendeur son code Yedina.',
    ar: 'لم نفتحه. يرجى طلب رمز يدينا من البائع.',
    en: 'We did not open it. Ask the seller for their Yedina code.',
  },
  brokenTitle: {
    fr: 'L’appareil photo ne démarre pas',
    ar: 'تعذّر تشغيل الكاميرا',
    en: 'The camera will not start',
  },
  brokenMessage: {
    fr: 'Réessayez, ou scannez le code avec l’application photo du téléphone.',
    ar: 'يمكنك إعادة المحاولة، أو مسح الرمز بتطبيق الكاميرا في هاتفك.',
    en: 'Try again, or scan the code with the phone’s own camera app.',
  },
  again: { fr: 'Scanner de nouveau', ar: 'مسح الرمز من جديد', en: 'Scan again' },
  another: { fr: 'Scanner un autre code', ar: 'مسح رمز آخر', en: 'Scan another code' },
} as const satisfies Texts;
