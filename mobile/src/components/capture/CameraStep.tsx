import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Shutter } from '../../device/camera';
import type { Picture } from '../../device/photos';
import { useCameraAccess } from '../../hooks/camera-access';
import { useDeviceTask } from '../../hooks/device-task';
import { useDevice } from '../../providers/runtime-context';
import { Button } from '../controls/Button';
import { Body } from '../layout/Body';
import { Footer } from '../layout/Screen';
import { EmptyState } from '../states/EmptyState';
import { Notice } from '../states/Notice';
import { Text } from '../text/Text';
import { usePhotoWindow } from './photo-window';

export function CameraStep({ onPicture }: { onPicture: (picture: Picture) => void }): ReactNode {
  const { t } = useTranslation();
  const { camera, photos, links } = useDevice();
  const access = useCameraAccess();
  const photoWindow = usePhotoWindow();
  const shutter = useRef<Shutter>(null);
  const [lens, setLens] = useState<'starting' | 'ready' | 'broken'>('starting');
  const hasNoCamera = access === 'denied' || lens === 'broken';

  const obtaining = useDeviceTask(async (source: 'camera' | 'library') => {
    const uri = await (source === 'camera'
      ? shutter.current?.takePhoto()
      : photos.pickFromLibrary());
    if (uri) onPicture(await photos.turn(uri, 0));
  });

  const fallBackToLibrary = useEffectEvent(() => obtaining.mutate('library'));
  useEffect(() => {
    if (hasNoCamera) fallBackToLibrary();
  }, [hasNoCamera]);

  return (
    <>
      <Body>
        {hasNoCamera ? (
          <EmptyState
            icon="camera-off"
            title={t('photos.noCameraTitle')}
            message={t('photos.noCameraMessage')}
          >
            <Button
              kind="quiet"
              label={t('common.openPhoneSettings')}
              onPress={() => void links.openPhoneSettings()}
            />
          </EmptyState>
        ) : (
          <>
            <View aria-hidden style={photoWindow}>
              {access === 'granted' && (
                <camera.Viewfinder
                  ref={shutter}
                  onReady={() => setLens('ready')}
                  onFailure={() => setLens('broken')}
                />
              )}
            </View>
            <Text tone="soft" align="center">
              {t('photos.advice')}
            </Text>
          </>
        )}
      </Body>
      <Footer>
        {obtaining.isError && (
          <Notice tone="error" isAnnounced>
            {t('photos.failed')}
          </Notice>
        )}
        {!hasNoCamera && (
          <Button
            icon="camera"
            label={t('photos.take')}
            onPress={() => obtaining.mutate('camera')}
            isBusy={lens !== 'ready' || obtaining.isPending}
          />
        )}
        <Button
          kind={hasNoCamera ? 'main' : 'quiet'}
          icon="image"
          label={t('photos.pick')}
          onPress={() => obtaining.mutate('library')}
        />
      </Footer>
    </>
  );
}
