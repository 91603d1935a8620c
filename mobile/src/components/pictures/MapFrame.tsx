import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PinMapProps } from '../../device/map';
import { useDevice } from '../../providers/runtime-context';
import { cardSurface, useTheme } from '../../theme/styles';

/** Hidden from screen readers, and absent without a map key: whatever it does, a list does too. */
export function MapFrame(map: Omit<PinMapProps, 'pinColour'>): ReactNode {
  const { PinMap } = useDevice();
  const theme = useTheme();
  if (!PinMap) return null;
  return (
    <View aria-hidden style={[cardSurface(theme), { height: 220, overflow: 'hidden' }]}>
      <PinMap {...map} pinColour={theme.colours.bronze} />
    </View>
  );
}
