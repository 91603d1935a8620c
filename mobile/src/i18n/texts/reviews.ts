import type { Texts } from '@yedina/contract/texts';

export const reviews = {
  title: { fr: 'Avis', ar: 'التقييمات', en: 'Reviews' },
  average: {
    fr: { one: '{{average}} sur 5, {{count}} avis', other: '{{average}} sur 5, {{count}} avis' },
    ar: {
      zero: '{{average}} من 5، لا تقييمات',
      one: '{{average}} من 5، تقييم واحد',
      two: '{{average}} من 5، تقييمان',
      few: '{{average}} من 5، {{count}} تقييمات',
      many: '{{average}} من 5، {{count}} تقييما',
      other: '{{average}} من 5، {{count}} تقييم',
    },
    en: {
      one: '{{average}} out of 5, {{count}} review',
      other: '{{average}} out of 5, {{count}} reviews',
    },
  },
  stars: {
    fr: { one: '{{count}} étoile', other: '{{count}} étoiles' },
    ar: {
      zero: 'بلا نجوم',
      one: 'نجمة واحدة',
      two: 'نجمتان',
      few: '{{count}} نجوم',
      many: '{{count}} نجمة',
      other: '{{count}} نجمة',
    },
    en: { one: '{{count}} star', other: '{{count}} stars' },
  },
  seeAll: { fr: 'Voir tous les avis', ar: 'عرض كل التقييمات', en: 'See all reviews' },
  emptyTitle: { fr: 'Pas encore d’avis', ar: 'لا تقييمات بعد', en: 'No reviews yet' },
  emptyMessage: {
    fr: 'Les acheteurs donnent leur avis après la livraison.',
    ar: 'يكتب المشترون تقييماتهم بعد التسليم.',
    en: 'Buyers leave reviews after delivery.',
  },
  leave: { fr: 'Donner mon avis', ar: 'كتابة تقييم', en: 'Leave review' },
  edit: { fr: 'Modifier mon avis', ar: 'تعديل تقييمي', en: 'Edit my review' },
  yours: { fr: 'Votre avis', ar: 'تقييمك', en: 'Your review' },
  rating: { fr: 'Votre note', ar: 'عدد النجوم', en: 'Your rating' },
  text: {
    fr: 'Quelques mots (facultatif)',
    ar: 'بضع كلمات (اختياري)',
    en: 'A few words (optional)',
  },
  howItShows: {
    fr: 'Votre avis affiche votre prénom et l’initiale de votre nom. Vous pouvez le modifier pendant {{days}} jours.',
    ar: 'يظهر تقييمك باسمك والحرف الأول من لقبك. يمكنك تعديله خلال {{days}} يوما.',
    en: 'Your review shows your first name and an initial. You can edit it for {{days}} days.',
  },
  publish: { fr: 'Publier mon avis', ar: 'نشر التقييم', en: 'Publish my review' },
  thanks: { fr: 'Merci pour votre avis', ar: 'شكرا على تقييمك', en: 'Thank you for your review' },
  reported: {
    fr: 'Signalé. Un modérateur va le lire.',
    ar: 'تم الإبلاغ عنه. سيقرؤه مشرف.',
    en: 'Reported. A moderator will read it.',
  },
  report: { fr: 'Signaler', ar: 'إبلاغ', en: 'Report' },
  reportMessage: {
    fr: 'Un modérateur lira cet avis. Il reste visible en attendant.',
    ar: 'سيقرأ المشرف هذا التقييم. في الأثناء، يبقى التقييم ظاهرا.',
    en: 'A moderator will read this review. It stays visible meanwhile.',
  },
  keep: { fr: 'Garder l’avis', ar: 'إبقاء التقييم', en: 'Keep the review' },
  keepMessage: {
    fr: 'L’avis restera visible et le signalement sera clôturé.',
    ar: 'يبقى التقييم ظاهرا ويُغلق البلاغ.',
    en: 'The review stays visible and the report is closed.',
  },
  hide: { fr: 'Masquer l’avis', ar: 'إخفاء التقييم', en: 'Hide the review' },
  hideMessage: {
    fr: 'L’avis sera masqué et ne comptera plus dans les notes moyennes.',
    ar: 'يختفي التقييم ولا يُحتسب في المعدلات.',
    en: 'The review will be hidden and will no longer count towards ratings.',
  },
} as const satisfies Texts;
