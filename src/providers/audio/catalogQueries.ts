import type { FetchQueryOptions } from '@tanstack/react-query';
import type { AudioCatalog, MusicCatalog } from '@/lib/audio/catalogs';
import { readAudioCatalog, readMusicCatalog } from '@/repository/mediaCatalogs';
import type { MediaStore } from '@/services/media/mediaStore';

/** A catalog stays cached, so that the next chapter can start without loading it again. */
const CATALOG_QUERY_OPTIONS = { staleTime: 10 * 60_000, gcTime: Infinity, retry: false };

export function getAudioCatalogQuery(mediaStore: MediaStore): FetchQueryOptions<AudioCatalog> {
  return {
    ...CATALOG_QUERY_OPTIONS,
    queryKey: ['audioCatalog'],
    queryFn: () => readAudioCatalog(mediaStore),
  };
}

export function getMusicCatalogQuery(mediaStore: MediaStore): FetchQueryOptions<MusicCatalog> {
  return {
    ...CATALOG_QUERY_OPTIONS,
    queryKey: ['musicCatalog'],
    queryFn: () => readMusicCatalog(mediaStore),
  };
}
