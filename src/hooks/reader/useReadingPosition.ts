import { useState } from 'react';
import { findResumeIndex } from '@/lib/reader/positions';
import { readingPositionsStore, saveReadingPosition } from '@/store/liturgy/readingPositions';

export type ReadingPositionOptions = {
  /** The key of the remembered position, such as `saint/412`. It must be unique across features. */
  documentId: string;
  /** A prayer, service or hymn resumes after an interruption, and starts from the top on a later occasion. */
  isPrayer?: boolean;
  /** Opens at this block instead of the remembered position. Read once, when the blocks have loaded. */
  initialBlockIndex?: number;
};

type ReadingPositionState = {
  /** The list mounts at `blockIndex`, and `count` changes with each jump. */
  jump: { blockIndex: number; count: number };
  topIndex: number;
  jumpToBlock(blockIndex: number): void;
  reportScroll(topIndex: number, hasReachedEnd: boolean): void;
};

export function useReadingPosition(
  options: ReadingPositionOptions,
  blockCount: number,
): ReadingPositionState {
  const [jump, setJump] = useState(() => {
    const blockIndex =
      options.initialBlockIndex ?? findResumeIndex(readingPositionsStore.getValue(), options, new Date());
    return { blockIndex: blockIndex < blockCount ? blockIndex : 0, count: 0 };
  });
  const [topIndex, setTopIndex] = useState(jump.blockIndex);

  /** A document that was read to its end opens at the top next time. */
  function reportScroll(blockIndex: number, hasReachedEnd: boolean): void {
    setTopIndex(blockIndex);
    saveReadingPosition(options.documentId, hasReachedEnd ? 0 : blockIndex);
  }

  function jumpToBlock(blockIndex: number): void {
    setJump({ blockIndex, count: jump.count + 1 });
    reportScroll(blockIndex, false);
  }

  return { jump, topIndex, jumpToBlock, reportScroll };
}
