import { buildListEntries } from './list-entries';

const items = [
  { id: 'a', day: 'Monday' },
  { id: 'b', day: 'Monday' },
  { id: 'c', day: 'Tuesday' },
];
type Item = (typeof items)[number];
const section = {
  getKey: (item: Item) => item.day,
  getTitle: (item: Item) => item.day,
  getDetail: (sectionItems: Item[]) => String(sectionItems.length),
};

test('puts a header before each run of items with the same key', () => {
  expect(buildListEntries(items, section, false)).toMatchObject([
    { title: 'Monday', detail: '2' },
    { key: 'a', isFirst: true, isLast: false },
    { key: 'b', isFirst: false, isLast: true },
    { title: 'Tuesday', detail: '1' },
    { key: 'c', isFirst: true, isLast: true },
  ]);
});

test('omits the detail of a section that the next page may continue', () => {
  expect(buildListEntries(items, section, true)[3]).toMatchObject({
    title: 'Tuesday',
    detail: undefined,
  });
});

test('adds no header without a section', () => {
  expect(buildListEntries(items, undefined, false).map(({ key }) => key)).toEqual(['a', 'b', 'c']);
});
