import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cardSurface, themedStyles } from '../../theme/styles';
import { Tappable } from '../controls/Tappable';
import { Text } from '../text/Text';
import { Stack, type StackProps } from './Stack';

export function Card({ title, children, ...stack }: StackProps & { title?: string }): ReactNode {
  return (
    <Stack {...stack} style={useStyles().card}>
      {title && (
        <Text variant="heading" isHeading>
          {title}
        </Text>
      )}
      {children}
    </Stack>
  );
}

interface TappableCardProps {
  /** The whole card in one sentence. */
  label: string;
  onPress: () => void;
  children: ReactNode;
}

export function TappableCard(props: TappableCardProps): ReactNode {
  return <Tappable {...props} style={[useStyles().card, { gap: 12 }]} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((theme) => ({
  card: { ...cardSurface(theme), padding: 16 },
  divider: { height: 1, backgroundColor: theme.colours.cardBorder },
}));
