import { audioDownloadsStore } from '@/store/media/audioDownloads';
import { listeningPositionStore, setSleepTimer, usePlaybackStore } from '@/store/media/playback';
import { MEDIA_STORES } from '@/store/media/stores';
import { loadStores } from '@/store/persistence/database';
import { createFakeKeyValueStorage } from '../../../dev/fakes/fakeKeyValueStorage';
import { createFakeMediaServices } from '../../../dev/fakes/media';
import { createFakeAudioPlayer } from '../../../dev/fakes/media/fakeAudioPlayer';
import { createPlaybackController } from './playbackController';

const MINUTE_MS = 60_000;
const chapters = Object.fromEntries(
  ['39.4', '70.1', '43.3', '43.4', '66.22'].map((id) => [
    id,
    { key: `audio/${id}.mp3`, sizeBytes: 1, sha256: 'a'.repeat(64), durationSec: 300 },
  ]),
);
const tracks = ['a', 'b'].map((id) => ({ id, title: id, key: `music/${id}.mp3`, durationSec: 90 }));
let keyValueStorage, player, playback, isOnline, failures;

async function launchApp() {
  await loadStores(keyValueStorage, MEDIA_STORES);
  usePlaybackStore.setState(usePlaybackStore.getInitialState());
  playback = createPlaybackController({
    ...createFakeMediaServices({}, 'https://media.test'),
    createAudioPlayer: (listener) => (player = createFakeAudioPlayer(listener)),
    isOnline: () => isOnline,
    loadAudioCatalog: async () => ({ chapters }),
    reportFailure: (failure) => failures.push(failure),
  });
}

function playChapter(book, chapter) {
  return playback.playTarget({ kind: 'chapter', location: { book, chapter } });
}

/** Runs promises but no timer, as on a locked phone. */
async function reachEnd() {
  player.listener.onEnd();
  await new Promise(setImmediate);
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  jest.spyOn(console, 'warn').mockImplementation();
  keyValueStorage = createFakeKeyValueStorage();
  isOnline = true;
  failures = [];
  await launchApp();
  audioDownloadsStore.setEntry('43.3', { state: 'ready', recording: chapters['43.3'] });
});

it.each([
  ['a downloaded chapter from its file', 3, 'file:///documents/audio/43.3.mp3'],
  ['another chapter from the host', 4, 'https://media.test/audio/43.4.mp3'],
])('plays %s', async (_, chapter, expectedUri) => {
  await playChapter(43, chapter);

  expect(player.source.uri).toBe(expectedUri);
});

it('keeps playing when the user picks a chapter that has no recording', async () => {
  await playChapter(43, 3);

  await playChapter(43, 5);

  expect([player.source.title, failures]).toEqual(['يوحنا ٣', ['notRecorded']]);
});

it('plays the next chapter, across books, without a timer or a render', async () => {
  await playChapter(39, 4);

  await reachEnd();

  expect(player.source).toMatchObject({ uri: 'https://media.test/audio/70.1.mp3', startSec: 0 });
});

it('stops offline before a chapter that needs a download', async () => {
  isOnline = false;
  await playChapter(43, 3);

  await reachEnd();

  expect([player.source, failures]).toEqual([null, ['downloadNeeded']]);
});

it('stops after the last chapter of the Bible', async () => {
  await playChapter(66, 22);

  await reachEnd();

  expect([player.source, failures]).toEqual([null, []]);
});

it.each([
  [100, 15, 115],
  [10, -15, 0],
  [290, 15, 300],
])('skips from second %d by %d to %d', async (startSec, offsetSec, expectedSec) => {
  await playChapter(43, 3);
  playback.seekTo(startSec);

  playback.skipBy(offsetSec);

  expect(usePlaybackStore.getState().positionSec).toBe(expectedSec);
});

it('continues at the saved position and speed after a restart', async () => {
  await playChapter(43, 3);
  playback.setSpeed(1.5);
  player.listener.onPositionChange(124.6);

  await launchApp();
  await playChapter(43, 3);

  expect(player.source).toMatchObject({ startSec: 124, speed: 1.5 });
});

it('retries a failed stream at the position that it reached', async () => {
  await playChapter(43, 4);
  player.listener.onPositionChange(42);
  player.listener.onError(new Error('connection reset'));
  player.listener.onPositionChange(0);

  playback.togglePlayback();
  await new Promise(setImmediate);

  expect(player.source.startSec).toBe(42);
});

it('leaves the failed state when playback resumes from the lock screen', async () => {
  await playChapter(43, 4);
  player.listener.onError(new Error('connection reset'));

  player.listener.onStatusChange('playing');

  expect(usePlaybackStore.getState().status).toBe('playing');
});

describe('sleep timer', () => {
  it.each([
    ['keeps playing before it ends', 14, 'playing'],
    ['pauses when it ends', 15, 'paused'],
    ['does not pause playback that resumes long after it ended', 600, 'playing'],
  ])('%s', async (_, elapsedMinutes, expectedStatus) => {
    await playChapter(43, 3);
    setSleepTimer(15);
    await reachEnd();

    jest.setSystemTime(Date.now() + elapsedMinutes * MINUTE_MS);
    player.listener.onPositionChange(1);

    expect(usePlaybackStore.getState().status).toBe(expectedStatus);
  });

  it('stops at the end of the chapter and remembers the next one', async () => {
    await playChapter(43, 3);
    setSleepTimer('endOfItem');

    await reachEnd();

    expect([player.source, listeningPositionStore.getValue()]).toEqual([
      null,
      { chapterId: '43.4', positionSec: 0 },
    ]);
  });
});

describe('music', () => {
  it('plays the next track, at normal speed', async () => {
    playback.setSpeed(1.5);
    await playback.playTarget({ kind: 'track', tracks, index: 0 });

    await reachEnd();

    expect(player.source).toMatchObject({ uri: 'https://media.test/music/b.mp3', speed: 1 });
  });

  it('needs a connection', async () => {
    isOnline = false;

    await playback.playTarget({ kind: 'track', tracks, index: 0 });

    expect(failures).toEqual(['connectionNeeded']);
  });
});
