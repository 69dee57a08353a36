import { getPassageBounds, type Passage } from '@/lib/bible/passage';
import {
  COMMENTARY_INDEX_FILE_NAME,
  type CommentaryIndex,
  type CommentaryNote,
  type CommentaryWork,
  getNoteFileName,
} from '@/lib/commentary/commentaryPack';
import { type SelectedNotes, selectNotes } from '@/lib/commentary/noteSelection';
import { findSegmentIndex } from '@/lib/search/corpus';
import type { PackReader } from '@/services/packReader';

export type Commentary = SelectedNotes & { work: CommentaryWork };

export async function readCommentary(packReader: PackReader, passage: Passage): Promise<Commentary> {
  const { book, chapter, endChapter } = getPassageBounds(passage);
  const index = await packReader.readJson<CommentaryIndex>('commentary', COMMENTARY_INDEX_FILE_NAME);
  const firstChapters = index.firstChaptersByBook[book] ?? [];
  const noteFiles = await Promise.all(
    firstChapters
      .slice(findSegmentIndex(firstChapters, chapter), findSegmentIndex(firstChapters, endChapter) + 1)
      .map((firstChapter) =>
        packReader.readJson<CommentaryNote[]>('commentary', getNoteFileName(book, firstChapter)),
      ),
  );

  // A note that spans two files is in both.
  const notesByPassageId = new Map(noteFiles.flat().map((note) => [note.passageId, note]));
  return { work: index.work, ...selectNotes([...notesByPassageId.values()], passage) };
}
