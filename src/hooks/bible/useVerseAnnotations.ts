import { randomUUID } from 'expo-crypto';
import { bibleStrings } from '@/constants/strings/bible';
import { commonStrings } from '@/constants/strings/common';
import * as annotations from '@/lib/bible/annotations';
import { listVerseLocations, parsePassageIdOrThrow, type Passage } from '@/lib/bible/passage';
import { updateChapterAnnotations, useChapterAnnotations } from '@/store/annotations';
import { showToast } from '@/store/toast';

type VerseAnnotations = {
  isBookmarked: boolean;
  /** Null unless every verse of the passage has the same colour. */
  highlightColor: annotations.HighlightColor | null;
  /** The note on exactly this passage. */
  note: annotations.Note | undefined;
  toggleBookmark(): void;
  setHighlight(color: annotations.HighlightColor | null): void;
  saveNote(body: string): void;
};

function createEditContext(): annotations.EditContext {
  return { createId: randomUUID, timestamp: new Date().toISOString() };
}

/** `passage` lies inside one chapter. */
export function useVerseAnnotations(passage: Passage): VerseAnnotations {
  const chapter = useChapterAnnotations(passage);
  const marksByVerse = annotations.getMarksByVerse(chapter);
  const colors = listVerseLocations(passage).map(({ verse }) => marksByVerse.get(verse)?.color ?? null);

  return {
    isBookmarked: annotations.filterOverlapping(chapter.bookmarks, passage).length > 0,
    highlightColor: new Set(colors).size === 1 ? colors[0] : null,
    note: annotations.findNote(chapter, passage),
    toggleBookmark: () =>
      updateChapterAnnotations(passage, (current) =>
        annotations.toggleBookmark(current, passage, createEditContext()),
      ),
    setHighlight: (color) =>
      updateChapterAnnotations(passage, (current) =>
        annotations.setHighlight(current, passage, color, createEditContext()),
      ),
    saveNote: (body) =>
      updateChapterAnnotations(passage, (current) =>
        annotations.saveNote(current, passage, body, createEditContext()),
      ),
  };
}

export function deleteAnnotationWithUndo(annotation: annotations.Annotation): void {
  const passage = parsePassageIdOrThrow(annotation.ref);
  updateChapterAnnotations(passage, (chapter) => annotations.removeAnnotation(chapter, annotation));
  showToast(bibleStrings.annotations.deleted, {
    label: commonStrings.undo,
    onPress: () =>
      updateChapterAnnotations(passage, (chapter) => annotations.insertAnnotation(chapter, annotation)),
  });
}
