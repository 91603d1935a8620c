import { highContrastColours, standardColours, type Colours } from './colours';

export type Space = 0 | 4 | 8 | 12 | 16 | 24 | 32 | 40;
export const pageMargin = 16;
export const cardGap = 12;
export const radius = { field: 10, button: 14, card: 18, dialog: 24, pill: 999 } as const;
export const fadeMilliseconds = 180;
/** Width over height. */
export const photoShape = 3 / 4;

export interface Theme {
  colours: Colours;
  isHighContrast: boolean;
  borderWidth: number;
  /** The least width and height of anything that can be tapped. */
  target: number;
}

function buildTheme(isHighContrast: boolean, target: number): Theme {
  const colours = isHighContrast ? highContrastColours : standardColours;
  return { colours, isHighContrast, borderWidth: isHighContrast ? 2 : 1, target };
}

// Built once, so that styles can be cached by theme.
const themes = {
  standard: { regular: buildTheme(false, 48), large: buildTheme(false, 56) },
  highContrast: { regular: buildTheme(true, 48), large: buildTheme(true, 56) },
};

export function themeFor(settings: { highContrast: boolean; largeButtons: boolean }): Theme {
  return themes[settings.highContrast ? 'highContrast' : 'standard'][
    settings.largeButtons ? 'large' : 'regular'
  ];
}
