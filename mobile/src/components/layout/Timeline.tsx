import { formatMoment } from '@yedina/contract/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../providers/runtime-context';
import { themedStyles } from '../../theme/styles';
import { radius } from '../../theme/theme';
import { Text } from '../text/Text';
import { Stack } from './Stack';

export interface TimelineEntry {
  title: string;
  createdAt: string;
  /** Someone's own words. */
  quote?: string | null;
  extra?: ReactNode;
}

/** Oldest first: what is done is solid, and the latest is ringed. */
export function Timeline({ entries }: { entries: TimelineEntry[] }): ReactNode {
  return (
    <View>
      {entries.map((entry, index) => (
        <Step key={index} entry={entry} isLatest={index === entries.length - 1} />
      ))}
    </View>
  );
}

function Step({ entry, isLatest }: { entry: TimelineEntry; isLatest: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.ring, isLatest && styles.shownRing]}>
          <View style={styles.dot} />
        </View>
        {!isLatest && <View style={styles.line} />}
      </View>
      <Stack grows gap={8} style={!isLatest && styles.spaced}>
        <Stack accessible gap={0}>
          <Text variant="strong">{entry.title}</Text>
          <Text variant="small" tone="soft">
            {formatMoment(entry.createdAt, useLocale())}
          </Text>
          {entry.quote ? (
            <Text align="script" style={styles.quote}>
              {entry.quote}
            </Text>
          ) : null}
        </Stack>
        {entry.extra}
      </Stack>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  step: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  ring: { padding: 3, borderWidth: 2, borderRadius: radius.pill, borderColor: 'transparent' },
  shownRing: { borderColor: colours.bronze },
  dot: { width: 12, height: 12, borderRadius: radius.pill, backgroundColor: colours.bronze },
  line: { flex: 1, width: 2, backgroundColor: colours.gold },
  spaced: { paddingBottom: 16 },
  quote: {
    marginTop: 4,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radius.field,
    backgroundColor: colours.inset,
  },
}));
