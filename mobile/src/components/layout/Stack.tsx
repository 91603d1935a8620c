import type { ReactNode, Ref } from 'react';
import { View, type HostInstance, type ViewProps } from 'react-native';
import { cardGap, type Space } from '../../theme/theme';

export interface StackProps extends ViewProps {
  gap?: Space;
  /** Takes the room that its neighbours leave. */
  grows?: boolean;
  isCentred?: boolean;
  ref?: Ref<HostInstance>;
}

export function Stack({ gap = cardGap, grows, isCentred, style, ...view }: StackProps): ReactNode {
  return (
    <View
      {...view}
      style={[{ gap }, grows && { flex: 1 }, isCentred && { alignItems: 'center' }, style]}
    />
  );
}

interface RowProps extends StackProps {
  isSpread?: boolean;
  wraps?: boolean;
  alignsTops?: boolean;
}

export function Row({
  isSpread,
  isCentred,
  wraps,
  alignsTops,
  style,
  ...stack
}: RowProps): ReactNode {
  return (
    <Stack
      {...stack}
      style={[
        { flexDirection: 'row', alignItems: alignsTops ? 'flex-start' : 'center' },
        isSpread && { justifyContent: 'space-between' },
        isCentred && { justifyContent: 'center' },
        wraps && { flexWrap: 'wrap' },
        style,
      ]}
    />
  );
}
