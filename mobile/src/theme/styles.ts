import { useWindowDimensions, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { useSettings } from '../providers/runtime-context';
import { radius, themeFor, type Theme } from './theme';

export function useTheme(): Theme {
  return useSettings(themeFor);
}

/** A hook giving a component's styles, which are built once for each theme. */
export function themedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(build: (theme: Theme) => Styles): () => Styles {
  const built = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? build(theme);
    built.set(theme, styles);
    return styles;
  };
}

export function cardSurface({ colours, borderWidth }: Theme): ViewStyle {
  return {
    backgroundColor: colours.card,
    borderColor: colours.cardBorder,
    borderWidth,
    borderRadius: radius.card,
    boxShadow: '0 2px 8px rgba(44, 40, 37, 0.04)',
  };
}

/** True when text is so large for this screen that things side by side should stack. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 270;
}
