import { act, renderHook } from '@testing-library/react-native';
import { useNewItemBuffer } from './useNewItemBuffer';

const HEADER_HEIGHT = 300;
const [newItem, oldItem] = [{ id: 'new' }, { id: 'old' }];
const listRef = { current: { getFirstItemOffset: () => HEADER_HEIGHT, scrollToOffset() {} } };

function scrollList(result, y) {
  act(() => result.current.handleScroll({ nativeEvent: { contentOffset: { y } } }));
}

function prependItem({ scrollOffset }) {
  const { result, rerender } = renderHook((items) => useNewItemBuffer(items, listRef), {
    initialProps: [oldItem],
  });
  scrollList(result, scrollOffset);
  rerender([newItem, oldItem]);
  return result;
}

it('shows a new item at once while the start of the list is in view', () => {
  const result = prependItem({ scrollOffset: HEADER_HEIGHT });

  expect(result.current).toMatchObject({ shownItems: [newItem, oldItem], hasNewItems: false });
});

it('omits a new item while the list is scrolled past its start', () => {
  const result = prependItem({ scrollOffset: HEADER_HEIGHT + 1 });

  expect(result.current).toMatchObject({ shownItems: [oldItem], hasNewItems: true });
});

it('shows an omitted item on request', () => {
  const result = prependItem({ scrollOffset: 2000 });

  act(() => result.current.showNewItems());

  expect(result.current.shownItems).toEqual([newItem, oldItem]);
});

it('shows an omitted item when the list returns to its start', () => {
  const result = prependItem({ scrollOffset: 2000 });

  scrollList(result, 0);

  expect(result.current.shownItems).toEqual([newItem, oldItem]);
});
