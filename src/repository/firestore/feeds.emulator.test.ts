import { randomUUID } from 'node:crypto';
import { getAuth as getAdminAuth } from 'firebase-admin/auth';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { getAuth, signInWithCustomToken } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { restartConnection } from '@/services/network/snapshots';
import { UNIT_TEST_ADDRESS } from '../../../dev/environment';
import { connectToEmulators, EMULATOR_APP_OPTIONS } from '../../../dev/fakes/network/emulatorConnection';
import {
  adminApp,
  database,
  insertAccount,
  insertCircle,
  insertRequest,
} from '../../../functions/tests/support/database';
import { markCircleSeen, setCircleText, watchCircleList } from './circles';
import { watchFollowingFeed, watchJoinedCirclesFeed, watchOwnFeed } from './feeds';
import { setFollowing } from './follows';

const RECONNECT_INTERVAL_MS = 10_000;

afterEach(() => Promise.all(getApps().map(deleteApp)));

async function createMember() {
  const account = await insertAccount();
  const app = initializeApp(EMULATOR_APP_OPTIONS, randomUUID());
  const clients = { auth: getAuth(app), firestore: getFirestore(app), functions: getFunctions(app) };
  connectToEmulators(clients, UNIT_TEST_ADDRESS);
  await signInWithCustomToken(clients.auth, await getAdminAuth(adminApp).createCustomToken(account.uid));
  return { ...account, firestore: clients.firestore };
}

/** The emulator can corrupt a stream with many listeners, and the SDK then backs off for about a minute. */
function restartConnections() {
  return Promise.all(getApps().map((app) => restartConnection(getFirestore(app))));
}

function readFirstDelivery(source) {
  const reconnectTimer = setInterval(restartConnections, RECONNECT_INTERVAL_MS);
  let unsubscribe;
  return new Promise((onData, onError) => {
    unsubscribe = source({ onData, onError, onStale() {} });
  }).finally(() => {
    clearInterval(reconnectTimer);
    unsubscribe();
  });
}

function getIds({ items }) {
  return items.map(({ id }) => id);
}

it('merges 35 private circles into pages of 50, newest first', async () => {
  const member = await createMember();
  const circles = await Promise.all(Array.from({ length: 35 }, () => insertCircle([member])));
  const requestIds = await Promise.all(
    Array.from({ length: 70 }, (_, index) =>
      insertRequest(member, { circle: circles[index % 35], ageHours: index }),
    ),
  );

  const firstPage = await readFirstDelivery(watchJoinedCirclesFeed(member, []));
  const bothPages = await readFirstDelivery(watchJoinedCirclesFeed(member, [firstPage.nextCursor]));

  expect(getIds(firstPage)).toEqual(requestIds.slice(0, 50));
  expect(getIds(bothPages)).toEqual(requestIds);
});

it('has an empty circles feed for a member of no circle', async () => {
  const feed = await readFirstDelivery(watchJoinedCirclesFeed(await createMember(), []));

  expect(feed).toEqual({ items: [], nextCursor: null });
});

it('keeps the other followed requests when one is hidden', async () => {
  const [member, author] = [await createMember(), await insertAccount()];
  const [visibleId, hiddenId] = [await insertRequest(author), await insertRequest(author)];
  await Promise.all([visibleId, hiddenId].map((id) => setFollowing(member, id, true)));

  await database.doc(`prayerRequests/${hiddenId}`).update({ status: 'hidden' });

  expect(getIds(await readFirstDelivery(watchFollowingFeed(member, [])))).toEqual([visibleId]);
});

it("lists an author's anonymous requests among their own", async () => {
  const member = await createMember();
  const requestId = await insertRequest(member, { anonymous: true });

  expect(getIds(await readFirstDelivery(watchOwnFeed(member, [])))).toEqual([requestId]);
});

it('marks only the circles that have a request since the last visit', async () => {
  const member = await createMember();
  const [visitedCircle, otherCircle] = [await insertCircle([member]), await insertCircle([member])];

  await markCircleSeen(member, visitedCircle.id);

  const circles = await readFirstDelivery(watchCircleList(member));
  expect(circles.filter(({ isUnread }) => isUnread).map(({ id }) => id)).toEqual([otherCircle.id]);
});

it('lists a circle under the name that its owner gave it last', async () => {
  const owner = await createMember();
  const circle = await insertCircle([owner]);

  await setCircleText(owner, circle.id, { name: 'اسم جديد', description: '' });

  expect(await readFirstDelivery(watchCircleList(owner))).toMatchObject([{ name: 'اسم جديد' }]);
});
