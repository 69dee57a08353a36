import type { Block } from '../text/blocks';

export type CommentaryWork = {
  name: string;
  /** Shown with the name on every page: whose teaching the work is, and its credit. */
  notice: string;
};

export type CommentaryNote = { passageId: string; blocks: Block[] };

export type CommentaryIndex = {
  work: CommentaryWork;
  /** The first chapter of each of a book's note files, ascending from 1. A book without notes is absent. */
  firstChaptersByBook: Partial<Record<number, number[]>>;
};

export const COMMENTARY_INDEX_FILE_NAME = 'index';

/** The file holds every `CommentaryNote` that touches one of its chapters. */
export function getNoteFileName(book: number, firstChapter: number): string {
  return `notes_${book}_${firstChapter}`;
}
