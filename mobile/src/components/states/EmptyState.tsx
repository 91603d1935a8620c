import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/feedback';
import { sentences } from '../../lib/sentences';
import type { Tone } from '../../theme/colours';
import { Stack } from '../layout/Stack';
import type { IconName } from '../pictures/Icon';
import { IconDisc } from '../pictures/IconDisc';
import { Text } from '../text/Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The way on. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  useAnnouncement(sentences(title, message));
  return (
    <Stack gap={24} style={styles.state}>
      <Stack isCentred>
        <IconDisc icon={icon} tone={tone} size={80} />
        <Text variant="title" align="center" isHeading>
          {title}
        </Text>
        <Text tone="soft" align="center">
          {message}
        </Text>
      </Stack>
      {children && <Stack gap={8}>{children}</Stack>}
    </Stack>
  );
}

const styles = StyleSheet.create({ state: { paddingHorizontal: 16, paddingVertical: 32 } });
