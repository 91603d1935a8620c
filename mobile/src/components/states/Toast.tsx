import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../providers/runtime-context';
import { themedStyles } from '../../theme/styles';
import { pageMargin, radius } from '../../theme/theme';
import { Row } from '../layout/Stack';
import { Icon } from '../pictures/Icon';
import { Text } from '../text/Text';

/** Shows the latest confirmation or news. `Announcer` says it and ends it. */
export function Toast({ footerHeight }: { footerHeight: number }): ReactNode {
  const { text, isConfirmation } = useStore(useRuntime().toast);
  const styles = useStyles();
  if (!text) return null;
  return (
    <Row gap={8} style={[styles.toast, { bottom: footerHeight + 12 }]}>
      <Icon name={isConfirmation ? 'check-circle' : 'info'} tone="inverse" size={20} />
      <Text variant="strong" tone="inverse">
        {text}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  toast: {
    position: 'absolute',
    start: pageMargin,
    end: pageMargin,
    padding: 12,
    borderRadius: radius.button,
    backgroundColor: colours.ink,
    pointerEvents: 'none',
  },
}));
