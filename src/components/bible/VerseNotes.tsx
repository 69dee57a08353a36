import type { ReactNode } from 'react';
import { bibleStrings } from '@/constants/strings/bible';
import { filterOverlapping, getChapterKey } from '@/lib/bible/annotations';
import { parsePassageIdOrThrow, type Passage } from '@/lib/bible/passage';
import { noteDraftsStore, useChapterAnnotations } from '@/store/annotations';
import { useStoredEntries } from '@/store/persistence';
import { NotePreview } from './NotePreview';

/** The saved notes and unsaved drafts that overlap `passage`. */
export function VerseNotes({
  passage,
  onOpen,
}: {
  passage: Passage;
  onOpen(passageId: string): void;
}): ReactNode {
  const { notes } = useChapterAnnotations(passage);
  const drafts = Object.entries(useStoredEntries(noteDraftsStore))
    .filter(([ref]) => getChapterKey(parsePassageIdOrThrow(ref)) === getChapterKey(passage))
    .map(([ref, text]) => ({ ref, body: bibleStrings.note.formatDraft(text) }));

  return filterOverlapping([...notes, ...drafts], passage).map(({ ref, body }, index) => (
    <NotePreview key={index} body={body} onPress={() => onOpen(ref)} />
  ));
}
