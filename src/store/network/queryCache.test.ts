import { QueryClient } from '@tanstack/react-query';
import { createFakeKeyValueStorage } from '../../../dev/fakes/fakeKeyValueStorage';
import { createCachePersister, getServerQueryKey, openAccountCache } from './queryCache';

const FEED_KEY = getServerQueryKey('mina', ['feed', 'circles']);
const PRIVATE_FEED = { items: [{ id: 'secret', circleId: 'family', isPublic: false }], nextCursor: null };

beforeEach(() => jest.useFakeTimers());

async function launchApp(storage, uid) {
  const queryClient = new QueryClient();
  queryClient.setQueryDefaults(getServerQueryKey('mina', ['feed']), { meta: { isPersisted: true } });
  const persister = createCachePersister(storage);
  const stopSaving = await openAccountCache(queryClient, persister, uid);

  function switchAccount(nextUid) {
    stopSaving();
    return openAccountCache(queryClient, persister, nextUid);
  }
  return { queryClient, switchAccount };
}

async function launchWithFeed() {
  const storage = createFakeKeyValueStorage();
  const app = await launchApp(storage, 'mina');
  app.queryClient.setQueryData(FEED_KEY, PRIVATE_FEED);
  return { storage, ...app };
}

function flushThrottledWrites() {
  return jest.advanceTimersByTimeAsync(5000);
}

it('restores a feed after a restart', async () => {
  const { storage } = await launchWithFeed();
  await flushThrottledWrites();

  const { queryClient } = await launchApp(storage, 'mina');

  expect(queryClient.getQueryData(FEED_KEY)).toEqual(PRIVATE_FEED);
});

it('restores nothing for another account', async () => {
  const { storage } = await launchWithFeed();
  await flushThrottledWrites();

  const { queryClient } = await launchApp(storage, 'mariam');

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

it('erases the feed from memory at sign-out', async () => {
  const { queryClient, switchAccount } = await launchWithFeed();

  await switchAccount(null);

  expect(queryClient.getQueryData(FEED_KEY)).toBeUndefined();
});

it('does not let a waiting write store the feed after sign-out', async () => {
  const { storage, switchAccount } = await launchWithFeed();

  await switchAccount(null);
  await flushThrottledWrites();

  expect(storage.rows.get('queryCache')).not.toContain('secret');
});

it('stores no query that has not opted in', async () => {
  const { storage, queryClient } = await launchWithFeed();

  queryClient.setQueryData(getServerQueryKey('mina', ['reportQueue']), 'reported text');
  queryClient.setQueryData(FEED_KEY, PRIVATE_FEED);
  await flushThrottledWrites();

  expect(storage.rows.get('queryCache')).not.toContain('reported text');
});

it('keeps the feeds of 35 busy circles within one Android row', async () => {
  const { storage, queryClient } = await launchWithFeed();

  for (let index = 0; index < 35; index++) {
    jest.advanceTimersByTime(1);
    queryClient.setQueryData(getServerQueryKey('mina', ['feed', `circle-${index}`]), 'ص'.repeat(60_000));
  }
  await flushThrottledWrites();

  expect(Buffer.byteLength(storage.rows.get('queryCache'))).toBeLessThan(2_000_000);
  expect(storage.rows.get('queryCache')).toContain('circle-34');
});

it('replaces an unreadable cache', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
  const storage = createFakeKeyValueStorage();
  storage.rows.set('queryCache', '{"trunc');

  await launchApp(storage, 'mina');
  await flushThrottledWrites();

  expect(JSON.parse(storage.rows.get('queryCache')).clientState.queries).toEqual([]);
});

it('restores a feed that is a month old', async () => {
  const { storage } = await launchWithFeed();
  await flushThrottledWrites();
  jest.setSystemTime(Date.now() + 30 * 24 * 3_600_000);

  const { queryClient } = await launchApp(storage, 'mina');

  expect(queryClient.getQueryData(FEED_KEY)).toEqual(PRIVATE_FEED);
});

it('writes nothing when a query that is not persisted changes', async () => {
  const { storage, queryClient } = await launchWithFeed();
  await flushThrottledWrites();
  const setItem = jest.spyOn(storage, 'setItem');

  queryClient.setQueryData(['pack', 'bible'], 'chapter');
  await flushThrottledWrites();

  expect(setItem).not.toHaveBeenCalled();
});
