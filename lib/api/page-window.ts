import { onlineManager, type InfiniteData, type QueryKey } from '@tanstack/react-query';

import type { Page } from './paging';
import { queryClient } from './query-client';

/** The pages before and after the visible one that are kept up to date. */
const PAGE_MARGIN = 2;
const WINDOW_PAGE_COUNT = 2 * PAGE_MARGIN + 1;

export interface PageWindow {
  /** Call with the index of the first visible item. */
  setVisibleIndex: (itemIndex: number) => void;
  /** Returns the cached page for `pageParam` if it is above the window, where a refetch skips it. */
  findSkippedPage: (pageParam: unknown) => Page<unknown> | undefined;
  /** Call when the list leaves the screen. It next opens at the top. */
  reset: () => void;
}

/**
 * TanStack Query refetches every loaded page of an infinite query, one after the other. This limits
 * a refetch to the pages around the visible one: later pages are dropped, and earlier ones are
 * refetched when the user scrolls back to them.
 */
export function createPageWindow(queryKey: QueryKey): PageWindow {
  let visiblePageIndex = 0;
  let lastSkippedPageIndex = -1;

  function getData(): InfiniteData<Page<unknown>> {
    return queryClient.getQueryData(queryKey) ?? { pages: [], pageParams: [] };
  }

  function dropPagesBelowWindow(): void {
    const pageCount = Math.max(WINDOW_PAGE_COUNT, visiblePageIndex + PAGE_MARGIN + 1);
    const { pages, pageParams } = getData();
    // Offline, a dropped page could not be loaded again.
    if (pages.length <= pageCount || !onlineManager.isOnline()) return;
    queryClient.setQueryData(
      queryKey,
      { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) },
      { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
    );
  }

  function invalidateQuery(refetchType: 'active' | 'none'): void {
    lastSkippedPageIndex = -1;
    void queryClient.invalidateQueries({ queryKey, exact: true, refetchType });
  }

  return {
    setVisibleIndex(itemIndex) {
      const pageSize = getData().pages[0]?.items.length;
      visiblePageIndex = pageSize ? Math.floor(itemIndex / pageSize) : 0;
      dropPagesBelowWindow();
      if (visiblePageIndex <= lastSkippedPageIndex) invalidateQuery('active');
    },

    findSkippedPage(pageParam) {
      const { pages, pageParams } = getData();
      const pageIndex = pageParams.indexOf(pageParam);
      if (pageIndex < 0 || pageIndex >= visiblePageIndex - PAGE_MARGIN) return undefined;
      lastSkippedPageIndex = pageIndex;
      return pages[pageIndex];
    },

    reset() {
      if (getData().pages.length <= WINDOW_PAGE_COUNT && lastSkippedPageIndex < 0) return;
      visiblePageIndex = 0;
      dropPagesBelowWindow();
      invalidateQuery('none');
    },
  };
}
