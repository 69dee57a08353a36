import { SHELF_IDS } from '@/lib/library/libraryPack';
import { listShelfItems, readLibraryArticle, readLibraryIndex } from '@/repository/library';
import {
  countReadBytes,
  listMalformedTexts,
  listUnresolvedPassageIds,
  MAX_SCREEN_READ_BYTES,
} from './articleChecks';
import { packReader } from './builtPacks';

it('holds the stories, introductions, themes and profiles', async () => {
  expect(await readLibraryIndex(packReader)).toEqual({
    bibleStories: 50,
    bookIntroductions: 66,
    themes: 297,
    profiles: 124,
  });
});

it('finds an introduction by the Arabic name of its book', async () => {
  const items = await listShelfItems(packReader, 'bookIntroductions', 'اشعياء');

  expect(items.map((item) => item.title)).toEqual(['إشعياء']);
});

it('returns null for an unknown article', async () => {
  expect(await readLibraryArticle(packReader, 'themes', 'constructor')).toBeNull();
});

describe.each(SHELF_IDS)('%s', (shelfId) => {
  let articles;

  beforeAll(async () => {
    const items = await listShelfItems(packReader, shelfId);
    articles = await Promise.all(
      items.map(async ({ id }) => ({ id, ...(await readLibraryArticle(packReader, shelfId, id)) })),
    );
  });

  it('resolves every reference', () => {
    expect(listUnresolvedPassageIds(articles.flatMap(({ blocks }) => blocks))).toEqual([]);
  });

  it('has no markup and no empty block', () => {
    expect(listMalformedTexts(articles.flatMap(({ blocks }) => blocks))).toEqual([]);
  });

  it('has text or a subheading after every heading', () => {
    const emptyHeadings = articles.flatMap(({ blocks }) =>
      blocks.filter(
        (block, index) =>
          block.type === 'heading' &&
          blocks[index + 1]?.type !== 'paragraph' &&
          !blocks[index + 1]?.isSubheading,
      ),
    );

    expect(emptyHeadings).toEqual([]);
  });

  it('reads under 2 MB for the longest article', async () => {
    const lengths = articles.map(({ blocks }) => JSON.stringify(blocks).length);
    const { id } = articles[lengths.indexOf(Math.max(...lengths))];

    expect(await countReadBytes((reader) => readLibraryArticle(reader, shelfId, id))).toBeLessThan(
      MAX_SCREEN_READ_BYTES,
    );
  });
});
