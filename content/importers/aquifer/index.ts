import type { Passage } from '@/lib/bible/passage';
import type { Block } from '@/lib/text/blocks';
import correctionsJson from '../../data/articles/corrections.json';
import type { ImportContext } from '../../packImporter';
import { linkCitations } from '../citations';
import { applyCorrections, type Corrections } from '../corrections';
import { convertParagraphsToBlocks } from './blocks';
import { type ArticleSourceId, type Exclusion, EXCLUSIONS } from './exclusions';
import { parseParagraphs, type SourceParagraph } from './html';
import { type ArticleHeader, readSourceArticles } from './sourceFiles';
import { removeTranslatorAdvice } from './translatorAdvice';

export type Article = ArticleHeader & {
  /** Empty for an article that only points to others. */
  blocks: Block[];
  /** The `referenceId` or `id` of each article that the text links to, as the source writes it. */
  linkedIds: string[];
};

const CORRECTIONS: Partial<Record<ArticleSourceId, Corrections>> = correctionsJson;

/** Each of their articles is about one book, and cites it without its name. */
const SINGLE_BOOK_SOURCE_IDS: ArticleSourceId[] = ['studyNotes', 'bookIntroductions'];

/** Reads the articles of a source in its own order, without the excluded articles and paragraphs. */
export function readArticles(
  context: Pick<ImportContext, 'getSourceDirectory'>,
  sourceId: ArticleSourceId,
): Article[] {
  const sourceArticles = applyCorrections(
    readSourceArticles(context.getSourceDirectory(sourceId)),
    CORRECTIONS[sourceId] ?? {},
  );
  const notes = sourceId === 'studyNotes' ? sourceArticles : [];
  const passagesByNoteId = new Map(notes.map((note) => [note.referenceId, note.passages]));

  return sourceArticles.flatMap(({ html, ...article }) => {
    const exclusion: Exclusion | undefined = EXCLUSIONS[sourceId][article.id];
    if (exclusion && !exclusion.paragraphIndexes) return [];

    const includedParagraphs = parseParagraphs(html)
      .filter((_, index) => !exclusion?.paragraphIndexes?.includes(index))
      .map((paragraph) => resolveNoteLinks(paragraph, passagesByNoteId));
    const paragraphs =
      sourceId === 'translationWords' ? removeTranslatorAdvice(includedParagraphs) : includedParagraphs;
    const ownBook = SINGLE_BOOK_SOURCE_IDS.includes(sourceId) ? article.passages.at(0)?.book : undefined;
    return {
      ...article,
      blocks: convertParagraphsToBlocks(paragraphs).map((block) =>
        block.type === 'paragraph' ? { ...block, content: linkCitations(block.content, ownBook) } : block,
      ),
      linkedIds: [...new Set(paragraphs.flatMap((paragraph) => paragraph.linkedIds))],
    };
  });
}

/** Makes a link to another note a link to that note's verses. */
function resolveNoteLinks(
  paragraph: SourceParagraph,
  passagesByNoteId: Map<string, Passage[]>,
): SourceParagraph {
  const runs = paragraph.runs.map((run) =>
    run.noteId ? { ...run, passages: passagesByNoteId.get(run.noteId) ?? [] } : run,
  );
  return { ...paragraph, runs };
}
