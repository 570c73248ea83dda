/** The largest `limit` that the server accepts. */
export const MAX_PAGE_SIZE = 100;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/**
 * Completes a generated `…InfiniteOptions()`. Its query function reads an object page parameter as
 * extra request options, so `{}` requests the first page.
 */
export const cursorPaging = {
  initialPageParam: {},
  getNextPageParam: (lastPage: Page<unknown>): string | null => lastPage.nextCursor,
};
