import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';
import type { ChapterPagerProps } from '../chapterPager';

/** The native pager mounts one view per page, so it holds a window of pages and not every chapter. */
const WINDOW_RADIUS = 15;

export function ChapterPager({
  pageIndex,
  pageCount,
  onPageChange,
  renderPage,
}: ChapterPagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  const swipedPageIndex = useRef(pageIndex);
  const [centerIndex, setCenterIndex] = useState(pageIndex);
  const [preloadRadius, setPreloadRadius] = useState(0);
  if (Math.abs(pageIndex - centerIndex) >= WINDOW_RADIUS) setCenterIndex(pageIndex);

  const firstIndex = Math.max(0, centerIndex - WINDOW_RADIUS);
  const endIndex = Math.min(pageCount, centerIndex + WINDOW_RADIUS + 1);
  const windowIndexes = Array.from({ length: endIndex - firstIndex }, (_, offset) => firstIndex + offset);

  useEffect(() => {
    if (swipedPageIndex.current === pageIndex) return;
    swipedPageIndex.current = pageIndex;
    pagerRef.current?.setPageWithoutAnimation(pageIndex - firstIndex);
  }, [pageIndex, firstIndex]);

  function handlePageSelected(selectedIndex: number): void {
    swipedPageIndex.current = selectedIndex;
    if (selectedIndex !== pageIndex) onPageChange(selectedIndex);
  }

  return (
    <PagerView
      key={centerIndex}
      ref={pagerRef}
      testID="chapter-pager"
      layoutDirection="rtl"
      initialPage={centerIndex - firstIndex}
      onPageSelected={({ nativeEvent }) => handlePageSelected(firstIndex + nativeEvent.position)}
      onPageScrollStateChanged={() => setPreloadRadius(1)}
      style={{ flex: 1 }}
    >
      {windowIndexes.map((index) => (
        <View key={index} collapsable={false}>
          {Math.abs(index - pageIndex) <= preloadRadius && renderPage(index)}
        </View>
      ))}
    </PagerView>
  );
}
