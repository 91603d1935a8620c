import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/styles';
import { Row, Stack } from '../layout/Stack';
import { Text } from './Text';

export function SectionHeading({ children }: { children: string }): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap={8} isCentred style={styles.section}>
      <Row gap={8}>
        <View style={styles.rule} />
        <View style={styles.diamond} />
        <View style={styles.rule} />
      </Row>
      <Text variant="heading" align="center" isHeading>
        {children}
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  section: { paddingTop: 12 },
  rule: { width: 32, height: 1, backgroundColor: colours.gold },
  diamond: { width: 6, height: 6, backgroundColor: colours.gold, transform: [{ rotate: '45deg' }] },
}));
