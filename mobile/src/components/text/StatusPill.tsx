import type { ReactNode } from 'react';
import type { Tone } from '../../theme/colours';
import { themedStyles } from '../../theme/styles';
import { radius } from '../../theme/theme';
import { Row } from '../layout/Stack';
import { Icon, type IconName } from '../pictures/Icon';
import { Text } from './Text';

export interface StatusLook {
  icon: IconName;
  tone: Tone;
}

/** Icon, word and colour together, so that none has to be understood alone. */
export function StatusPill({ icon, tone, label }: StatusLook & { label: string }): ReactNode {
  return (
    <Row gap={4} style={useStyles().pill}>
      <Icon name={icon} tone={tone} size={15} />
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.card,
    backgroundColor: colours.inset,
  },
}));
