import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import PagerView from 'react-native-pager-view';
import { ChapterPager } from './ChapterPager';

const onPageChange = jest.fn();

function createPager(pageIndex) {
  return (
    <ChapterPager
      pageIndex={pageIndex}
      pageCount={1000}
      onPageChange={onPageChange}
      renderPage={(index) => <Text>page {index}</Text>}
    />
  );
}

function getPagerProps() {
  return screen.UNSAFE_getByType(PagerView).props;
}

it('renders only the current page before the first swipe', () => {
  render(createPager(500));

  expect(screen.getAllByText(/page/)).toHaveLength(1);
});

it('renders both neighbours once a swipe starts', () => {
  render(createPager(500));

  fireEvent(screen.getByTestId('chapter-pager'), 'pageScrollStateChanged', {
    nativeEvent: { pageScrollState: 'dragging' },
  });

  expect(screen.getAllByText(/page (499|500|501)/)).toHaveLength(3);
});

it('reports a swipe as an index among all pages', () => {
  render(createPager(500));

  fireEvent(screen.getByTestId('chapter-pager'), 'pageSelected', {
    nativeEvent: { position: getPagerProps().initialPage + 1 },
  });

  expect(onPageChange).toHaveBeenLastCalledWith(501);
});

it('lays pages out right to left', () => {
  render(createPager(500));

  expect(getPagerProps().layoutDirection).toBe('rtl');
});

it.each([
  [0, '0', 0],
  [999, '999', -1],
])('has no page beyond page %i', (pageIndex, expectedKey, childIndex) => {
  render(createPager(pageIndex));

  expect(getPagerProps().children.at(childIndex).key).toBe(expectedKey);
});

it('moves its window to a distant page', () => {
  render(createPager(500));

  screen.rerender(createPager(20));

  const { children, initialPage } = getPagerProps();
  expect(children[initialPage].key).toBe('20');
});
