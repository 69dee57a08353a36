import { BOOK_ORDER, getChapterCount } from '@/lib/bible/books';
import { getPassageBounds, parsePassageIdOrThrow } from '@/lib/bible/passage';
import {
  COMMENTARY_INDEX_FILE_NAME,
  type CommentaryIndex,
  type CommentaryNote,
  type CommentaryWork,
  getNoteFileName,
} from '@/lib/commentary/commentaryPack';
import { type Block, demoteHeading } from '@/lib/text/blocks';
import type { PackContent } from '../../packImporter';
import { groupBySize } from '../sizeGroups';

type ChapterNotes = { chapter: number; notes: CommentaryNote[] };

const TARGET_FILE_SIZE_BYTES = 120_000;

export function buildCommentaryPack(work: CommentaryWork, sourceNotes: CommentaryNote[]): PackContent {
  const notes = mergeNotes(sourceNotes);
  const index: CommentaryIndex = { work, firstChaptersByBook: {} };
  const files: PackContent['files'] = { [COMMENTARY_INDEX_FILE_NAME]: index };

  for (const book of BOOK_ORDER) {
    const bookNotes = notes.filter(({ passageId }) => passageId.startsWith(`${book}.`));
    if (bookNotes.length === 0) continue;

    const chapterGroups = groupBySize(listChapterNotes(book, bookNotes), TARGET_FILE_SIZE_BYTES);
    index.firstChaptersByBook[book] = chapterGroups.map((group) => group[0].chapter);
    for (const group of chapterGroups) {
      files[getNoteFileName(book, group[0].chapter)] = [...new Set(group.flatMap((item) => item.notes))];
    }
  }
  return { recordCount: notes.length, files };
}

/** Returns one note for each passage. */
function mergeNotes(notes: CommentaryNote[]): CommentaryNote[] {
  const blocksByPassageId = new Map<string, Block[]>();
  for (const note of notes) {
    const blocks = note.blocks.map(demoteHeading);
    blocksByPassageId.set(note.passageId, [...(blocksByPassageId.get(note.passageId) ?? []), ...blocks]);
  }
  return [...blocksByPassageId].map(([passageId, blocks]) => ({ passageId, blocks }));
}

function listChapterNotes(book: number, bookNotes: CommentaryNote[]): ChapterNotes[] {
  const chapters = Array.from({ length: getChapterCount(book) }, (_, index): ChapterNotes => ({
    chapter: index + 1,
    notes: [],
  }));
  for (const note of bookNotes) {
    const { chapter, endChapter } = getPassageBounds(parsePassageIdOrThrow(note.passageId));
    chapters.slice(chapter - 1, endChapter).forEach(({ notes }) => notes.push(note));
  }
  return chapters;
}
