import { createFakeMediaServices } from '../../dev/fakes/media';
import { readAudioCatalog, readMusicCatalog } from './mediaCatalogs';

it('reads empty catalogs in a build without a media host', async () => {
  const { mediaStore } = createFakeMediaServices({});

  expect([await readAudioCatalog(mediaStore), await readMusicCatalog(mediaStore)]).toEqual([
    { chapters: {} },
    { tracks: [] },
  ]);
});

it('rejects a recording whose key leaves the audio directory', async () => {
  const recording = { key: 'audio/../packs/a.json', sizeBytes: 1, sha256: 'a'.repeat(64), durationSec: 1 };
  const mediaStore = { readText: async () => JSON.stringify({ chapters: { '43.3': recording } }) };

  await expect(readAudioCatalog(mediaStore)).rejects.toMatchObject({
    issues: [{ path: ['chapters', '43.3', 'key'] }],
  });
});
