import {
  collection,
  collectionGroup,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import {
  buildReplyInput,
  buildRequestInput,
  createEditor,
  createGuest,
  createUser,
  createUsers,
  followRequest,
  setReaction,
} from './support/clients';
import {
  insertCircle,
  insertRequest,
  readAllDocuments,
  readDocument,
  readRequest,
  waitUntil,
} from './support/database';

const AUTHOR_NAMES = ['يوستينا', 'فيرينا'];

let author;
let readers;
let circle;
let requestIds;

async function postAnonymously(circleId) {
  const { requestId } = await author.callFunction(
    'createPrayerRequest',
    buildRequestInput({ anonymous: true, circleId }),
  );
  await author.callFunction('addComment', buildReplyInput(requestId));
  await author.callFunction('addRequestUpdate', buildReplyInput(requestId));
  await author.callFunction('editPrayerRequest', { requestId, title: 'عنوان جديد', body: 'نص جديد' });
  await author.callFunction('setRequestAnswered', { requestId, isAnswered: true });
  await setReaction(author, requestId, '🙏');
  await followRequest(author, requestId);
  await readers.member.callFunction('reportContent', { requestId, commentId: null, reason: 'other' });
  return requestId;
}

function getMembershipPath() {
  return `circles/${circle.id}/members/${author.uid}`;
}

beforeAll(async () => {
  const [nonMember, member, owner] = await createUsers(3);
  readers = { guest: createGuest(), nonMember, member, owner, editor: await createEditor() };
  author = await createUser(AUTHOR_NAMES[0]);
  circle = await insertCircle([owner, member, author]);

  requestIds = [await postAnonymously(null), await postAnonymously(circle.id)];
  await setDoc(doc(author.firestore, `users/${author.uid}/circleVisits/${circle.id}`), {
    seenAt: serverTimestamp(),
  });
  await updateDoc(doc(author.firestore, 'users', author.uid), { displayName: AUTHOR_NAMES[1] });
  await waitUntil(async () => {
    expect(await readDocument(getMembershipPath())).toMatchObject({ displayName: AUTHOR_NAMES[1] });
    expect(await readRequest(requestIds[1])).toMatchObject({ reactionCounts: { '🙏': 1 } });
  });
});

function mentionsAuthor(snapshot) {
  const payload = JSON.stringify([snapshot.ref.path, snapshot.data()]);
  return [author.uid, ...AUTHOR_NAMES].some((identifier) => payload.includes(identifier));
}

function ignorePermissionError(error) {
  if (error.code !== 'permission-denied') throw error;
}

it("acceptance 7: another user's payload of an anonymous request has no uid or name", async () => {
  const snapshot = await getDoc(doc(readers.nonMember.firestore, 'prayerRequests', requestIds[0]));

  expect(snapshot.get('anonymous')).toBe(true);
  expect(mentionsAuthor(snapshot)).toBe(false);
});

describe('every document of the database that mentions the author', () => {
  let paths;

  beforeAll(async () => {
    const mentions = (await readAllDocuments()).filter(mentionsAuthor);
    // Members see that the author is in their circle. A separate test holds what that document may say.
    paths = mentions.map(({ ref }) => ref.path).filter((path) => path !== getMembershipPath());
    expect(paths).toContain(`prayerRequestAuthors/${requestIds[1]}`);
  });

  describe.each(['guest', 'nonMember', 'member', 'owner', 'editor'])('for the %s', (role) => {
    it('is unreadable by id', async () => {
      const reads = paths.map((path) =>
        getDoc(doc(readers[role].firestore, path)).catch(ignorePermissionError),
      );

      expect((await Promise.all(reads)).filter(Boolean).map(({ ref }) => ref.path)).toEqual([]);
    });

    it('is absent from the results of queries', async () => {
      const { firestore } = readers[role];
      const collectionPaths = new Set(paths.map((path) => doc(firestore, path).parent.path));
      const queries = [...collectionPaths].flatMap((path) => {
        const source = collection(firestore, path);
        const group = collectionGroup(firestore, source.id);
        return [
          source,
          group,
          query(source, where('authorUid', '==', author.uid)),
          query(group, where('uid', '==', author.uid)),
        ];
      });
      const results = await Promise.all(
        queries.map((source) => getDocs(source).catch(ignorePermissionError)),
      );
      const leakedDocuments = results.flatMap((result) => result?.docs.filter(mentionsAuthor) ?? []);

      expect(leakedDocuments.map(({ ref }) => ref.path)).toEqual([]);
    });
  });
});

it("records no activity in the author's membership", async () => {
  const fieldNames = Object.keys(await readDocument(getMembershipPath()));

  expect(fieldNames.sort()).toEqual(['circleId', 'displayName', 'joinedAt', 'role', 'uid']);
});

it("names another member's comment on an anonymous request", async () => {
  const requestId = await insertRequest(author, { anonymous: true });
  const { commentId } = await readers.member.callFunction('addComment', buildReplyInput(requestId));

  expect(await readDocument(`prayerRequests/${requestId}/comments/${commentId}`)).toMatchObject({
    authorUid: readers.member.uid,
    isByRequestAuthor: false,
  });
});

it('lets an anonymous author delete their own comment', async () => {
  const requestId = await insertRequest(author, { anonymous: true, comments: [[author, 'تعليق']] });
  await author.callFunction('deleteComment', { requestId, commentId: 'comment-0' });

  expect(await readRequest(requestId)).toMatchObject({ commentCount: 0 });
});

it('does not reveal the author to an owner who removes them', async () => {
  const otherCircle = await insertCircle([readers.owner, readers.member]);
  const requestId = await insertRequest(readers.member, { anonymous: true, circle: otherCircle });
  const requestBeforeRemoval = await readRequest(requestId);
  await readers.owner.callFunction('removeCircleMember', {
    circleId: otherCircle.id,
    memberUid: readers.member.uid,
  });

  expect(await readRequest(requestId)).toEqual(requestBeforeRemoval);
});
