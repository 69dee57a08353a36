import type { SearchCorpus } from '../search/corpus';
import type { Block } from '../text/blocks';

/** Each shelf is named after its source. */
export const SHELF_IDS = ['bibleStories', 'bookIntroductions', 'themes', 'profiles'] as const;

export type ShelfId = (typeof SHELF_IDS)[number];

export type ShelfItem = {
  id: string;
  title: string;
  summary: string;
  /** The `ArticleFile` that holds the text. */
  fileName: string;
};

/** `corpus` has one document for each item: its title. */
export type ShelfFile = { items: ShelfItem[]; corpus: SearchCorpus };

/** The blocks of consecutive items, by id. */
export type ArticleFile = Record<string, Block[]>;

/** The number of items on each shelf. */
export type LibraryIndex = Record<ShelfId, number>;

export const LIBRARY_INDEX_FILE_NAME = 'index';

export function getShelfFileName(shelfId: ShelfId): string {
  return shelfId.toLowerCase();
}

export function parseShelfId(text: string): ShelfId | undefined {
  return SHELF_IDS.find((shelfId) => shelfId === text);
}
