import type { Texts } from '@yedina/contract/texts';

export const photos = {
  label: { fr: 'Photos', ar: 'الصور', en: 'Photos' },
  help: {
    fr: 'Jusqu’à {{most}} photos. La première est la photo principale.',
    ar: 'حتى {{most}} صور. الأولى هي الصورة الرئيسية.',
    en: 'Up to {{most}} photos. The first is the main one.',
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
    ar: 'إحدى الصور لم تعد في هذا الهاتف. يرجى حذفها والتقاط غيرها.',
    en: 'A photo is no longer on this phone. Remove it and take a new one.',
  },
  cameraTitle: { fr: 'Prendre une photo', ar: 'التصوير', en: 'Take a photo' },
  advice: {
    fr: 'Posez la pièce à la lumière du jour. Tenez le téléphone droit, à un bras de distance.',
    ar: 'يُستحسن وضع القطعة في ضوء النهار ومسك الهاتف عموديا على مسافة ذراع.',
    en: 'Put the piece in daylight and hold the phone upright, an arm’s length away.',
  },
  take: { fr: 'Prendre la photo', ar: 'التقاط الصورة', en: 'Take the photo' },
  taken: {
    fr: 'La photo est prête, recadrée au centre.',
    ar: 'الصورة جاهزة. تم الاحتفاظ بوسطها.',
    en: 'The photo is ready, cropped to its centre.',
  },
  pick: {
    fr: 'Choisir dans la galerie',
    ar: 'اختيار من معرض الصور',
    en: 'Choose from the gallery',
  },
  noCameraTitle: {
    fr: 'Pas d’accès à l’appareil photo',
    ar: 'الكاميرا غير متاحة',
    en: 'No access to the camera',
  },
  noCameraMessage: {
    fr: 'Choisissez une photo dans la galerie, ou autorisez l’appareil photo.',
    ar: 'يمكنك اختيار صورة من معرض الصور، أو السماح باستعمال الكاميرا.',
    en: 'Choose a photo from the gallery, or allow camera access.',
  },
  failed: {
    fr: 'Impossible d’utiliser cette photo. Essayez-en une autre.',
    ar: 'تعذّر استعمال هذه الصورة. يرجى تجربة غيرها.',
    en: 'This photo could not be used. Try another.',
  },
  cropTitle: { fr: 'Recadrer la photo', ar: 'ضبط إطار الصورة', en: 'Crop the photo' },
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
