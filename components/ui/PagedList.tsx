import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { replaceEqualDeep } from '@tanstack/react-query';
import {
  type ComponentType,
  memo,
  type ReactElement,
  type ReactNode,
  useContext,
  useState,
  useEffect,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/hooks/use-is-online';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { buildListEntries, type ListEntry, type ListSection } from '@/lib/list-entries';
import { spacing } from '@/lib/theme';

import { AnimatedCell, ListEntriesContext } from './AnimatedCell';
import { Button } from './Button';
import { ListGroupItem } from './ListGroup';
import { getVisibleData, QueryFallback, type QueryResult, StaleNotice } from './QueryState';
import { ScreenBottomPaddingContext } from './Screen';
import { SectionHeader } from './SectionHeader';
import { CardsSkeleton, RowsSkeleton } from './Skeleton';
import { Spinner } from './Spinner';
import { Column } from './Stack';

interface PagedQueryResult<Item> extends QueryResult<Item[]> {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
  setVisibleIndex?: (itemIndex: number) => void;
}

interface PagedListProps<Item> {
  query: PagedQueryResult<Item>;
  /** A component declared at module level; it renders again only when its item changes. */
  ItemComponent: ComponentType<{ item: Item }>;
  section?: ListSection<Item>;
  /** `cards` spaces the items; `grouped` joins the rows of each section in one card. */
  variant?: 'cards' | 'grouped';
  /** Scrolls with the list and stays visible in every state. */
  header?: ReactNode;
  /** Follows the last page. */
  footer?: ReactNode;
  empty: ReactNode;
  /** The list scrolls to this item whenever the id changes. */
  visibleItemId?: string;
  skeleton?: ReactNode;
  /** Replaces the default refetch when the header has queries of its own. */
  onRefresh?: () => Promise<unknown>;
}

/** The content of a `<Screen scroll={false}>`: every query state, refresh and infinite scroll. */
export function PagedList<Item extends { id: string }>({
  query,
  ItemComponent,
  section,
  variant = 'cards',
  header,
  footer,
  empty,
  visibleItemId,
  skeleton = variant === 'cards' ? <CardsSkeleton /> : <RowsSkeleton />,
  onRefresh = () => query.refetch(),
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const paddingBottom = useContext(ScreenBottomPaddingContext);
  const refreshControl = useRefreshControl(onRefresh);
  const items = getVisibleData(query);
  const [isHidden, setIsHidden] = useState(false);
  const entries = buildListEntries(items ?? [], section, query.hasNextPage);

  const listRef = useRef<FlashListRef<ListEntry<Item>>>(null);
  const visibleIndex = entries.findIndex((entry) => entry.key === visibleItemId);
  useEffect(() => {
    if (visibleIndex < 0) return;
    void listRef.current?.scrollToIndex({ index: visibleIndex, viewPosition: 0.5, animated: true });
  }, [visibleIndex]);

  function loadNextPage(): void {
    if (isOnline && query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function reportVisibleIndex(viewableEntries: ViewToken<ListEntry<Item>>[]): void {
    const key = viewableEntries.find(({ item: entry }) => entry?.kind === 'item')?.item.key;
    const itemIndex = items?.findIndex(({ id }) => id === key) ?? -1;
    if (itemIndex >= 0) query.setVisibleIndex?.(itemIndex);
  }

  const list = (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={(entry) => entry.key}
      CellRendererComponent={AnimatedCell}
      getItemType={(entry) => entry.kind}
      renderItem={({ item: entry }) =>
        entry.kind === 'header' ? (
          <View style={styles.spaced}>
            <SectionHeader title={entry.title} detail={entry.detail} />
          </View>
        ) : (
          <MemoizedRow
            ItemComponent={ItemComponent}
            item={entry.item}
            isGrouped={variant === 'grouped'}
            isFirst={variant === 'grouped' && entry.isFirst}
            isLast={variant === 'grouped' && entry.isLast}
          />
        )
      }
      ListHeaderComponent={
        <Column style={header || !isOnline || query.error ? styles.spaced : undefined}>
          {items && <StaleNotice query={query} />}
          {header}
        </Column>
      }
      ListEmptyComponent={
        <>{items ? empty : <QueryFallback query={query} skeleton={skeleton} />}</>
      }
      ListFooterComponent={
        <Column>
          {query.isFetchingNextPage && <Spinner />}
          {query.isFetchNextPageError && !query.isFetching && (
            <Button
              variant="link"
              label={t('common.retry')}
              onPress={() => query.fetchNextPage()}
            />
          )}
          {items && !query.hasNextPage && footer}
        </Column>
      }
      onViewableItemsChanged={({ viewableItems }) => reportVisibleIndex(viewableItems)}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      // Anchoring would hide an item that a live update inserts at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      // Lets a hardware keyboard scroll rows that have no control.
      focusable
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom,
      }}
    />
  );

  // FlashList measures the rows of a hidden screen as 0 high. Once emptied it keeps that estimate
  // and never draws a row again, so an empty list is unmounted while it is hidden.
  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => setIsHidden(nativeEvent.layout.width === 0)}
    >
      <ListEntriesContext value={entries}>
        {isHidden && !items?.length ? null : list}
      </ListEntriesContext>
    </View>
  );
}

interface RowProps<Item> {
  ItemComponent: ComponentType<{ item: Item }>;
  item: Item;
  isGrouped: boolean;
  isFirst: boolean;
  isLast: boolean;
}

function PagedListRow<Item>({
  ItemComponent,
  item,
  isGrouped,
  isFirst,
  isLast,
}: RowProps<Item>): ReactElement {
  const content = <ItemComponent item={item} />;
  return (
    <View style={(!isGrouped || isLast) && styles.spaced}>
      {isGrouped ? (
        <ListGroupItem isFirst={isFirst} isLast={isLast}>
          {content}
        </ListGroupItem>
      ) : (
        content
      )}
    </View>
  );
}

// Props are compared by value: an insertion gives every later item a new identity in the query
// cache. The cast restores the type parameter that `memo` erases.
const MemoizedRow = memo(
  PagedListRow,
  (previous, next) => replaceEqualDeep(previous, next) === previous,
) as typeof PagedListRow;

const styles = StyleSheet.create({ fill: { flex: 1 }, spaced: { paddingBottom: spacing.md } });
