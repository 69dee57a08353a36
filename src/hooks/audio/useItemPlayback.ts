import { useTransition } from 'react';
import type { PlaybackTarget } from '@/lib/audio/playback';
import { useMedia } from '@/providers/MediaProvider';
import { useItemStatus } from '@/store/media/playback';

type ItemPlayback = { isCurrent: boolean; isPlaying: boolean; isLoading: boolean; togglePlayback(): void };

/** The play button of one chapter or track: it starts the item, and then pauses and resumes it. */
export function useItemPlayback(itemId: string, target: PlaybackTarget): ItemPlayback {
  const { playback } = useMedia();
  const status = useItemStatus(itemId);
  const [isStarting, startTransition] = useTransition();
  return {
    isCurrent: status !== undefined,
    isPlaying: status === 'playing',
    isLoading: isStarting || status === 'loading',
    togglePlayback: () =>
      status ? playback.togglePlayback() : startTransition(() => playback.playTarget(target)),
  };
}
