import { z } from 'zod';
import { fileDigestSchema } from '../media/fileDigest';

export const AUDIO_CATALOG_KEY = 'catalogs/audio.json';
export const MUSIC_CATALOG_KEY = 'catalogs/music.json';
export const AUDIO_DIRECTORY = 'audio';
export const MUSIC_DIRECTORY = 'music';

/** `key` is also the path of the downloaded file, so it cannot name another directory. */
export const chapterRecordingSchema = fileDigestSchema.extend({
  key: z.string().regex(/^audio\/\w[\w.-]*$/),
  durationSec: z.number().positive(),
  narrator: z.string().optional(),
});

/** `chapters` is keyed by chapter id, such as `43.3`. */
export const audioCatalogSchema = z.object({ chapters: z.record(z.string(), chapterRecordingSchema) });

const trackSchema = z.object({
  id: z.string(),
  title: z.string(),
  album: z.string().optional(),
  key: z.string(),
  durationSec: z.number().positive(),
});

export const musicCatalogSchema = z.object({ tracks: z.array(trackSchema) });

export type ChapterRecording = z.infer<typeof chapterRecordingSchema>;
export type AudioCatalog = { chapters: Partial<Record<string, ChapterRecording>> };
export type Track = z.infer<typeof trackSchema>;
export type MusicCatalog = z.infer<typeof musicCatalogSchema>;
