export type AudioSource = { uri: string; title: string; artist: string; startSec: number; speed: number };

export type PlayerStatus = 'loading' | 'playing' | 'paused';

/** These events also arrive while the screen is locked, when timers may not fire. */
export type AudioPlayerListener = {
  onStatusChange(status: PlayerStatus): void;
  onPositionChange(positionSec: number): void;
  onEnd(): void;
  onError(error: unknown): void;
};

export type AudioPlayer = {
  /** Replaces the source and plays it. The previous source reports no position or end after this call. */
  loadSource(source: AudioSource): Promise<void>;
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  setSpeed(speed: number): void;
  /** Stops playback and removes the lock-screen controls. */
  unloadSource(): void;
};
