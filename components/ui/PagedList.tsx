import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isUnavailableError } from '@/api/errors';
import type { PagedQuery } from '@/api/paging';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { ErrorBanner } from './ErrorBanner';
import { ErrorState } from './ErrorState';
import { RowsSkeleton } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

type PagingState =
  'hasNextPage' | 'isFetching' | 'isFetchingNextPage' | 'isFetchNextPageError' | 'fetchNextPage';

/** A list that is loaded at once leaves out the paging state. */
interface ListQuery<Item> extends Partial<Pick<PagedQuery<Item>, PagingState>> {
  data: Item[] | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'numColumns' | 'getItemType' | 'contentContainerStyle'
> {
  ref?: Ref<FlashListRef<Item>>;
  query: ListQuery<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  skeleton?: ReactElement;
  /** Called on pull to refresh, for a header with a query of its own. */
  onRefresh?: () => unknown;
}

/** A recycled list with loading, empty, error, pull-to-refresh and next-page states. Rows supply the gutter. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  emptyState,
  skeleton,
  onRefresh,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));
  const items = isUnavailableError(query.error) ? [] : (query.data ?? []);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  // An empty state is centred, unless the keyboard would cover it there.
  const isCentered = items.length === 0 && !isKeyboardVisible;

  // FlashList reports the end once, so a page that a refetch delays or cancels is requested when that ends.
  const { fetchNextPage } = query;
  const canFetchNextPage = query.hasNextPage && !query.isFetching && !query.error;
  const itemCount = items.length;
  const itemCountAtEnd = useRef<number>(undefined);
  useEffect(() => {
    if (canFetchNextPage && itemCountAtEnd.current === itemCount) void fetchNextPage?.();
  }, [canFetchNextPage, itemCount, fetchNextPage]);

  function renderEmptyContent(): ReactElement {
    if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return query.data ? emptyState : (skeleton ?? <RowsSkeleton />);
  }

  return (
    <FlashList
      {...listProps}
      data={items}
      contentContainerStyle={[contentContainerStyle, isCentered && styles.centered]}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default would scroll a newly inserted first row out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={() => {
        itemCountAtEnd.current = itemCount;
        if (canFetchNextPage) void fetchNextPage?.();
      }}
      ListEmptyComponent={renderEmptyContent()}
      ListFooterComponent={
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
          )}
          {items.length > 0 && (
            <ErrorBanner
              error={query.error}
              onRetry={query.isFetchNextPageError ? query.fetchNextPage : query.refetch}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1 },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
