import { getPassageBounds, parsePassageIdOrThrow, type Passage } from '../bible/passage';
import type { CommentaryNote } from './commentaryPack';

export type SelectedNotes = {
  /** The notes inside the verses, or those that start in a whole chapter. In reading order. */
  ownNotes: CommentaryNote[];
  /** The other notes that touch the passage, narrowest first. */
  contextNotes: CommentaryNote[];
};

/** Positions in one book that sort in reading order. */
type VerseRange = { start: number; end: number };

/** Larger than any verse number. */
const CHAPTER_STRIDE = 1000;

function getVerseRange(passage: Passage): VerseRange {
  const { chapter, verse, endChapter, endVerse } = getPassageBounds(passage);
  return { start: chapter * CHAPTER_STRIDE + verse, end: endChapter * CHAPTER_STRIDE + endVerse };
}

/** `notes` must belong to the book of `passage`. */
export function selectNotes(notes: CommentaryNote[], passage: Passage): SelectedNotes {
  const target = getVerseRange(passage);
  const candidates = notes
    .map((note) => ({ note, ...getVerseRange(parsePassageIdOrThrow(note.passageId)) }))
    .filter(({ start, end }) => start <= target.end && end >= target.start);

  function isOwnNote({ start, end }: VerseRange): boolean {
    return start >= target.start && (passage.verse === undefined || end <= target.end);
  }

  return {
    ownNotes: candidates
      .filter(isOwnNote)
      .sort((first, second) => first.start - second.start || second.end - first.end)
      .map(({ note }) => note),
    contextNotes: candidates
      .filter((candidate) => !isOwnNote(candidate))
      .sort((first, second) => first.end - first.start - (second.end - second.start))
      .map(({ note }) => note),
  };
}
