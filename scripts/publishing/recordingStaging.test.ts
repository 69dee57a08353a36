import { existsSync } from 'node:fs';
import path from 'node:path';
import { readAudioCatalog, readMusicCatalog } from '@/repository/mediaCatalogs';
import { createFakeMediaServices } from '../../dev/fakes/media';
import { setUpMediaHost } from '../../dev/testing/mediaHost';
import { stageRecordings } from './recordingStaging';

const host = setUpMediaHost();

/** Each file contains its own path. Returns the services of an app that uses the staged directory. */
async function stageFiles(...relativePaths) {
  for (const relativePath of relativePaths)
    host.addFile(`recordings/${relativePath}`, Buffer.from(relativePath));
  await stageRecordings({
    recordingsDirectory: path.join(host.directory, 'recordings'),
    uploadDirectory: host.directory,
    readDurationSec: async () => 60,
  });
  return createFakeMediaServices({}, host.url);
}

it('stages a chapter that the app can download and verify', async () => {
  const { mediaStore, fileStorage } = await stageFiles('bible/JHN/3.mp3');

  const recording = (await readAudioCatalog(mediaStore)).chapters['43.3'];
  await mediaStore.download(recording.key, 'chapter', () => {}, recording);

  expect(await fileStorage.readText('chapter')).toBe('bible/JHN/3.mp3');
});

it.each(['bible/jhn/003.MP3', 'bible/JHN/٣.m4a'])('reads %s as John 3', async (relativePath) => {
  const { mediaStore } = await stageFiles(relativePath, 'bible/.DS_Store');

  expect(Object.keys((await readAudioCatalog(mediaStore)).chapters)).toEqual(['43.3']);
});

it('orders tracks by their leading number and leaves it out of the title', async () => {
  const { mediaStore } = await stageFiles(
    'music/كيهك/10 - آخر لحن.mp3',
    'music/كيهك/2. أول لحن.mp3'.normalize('NFD'),
  );

  expect((await readMusicCatalog(mediaStore)).tracks).toMatchObject([
    { title: 'أول لحن', album: 'كيهك' },
    { title: 'آخر لحن', album: 'كيهك' },
  ]);
});

it('does not replace the audio catalog when only music is staged', async () => {
  await stageFiles('music/لحن.mp3');

  expect(existsSync(path.join(host.directory, 'catalogs/audio.json'))).toBe(false);
});

it.each([
  [['bible/John/3.mp3'], 'must be a USFM book code'],
  [['bible/JHN/22.mp3'], 'must be a chapter number from 1 to 21'],
  [['bible/JHN/3.mp3', 'bible/JHN/03.m4a'], 'is a second recording'],
  [['music/hymn.ogg'], 'must be one of .mp3, .m4a, .wav'],
  [['JHN/3.mp3'], 'must contain a "bible" or a "music" directory'],
])('refuses %j', async (relativePaths, message) => {
  await expect(stageFiles(...relativePaths)).rejects.toThrow(message);
});
