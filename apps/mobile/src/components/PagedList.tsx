import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, View } from 'react-native';
import { usePalette } from '@/theme/styles';
import { space } from '@/theme/tokens';
import { Notice } from './Notice';
import { FailureView, SkeletonView } from './StateViews';
import { useBottomInset } from './surface/pageInsets';
import { usePullToRefresh } from './surface/usePullToRefresh';

/** The part of a query's or an infinite query's result that a list needs. */
export interface ListSource {
  isPending: boolean;
  isError: boolean;
  refetch: () => unknown;
  isPaused?: boolean;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
  hasPreviousPage?: boolean;
  isFetchingPreviousPage?: boolean;
  fetchPreviousPage?: () => unknown;
}

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, 'getItemType' | 'extraData' | 'testID'> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Rows are recycled: keep a row's state outside it. */
  renderItem: (item: Item, index: number) => ReactElement | null;
  source?: ListSource;
  empty: ReactElement;
  failureMessage?: string;
  header?: ReactElement | null;
  footer?: ReactElement | null;
}

const ROW_GAP = 10;

export function PagedList<Item>({
  items,
  keyOf,
  renderItem,
  source,
  empty,
  failureMessage,
  header,
  footer,
  ...list
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const paddingBottom = useBottomInset() + space.xl;
  const refreshControl = usePullToRefresh(source?.refetch);
  const loadMore = (): void => void source?.fetchNextPage?.();
  const [hasDroppedRows, setHasDroppedRows] = useState(false);
  if (source?.hasPreviousPage && !hasDroppedRows) setHasDroppedRows(true);

  // Offline with nothing cached, a query stays pending and paused for good.
  const hasFailed = source?.isError || (source?.isPending && source.isPaused);
  const placeholder = hasFailed ? (
    <FailureView message={failureMessage} onRetry={() => void source?.refetch()} />
  ) : source?.isPending ? (
    <SkeletonView />
  ) : (
    empty
  );
  const isStale = items.length > 0 && source?.isError && !source.isFetchNextPageError;

  return (
    <FlashList
      {...list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View style={{ paddingBottom: ROW_GAP }}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={
        header || isStale ? (
          <View style={{ gap: ROW_GAP, paddingBottom: ROW_GAP }}>
            {isStale && (
              <Notice
                tone="caution"
                message={t('failure.stale')}
                action={{ label: t('retry'), onPress: () => void source.refetch() }}
              />
            )}
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={placeholder}
      ListFooterComponent={
        <>
          {source?.isFetchingNextPage ? (
            <ActivityIndicator
              aria-label={t('loading')}
              color={palette.accent.solid}
              style={{ padding: space.lg }}
            />
          ) : (
            source?.isFetchNextPageError && (
              <Notice
                tone="bad"
                message={t('failure.more')}
                action={{ label: t('retry'), onPress: loadMore }}
              />
            )
          )}
          {footer}
        </>
      }
      onEndReached={() =>
        source?.hasNextPage && !source.isFetchingNextPage && !source.isFetchNextPageError && loadMore()
      }
      onEndReachedThreshold={1}
      onStartReached={() =>
        source?.hasPreviousPage && !source.isFetchingPreviousPage && void source.fetchPreviousPage?.()
      }
      onStartReachedThreshold={1}
      // Holding the position hides a row that arrives live at the top, so it waits until pages come and go there.
      maintainVisibleContentPosition={{ disabled: !hasDroppedRows }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={{ paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom }}
    />
  );
}
