import type { InfiniteData } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/**
 * Spread after a generated `…InfiniteOptions()`; the query's `data` is then the flat item list.
 * The generated query function reads an object page parameter as extra request options, so `{}`
 * requests the first page.
 */
export const cursorPaging = {
  initialPageParam: {},
  getNextPageParam: (lastPage: Page<unknown>): string | null => lastPage.nextCursor,
  select: <Item>(data: InfiniteData<Page<Item>>): Item[] =>
    data.pages.flatMap((page) => page.items),
};
