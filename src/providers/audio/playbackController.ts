import { findAdjacentTarget } from '@/lib/audio/adjacentTarget';
import {
  getPlayerFailure,
  type PlaybackFailure,
  type PlaybackItem,
  type PlaybackSpeed,
  type PlaybackTarget,
} from '@/lib/audio/playback';
import { getChapterKey } from '@/lib/bible/annotations';
import type { MediaServices } from '@/services/media';
import {
  listeningPositionStore,
  playbackSpeedStore,
  saveListeningPosition,
  setSleepTimer,
  usePlaybackStore,
} from '@/store/media/playback';
import { type ItemDependencies, resolveTarget } from './playbackItems';

export type PlaybackController = {
  /** Starts at the remembered position. Never rejects: a failure goes to `reportFailure`. */
  playTarget(target: PlaybackTarget): Promise<void>;
  togglePlayback(): void;
  seekTo(positionSec: number): void;
  skipBy(offsetSec: number): void;
  setSpeed(speed: PlaybackSpeed): void;
  stopPlayback(): void;
};

type Dependencies = ItemDependencies &
  Pick<MediaServices, 'createAudioPlayer'> & { reportFailure(failure: PlaybackFailure): void };

const SAVE_INTERVAL_SEC = 10;

/** A sleep timer that ended longer ago than this ran out during a pause, and does not stop later playback. */
const STALE_TIMER_AGE_MS = 60_000;

const { getState, setState, getInitialState } = usePlaybackStore;

function getStartSec(itemId: string): number {
  if (getState().item?.id === itemId) return getState().positionSec;
  const savedPosition = listeningPositionStore.getValue();
  return savedPosition?.chapterId === itemId ? savedPosition.positionSec : 0;
}

/** Driven by player events alone, because renders and timers can stop while the screen is locked. */
export function createPlaybackController(dependencies: Dependencies): PlaybackController {
  const { createAudioPlayer, isOnline, reportFailure } = dependencies;
  let latestRequestId = 0;

  const player = createAudioPlayer({
    onStatusChange(status) {
      if (status === 'playing' || getState().status !== 'failed') setState({ status });
      if (status === 'paused') saveListeningPosition(0);
    },
    onPositionChange(positionSec) {
      if (getState().status === 'failed') return;
      setState({ positionSec: clampPosition(positionSec) });
      saveListeningPosition(SAVE_INTERVAL_SEC);
      applySleepTimer();
    },
    onEnd: () => void playNextItem(),
    onError: handlePlayerError,
  });

  function handlePlayerError(error: unknown): void {
    console.warn('playback failed', error);
    setState({ status: 'failed' });
    reportFailure(getPlayerFailure(getState().item, isOnline()));
  }

  function applySleepTimer(): void {
    const { endTimeMs } = getState().sleepTimer;
    if (endTimeMs === undefined || Date.now() < endTimeMs) return;
    setSleepTimer('off');
    if (Date.now() - endTimeMs < STALE_TIMER_AGE_MS) player.pause();
  }

  async function loadItem(item: PlaybackItem): Promise<void> {
    const startSec = getStartSec(item.id);
    const speed = item.target.kind === 'chapter' ? playbackSpeedStore.getValue() : 1;
    setState({ item, status: 'loading', positionSec: startSec });
    saveListeningPosition(0);
    await player
      .loadSource({ uri: item.uri, title: item.title, artist: item.subtitle, startSec, speed })
      .catch(handlePlayerError);
  }

  async function playTarget(target: PlaybackTarget, onUnavailable?: () => void): Promise<void> {
    const requestId = ++latestRequestId;
    const resolution = await resolveTarget(dependencies, target).catch((error: unknown) => {
      console.warn('resolving the recording failed', error);
      return { failure: 'connectionNeeded' } as const;
    });
    if (requestId !== latestRequestId) return;
    if (!('failure' in resolution)) return loadItem({ ...resolution, target });
    onUnavailable?.();
    reportFailure(resolution.failure);
  }

  async function playNextItem(): Promise<void> {
    const { item, sleepTimer } = getState();
    if (!item) return;
    const nextTarget = findAdjacentTarget(item.target, 1);
    if (!nextTarget) return stopBefore(item.target);
    if (sleepTimer.option === 'endOfItem') return stopBefore(nextTarget);
    await playTarget(nextTarget, () => stopBefore(nextTarget));
  }

  /** Stops so that listening later continues from the start of `target`. */
  function stopBefore(target: PlaybackTarget): void {
    stopPlayback();
    if (target.kind === 'chapter') {
      listeningPositionStore.setValue({ chapterId: getChapterKey(target.location), positionSec: 0 });
    }
  }

  function stopPlayback(): void {
    latestRequestId++;
    saveListeningPosition(0);
    player.unloadSource();
    setState(getInitialState());
  }

  function seekTo(positionSec: number): void {
    setState({ positionSec: clampPosition(positionSec) });
    saveListeningPosition(0);
    player.seekTo(getState().positionSec);
  }

  return {
    playTarget: (target) => playTarget(target),
    togglePlayback() {
      const { item, status } = getState();
      if (status === 'playing') player.pause();
      else if (status === 'failed' && item) void playTarget(item.target);
      else player.play();
    },
    seekTo,
    skipBy: (offsetSec) => seekTo(getState().positionSec + offsetSec),
    setSpeed(speed) {
      playbackSpeedStore.setValue(speed);
      player.setSpeed(speed);
    },
    stopPlayback,
  };
}

function clampPosition(positionSec: number): number {
  return Math.max(0, Math.min(positionSec, getState().item?.durationSec ?? 0));
}
