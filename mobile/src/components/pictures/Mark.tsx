import { mark } from '@yedina/contract/brand';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/styles';

export function Mark({ width }: { width: number }): ReactNode {
  const { bronze, page } = useTheme().colours;
  return (
    <Svg width={width} height={width * 1.2} viewBox={mark.viewBox}>
      <Path d={mark.arch} fill={bronze} />
      <Path d={mark.hand} fill={page} />
      <Path d={mark.diamond} fill={bronze} />
    </Svg>
  );
}
