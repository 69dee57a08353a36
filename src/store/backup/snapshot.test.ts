import { createFakeKeyValueStorage } from '../../../dev/fakes/fakeKeyValueStorage';
import { collectOutcomesByFailedWrite, limitKeyValueWrites } from '../../../dev/testing/writeFailures';
import { noteDraftsStore } from '../annotations';
import { biblePositionStore } from '../biblePosition';
import { gameProgressStore } from '../games/progress';
import { hymnFavoritesStore } from '../hymns/favorites';
import { savedMessagesStore } from '../network/messages';
import { sessionStore } from '../network/session';
import { PERSISTED_STORES } from '../persistedStores';
import { flushWrites, loadStores, replaceStoreEntries } from '../persistence/database';
import { createSnapshot, parseSnapshot, serializeSnapshot } from './snapshot';

const OLD_DATA = { position: '1.1.1', favorites: ['old'], gameModes: ['mcq'], draft: 'مسودة' };
const RESTORED_DATA = { position: '43.3.16', favorites: ['new'], gameModes: [], draft: 'مسودة' };

function parseStores(stores) {
  return parseSnapshot(JSON.stringify({ createdAt: '2027-01-07T08:00:00.000Z', stores }));
}

function restoreBackup() {
  const { entriesByStore } = parseStores({
    biblePosition: { value: { version: 1, data: '43.3.16' } },
    hymnFavorites: { value: { version: 1, data: ['new'] } },
  });
  return replaceStoreEntries(entriesByStore);
}

async function createStorageWithOldData() {
  const storage = createFakeKeyValueStorage();
  await loadStores(storage, PERSISTED_STORES);
  biblePositionStore.setValue('1.1.1');
  hymnFavoritesStore.setValue(['old']);
  gameProgressStore.setEntry('mcq', { bestScores: { 1: 8 } });
  noteDraftsStore.setEntry('1.1.1', 'مسودة');
  await flushWrites();
  return storage;
}

function getLocalData() {
  return {
    position: biblePositionStore.getValue(),
    favorites: hymnFavoritesStore.getValue(),
    gameModes: Object.keys(gameProgressStore.state.getState()),
    draft: noteDraftsStore.getEntry('1.1.1'),
  };
}

it('replaces every backed-up store and keeps the others', async () => {
  await createStorageWithOldData();

  await restoreBackup();

  expect(getLocalData()).toEqual(RESTORED_DATA);
});

it('leaves the old data or the new after a failure at any write of a restore', async () => {
  jest.spyOn(console, 'warn').mockImplementation();

  const outcomes = await collectOutcomesByFailedWrite(async (limiter) => {
    const storage = await createStorageWithOldData();
    await loadStores(limitKeyValueWrites(storage, limiter), PERSISTED_STORES);
    const [{ status }] = await Promise.allSettled([restoreBackup()]);
    await loadStores(storage, PERSISTED_STORES);
    return JSON.stringify([status, getLocalData()]);
  });

  expect([...new Set(outcomes)]).toEqual([
    JSON.stringify(['rejected', OLD_DATA]),
    JSON.stringify(['fulfilled', RESTORED_DATA]),
  ]);
});

it('leaves out personal messages to another account', async () => {
  await createStorageWithOldData();
  sessionStore.setValue({ uid: 'current' });
  for (const id of ['all', 'current', 'other']) {
    savedMessagesStore.setEntry(id, { id, recipientUid: id, title: '', body: '', sentAt: 0 });
  }

  const { stores } = JSON.parse(serializeSnapshot(createSnapshot(new Date())));

  expect(Object.keys(stores.savedMessages)).toEqual(['all', 'current']);
});

it.each([
  ['an invalid entry', { biblePosition: { value: { version: 1, data: '43.99' } } }, 'corrupt'],
  ['a newer entry', { biblePosition: { value: { version: 2, data: '43.3' } } }, 'newerVersion'],
  ['an unknown store', { laterFeature: { value: { version: 1, data: 1 } } }, 'newerVersion'],
])('refuses a backup with %s', (_, stores, failure) => {
  expect(() => parseStores(stores)).toThrow(expect.objectContaining({ failure }));
});
