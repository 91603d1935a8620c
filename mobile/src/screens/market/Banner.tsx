import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '../../components/layout/Stack';
import { Mark } from '../../components/pictures/Mark';
import { Text } from '../../components/text/Text';
import { themedStyles, useIsCramped } from '../../theme/styles';
import { radius } from '../../theme/theme';

export function Banner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row accessible gap={16} style={useStyles().banner}>
      <Stack grows gap={4}>
        <Text variant="heading">{t('market.bannerTitle')}</Text>
        <Text variant="small" tone="soft">
          {t('market.bannerMessage')}
        </Text>
      </Stack>
      {!useIsCramped() && <Mark width={44} />}
    </Row>
  );
}

const useStyles = themedStyles(({ colours, borderWidth }) => ({
  banner: {
    padding: 16,
    borderRadius: radius.card,
    borderWidth,
    borderColor: colours.cardBorder,
    backgroundColor: colours.inset,
  },
}));
