import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { cursorPaging, type Page } from '@/lib/api/paging';

export type InfiniteList<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Runs a generated `…InfiniteOptions()`; `data` is the items of every loaded page. */
export function useInfiniteList<Item, TError extends Error, TKey extends QueryKey, TPageParam>(
  options: Omit<UseInfiniteQueryOptions<Page<Item>, TError, unknown, TKey, TPageParam>, 'select'>,
): InfiniteList<Item> {
  return useInfiniteQuery({
    // The generated type fixes the selected data and the page parameter, which both change here.
    ...(options as unknown as UseInfiniteQueryOptions<Page<Item>, Error, Item[]>),
    ...cursorPaging,
    select: flattenPages<Item>,
  });
}
