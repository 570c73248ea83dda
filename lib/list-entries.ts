export interface ListSection<Item> {
  /** Consecutive items with the same key form one section. */
  getKey: (item: Item) => string;
  getTitle: (firstItem: Item) => string;
  getDetail?: (items: Item[]) => string | undefined;
}

export type ListEntry<Item> =
  | { kind: 'header'; key: string; title: string; detail: string | undefined }
  | { kind: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

function splitSections<Item>(items: Item[], section?: ListSection<Item>): [Item, ...Item[]][] {
  const sections: [Item, ...Item[]][] = [];
  for (const item of items) {
    const current = sections.at(-1);
    if (current && section?.getKey(current[0]) === section?.getKey(item)) current.push(item);
    else sections.push([item]);
  }
  return sections;
}

/**
 * Flattens items into the headers and rows of a virtualized list. While `hasMoreItems`, the last
 * section may be incomplete, so it gets no detail such as a count.
 */
export function buildListEntries<Item extends { id: string }>(
  items: Item[],
  section: ListSection<Item> | undefined,
  hasMoreItems: boolean,
): ListEntry<Item>[] {
  return splitSections(items, section).flatMap((sectionItems, sectionIndex, sections) => {
    const rows = sectionItems.map<ListEntry<Item>>((item, index) => ({
      kind: 'item',
      key: item.id,
      item,
      isFirst: index === 0,
      isLast: index === sectionItems.length - 1,
    }));
    if (!section) return rows;
    const isComplete = !hasMoreItems || sectionIndex < sections.length - 1;
    const header: ListEntry<Item> = {
      kind: 'header',
      key: `header-${sectionItems[0].id}`,
      title: section.getTitle(sectionItems[0]),
      detail: isComplete ? section.getDetail?.(sectionItems) : undefined,
    };
    return [header, ...rows];
  });
}
