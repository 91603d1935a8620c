import type { PhotoSize } from '@yedina/contract/media';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useRuntime } from '../../providers/runtime-context';
import { photoUrl } from '../../services/media';
import { themedStyles } from '../../theme/styles';
import { fadeMilliseconds, photoShape, radius } from '../../theme/theme';
import { Icon } from './Icon';

interface PhotoProps {
  photoKey: string | null | undefined;
  size: PhotoSize;
  /** Without one, the photo is flush with whatever holds it. */
  width?: DimensionValue;
  /** A copy on the phone, shown in place of the server's. */
  fileName?: string | null;
  /** Sends the session along, for a photo that is not public. */
  isPrivate?: boolean;
  /** A size already seen, shown until this one arrives. */
  previewSize?: PhotoSize;
}

/** Always decorative to a screen reader: what holds it says what it shows. */
export function Photo({
  photoKey,
  size,
  width,
  fileName,
  isPrivate,
  previewSize,
}: PhotoProps): ReactNode {
  const { api, device, session } = useRuntime();
  const styles = useStyles();
  const isStill = useReducedMotion();
  const { token, user } = session.getState();
  // These two also meet the photos of products that a moderator has hidden.
  const isInsider = user?.role === 'artisan' || user?.role === 'moderator';
  const headers = isPrivate || isInsider ? { Authorization: `Bearer ${token}` } : undefined;
  const remote = photoKey ? { uri: photoUrl(api, photoKey, size), headers } : null;
  const source = fileName ? { uri: device.files.uriOf(fileName) } : remote;

  return (
    <View
      aria-hidden
      style={[styles.frame, width !== undefined && { width, borderRadius: radius.field }]}
    >
      <Icon name="image" tone="soft" />
      {source && (
        <Image
          source={source}
          placeholder={
            photoKey && previewSize ? { uri: photoUrl(api, photoKey, previewSize), headers } : null
          }
          placeholderContentFit="cover"
          recyclingKey={source.uri}
          cachePolicy="memory-disk"
          transition={isStill ? 0 : fadeMilliseconds}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  frame: {
    width: '100%',
    aspectRatio: photoShape,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colours.inset,
  },
}));
