import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { HostInstance } from 'react-native';
import { themedStyles } from '../../theme/styles';
import { pageMargin } from '../../theme/theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../text/Text';
import { Row, Stack } from './Stack';

interface HeaderProps {
  title: string;
  onBack?: () => void;
  actions?: ReactNode;
  /** To its title. */
  ref?: Ref<HostInstance>;
}

export function Header({ title, onBack, actions, ref }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap={0} style={[styles.header, !onBack && { paddingStart: pageMargin }]}>
      {onBack && <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />}
      <Stack grows>
        <Text ref={ref} variant={onBack ? 'heading' : 'title'} isHeading lines={2}>
          {title}
        </Text>
      </Stack>
      {actions}
    </Row>
  );
}

const useStyles = themedStyles(({ colours, borderWidth }) => ({
  header: {
    minHeight: 58,
    paddingVertical: 4,
    paddingStart: 4,
    paddingEnd: 8,
    borderBottomWidth: borderWidth,
    borderColor: colours.cardBorder,
    backgroundColor: colours.page,
  },
}));
