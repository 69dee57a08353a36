import { type ReactElement, type TouchEvent, useRef } from 'react';
import type { ChapterPagerProps } from '@/services/chapterPager';

const MIN_SWIPE_DISTANCE = 60;

export function ChapterPager({
  pageIndex,
  pageCount,
  onPageChange,
  renderPage,
}: ChapterPagerProps): ReactElement {
  const startPoint = useRef({ clientX: 0, clientY: 0 });

  function handleTouchEnd({ changedTouches }: TouchEvent): void {
    const distanceX = changedTouches[0].clientX - startPoint.current.clientX;
    const distanceY = changedTouches[0].clientY - startPoint.current.clientY;
    if (Math.abs(distanceX) < Math.max(MIN_SWIPE_DISTANCE, Math.abs(distanceY))) return;

    const nextIndex = pageIndex + Math.sign(distanceX);
    if (nextIndex >= 0 && nextIndex < pageCount) onPageChange(nextIndex);
  }

  return (
    <div
      key={pageIndex}
      data-testid="chapter-pager"
      onTouchStart={({ touches }) => (startPoint.current = touches[0])}
      onTouchEnd={handleTouchEnd}
      style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 }}
    >
      {renderPage(pageIndex)}
    </div>
  );
}
