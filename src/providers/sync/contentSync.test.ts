import { mkdtempSync } from 'node:fs';
import path from 'node:path';
import { createContentServices } from '@/services/media/contentServices';
import { useSyncStatusStore } from '@/store/media/contentSync';
import { MEDIA_STORES } from '@/store/media/stores';
import { loadStores } from '@/store/persistence/database';
import { createDirectoryPackSource } from '../../../content/packDirectory';
import { createFakeKeyValueStorage } from '../../../dev/fakes/fakeKeyValueStorage';
import { createFakeFileStorage } from '../../../dev/fakes/media/fakeFileStorage';
import { nodeCryptography } from '../../../dev/fakes/media/nodeCryptography';
import { setUpMediaHost } from '../../../dev/testing/mediaHost';
import { writePackVersion } from '../../../dev/testing/packVersions';
import {
  collectOutcomesByFailedWrite,
  limitFileWrites,
  limitKeyValueWrites,
} from '../../../dev/testing/writeFailures';
import { stagePacks } from '../../../scripts/publishing/packStaging';
import { createContentSync } from './contentSync';

const OLD_FILES = { a: 'old a', b: 'old b', c: 'unchanged' };
const NEW_FILES = { a: 'new a', b: 'new b', c: 'unchanged' };
const HOUR_MS = 3_600_000;

const host = setUpMediaHost();
let phone, readPublishedVersions;

function buildTopicsPack(files, entryOverrides) {
  const directory = mkdtempSync(path.join(host.directory, 'build-'));
  return { directory, entry: writePackVersion(directory, 'topics', files, entryOverrides) };
}

function publishTopicsPack(files, entryOverrides) {
  const { directory, entry } = buildTopicsPack(files, entryOverrides);
  readPublishedVersions.mockResolvedValue(stagePacks(directory, host.directory));
  return entry;
}

function createPhone() {
  const bundledSource = createDirectoryPackSource(buildTopicsPack(OLD_FILES, { version: 2 }).directory);
  return {
    bundledSource,
    keyValueStorage: createFakeKeyValueStorage(),
    fileStorage: createFakeFileStorage(),
  };
}

function launchApp(overrides) {
  const dependencies = { mediaUrl: host.url, fetch, cryptography: nodeCryptography, ...phone, ...overrides };
  const services = createContentServices(dependencies);
  return { ...services, ...createContentSync({ services, readPublishedVersions, reloadContent() {} }) };
}

async function readTopicsPack({ packReader }) {
  const [a, b, c] = await Promise.all(['a', 'b', 'c'].map((name) => packReader.readJson('topics', name)));
  return { a, b, c };
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await loadStores(createFakeKeyValueStorage(), MEDIA_STORES);
  readPublishedVersions = jest.fn().mockResolvedValue({});
  phone = createPhone();
});

afterEach(() => jest.useRealTimers());

it('switches the running app to a newer pack', async () => {
  const app = launchApp();
  await readTopicsPack(app);
  publishTopicsPack(NEW_FILES, { version: 3 });

  await app.syncNow();

  expect(await readTopicsPack(app)).toEqual(NEW_FILES);
});

it('does not download a file that equals the bundled one', async () => {
  const { files } = publishTopicsPack(NEW_FILES, { version: 3 });

  await launchApp().syncNow();

  const requestedFiles = files.filter(({ sha256 }) =>
    host.requests.some((request) => request.path.includes(sha256)),
  );
  expect(requestedFiles.map((file) => file.path)).toEqual(['topics/a.pack', 'topics/b.pack']);
});

it.each([
  ['an older version', { version: 1 }],
  ['the same version', { version: 2 }],
  ['an unknown schemaVersion', { version: 3, schemaVersion: 99 }],
])('skips %s', async (_, entryOverrides) => {
  publishTopicsPack(NEW_FILES, entryOverrides);

  await launchApp().syncNow();

  expect([host.requests, useSyncStatusStore.getState()]).toEqual([[], { phase: 'upToDate' }]);
});

it('keeps the whole old pack when one file has a wrong sha256', async () => {
  const { files } = publishTopicsPack(NEW_FILES, { version: 3 });
  host.addFile(`packs/${files[1].sha256}.json`, Buffer.from('"bad b"'));

  await launchApp().syncNow();

  expect(useSyncStatusStore.getState()).toEqual({ phase: 'failed', failure: 'checksum' });
  expect(await readTopicsPack(launchApp())).toEqual(OLD_FILES);
});

it('leaves the old pack or the new one after a failure at any write', async () => {
  const newestFiles = { a: 'newest a', b: 'newest b', c: 'newest c' };

  const outcomes = await collectOutcomesByFailedWrite(async (limiter) => {
    phone = createPhone();
    publishTopicsPack(NEW_FILES, { version: 3 });
    await launchApp().syncNow();
    publishTopicsPack(newestFiles, { version: 4 });
    await launchApp({
      keyValueStorage: limitKeyValueWrites(phone.keyValueStorage, limiter),
      fileStorage: limitFileWrites(phone.fileStorage, limiter),
    }).syncNow();
    return JSON.stringify(await readTopicsPack(launchApp()));
  });

  expect([...new Set(outcomes)]).toEqual([JSON.stringify(NEW_FILES), JSON.stringify(newestFiles)]);
});

it('removes the files of a replaced version', async () => {
  publishTopicsPack(NEW_FILES, { version: 3 });
  await launchApp().syncNow();
  publishTopicsPack({ ...NEW_FILES, a: 'newest a' }, { version: 4 });

  await launchApp().syncNow();

  expect([...phone.fileStorage.files.values()].map(String)).toEqual(['"new b"', '"newest a"']);
});

it('reads the bundled pack when the downloaded files are missing', async () => {
  publishTopicsPack(NEW_FILES, { version: 3 });
  await launchApp().syncNow();

  phone.fileStorage.files.clear();

  expect(await readTopicsPack(launchApp())).toEqual(OLD_FILES);
});

it('does not mix a downloaded pack with the files of a later app release', async () => {
  publishTopicsPack(NEW_FILES, { version: 4 });
  await launchApp().syncNow();
  const releaseFiles = { ...OLD_FILES, c: 'changed by the release' };

  phone.bundledSource = createDirectoryPackSource(buildTopicsPack(releaseFiles, { version: 3 }).directory);

  expect(await readTopicsPack(launchApp())).toEqual(releaseFiles);
});

it.each([
  [23.9, 1],
  [24, 2],
  [-1, 2],
])('after a launch %d hours later has made %d checks', async (elapsedHours, expectedCount) => {
  await launchApp().syncIfDue();

  jest.useFakeTimers({ now: Date.now() + elapsedHours * HOUR_MS });
  await launchApp().syncIfDue();

  expect(readPublishedVersions).toHaveBeenCalledTimes(expectedCount);
});

it('does not use up the 24 hours with a failed check', async () => {
  readPublishedVersions.mockRejectedValueOnce(new Error('unavailable'));
  await launchApp().syncIfDue();

  await launchApp().syncIfDue();

  expect(readPublishedVersions).toHaveBeenCalledTimes(2);
});
