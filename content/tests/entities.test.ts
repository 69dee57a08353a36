import { parsePassageId } from '@/lib/bible/passage';
import { removeDiacritics } from '@/lib/search/normalization';
import { getBlockText } from '@/lib/text/blocks';
import { readEntity, readEntityIndex, readMentionedEntities } from '@/repository/entities';
import { packReader } from './builtPacks';

async function readMentionedIds(packName, passageId) {
  const entities = await readMentionedEntities(packReader, packName, parsePassageId(passageId));
  return entities.map(({ id }) => id);
}

describe.each(['people', 'places'])('the %s pack', (packName) => {
  let entities;

  beforeAll(async () => {
    const index = await readEntityIndex(packReader, packName);
    entities = await Promise.all(index.entities.map(({ id }) => readEntity(packReader, packName, id)));
  });

  it('refers only to existing verses', () => {
    const links = entities
      .flatMap(({ description, article }) => [...description, ...article])
      .flatMap((block) => block.content ?? []);
    const passageIds = [
      ...entities.flatMap(({ verseIds }) => verseIds),
      ...links.flatMap((link) => link.passageId ?? []),
    ];

    expect(passageIds.length).toBeGreaterThan(10_000);
    expect(passageIds.filter((passageId) => !parsePassageId(passageId))).toEqual([]);
  });

  it('tells all namesakes apart', () => {
    const ambiguousEntities = entities.filter(({ qualifier, namesakes }) =>
      namesakes.some((namesake) => !qualifier || namesake.qualifier === qualifier),
    );

    expect(ambiguousEntities.map(({ id }) => id)).toEqual([]);
  });

  it('describes every entry', () => {
    const emptyEntities = entities.filter(
      ({ description, article }) => description.length + article.length === 0,
    );

    expect(emptyEntities.map(({ id }) => id)).toEqual([]);
  });

  it('links every reference in a description', () => {
    const inlines = entities.flatMap(({ description }) => description).flatMap((block) => block.content);

    expect(
      inlines.filter((inline) => typeof inline === 'string' && /\p{N}\u200F:\p{N}/u.test(inline)),
    ).toEqual([]);
  });

  it('has no Latin letter in a name or a description', () => {
    const texts = entities.flatMap(({ name, qualifier, description }) => [
      name,
      qualifier,
      ...description.map(getBlockText),
    ]);

    expect(texts.filter((text) => /[a-z]/i.test(text))).toEqual([]);
  });

  it('returns null for an unknown id', async () => {
    expect(await readEntity(packReader, packName, 'constructor')).toBeNull();
  });
});

it.each([
  ['Malachi 4:4', '39.4.4', ['Moses'], ['SinaiMount']],
  ['Malachi 4:5', '39.4.5', ['Elijah'], []],
  ['Malachi 4', '39.4', ['Moses', 'Elijah'], ['SinaiMount']],
  ['Joel 2:28–31', '29.2.28-31', [], []],
  ['Joel 2:32', '29.2.32', [], ['Jerusalem']],
  ['Joel 3:4', '29.3.4', [], ['Philistine', 'Tyre', 'Sidon']],
  ['the title of Psalm 51', '19.51.1', ['David', 'Nathan.2', 'Bathsheba'], []],
  ['John 4:5', '43.4.5', ['Israel', 'Joseph.10'], ['Samaria.2', 'Sychar']],
  ['Titus 3:15, which has no subscription in Van Dyck', '56.3.15', [], []],
])('finds the people and places of %s', async (_name, passageId, expectedPersonIds, expectedPlaceIds) => {
  expect(await readMentionedIds('people', passageId)).toEqual(expectedPersonIds);
  expect(await readMentionedIds('places', passageId)).toEqual(expectedPlaceIds);
});

it.each([
  ['people', 'John', 'المعمدان'],
  ['people', 'Esther', 'هدسة'],
  ['people', 'Marymagdalene', 'المجدلية'],
  ['places', 'Assyria', 'نينوى'],
])('in %s gives %s its own article, not that of a similar name', async (packName, entityId, expectedWord) => {
  const { article } = await readEntity(packReader, packName, entityId);

  expect(removeDiacritics(article.map(getBlockText).join())).toContain(expectedWord);
});
