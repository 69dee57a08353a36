import { audioStrings } from '@/constants/strings/audio';
import { musicStrings } from '@/constants/strings/music';
import type { AudioCatalog, Track } from '@/lib/audio/catalogs';
import type { PlaybackFailure, PlaybackItem, PlaybackTarget } from '@/lib/audio/playback';
import { getChapterKey } from '@/lib/bible/annotations';
import type { ChapterLocation } from '@/lib/bible/books';
import { formatReference } from '@/lib/bible/referenceFormat';
import type { MediaServices } from '@/services/media';
import { audioDownloadsStore } from '@/store/media/audioDownloads';

export type ItemDependencies = Pick<MediaServices, 'mediaStore' | 'fileStorage'> & {
  isOnline(): boolean;
  loadAudioCatalog(): Promise<AudioCatalog>;
};

type Resolution = Omit<PlaybackItem, 'target'> | { failure: PlaybackFailure };

/** Finds the file or the stream of `target`. Rejects when the catalog cannot be loaded. */
export async function resolveTarget(
  dependencies: ItemDependencies,
  target: PlaybackTarget,
): Promise<Resolution> {
  return target.kind === 'chapter'
    ? resolveChapter(dependencies, target.location)
    : resolveTrack(dependencies, target.tracks[target.index]);
}

async function resolveChapter(
  { mediaStore, fileStorage, isOnline, loadAudioCatalog }: ItemDependencies,
  location: ChapterLocation,
): Promise<Resolution> {
  const id = getChapterKey(location);
  const download = audioDownloadsStore.getEntry(id);
  const isDownloaded = download?.state === 'ready';
  if (!isDownloaded && !isOnline()) return { failure: 'downloadNeeded' };

  const recording = isDownloaded ? download.recording : (await loadAudioCatalog()).chapters[id];
  const uri =
    recording && (isDownloaded ? await fileStorage.getUri(recording.key) : mediaStore.getUrl(recording.key));
  if (!uri) return { failure: 'notRecorded' };

  const { narrator = audioStrings.title, durationSec } = recording;
  return { id, title: formatReference(location), subtitle: narrator, durationSec, uri };
}

function resolveTrack({ mediaStore, isOnline }: ItemDependencies, track: Track): Resolution {
  const { id, title, album = musicStrings.title, durationSec } = track;
  const uri = mediaStore.getUrl(track.key);
  return uri && isOnline()
    ? { id, title, subtitle: album, durationSec, uri }
    : { failure: 'connectionNeeded' };
}
