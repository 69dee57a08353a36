import type { z } from 'zod';
import {
  AUDIO_CATALOG_KEY,
  type AudioCatalog,
  audioCatalogSchema,
  MUSIC_CATALOG_KEY,
  type MusicCatalog,
  musicCatalogSchema,
} from '@/lib/audio/catalogs';
import { getTransferFailure } from '@/lib/media/transferError';
import type { MediaStore } from '@/services/media/mediaStore';

/** Resolves to null when the catalog is not published. */
async function readCatalog<T>(mediaStore: MediaStore, key: string, schema: z.ZodType<T>): Promise<T | null> {
  try {
    return schema.parse(JSON.parse(await mediaStore.readText(key)));
  } catch (error) {
    if (getTransferFailure(error) === 'notFound') return null;
    throw error;
  }
}

export async function readAudioCatalog(mediaStore: MediaStore): Promise<AudioCatalog> {
  return (await readCatalog(mediaStore, AUDIO_CATALOG_KEY, audioCatalogSchema)) ?? { chapters: {} };
}

export async function readMusicCatalog(mediaStore: MediaStore): Promise<MusicCatalog> {
  return (await readCatalog(mediaStore, MUSIC_CATALOG_KEY, musicCatalogSchema)) ?? { tracks: [] };
}
