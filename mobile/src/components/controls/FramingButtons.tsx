import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { nudged, type Framing } from '../../lib/framing';
import { Row, Stack } from '../layout/Stack';
import { IconButton } from './IconButton';

const zooms = [
  { icon: 'zoom-out', label: 'photos.zoomOut', step: { zoom: -0.25 } },
  { icon: 'zoom-in', label: 'photos.zoomIn', step: { zoom: 0.25 } },
] as const;

const moves = [
  { icon: 'arrow-left', label: 'photos.left', step: { across: -0.25 } },
  { icon: 'arrow-up', label: 'photos.up', step: { down: -0.25 } },
  { icon: 'arrow-down', label: 'photos.down', step: { down: 0.25 } },
  { icon: 'arrow-right', label: 'photos.right', step: { across: 0.25 } },
] as const;

interface FramingButtonsProps {
  framing: Framing;
  onChange: (framing: Framing) => void;
  canMove: boolean;
  /** One more button, beside those that zoom. */
  children?: ReactNode;
}

/** Zooms and moves over a picture with taps alone: no pinch and no drag. */
export function FramingButtons({
  framing,
  onChange,
  canMove,
  children,
}: FramingButtonsProps): ReactNode {
  const { t } = useTranslation();
  const button = ({ icon, label, step }: (typeof moves | typeof zooms)[number]): ReactNode => (
    <IconButton
      key={icon}
      icon={icon}
      label={t(label)}
      onPress={() => onChange(nudged(framing, step))}
      isFilled
    />
  );
  return (
    <Stack gap={8}>
      {canMove && (
        <Row isCentred style={{ direction: 'ltr' }}>
          {moves.map(button)}
        </Row>
      )}
      <Row isCentred>
        {zooms.map(button)}
        {children}
      </Row>
    </Stack>
  );
}
