import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/connection';
import { themedStyles } from '../../theme/styles';
import { pageMargin } from '../../theme/theme';
import { Row } from '../layout/Stack';
import { Icon } from '../pictures/Icon';
import { Text } from '../text/Text';

export function OfflineStrip(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <Row accessible gap={8} isCentred style={styles.strip}>
      <Icon name="wifi-off" tone="inverse" size={16} />
      <Text variant="label" tone="inverse">
        {t('states.offlineStrip')}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  strip: { paddingHorizontal: pageMargin, paddingVertical: 8, backgroundColor: colours.ink },
}));
