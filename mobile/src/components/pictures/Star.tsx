import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/styles';

export function Star({ size, isFilled }: { size: number; isFilled: boolean }): ReactNode {
  const { bronze } = useTheme().colours;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M12 2.5 15 8.7 21.8 9.6 16.8 14.4 18 21.2 12 18 6 21.2 7.2 14.4 2.2 9.6 9 8.7Z"
        fill={isFilled ? bronze : 'none'}
        stroke={bronze}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
