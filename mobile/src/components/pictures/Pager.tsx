import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../../hooks/feedback';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Stack';
import { Text } from '../text/Text';

interface PagerProps {
  photoKeys: string[];
  firstIndex?: number;
  renderPhoto: (photoKey: string, index: number) => ReactElement;
}

const viewabilityConfig = { itemVisiblePercentThreshold: 60 };

/** Photos a screen wide, turned by a swipe or by the buttons under them. */
export function Pager({ photoKeys, firstIndex = 0, renderPhoto }: PagerProps): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const list = useRef<FlatList<string>>(null);
  const [shown, setShown] = useState(firstIndex);
  const [hasTurned, setHasTurned] = useState(false);
  const position = t('photos.position', { number: shown + 1, total: photoKeys.length });
  useAnnouncement(hasTurned ? position : null);

  const followSwipe = useCallback(
    ({ viewableItems }: { viewableItems: { index?: number | null }[] }) => {
      setShown((last) => viewableItems[0]?.index ?? last);
    },
    [],
  );

  function turn(step: number): void {
    const index = (shown + step + photoKeys.length) % photoKeys.length;
    list.current?.scrollToIndex({ index, animated: false });
    setShown(index);
    setHasTurned(true);
  }

  return (
    <View>
      <FlatList
        ref={list}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photoKeys}
        keyExtractor={(key) => key}
        // The first photo alone is fetched at once, then its neighbour.
        initialNumToRender={1}
        windowSize={2}
        initialScrollIndex={firstIndex}
        getItemLayout={(_keys, index) => ({ index, length: width, offset: width * index })}
        viewabilityConfig={viewabilityConfig}
        onViewableItemsChanged={followSwipe}
        renderItem={({ item, index }) => (
          <View aria-hidden={index !== shown} style={{ width }}>
            {renderPhoto(item, index)}
          </View>
        )}
      />
      {photoKeys.length > 1 && (
        <Row isCentred>
          <IconButton icon="chevron-left" label={t('photos.previous')} onPress={() => turn(-1)} />
          <Text variant="small" tone="soft">
            {position}
          </Text>
          <IconButton icon="chevron-right" label={t('photos.next')} onPress={() => turn(1)} />
        </Row>
      )}
    </View>
  );
}
