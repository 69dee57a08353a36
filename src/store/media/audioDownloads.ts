import { create } from 'zustand';
import { audioDownloadSchema } from '@/lib/audio/downloads';
import { createCollectionStore } from '../persistence';

/** Keyed by chapter id. It describes files on this phone, so a backup leaves it out. */
export const audioDownloadsStore = createCollectionStore({
  name: 'audioDownloads',
  version: 1,
  schema: audioDownloadSchema,
  isBackedUp: false,
});

/** The one download that is transferring. */
export const useDownloadProgressStore = create<{ chapterId: string | null; percentage: number }>(() => ({
  chapterId: null,
  percentage: 0,
}));
