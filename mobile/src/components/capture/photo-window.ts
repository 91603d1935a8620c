import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/styles';
import { pageMargin, photoShape, radius } from '../../theme/theme';

/** The tall opening through which a photo is taken and framed, sized to leave the buttons in view. */
export function usePhotoWindow(): ViewStyle & { width: number } {
  const screen = useWindowDimensions();
  const width = Math.min(screen.width - 2 * pageMargin, screen.height * 0.48 * photoShape);
  return {
    width,
    height: width / photoShape,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: useTheme().colours.ink,
    // A picture is never mirrored, whatever the language.
    direction: 'ltr',
  };
}
