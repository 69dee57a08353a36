import { useEffect } from 'react';
import type { PlaybackItem } from '@/lib/audio/playback';
import { type ChapterLocation, CHAPTERS, getChapterIndex } from '@/lib/bible/books';
import { usePlaybackStore } from '@/store/media/playback';

const subscribeToPlayback = usePlaybackStore.subscribe;

function isItemAtChapter(item: PlaybackItem | null, chapterIndex: number): boolean {
  return item?.target.kind === 'chapter' && getChapterIndex(item.target.location) === chapterIndex;
}

/** Opens the next chapter when playback advances from the one that the reader shows. */
export function useFollowPlayback(
  chapterIndex: number,
  openChapter: (location: ChapterLocation) => void,
): void {
  useEffect(
    () =>
      subscribeToPlayback(({ item }, { item: previousItem }) => {
        if (item === previousItem) return;
        if (isItemAtChapter(previousItem, chapterIndex) && isItemAtChapter(item, chapterIndex + 1)) {
          openChapter(CHAPTERS[chapterIndex + 1]);
        }
      }),
    [chapterIndex, openChapter],
  );
}
