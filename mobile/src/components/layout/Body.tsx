import { createContext, useRef, type ComponentRef, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View, type HostInstance } from 'react-native';
import { usePullToRefresh } from '../../hooks/pull-to-refresh';
import { cardGap, pageMargin } from '../../theme/theme';

export const ScrollIntoView = createContext<((view: HostInstance) => void) | null>(null);

interface BodyProps {
  children?: ReactNode;
  /** Shown edge to edge, above the rest. */
  cover?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A screen's scrolling stack of cards. */
export function Body({ children, cover, onRefresh }: BodyProps): ReactNode {
  const pull = usePullToRefresh(onRefresh);
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const cards = useRef<HostInstance>(null);

  function scrollIntoView(view: HostInstance): void {
    if (cards.current)
      view.measureLayout(cards.current, (_left, top) =>
        scroller.current?.scrollTo({ y: top - pageMargin }),
      );
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrolled}
      refreshControl={onRefresh && <RefreshControl {...pull} />}
    >
      {cover}
      {children && (
        <View ref={cards} collapsable={false} style={styles.cards}>
          <ScrollIntoView value={scrollIntoView}>{children}</ScrollIntoView>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrolled: { flexGrow: 1, justifyContent: 'center' },
  cards: { flexGrow: 1, gap: cardGap, padding: pageMargin, paddingBottom: 24 },
});
