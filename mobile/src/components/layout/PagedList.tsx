import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/pull-to-refresh';
import type { PagedQuery } from '../../hooks/queries';
import { cardGap, pageMargin } from '../../theme/theme';
import { Button } from '../controls/Button';
import { NoData, RefreshFailure } from '../states/Loaded';
import { FailureNotice } from '../states/Notice';
import type { SkeletonShape } from '../states/Skeleton';
import { Stack } from './Stack';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactNode;
  header?: ReactNode;
  columns?: number;
  skeleton?: SkeletonShape;
}

/** An endless list, with its loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  columns = 1,
  skeleton = 'cards',
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const pull = usePullToRefresh(query.refetch);

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <FlashList
      {...pull}
      key={columns}
      data={query.data}
      numColumns={columns}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      // A new first item should be seen, not slipped in above the fold.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        header || query.isRefetchError ? (
          <Stack style={styles.cell}>
            {header}
            <RefreshFailure query={query} />
          </Stack>
        ) : null
      }
      ListEmptyComponent={
        <View style={styles.cell}>
          {query.data ? empty : <NoData query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <View style={styles.cell}>
            <FailureNotice error={query.isFetchNextPageError && query.error} />
            <Button
              kind="quiet"
              label={t('common.showMore')}
              onPress={loadMore}
              isBusy={query.isFetchingNextPage}
              needsNetwork
            />
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: pageMargin - cardGap / 2 },
  cell: { flexGrow: 1, padding: cardGap / 2 },
});
