import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/feedback';
import { themedStyles } from '../../theme/styles';
import { photoShape, radius } from '../../theme/theme';
import { Card } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';

export type SkeletonShape = 'cards' | 'grid' | 'photo';

/** A wait shorter than this is over before a voice could say so. */
const noticeableMilliseconds = 800;

export function Skeleton({ shape }: { shape: SkeletonShape }): ReactNode {
  const { t } = useTranslation();
  const [isNoticeable, setIsNoticeable] = useState(false);
  useAnnouncement(isNoticeable ? t('states.loading') : null);
  useEffect(() => {
    const timer = setTimeout(setIsNoticeable, noticeableMilliseconds, true);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Stack accessible aria-busy aria-label={t('states.loading')}>
      {shape === 'photo' && <PhotoAndLines />}
      {shape === 'cards' &&
        [1, 2, 3].map((card) => (
          <Card key={card}>
            <Lines />
          </Card>
        ))}
      {shape === 'grid' && (
        <Row>
          <Stack grows>
            <PhotoAndLines />
          </Stack>
          <Stack grows>
            <PhotoAndLines />
          </Stack>
        </Row>
      )}
    </Stack>
  );
}

function PhotoAndLines(): ReactNode {
  return (
    <>
      <View style={useStyles().photo} />
      <Lines />
    </>
  );
}

function Lines(): ReactNode {
  const styles = useStyles();
  return (['45%', '90%', '65%'] as const).map((width) => (
    <View key={width} style={[styles.line, { width }]} />
  ));
}

const useStyles = themedStyles(({ colours }) => ({
  photo: {
    width: '100%',
    aspectRatio: photoShape,
    borderRadius: radius.card,
    backgroundColor: colours.inset,
  },
  line: { height: 16, borderRadius: radius.pill, backgroundColor: colours.inset },
}));
