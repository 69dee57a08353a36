import { z } from 'zod';
import { create } from 'zustand';
import { PLAYBACK_SPEEDS, type PlaybackItem } from '@/lib/audio/playback';
import { createSleepTimer, type SleepOption, type SleepTimer } from '@/lib/audio/sleepTimer';
import { passageIdSchema } from '@/lib/bible/passageIdSchema';
import type { PlayerStatus } from '@/services/media/audioPlayer';
import { createValueStore } from '../persistence';

export const listeningPositionStore = createValueStore(
  {
    name: 'listeningPosition',
    version: 1,
    schema: z.object({ chapterId: passageIdSchema, positionSec: z.int().nonnegative() }).nullable(),
    isBackedUp: true,
  },
  null,
);

/** Applies to the audio Bible. Music always plays at its own speed. */
export const playbackSpeedStore = createValueStore(
  { name: 'playbackSpeed', version: 1, schema: z.literal(PLAYBACK_SPEEDS), isBackedUp: true },
  1,
);

type PlaybackState = {
  item: PlaybackItem | null;
  status: PlayerStatus | 'failed';
  positionSec: number;
  sleepTimer: SleepTimer;
};

export const usePlaybackStore = create<PlaybackState>(() => ({
  item: null,
  status: 'paused',
  positionSec: 0,
  sleepTimer: { option: 'off' },
}));

export function setSleepTimer(option: SleepOption): void {
  usePlaybackStore.setState({ sleepTimer: createSleepTimer(option, new Date()) });
}

/** Returns undefined unless the player holds the chapter or track with `itemId`. */
export function useItemStatus(itemId: string): PlaybackState['status'] | undefined {
  return usePlaybackStore(({ item, status }) => (item?.id === itemId ? status : undefined));
}

/** Skips the write while the position is within `toleranceSec` of the saved one. */
export function saveListeningPosition(toleranceSec: number): void {
  const { item, positionSec } = usePlaybackStore.getState();
  if (item?.target.kind !== 'chapter') return;

  const savedPosition = listeningPositionStore.getValue();
  const wholeSeconds = Math.floor(positionSec);
  const isSaved =
    savedPosition?.chapterId === item.id &&
    Math.abs(savedPosition.positionSec - wholeSeconds) <= toleranceSec;
  if (!isSaved) listeningPositionStore.setValue({ chapterId: item.id, positionSec: wholeSeconds });
}
