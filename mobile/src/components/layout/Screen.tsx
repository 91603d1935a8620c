import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type HostInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsInView } from '../../hooks/feedback';
import { useDevice } from '../../providers/runtime-context';
import { themedStyles } from '../../theme/styles';
import { pageMargin } from '../../theme/theme';
import { OfflineStrip } from '../states/OfflineStrip';
import { Toast } from '../states/Toast';
import { FocusMemory, focusSoon } from './focus-memory';
import { Header } from './Header';
import { Stack } from './Stack';

/** Lets a toast sit above the main action, and never on it. */
const ReportFooterHeight = createContext<((height: number) => void) | null>(null);

interface ScreenProps {
  /** Without one there is no header. */
  title?: string;
  actions?: ReactNode;
  /** A `Body` or a list, then perhaps a `Footer`. */
  children: ReactNode;
}

export function Screen({ title, actions, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { screenReader } = useDevice();
  const { bottom } = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  const lastUsed = useRef<HostInstance>(null);
  const heading = useRef<HostInstance>(null);
  useEffect(
    () => (isFocused ? focusSoon(screenReader, lastUsed.current ? lastUsed : heading) : undefined),
    [isFocused, screenReader],
  );

  return (
    <FocusMemory value={lastUsed}>
      <View style={[styles.screen, !isTab && { paddingBottom: bottom }]}>
        {title && (
          <Header
            ref={heading}
            title={title}
            actions={actions}
            onBack={!isTab && navigation.canGoBack() ? navigation.goBack : undefined}
          />
        )}
        <OfflineStrip />
        <View style={styles.screen}>
          <IsInView value={isFocused}>
            <ReportFooterHeight value={setFooterHeight}>{children}</ReportFooterHeight>
          </IsInView>
          {isFocused && <Toast footerHeight={footerHeight} />}
        </View>
      </View>
    </FocusMemory>
  );
}

/** The main action, pinned above the keyboard and the safe area. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const reportHeight = use(ReportFooterHeight);
  return (
    // It scrolls only when very large text would have it fill the screen.
    <ScrollView
      style={styles.footer}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <Stack gap={8} style={styles.footerContent}>
        {children}
      </Stack>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colours, borderWidth }) => ({
  screen: { flex: 1, backgroundColor: colours.page },
  footer: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '50%',
    borderTopWidth: borderWidth,
    borderColor: colours.cardBorder,
  },
  footerContent: { paddingHorizontal: pageMargin, paddingVertical: 12 },
}));
