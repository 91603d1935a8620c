import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme/colours';
import { themedStyles } from '../../theme/styles';
import { radius } from '../../theme/theme';
import { Icon, type IconName } from './Icon';

export function IconDisc({
  icon,
  tone = 'bronze',
  size = 44,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactNode {
  return (
    <View style={[useStyles().disc, { width: size, height: size }]}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.45)} />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colours.cardBorder,
    backgroundColor: colours.inset,
  },
}));
