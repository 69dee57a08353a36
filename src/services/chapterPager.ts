import type { ReactElement } from 'react';

/** A horizontal pager in which the next page lies to the left. */
export type ChapterPagerProps = {
  pageIndex: number;
  pageCount: number;
  onPageChange(pageIndex: number): void;
  renderPage(pageIndex: number): ReactElement;
};
