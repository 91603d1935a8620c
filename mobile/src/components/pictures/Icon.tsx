import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather/static';
import type { ReactNode } from 'react';
import { useDevice } from '../../providers/runtime-context';
import type { Tone } from '../../theme/colours';
import { useTheme } from '../../theme/styles';

export type IconName = FeatherIconName;

/** Those that point along the line of reading. */
const mirroredInArabic: IconName[] = [
  'chevron-left',
  'chevron-right',
  'log-in',
  'log-out',
  'send',
  'truck',
  'external-link',
  'corner-up-left',
  'volume-2',
];

export function Icon({
  name,
  tone = 'ink',
  size = 22,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const { colours } = useTheme();
  const isMirrored = useDevice().display.isRightToLeft && mirroredInArabic.includes(name);
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={colours[tone]}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}
