import { CHAPTERS, getChapterIndex } from '../bible/books';
import type { PlaybackTarget } from './playback';

/** Chapters continue across books. Returns null past either end. */
export function findAdjacentTarget(target: PlaybackTarget, offset: 1 | -1): PlaybackTarget | null {
  if (target.kind === 'track') {
    const index = target.index + offset;
    return target.tracks[index] ? { ...target, index } : null;
  }
  const location = CHAPTERS[getChapterIndex(target.location) + offset];
  return location ? { kind: 'chapter', location } : null;
}
