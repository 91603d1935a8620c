import { mark } from '@yedina/contract/brand';
import { hasArabicLetters } from '@yedina/contract/direction';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../theme/styles';

/** A shop's initial over its own door. Drawn, so that it keeps its size when text grows. */
export function Monogram({ name, width }: { name: string; width: number }): ReactNode {
  const { bronze, gold, inset } = useTheme().colours;
  const [initial = ''] = name;
  const isArabic = hasArabicLetters(initial);
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 1.2} viewBox="-2 -2 104 124">
        <Path d={mark.arch} fill={inset} stroke={gold} strokeWidth={2} />
        <SvgText
          x={50}
          y={isArabic ? 76 : 84}
          textAnchor="middle"
          fontSize={60}
          fontFamily={isArabic ? 'arabic-serif' : 'latin-serif'}
          fill={bronze}
        >
          {initial.toUpperCase()}
        </SvgText>
      </Svg>
    </View>
  );
}
