import { createPackReader } from '@/services/packReader';
import { createFakeBibleFiles } from '../../dev/fakes/fakeBiblePack';
import { createFakeKeyValueStorage } from '../../dev/fakes/fakeKeyValueStorage';
import { createFakePackSource } from '../../dev/fakes/fakePackSource';
import { loadCachedPassageTexts } from './cachedPassageTexts';

const bible = createFakeBibleFiles({ '43.3.16': 'هكذا أحب' });
let storage;
let packReader;

beforeEach(async () => {
  storage = createFakeKeyValueStorage();
  packReader = createPackReader([createFakePackSource({ bible })]);
  await loadCachedPassageTexts(packReader, storage, ['43.3.16']);
});

it('reads the pack only for a passage that the last call did not have', async () => {
  jest.spyOn(packReader, 'readJson');

  const texts = await loadCachedPassageTexts(packReader, storage, ['43.3.16', '1.1.1']);

  expect(texts).toEqual({ '43.3.16': 'هكذا أحب', '1.1.1': 'نص 1.1.1' });
  expect(packReader.readJson).toHaveBeenCalledTimes(1);
});

it('reads a passage again from a newer pack', async () => {
  const newerSource = createFakePackSource(
    { bible: createFakeBibleFiles({ '43.3.16': 'نص مصحح' }) },
    { version: 2 },
  );

  const texts = await loadCachedPassageTexts(createPackReader([newerSource]), storage, ['43.3.16']);

  expect(texts).toEqual({ '43.3.16': 'نص مصحح' });
});

it('returns the texts when the cache cannot be written', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));

  expect(await loadCachedPassageTexts(packReader, storage, ['1.1.1'])).toEqual({ '1.1.1': 'نص 1.1.1' });
});
