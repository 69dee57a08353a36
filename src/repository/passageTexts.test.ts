import { createFakeBibleFiles } from '../../dev/fakes/fakeBiblePack';
import { createFakePackReader } from '../../dev/fakes/fakePackSource';
import { readPassageTexts } from './passageTexts';

const bible = createFakeBibleFiles();

it('reads one file for daily verses of different books', async () => {
  const packReader = createFakePackReader({ bible });
  jest.spyOn(packReader, 'readJson');

  await readPassageTexts(packReader, ['43.3.16', '1.1.1']);

  expect(packReader.readJson).toHaveBeenCalledTimes(1);
});

it('returns the texts of a daily verse range and of any other passage', async () => {
  const texts = await readPassageTexts(createFakePackReader({ bible }), ['19.121.1-2', '1.5.3']);

  expect(texts).toEqual({ '19.121.1-2': 'نص 19.121.1 نص 19.121.2', '1.5.3': 'نص 1.5.3' });
});
