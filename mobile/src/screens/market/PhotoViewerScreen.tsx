import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FramingButtons } from '../../components/controls/FramingButtons';
import { Body } from '../../components/layout/Body';
import { Footer, Screen } from '../../components/layout/Screen';
import { Pager } from '../../components/pictures/Pager';
import { Photo } from '../../components/pictures/Photo';
import { centred } from '../../lib/framing';
import type { ScreenProps } from '../../navigation/routes';
import { photoShape } from '../../theme/theme';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactNode {
  const { title, photoKeys, index, isPrivate } = route.params;
  const { width } = useWindowDimensions();
  const [framing, setFraming] = useState(centred);
  const overhang = (framing.zoom - 1) * width;
  const transform = [
    { translateX: (0.5 - framing.across) * overhang },
    { translateY: ((0.5 - framing.down) * overhang) / photoShape },
    { scale: framing.zoom },
  ];

  const pager = (
    <Pager
      photoKeys={photoKeys}
      firstIndex={index}
      renderPhoto={(photoKey) => (
        <View style={{ overflow: 'hidden' }}>
          <View style={{ transform }}>
            <Photo
              photoKey={photoKey}
              size="full"
              previewSize={isPrivate ? 'thumbnail' : 'page'}
              isPrivate={isPrivate}
            />
          </View>
        </View>
      )}
    />
  );
  return (
    <Screen title={title}>
      <Body cover={pager} />
      <Footer>
        <FramingButtons framing={framing} onChange={setFraming} canMove={framing.zoom > 1} />
      </Footer>
    </Screen>
  );
}
