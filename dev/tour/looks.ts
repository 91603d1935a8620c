import type { Preferences } from '@yedina/contract/user';

export interface Look {
  name: string;
  viewport: { width: number; height: number };
  preferences: Pick<Preferences, 'locale'> & Partial<Preferences>;
}

export const looks: Look[] = [
  { name: 'french', viewport: { width: 390, height: 844 }, preferences: { locale: 'fr' } },
  { name: 'arabic', viewport: { width: 360, height: 780 }, preferences: { locale: 'ar' } },
  {
    name: 'narrow-high-contrast',
    viewport: { width: 320, height: 640 },
    preferences: { locale: 'en', highContrast: true, largeButtons: true },
  },
];
