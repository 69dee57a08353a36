import { packReader } from './builtPacks';

const MAX_SCREEN_BYTES = 2_000_000;

/** More cards than fill a tall phone, plus the verse above them. */
const VISIBLE_PASSAGE_COUNT = 10;

/** Sums the sizes of the `fileCount` largest files whose path starts with `prefix`. */
async function sumLargestFiles(prefix, fileCount) {
  const { files } = await packReader.findPackEntry(prefix.split('/')[0]);
  const sizes = files.filter(({ path }) => path.startsWith(prefix)).map(({ sizeBytes }) => sizeBytes);
  return sizes
    .sort((first, second) => second - first)
    .slice(0, fileCount)
    .reduce((sum, size) => sum + size);
}

it.each([
  ['cross-references', { 'crossReferences/book': 1, 'bible/book': VISIBLE_PASSAGE_COUNT }],
  ['a topic', { 'topics/topic': 1 }],
  ["a person's verses", { 'people/index': 1, 'people/details': 1, 'bible/book': VISIBLE_PASSAGE_COUNT }],
  [
    "a place's map and verses",
    {
      'places/index': 1,
      'places/details': 1,
      'places/maps': 1,
      'places/map_': 2,
      'bible/book': VISIBLE_PASSAGE_COUNT / 2,
    },
  ],
  [
    "a passage's people and places",
    { 'people/index': 1, 'people/mentions': 1, 'places/index': 1, 'places/mentions': 1, 'bible/book': 1 },
  ],
])('reads under 2 MB to open %s, even from the largest files', async (_name, fileCountsByPrefix) => {
  const sizes = await Promise.all(
    Object.entries(fileCountsByPrefix).map(([prefix, fileCount]) => sumLargestFiles(prefix, fileCount)),
  );

  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(MAX_SCREEN_BYTES);
});
