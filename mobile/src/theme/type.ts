import type { TextStyle } from 'react-native';
import type { FontName } from './fonts';
import type { Theme } from './theme';

const variants = {
  display: { size: 34, face: 'serif' },
  title: { size: 28, face: 'serif' },
  heading: { size: 22, face: 'serif' },
  // Figures are never serif: Cormorant's are old-style.
  hero: { size: 40, face: 'strong' },
  figure: { size: 28, face: 'strong' },
  lead: { size: 18, face: 'strong' },
  body: { size: 16, face: 'regular' },
  strong: { size: 16, face: 'strong' },
  small: { size: 14, face: 'regular' },
  label: { size: 14, face: 'strong' },
  tab: { size: 12, face: 'strong' },
} as const;
export type Variant = keyof typeof variants;

/** How far the phone's text size may enlarge a variant. Running text has no limit. */
export function largestScaleOf(variant: Variant): number | undefined {
  // Five tabs share one row; their icons and spoken labels carry them at any size.
  if (variant === 'tab') return 1.2;
  // Past the largest variant's size, an amount would break across two lines.
  const { size } = variants[variant];
  return size >= variants.heading.size ? variants.hero.size / size : undefined;
}

export function typeStyle(variant: Variant, script: 'latin' | 'arabic', theme: Theme): TextStyle {
  const { size, face } = variants[variant];
  const isSansHeading = face === 'serif' && theme.isHighContrast;
  const fontFamily: FontName = `${script}-${isSansHeading ? 'strong' : face}`;
  // The sans face is much wider than the serif that it replaces.
  const fontSize = isSansHeading ? Math.round(size * 0.84) : size;
  const latinLeading = size >= 22 ? 1.2 : 1.45;
  return {
    fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * (script === 'arabic' ? 1.7 : latinLeading)),
  };
}
