import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, type HostInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Picture } from '../../device/photos';
import { useDevice } from '../../providers/runtime-context';
import type { DraftPhoto } from '../../stores/drafts.store';
import { FocusMemory, focusSoon } from '../layout/focus-memory';
import { Frame } from '../layout/Frame';
import { Header } from '../layout/Header';
import { Stack } from '../layout/Stack';
import { CameraStep } from './CameraStep';
import { CropStep } from './CropStep';

interface PhotoCaptureProps {
  onPhoto: (photo: DraftPhoto) => void;
  onClose: () => void;
}

/** Takes or picks one photo, then frames it. */
export function PhotoCapture({ onPhoto, onClose }: PhotoCaptureProps): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [picture, setPicture] = useState<Picture | null>(null);
  // The first step may open the photo library, which iOS must not do while this is still opening.
  const [isShown, setIsShown] = useState(false);
  const goBack = picture ? (): void => setPicture(null) : onClose;

  const { screenReader } = useDevice();
  const heading = useRef<HostInstance>(null);
  const isFraming = picture !== null;
  useEffect(
    () => (isShown ? focusSoon(screenReader, heading) : undefined),
    [isShown, isFraming, screenReader],
  );

  function finish(photo: DraftPhoto): void {
    onPhoto(photo);
    onClose();
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => setIsShown(true)}
      onRequestClose={goBack}
    >
      <FocusMemory value={null}>
        <Frame>
          <Stack
            accessibilityViewIsModal
            onAccessibilityEscape={goBack}
            grows
            gap={0}
            style={{ paddingBottom: bottom }}
          >
            <Header
              ref={heading}
              title={t(picture ? 'photos.cropTitle' : 'photos.cameraTitle')}
              onBack={goBack}
            />
            {picture ? (
              <CropStep key={picture.uri} picture={picture} onTurned={setPicture} onDone={finish} />
            ) : (
              isShown && <CameraStep onPicture={setPicture} />
            )}
          </Stack>
        </Frame>
      </FocusMemory>
    </Modal>
  );
}
