import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View, type HostInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../../hooks/pull-to-refresh';
import { useDevice } from '../../providers/runtime-context';
import { themedStyles } from '../../theme/styles';
import { cardGap, pageMargin } from '../../theme/theme';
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
  useEffect(
    () => (isFocused && lastUsed.current ? focusSoon(screenReader, lastUsed) : undefined),
    [isFocused, screenReader],
  );

  return (
    <FocusMemory value={lastUsed}>
      <View style={[styles.screen, !isTab && { paddingBottom: bottom }]}>
        {title && (
          <Header
            title={title}
            actions={actions}
            onBack={!isTab && navigation.canGoBack() ? navigation.goBack : undefined}
          />
        )}
        <OfflineStrip />
        <View style={styles.screen}>
          <ReportFooterHeight value={setFooterHeight}>{children}</ReportFooterHeight>
          {isFocused && <Toast footerHeight={footerHeight} />}
        </View>
      </View>
    </FocusMemory>
  );
}

interface BodyProps {
  children?: ReactNode;
  /** Shown edge to edge, above the rest. */
  cover?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A screen's scrolling stack of cards. */
export function Body({ children, cover, onRefresh }: BodyProps): ReactNode {
  const styles = useStyles();
  const pull = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrolled}
      refreshControl={onRefresh && <RefreshControl {...pull} />}
    >
      {cover}
      {children && <View style={styles.body}>{children}</View>}
    </ScrollView>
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
  scrolled: { flexGrow: 1, justifyContent: 'center' },
  body: { flexGrow: 1, gap: cardGap, padding: pageMargin, paddingBottom: 24 },
  footer: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '50%',
    borderTopWidth: borderWidth,
    borderColor: colours.cardBorder,
  },
  footerContent: { paddingHorizontal: pageMargin, paddingVertical: 12 },
}));
