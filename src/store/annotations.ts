import { z } from 'zod';
import {
  type ChapterAnnotations,
  chapterAnnotationsSchema,
  EMPTY_ANNOTATIONS,
  getChapterKey,
} from '@/lib/bible/annotations';
import type { Passage } from '@/lib/bible/passage';
import { createCollectionStore, useStoredEntry } from './persistence';

/** Keyed by chapter, such as `43.3`. */
export const annotationsStore = createCollectionStore({
  name: 'annotations',
  version: 1,
  schema: chapterAnnotationsSchema,
  isBackedUp: true,
});

/** Unsaved note text, keyed by passage id. */
export const noteDraftsStore = createCollectionStore({
  name: 'noteDrafts',
  version: 1,
  schema: z.string(),
  isBackedUp: false,
});

export function useChapterAnnotations(passage: Passage): ChapterAnnotations {
  return useStoredEntry(annotationsStore, getChapterKey(passage)) ?? EMPTY_ANNOTATIONS;
}

export function updateChapterAnnotations(
  passage: Passage,
  applyChange: (chapter: ChapterAnnotations) => ChapterAnnotations,
): void {
  const chapterKey = getChapterKey(passage);
  annotationsStore.setEntry(
    chapterKey,
    applyChange(annotationsStore.getEntry(chapterKey) ?? EMPTY_ANNOTATIONS),
  );
}
