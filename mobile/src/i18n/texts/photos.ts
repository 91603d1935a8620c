import type { Texts } from '@yedina/contract/texts';

export const photos = {
  label: { fr: 'Photos', ar: 'الصور', en: 'Photos' },
  help: {
    fr: 'Jusqu’à {{most}}. La première est montrée en premier.',
    ar: 'حتى {{most}} صور. الأولى هي الصورة الرئيسية.',
    en: 'Up to {{most}}. The first is the main one.',
  },
  add: { fr: 'Ajouter une photo', ar: 'إضافة صورة', en: 'Add a photo' },
  remove: {
    fr: 'Retirer la photo {{number}}',
    ar: 'حذف الصورة {{number}}',
    en: 'Remove photo {{number}}',
  },
  putFirst: {
    fr: 'Mettre la photo {{number}} en premier',
    ar: 'جعل الصورة {{number}} هي الأولى',
    en: 'Put photo {{number}} first',
  },
  lost: { fr: 'Photo perdue', ar: 'صورة مفقودة', en: 'Photo lost' },
  fileGone: {
    fr: 'Une photo n’est plus sur ce téléphone. Retirez-la et prenez-en une autre.',
    ar: 'إحدى الصور لم تعد في هذا الهاتف. احذفها والتقط غيرها.',
    en: 'A photo is no longer on this phone. Remove it and take a new one.',
  },
  cameraTitle: { fr: 'Photographier', ar: 'التصوير', en: 'Take a photo' },
  advice: {
    fr: 'Posez l’objet à la lumière du jour et tenez le téléphone droit, à une longueur de bras.',
    ar: 'ضع القطعة في ضوء النهار وأمسك الهاتف عموديا على بعد ذراع.',
    en: 'Put the piece in daylight and hold the phone upright, an arm’s length away.',
  },
  take: { fr: 'Prendre la photo', ar: 'التقاط الصورة', en: 'Take the photo' },
  taken: {
    fr: 'Photo prête. Le milieu de l’image est gardé.',
    ar: 'الصورة جاهزة. تم الاحتفاظ بوسطها.',
    en: 'The photo is ready. Its middle is kept.',
  },
  pick: { fr: 'Choisir dans la galerie', ar: 'الاختيار من المعرض', en: 'Choose from the library' },
  noCameraTitle: {
    fr: 'Pas d’accès à l’appareil photo',
    ar: 'الكاميرا غير متاحة',
    en: 'No access to the camera',
  },
  noCameraMessage: {
    fr: 'Choisissez une photo dans la galerie, ou autorisez l’appareil photo.',
    ar: 'اختر صورة من المعرض، أو اسمح باستعمال الكاميرا.',
    en: 'Choose a photo from the library, or allow the camera.',
  },
  failed: {
    fr: 'Cette photo n’a pas pu être préparée. Essayez-en une autre.',
    ar: 'تعذّر تجهيز هذه الصورة. جرّب غيرها.',
    en: 'This photo could not be prepared. Try another.',
  },
  cropTitle: { fr: 'Cadrer la photo', ar: 'ضبط إطار الصورة', en: 'Frame the photo' },
  left: { fr: 'Cadrer plus à gauche', ar: 'تحريك الإطار يسارا', en: 'Move the frame left' },
  right: { fr: 'Cadrer plus à droite', ar: 'تحريك الإطار يمينا', en: 'Move the frame right' },
  up: { fr: 'Cadrer plus haut', ar: 'تحريك الإطار إلى الأعلى', en: 'Move the frame up' },
  down: { fr: 'Cadrer plus bas', ar: 'تحريك الإطار إلى الأسفل', en: 'Move the frame down' },
  zoomIn: { fr: 'Agrandir', ar: 'تكبير', en: 'Zoom in' },
  zoomOut: { fr: 'Réduire', ar: 'تصغير', en: 'Zoom out' },
  turn: { fr: 'Tourner', ar: 'تدوير', en: 'Rotate' },
  use: { fr: 'Garder cette photo', ar: 'اعتماد هذه الصورة', en: 'Use this photo' },
  position: {
    fr: 'Photo {{number}} sur {{total}}',
    ar: 'الصورة {{number}} من {{total}}',
    en: 'Photo {{number}} of {{total}}',
  },
  previous: { fr: 'Photo précédente', ar: 'الصورة السابقة', en: 'Previous photo' },
  next: { fr: 'Photo suivante', ar: 'الصورة التالية', en: 'Next photo' },
  enlarge: {
    fr: 'Voir la photo {{number}} en grand',
    ar: 'تكبير الصورة {{number}}',
    en: 'Enlarge photo {{number}}',
  },
} as const satisfies Texts;
