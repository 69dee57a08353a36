import type { ChapterLocation } from '../bible/books';
import type { Track } from './catalogs';

export const PLAYBACK_SPEEDS = [0.75, 1, 1.25, 1.5] as const;
export const SKIP_INTERVAL_SEC = 15;

export type PlaybackSpeed = (typeof PLAYBACK_SPEEDS)[number];

/** What the user asked to hear. A track carries the list in which it plays. */
export type PlaybackTarget =
  { kind: 'chapter'; location: ChapterLocation } | { kind: 'track'; tracks: Track[]; index: number };

export type PlaybackItem = {
  target: PlaybackTarget;
  /** A chapter id or a track id. */
  id: string;
  title: string;
  subtitle: string;
  durationSec: number;
  uri: string;
};

export type PlaybackFailure = 'downloadNeeded' | 'connectionNeeded' | 'notRecorded' | 'unplayable';

/** Returns the likely cause of a player error on `item`. */
export function getPlayerFailure(item: PlaybackItem | null, isOnline: boolean): PlaybackFailure {
  const isStream = item?.uri.startsWith('http');
  return isStream && !isOnline ? 'connectionNeeded' : 'unplayable';
}
