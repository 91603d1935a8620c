export interface Colours {
  page: string;
  card: string;
  inset: string;
  ink: string;
  soft: string;
  /** Actions and selection. */
  bronze: string;
  /** Ornament only: too pale to carry text. */
  gold: string;
  cardBorder: string;
  fieldBorder: string;
  success: string;
  warning: string;
  error: string;
  /** Text on ink or bronze. */
  inverse: string;
  scrim: string;
}

export type Tone = 'ink' | 'soft' | 'bronze' | 'success' | 'warning' | 'error' | 'inverse';

export const standardColours: Colours = {
  page: '#FAF7F2',
  card: '#FFFCF8',
  inset: '#F4EFE7',
  ink: '#2C2825',
  soft: '#5C524A',
  bronze: '#7A5531',
  gold: '#B7956C',
  cardBorder: '#E8E2D9',
  fieldBorder: '#8A7D72',
  success: '#2E6B4F',
  warning: '#805A18',
  error: '#9B3A2F',
  inverse: '#FFFFFF',
  scrim: '#2C282599',
};

export const highContrastColours: Colours = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  inset: '#F2F2F2',
  ink: '#000000',
  soft: '#262626',
  bronze: '#4A2C0A',
  gold: '#4A2C0A',
  cardBorder: '#000000',
  fieldBorder: '#000000',
  success: '#0B4A2B',
  warning: '#5A3A00',
  error: '#7D1209',
  inverse: '#FFFFFF',
  scrim: '#000000CC',
};
