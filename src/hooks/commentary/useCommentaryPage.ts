import type { UseQueryResult } from '@tanstack/react-query';
import { commentaryStrings } from '@/constants/strings/commentary';
import { containsVerse, listVerseLocations, parsePassageIdOrThrow, type Passage } from '@/lib/bible/passage';
import { formatReference } from '@/lib/bible/referenceFormat';
import type { CommentaryNote, CommentaryWork } from '@/lib/commentary/commentaryPack';
import type { Block } from '@/lib/text/blocks';
import { readCommentary } from '@/repository/commentary';
import { readPassageVerses, type Verse } from '@/repository/verses';
import { usePackQuery } from '../usePackQuery';

type CommentaryPage = { work: CommentaryWork; blocks: Block[] };

/** A note on more verses is an overview, and the notes after it quote them. */
const MAX_QUOTED_VERSE_COUNT = 5;

/** A chapter quotes the verses above each note. Selected verses are shown once, by the screen. */
export function useCommentaryPage(passage: Passage): UseQueryResult<CommentaryPage> {
  return usePackQuery(['commentaryPage', passage], async (packReader) => {
    const [{ work, ownNotes, contextNotes }, quotableVerses] = await Promise.all([
      readCommentary(packReader, passage),
      passage.verse === undefined ? readPassageVerses(packReader, passage) : [],
    ]);
    const ownBlocks = ownNotes.flatMap((note) => listOwnNoteBlocks(note, quotableVerses));
    return { work, blocks: [...ownBlocks, ...contextNotes.flatMap(listContextNoteBlocks)] };
  });
}

function listOwnNoteBlocks(note: CommentaryNote, quotableVerses: Verse[]): Block[] {
  const passage = parsePassageIdOrThrow(note.passageId);
  const isOverview = listVerseLocations(passage).length > MAX_QUOTED_VERSE_COUNT;
  const quotedVerses = isOverview ? [] : quotableVerses.filter((verse) => containsVerse(passage, verse));
  return [
    { type: 'heading', text: formatReference(passage) },
    ...quotedVerses.map(({ verse, text }): Block => ({ type: 'verse', verse, text })),
    ...note.blocks,
  ];
}

function listContextNoteBlocks(note: CommentaryNote): Block[] {
  const reference = formatReference(parsePassageIdOrThrow(note.passageId));
  return [{ type: 'heading', text: commentaryStrings.formatContextHeading(reference) }, ...note.blocks];
}
