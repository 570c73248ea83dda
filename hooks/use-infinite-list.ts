import {
  hashKey,
  useInfiniteQuery,
  type InfiniteData,
  type QueryFunction,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { createPageWindow, type PageWindow } from '@/lib/api/page-window';
import { cursorPaging, type Page } from '@/lib/api/paging';

export type InfiniteList<Item> = UseInfiniteQueryResult<Item[]> &
  Pick<PageWindow, 'setVisibleIndex'>;

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Runs a generated `…InfiniteOptions()`; `data` is the items of every loaded page. */
export function useInfiniteList<Item, TError extends Error, TKey extends QueryKey, TPageParam>(
  options: Omit<UseInfiniteQueryOptions<Page<Item>, TError, unknown, TKey, TPageParam>, 'select'>,
): InfiniteList<Item> {
  const queryHash = hashKey(options.queryKey);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the key is a new array on each render.
  const pageWindow = useMemo(() => createPageWindow(options.queryKey), [queryHash]);
  useEffect(() => pageWindow.reset, [pageWindow]);

  const fetchPage = options.queryFn as QueryFunction<Page<Item>, QueryKey, unknown>;
  const query = useInfiniteQuery({
    // The generated type fixes the selected data and the page parameter, which both change here.
    ...(options as unknown as UseInfiniteQueryOptions<Page<Item>, Error, Item[]>),
    ...cursorPaging,
    queryFn: (context) =>
      (pageWindow.findSkippedPage(context.pageParam) as Page<Item> | undefined) ??
      fetchPage(context),
    select: flattenPages<Item>,
  });
  return { ...query, setVisibleIndex: pageWindow.setVisibleIndex };
}
