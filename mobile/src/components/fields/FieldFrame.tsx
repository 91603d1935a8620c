import { use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import type { HostInstance } from 'react-native';
import { useAnnouncement } from '../../hooks/feedback';
import { phrase } from '../../lib/sentences';
import { useDevice } from '../../providers/runtime-context';
import { ScrollIntoView } from '../layout/Body';
import { focusNow } from '../layout/focus-memory';
import { Row, Stack } from '../layout/Stack';
import { Icon } from '../pictures/Icon';
import { Text } from '../text/Text';

export interface Focusable {
  focus(): void;
}

interface FieldFrameProps {
  label: string;
  help?: string;
  error?: string;
  /** For a form to bring the user here, when this is its first error. */
  ref?: Ref<Focusable>;
  children: ReactNode;
}

export function FieldFrame({ label, help, error, ref, children }: FieldFrameProps): ReactNode {
  const { screenReader } = useDevice();
  const labelView = useRef<HostInstance>(null);
  const scrollIntoView = use(ScrollIntoView);
  useImperativeHandle(ref, () => ({
    focus() {
      if (!labelView.current) return;
      scrollIntoView?.(labelView.current);
      focusNow(screenReader, labelView.current);
    },
  }));
  useAnnouncement(error && phrase(label, error));

  return (
    <Stack gap={4}>
      <Text ref={labelView} variant="label">
        {label}
      </Text>
      {children}
      {error ? (
        <Row accessible role="alert" gap={4}>
          <Icon name="alert-circle" tone="error" size={16} />
          <Text variant="small" tone="error">
            {error}
          </Text>
        </Row>
      ) : (
        help && (
          <Text variant="small" tone="soft">
            {help}
          </Text>
        )
      )}
    </Stack>
  );
}
