import type { ReactNode } from 'react';
import { View } from 'react-native';
import { phrase } from '../../lib/sentences';
import { themedStyles, useIsCramped } from '../../theme/styles';
import { radius } from '../../theme/theme';
import { Stack } from '../layout/Stack';
import { Icon, type IconName } from '../pictures/Icon';
import { IconDisc } from '../pictures/IconDisc';
import { Text } from '../text/Text';
import { CountBadge } from './IconButton';
import { Tappable } from './Tappable';

interface RowWords {
  icon: IconName;
  label: string;
  detail?: string;
}

function Words({ icon, label, detail }: RowWords): ReactNode {
  return (
    <>
      {!useIsCramped() && <IconDisc icon={icon} size={40} />}
      <Stack grows gap={0}>
        <Text variant="strong">{label}</Text>
        {detail && (
          <Text variant="small" tone="soft">
            {detail}
          </Text>
        )}
      </Stack>
    </>
  );
}

/** Leads to another screen or a dialog. */
export function LinkRow({
  count = 0,
  onPress,
  ...words
}: RowWords & { count?: number; onPress: () => void }): ReactNode {
  return (
    <Tappable
      label={phrase(words.label, count > 0 && String(count), words.detail)}
      onPress={onPress}
      style={useStyles().row}
    >
      <Words {...words} />
      {count > 0 && <CountBadge count={count} />}
      <Icon name="chevron-right" tone="soft" />
    </Tappable>
  );
}

/** The whole row is the switch, which is far easier to hit than the phone's own. */
export function SwitchRow({
  isOn,
  onChange,
  ...words
}: RowWords & { isOn: boolean; onChange: (isOn: boolean) => void }): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      label={words.label}
      hint={words.detail}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Words {...words} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]}>
          {isOn && <Icon name="check" tone="bronze" size={14} />}
        </View>
      </View>
    </Tappable>
  );
}

/** One of a few options that each need a line of explanation. */
export function OptionRow({
  isChosen,
  onChoose,
  ...words
}: RowWords & { isChosen: boolean; onChoose: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      label={words.label}
      hint={words.detail}
      aria-checked={isChosen}
      onPress={onChoose}
      style={[styles.row, styles.option, isChosen && styles.chosen]}
    >
      <Words {...words} />
      <Icon name={isChosen ? 'check-circle' : 'circle'} tone={isChosen ? 'bronze' : 'soft'} />
    </Tappable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  option: {
    padding: 12,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: colours.cardBorder,
    backgroundColor: colours.card,
  },
  chosen: { borderColor: colours.bronze },
  track: {
    width: 50,
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colours.fieldBorder,
    backgroundColor: colours.inset,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colours.bronze, backgroundColor: colours.bronze },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colours.fieldBorder,
  },
  thumbOn: { backgroundColor: colours.inverse },
}));
