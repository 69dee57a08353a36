import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Passage } from '@/lib/bible/passage';
import type { Block } from '@/lib/text/blocks';
import type { ImportContext } from '../../packImporter';
import { convertParagraphsToBlocks } from './blocks';
import { type ArticleSourceId, findExclusion } from './exclusions';
import { parseParagraphs } from './html';
import { parseNumericRange } from './linkTargets';
import { removeTranslatorAdvice } from './translatorAdvice';
import { formatArticleText } from './typography';

export type { ArticleSourceId } from './exclusions';

export type Article = {
  /** The Arabic `content_id`, which `metadata.json` and the exclusion list use. */
  id: string;
  /** The id by which other articles of the source link to this one. */
  referenceId: string;
  title: string;
  /** The passages that the source associates with the article. */
  passages: Passage[];
  /** Empty for an article that only points to others. */
  blocks: Block[];
  /** The `referenceId` or `id` of each article that the text links to, as the source writes it. */
  linkedIds: string[];
};

type SourceArticle = {
  content_id: number | string;
  reference_id: number;
  title: string;
  content: string;
  associations: { passage: { start_ref: string; end_ref: string }[] };
};

/** Reads the articles of a source in its own order, without the excluded articles and paragraphs. */
export function readArticles(
  context: Pick<ImportContext, 'getSourceDirectory'>,
  sourceId: ArticleSourceId,
): Article[] {
  const jsonDirectory = path.join(context.getSourceDirectory(sourceId), 'arb', 'json');
  return readdirSync(jsonDirectory)
    .sort()
    .flatMap((fileName): SourceArticle[] =>
      JSON.parse(readFileSync(path.join(jsonDirectory, fileName), 'utf8')),
    )
    .flatMap((sourceArticle) => convertArticle(sourceId, sourceArticle) ?? []);
}

/** Returns null for an article that is excluded as a whole. */
function convertArticle(sourceId: ArticleSourceId, sourceArticle: SourceArticle): Article | null {
  const id = String(sourceArticle.content_id);
  const exclusion = findExclusion(sourceId, id);
  if (exclusion && !exclusion.paragraphIndexes) return null;

  const includedParagraphs = parseParagraphs(sourceArticle.content).filter(
    (_, index) => !exclusion?.paragraphIndexes?.includes(index),
  );
  const paragraphs =
    sourceId === 'translationWords' ? removeTranslatorAdvice(includedParagraphs) : includedParagraphs;
  return {
    id,
    referenceId: String(sourceArticle.reference_id),
    title: formatArticleText(sourceArticle.title).trim(),
    passages: sourceArticle.associations.passage.flatMap(
      (range) => parseNumericRange(range.start_ref, range.end_ref) ?? [],
    ),
    blocks: convertParagraphsToBlocks(paragraphs),
    linkedIds: [...new Set(paragraphs.flatMap((paragraph) => paragraph.linkedIds))],
  };
}
