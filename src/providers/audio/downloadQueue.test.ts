import { listAudioChapters } from '@/lib/audio/downloads';
import { audioDownloadsStore } from '@/store/media/audioDownloads';
import { loadStores } from '@/store/persistence/database';
import { createFakeKeyValueStorage } from '../../../dev/fakes/fakeKeyValueStorage';
import { createFakeMediaServices } from '../../../dev/fakes/media';
import { setUpMediaHost } from '../../../dev/testing/mediaHost';
import { createDownloadQueue } from './downloadQueue';

const JOHN = 43;
const CONTENT = Buffer.alloc(1000, 'recording');

const host = setUpMediaHost();
let catalog, keyValueStorage, services, queue;

async function launchApp() {
  await loadStores(keyValueStorage, [audioDownloadsStore]);
  queue = createDownloadQueue(services);
}

function publishChapter(chapterId, key = `audio/${chapterId}.mp3`) {
  catalog.chapters[chapterId] = { key, durationSec: 60, ...host.addFile(key, CONTENT) };
}

function enqueueBook() {
  return queue.enqueueChapters(listAudioChapters(JOHN, audioDownloadsStore.state.getState(), catalog));
}

function getOutcomes() {
  const downloads = Object.entries(audioDownloadsStore.state.getState());
  return Object.fromEntries(
    downloads.map(([chapterId, { state, failure }]) => [chapterId, failure ?? state]),
  );
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  catalog = { chapters: {} };
  publishChapter('43.2');
  publishChapter('43.10');
  keyValueStorage = createFakeKeyValueStorage();
  services = createFakeMediaServices({}, host.url);
  await launchApp();
});

it('downloads the recorded chapters of a book', async () => {
  await enqueueBook();

  expect(getOutcomes()).toEqual({ '43.2': 'ready', '43.10': 'ready' });
});

it('continues after a chapter fails', async () => {
  host.overrides.push((_, response) => response.end(Buffer.alloc(1000)));

  await enqueueBook();

  expect(getOutcomes()).toEqual({ '43.2': 'checksum', '43.10': 'ready' });
});

it('retries a failed chapter with the recording that replaced it', async () => {
  host.overrides.push((_, response) => response.sendStatus(404));
  await enqueueBook();
  publishChapter('43.2', 'audio/replacement.mp3');

  await enqueueBook();

  expect(audioDownloadsStore.getEntry('43.2')).toMatchObject({
    state: 'ready',
    recording: { key: 'audio/replacement.mp3' },
  });
});

it('resumes a download that a lost connection failed', async () => {
  host.overrides.push((request) => request.socket.destroy());
  await enqueueBook();

  await queue.resumeDownloads();

  expect(getOutcomes()).toEqual({ '43.2': 'ready', '43.10': 'ready' });
});

it('leaves a download that lacked storage for the user to retry', async () => {
  services.fileStorage.capacityBytes = 0;
  await enqueueBook();
  services.fileStorage.capacityBytes = 1e9;

  await queue.resumeDownloads();

  expect(getOutcomes()).toEqual({ '43.2': 'storage', '43.10': 'storage' });
});

it('resumes the queue in chapter order after a restart', async () => {
  for (const chapterId of ['43.10', '43.2']) {
    audioDownloadsStore.setEntry(chapterId, { state: 'downloading', recording: catalog.chapters[chapterId] });
  }
  services.fileStorage.files.set('audio/43.2.mp3.partial', CONTENT.subarray(0, 400));

  await launchApp();
  await queue.reconcileFiles();
  await queue.resumeDownloads();

  expect(host.requests).toEqual([
    { path: '/audio/43.2.mp3', range: 'bytes=400-' },
    { path: '/audio/43.10.mp3' },
  ]);
});

it('leaves no entry and no file after a cancellation', async () => {
  const stalledResponse = host.stallNextResponse(400);
  void enqueueBook();
  await stalledResponse;

  await queue.removeChapters(['43.2', '43.10']);

  expect([getOutcomes(), services.fileStorage.files.size, host.requests.length]).toEqual([{}, 0, 1]);
});

it('completes a download that is requested again at once after its cancellation', async () => {
  const stalledResponse = host.stallNextResponse(400);
  void enqueueBook();
  await stalledResponse;

  void queue.removeChapters(['43.2']);
  await enqueueBook();

  expect([getOutcomes()['43.2'], services.fileStorage.files.get('audio/43.2.mp3')]).toEqual([
    'ready',
    CONTENT,
  ]);
});

it('removes the file of a deleted chapter', async () => {
  await enqueueBook();

  await queue.removeChapters(['43.2']);

  expect([...services.fileStorage.files.keys()]).toEqual(['audio/43.10.mp3']);
});

it('drops the entry of a chapter whose file is missing', async () => {
  await enqueueBook();
  services.fileStorage.files.delete('audio/43.2.mp3');

  await queue.reconcileFiles();

  expect(getOutcomes()).toEqual({ '43.10': 'ready' });
});

it('removes a file that has no entry', async () => {
  services.fileStorage.files.set('audio/43.2.mp3', CONTENT);

  await queue.reconcileFiles();

  expect(services.fileStorage.files.size).toBe(0);
});
