import { getBookName } from '@/lib/bible/books';
import {
  type ArticleFile,
  getShelfFileName,
  LIBRARY_INDEX_FILE_NAME,
  SHELF_IDS,
  type ShelfFile,
  type ShelfId,
  type ShelfItem,
} from '@/lib/library/libraryPack';
import { buildSearchCorpus } from '@/lib/search/corpus';
import { removeDiacritics } from '@/lib/search/normalization';
import type { PackContent, PackImporter } from '../../packImporter';
import { type Article, readArticles } from '../aquifer';
import { groupBySize } from '../sizeGroups';
import { summarizeBlocks } from '../summary';

const TARGET_FILE_SIZE_BYTES = 120_000;

export const importer: PackImporter = {
  sourceIds: [...SHELF_IDS],
  async buildPack(context) {
    const itemCounts: Record<string, number> = {};
    const files: PackContent['files'] = { [LIBRARY_INDEX_FILE_NAME]: itemCounts };
    for (const shelfId of SHELF_IDS) {
      const articles = readArticles(context, shelfId).filter(({ blocks }) => blocks.length > 0);
      itemCounts[shelfId] = articles.length;
      Object.assign(files, buildShelfFiles(shelfId, articles));
    }
    return { recordCount: Object.values(itemCounts).reduce((sum, count) => sum + count), files };
  },
};

function buildShelfFiles(shelfId: ShelfId, articles: Article[]): PackContent['files'] {
  const items: ShelfItem[] = [];
  const articleFiles: Record<string, ArticleFile> = {};
  const texts = articles.map((article) => ({
    id: article.id,
    title: formatTitle(shelfId, article),
    blocks: article.blocks,
  }));

  groupBySize(texts, TARGET_FILE_SIZE_BYTES).forEach((group, groupIndex) => {
    const fileName = `${getShelfFileName(shelfId)}_${groupIndex}`;
    articleFiles[fileName] = Object.fromEntries(group.map(({ id, blocks }) => [id, blocks]));
    items.push(
      ...group.map(({ id, title, blocks }) => ({ id, title, summary: summarizeBlocks(blocks), fileName })),
    );
  });

  const shelfFile: ShelfFile = { items, corpus: buildSearchCorpus(items.map((item) => item.title)) };
  return { ...articleFiles, [getShelfFileName(shelfId)]: shelfFile };
}

/** The source titles some introductions in English, and vocalises only some of the other titles. */
function formatTitle(shelfId: ShelfId, article: Article): string {
  if (shelfId === 'bookIntroductions') return getBookName(article.passages[0].book);
  return removeDiacritics(article.title).replaceAll(' ،', '،');
}
