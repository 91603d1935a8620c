import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../providers/runtime-context';
import type { DraftPhoto } from '../../stores/drafts.store';
import { PhotoCapture } from '../capture/PhotoCapture';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Row, Stack } from '../layout/Stack';
import { Photo } from '../pictures/Photo';
import { Text } from '../text/Text';
import { FieldFrame } from './FieldFrame';
import type { FieldBinding } from './TextField';

interface PhotosFieldProps {
  most: number;
  opensCameraAtOnce?: boolean;
}

export function PhotosField<Typed extends FieldValues, Checked>({
  most,
  opensCameraAtOnce = false,
  ...binding
}: FieldBinding<Typed, Checked> & PhotosFieldProps): ReactNode {
  const { t } = useTranslation();
  const { files } = useDevice();
  const [isCapturing, setIsCapturing] = useState(opensCameraAtOnce);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController(binding);
  const photos: DraftPhoto[] = value;
  const without = (photo: DraftPhoto): DraftPhoto[] => photos.filter(({ id }) => id !== photo.id);

  function remove(photo: DraftPhoto): void {
    onChange(without(photo));
    if (photo.fileName) files.remove(photo.fileName);
  }

  return (
    <FieldFrame
      ref={ref}
      label={t('photos.label')}
      help={t('photos.help', { most })}
      error={error?.message}
    >
      <Stack>
        {photos.length > 0 && (
          <Row wraps alignsTops>
            {photos.map((photo, index) => (
              <Thumbnail
                key={photo.id}
                photo={photo}
                number={index + 1}
                onRemove={() => remove(photo)}
                onPutFirst={() => onChange([photo, ...without(photo)])}
              />
            ))}
          </Row>
        )}
        {photos.length < most && (
          <Button
            kind="plain"
            icon="camera"
            label={t('photos.add')}
            onPress={() => setIsCapturing(true)}
          />
        )}
      </Stack>
      {isCapturing && (
        <PhotoCapture
          onPhoto={(photo) => onChange([...photos, photo])}
          onClose={() => setIsCapturing(false)}
        />
      )}
    </FieldFrame>
  );
}

interface ThumbnailProps {
  photo: DraftPhoto;
  number: number;
  onRemove: () => void;
  onPutFirst: () => void;
}

function Thumbnail({ photo, number, onRemove, onPutFirst }: ThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const { files } = useDevice();
  const fileName = photo.fileName && files.exists(photo.fileName) ? photo.fileName : null;
  return (
    <Stack gap={4} style={{ width: 120 }}>
      <Photo photoKey={photo.key} fileName={fileName} size="thumbnail" width={120} isPrivate />
      {!fileName && !photo.key && (
        <Text variant="small" tone="error" align="center">
          {t('photos.lost')}
        </Text>
      )}
      <Row gap={8} isCentred>
        {number > 1 && (
          <IconButton
            icon="star"
            label={t('photos.putFirst', { number })}
            onPress={onPutFirst}
            isFilled
          />
        )}
        <IconButton
          icon="trash-2"
          label={t('photos.remove', { number })}
          onPress={onRemove}
          isFilled
        />
      </Row>
    </Stack>
  );
}
