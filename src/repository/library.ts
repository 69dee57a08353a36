import {
  type ArticleFile,
  getShelfFileName,
  LIBRARY_INDEX_FILE_NAME,
  type LibraryIndex,
  type ShelfFile,
  type ShelfId,
  type ShelfItem,
} from '@/lib/library/libraryPack';
import { searchCorpus } from '@/lib/search/corpus';
import { parseSearchQuery } from '@/lib/search/query';
import type { Block } from '@/lib/text/blocks';
import type { PackReader } from '@/services/packReader';

export type LibraryArticle = { title: string; blocks: Block[]; previous?: ShelfItem; next?: ShelfItem };

function readShelfFile(packReader: PackReader, shelfId: ShelfId): Promise<ShelfFile> {
  return packReader.readJson('library', getShelfFileName(shelfId));
}

export function readLibraryIndex(packReader: PackReader): Promise<LibraryIndex> {
  return packReader.readJson('library', LIBRARY_INDEX_FILE_NAME);
}

/** With `query`, lists only the items whose title matches it. */
export async function listShelfItems(
  packReader: PackReader,
  shelfId: ShelfId,
  query?: string,
): Promise<ShelfItem[]> {
  const { items, corpus } = await readShelfFile(packReader, shelfId);
  return query === undefined
    ? items
    : searchCorpus(corpus, parseSearchQuery(query)).map((index) => items[index]);
}

/** Returns null for an unknown `articleId`. */
export async function readLibraryArticle(
  packReader: PackReader,
  shelfId: ShelfId,
  articleId: string,
): Promise<LibraryArticle | null> {
  const { items } = await readShelfFile(packReader, shelfId);
  const index = items.findIndex((item) => item.id === articleId);
  if (index === -1) return null;

  const { title, fileName } = items[index];
  const articleFile = await packReader.readJson<ArticleFile>('library', fileName);
  return { title, blocks: articleFile[articleId], previous: items[index - 1], next: items[index + 1] };
}
