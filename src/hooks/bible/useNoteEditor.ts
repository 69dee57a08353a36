import { useState } from 'react';
import { bibleStrings } from '@/constants/strings/bible';
import { MAX_NOTE_LENGTH, type Note } from '@/lib/bible/annotations';
import { formatPassageId, type Passage } from '@/lib/bible/passage';
import { noteDraftsStore } from '@/store/annotations';
import { useStoredEntry } from '@/store/persistence';
import { showToast } from '@/store/toast';
import { deleteAnnotationWithUndo, useVerseAnnotations } from './useVerseAnnotations';

type NoteEditor = {
  text: string;
  error?: string;
  savedNote?: Note;
  /** True when the editor opened on text that was typed earlier and not saved. */
  isDraftRestored: boolean;
  changeText(text: string): void;
  discardDraft(): void;
  saveNote(): void;
  deleteNote(): void;
};

export function useNoteEditor(passage: Passage, onDone: () => void): NoteEditor {
  const passageId = formatPassageId(passage);
  const annotations = useVerseAnnotations(passage);
  const draft = useStoredEntry(noteDraftsStore, passageId);
  const [hadDraftOnOpen] = useState(draft !== undefined);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const savedText = annotations.note?.body ?? '';
  const text = draft ?? savedText;
  const validationError = findNoteError(text);

  function discardDraft(): void {
    noteDraftsStore.removeEntry(passageId);
  }

  return {
    text,
    error: hasSubmitted || text.length > MAX_NOTE_LENGTH ? validationError : undefined,
    savedNote: annotations.note,
    isDraftRestored: hadDraftOnOpen && draft !== undefined,
    changeText: (newText) =>
      newText === savedText ? discardDraft() : noteDraftsStore.setEntry(passageId, newText),
    discardDraft,
    saveNote() {
      setHasSubmitted(true);
      if (validationError) return;
      annotations.saveNote(text.trim());
      discardDraft();
      showToast(bibleStrings.note.saved);
      onDone();
    },
    deleteNote() {
      if (annotations.note) deleteAnnotationWithUndo(annotations.note);
      discardDraft();
      onDone();
    },
  };
}

function findNoteError(text: string): string | undefined {
  if (text.length > MAX_NOTE_LENGTH) return bibleStrings.note.tooLong;
  return text.trim() === '' ? bibleStrings.note.empty : undefined;
}
