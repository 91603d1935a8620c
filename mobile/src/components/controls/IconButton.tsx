import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/styles';
import { radius } from '../../theme/theme';
import { Icon, type IconName } from '../pictures/Icon';
import { Text } from '../text/Text';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends Omit<TappableProps, 'children' | 'style'> {
  icon: IconName;
  /** Shown on the icon. The label has to say it too. */
  count?: number;
  isFilled?: boolean;
  isActive?: boolean;
}

export function IconButton({
  icon,
  count = 0,
  isFilled,
  isActive,
  ...tappable
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const restingTone = isFilled ? 'bronze' : 'ink';
  return (
    <Tappable
      {...tappable}
      style={[
        styles.button,
        isFilled && styles.filled,
        isActive && styles.active,
        tappable.isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} tone={isActive ? 'inverse' : restingTone} />
      {count > 0 && (
        <View style={styles.corner}>
          <CountBadge count={count} />
        </View>
      )}
    </Tappable>
  );
}

export function CountBadge({ count }: { count: number }): ReactNode {
  return (
    <View style={useStyles().badge}>
      <Text variant="label" tone="inverse" align="center" style={{ lineHeight: 20 }}>
        {count > 99 ? '99+' : String(count)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colours, borderWidth }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  filled: { backgroundColor: colours.inset, borderWidth, borderColor: colours.cardBorder },
  active: { backgroundColor: colours.bronze, borderColor: colours.bronze },
  disabled: { backgroundColor: 'transparent', borderStyle: 'dashed' },
  corner: { position: 'absolute', top: -2, end: -4 },
  badge: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colours.bronze,
  },
}));
