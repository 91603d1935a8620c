import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useIsOnline } from '../../hooks/connection';
import type { Tone } from '../../theme/colours';
import { themedStyles, useTheme } from '../../theme/styles';
import { radius } from '../../theme/theme';
import { Stack } from '../layout/Stack';
import { Icon, type IconName } from '../pictures/Icon';
import { Text } from '../text/Text';
import { Tappable } from './Tappable';

const tones = {
  main: 'inverse',
  plain: 'ink',
  danger: 'error',
  quiet: 'bronze',
  disabled: 'soft',
} satisfies Record<string, Tone>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: 'main' | 'plain' | 'danger' | 'quiet';
  icon?: IconName;
  /** What it acts on, for a screen reader, where a screen has several such buttons. */
  subject?: string;
  isBusy?: boolean;
  /** The only way to disable a button, so that it always says why. */
  disabledBecause?: string | false | null;
  needsNetwork?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'main',
  icon,
  subject,
  isBusy,
  disabledBecause,
  needsNetwork,
}: ButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const obstacle =
    disabledBecause || (needsNetwork && !isOnline ? t('states.needsNetwork') : undefined);
  const look = obstacle ? 'disabled' : kind;

  return (
    <Stack gap={4}>
      <Tappable
        label={subject ? `${label}, ${subject}` : label}
        hint={obstacle}
        onPress={onPress}
        isDisabled={Boolean(obstacle) || isBusy}
        aria-busy={isBusy}
        style={[styles.button, styles[look]]}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colours[tones[look]]} />
        ) : (
          icon && <Icon name={icon} tone={tones[look]} size={20} />
        )}
        <Text variant="strong" tone={tones[look]} align="center">
          {label}
        </Text>
      </Tappable>
      {obstacle && (
        <Text variant="small" tone="soft" align="center">
          {obstacle}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = themedStyles(({ colours, borderWidth, target }) => ({
  button: {
    minHeight: target + 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radius.button,
    borderWidth,
  },
  main: { backgroundColor: colours.bronze, borderColor: colours.bronze },
  plain: { backgroundColor: colours.inset, borderColor: colours.fieldBorder },
  danger: { backgroundColor: colours.card, borderColor: colours.error },
  quiet: { borderColor: 'transparent' },
  disabled: {
    backgroundColor: colours.inset,
    borderColor: colours.fieldBorder,
    borderStyle: 'dashed',
  },
}));
