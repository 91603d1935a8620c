import type { Shelf } from './cast';

export interface DemoReview {
  author: string;
  shelf: Shelf;
  stars: number;
  text: string;
}

/** Invented, like their authors. The one with a single star is there to be reported. */
export const demoReviews: DemoReview[] = [
  {
    author: 'Inès Test',
    shelf: [0, 0],
    stars: 5,
    text: 'Encore plus beau qu’en photo, et emballé avec soin.',
  },
  {
    author: 'يوسف تجريبي',
    shelf: [0, 0],
    stars: 4,
    text: 'صنعة متقنة وألوان جميلة. وصل في ثلاثة أيام.',
  },
  {
    author: 'مريم تجريبية',
    shelf: [1, 0],
    stars: 5,
    text: 'عمل رائع، يظهر فيه الوقت والعناية. شكرا لكم.',
  },
  {
    author: 'Hatem Test',
    shelf: [1, 1],
    stars: 5,
    text: 'Un travail très fin. Je l’ai offert à ma mère.',
  },
  {
    author: 'Rim Test',
    shelf: [2, 0],
    stars: 4,
    text: 'Belle finition. La livraison a pris une semaine.',
  },
  {
    author: 'Sarah Test',
    shelf: [3, 0],
    stars: 5,
    text: 'Beautifully made. I have already ordered a second one.',
  },
  { author: 'أحمد تجريبي', shelf: [4, 0], stars: 4, text: 'جودة ممتازة وسعر معقول.' },
  { author: 'Olfa Test', shelf: [5, 0], stars: 5, text: '' },
  { author: 'Mehdi Test', shelf: [6, 0], stars: 5, text: 'Exactement comme décrit.' },
  { author: 'Dorra Test', shelf: [0, 0], stars: 5, text: 'Il éclaire tout le salon.' },
  { author: 'Promo Test', shelf: [3, 1], stars: 1, text: 'Moins cher sur ma page, venez voir !' },
];
