import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Picture } from '../../device/photos';
import { useDeviceTask } from '../../hooks/device-task';
import { useAnnouncement } from '../../hooks/feedback';
import { centred, cropAreaOf, cropForUpload } from '../../lib/framing';
import { useDevice } from '../../providers/runtime-context';
import type { DraftPhoto } from '../../stores/drafts.store';
import { Button } from '../controls/Button';
import { FramingButtons } from '../controls/FramingButtons';
import { IconButton } from '../controls/IconButton';
import { Body } from '../layout/Body';
import { Footer } from '../layout/Screen';
import { Notice } from '../states/Notice';
import { usePhotoWindow } from './photo-window';

interface CropStepProps {
  picture: Picture;
  onTurned: (picture: Picture) => void;
  onDone: (photo: DraftPhoto) => void;
}

/** Frames a photo with buttons alone. Left untouched, it keeps the middle. */
export function CropStep({ picture, onTurned, onDone }: CropStepProps): ReactNode {
  const { t } = useTranslation();
  const { photos, files, crypto } = useDevice();
  const [framing, setFraming] = useState(centred);
  const photoWindow = usePhotoWindow();
  const area = cropAreaOf(picture, framing);
  const scale = photoWindow.width / area.width;
  useAnnouncement(t('photos.taken'));

  const turning = useDeviceTask(async () => onTurned(await photos.turn(picture.uri, 90)));
  const keeping = useDeviceTask(async () => {
    const id = crypto.randomId();
    const { uri } = await cropForUpload(photos, picture, framing);
    await files.keep(uri, `${id}.jpg`);
    onDone({ id, fileName: `${id}.jpg`, key: null });
  });

  return (
    <>
      <Body>
        <View aria-hidden style={photoWindow}>
          <Image
            source={{ uri: picture.uri }}
            style={{
              width: picture.width * scale,
              height: picture.height * scale,
              transform: [
                { translateX: -area.originX * scale },
                { translateY: -area.originY * scale },
              ],
            }}
          />
        </View>
        <FramingButtons framing={framing} onChange={setFraming} canMove>
          <IconButton
            icon="rotate-cw"
            label={t('photos.turn')}
            onPress={turning.mutate}
            isDisabled={turning.isPending}
            isFilled
          />
        </FramingButtons>
      </Body>
      <Footer>
        {(keeping.isError || turning.isError) && (
          <Notice tone="error" isAnnounced>
            {t('photos.failed')}
          </Notice>
        )}
        <Button
          icon="check"
          label={t('photos.use')}
          onPress={keeping.mutate}
          isBusy={keeping.isPending}
        />
      </Footer>
    </>
  );
}
