import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../theme/styles';
import { radius } from '../../theme/theme';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../text/Text';

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap={4}
    >
      <Row isSpread>
        <Text variant="small" tone="soft">
          {label}
        </Text>
        <Text variant="label">{t('common.percent', { percent })}</Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Stack>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  track: {
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colours.gold,
    backgroundColor: colours.inset,
  },
  fill: { height: 8, borderRadius: radius.pill, backgroundColor: colours.bronze },
}));
