import { hasArabicLetters, hasLatinLetters } from '@yedina/contract/direction';
import type { ReactNode, Ref } from 'react';
import { Text as NativeText, type HostInstance, type TextStyle } from 'react-native';
import { useLanguageOf, useSpokenForm } from '../../hooks/feedback';
import { useDevice } from '../../providers/runtime-context';
import type { Tone } from '../../theme/colours';
import { useTheme } from '../../theme/styles';
import { largestScaleOf, typeStyle, type Variant } from '../../theme/type';

export interface TextProps {
  children: string;
  variant?: Variant;
  tone?: Tone;
  /** `script` is for users' prose: Arabic to the right and French to the left, in any interface. */
  align?: 'start' | 'center' | 'script';
  isHeading?: boolean;
  lines?: number;
  style?: TextStyle;
  ref?: Ref<HostInstance>;
}

export function Text({
  children,
  variant = 'body',
  tone = 'ink',
  align = 'start',
  isHeading,
  lines,
  style,
  ref,
}: TextProps): ReactNode {
  const theme = useTheme();
  const { isRightToLeft } = useDevice().display;
  const spoken = useSpokenForm()(children);
  const isArabic = hasArabicLetters(children) || (isRightToLeft && !hasLatinLetters(children));
  const scriptEdge = isArabic === isRightToLeft ? 'start' : 'end';

  return (
    <NativeText
      ref={ref}
      role={isHeading ? 'heading' : undefined}
      aria-label={spoken === children ? undefined : spoken}
      accessibilityLanguage={useLanguageOf(spoken)}
      numberOfLines={lines}
      maxFontSizeMultiplier={largestScaleOf(variant)}
      adjustsFontSizeToFit={variant === 'tab'}
      style={[
        typeStyle(variant, isArabic ? 'arabic' : 'latin', theme),
        {
          color: theme.colours[tone],
          textAlign: align === 'script' ? scriptEdge : align,
          flexShrink: 1,
        },
        style,
      ]}
    >
      {children}
    </NativeText>
  );
}
