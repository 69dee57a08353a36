import { deleteDoc, doc } from 'firebase/firestore/lite';
import {
  buildReplyInput,
  buildRequestInput,
  createUsers,
  expectRefusal,
  followRequest,
  setReaction,
} from './support/clients';
import {
  database,
  findDocuments,
  insertCircle,
  insertRequest,
  readDocument,
  readRequest,
  waitUntil,
  waitUntilEmpty,
} from './support/database';

let author;
let reader;

beforeEach(async () => {
  [author, reader] = await createUsers(2);
});

describe('the author', () => {
  it('edits the text, but not the anonymity or the circle', async () => {
    const circle = await insertCircle([author]);
    const requestId = await insertRequest(author, { anonymous: true, circle });
    await author.callFunction('editPrayerRequest', buildRequestInput({ requestId, title: 'عنوان جديد' }));

    expect(await readRequest(requestId)).toMatchObject({
      title: 'عنوان جديد',
      anonymous: true,
      circleId: circle.id,
    });
  });

  it.each([
    [true, 'answered'],
    [false, 'open'],
  ])('sets isAnswered to %s', async (isAnswered, status) => {
    const requestId = await insertRequest(author, { isAnswered: !isAnswered });
    await author.callFunction('setRequestAnswered', { requestId, isAnswered });

    expect(await readRequest(requestId)).toMatchObject({ status });
  });

  it('advances lastUpdateAt with an update', async () => {
    const requestId = await insertRequest(author);
    const { updateId } = await author.callFunction('addRequestUpdate', buildReplyInput(requestId));
    const { createdAt } = await readDocument(`prayerRequests/${requestId}/updates/${updateId}`);

    expect(await readRequest(requestId)).toMatchObject({ lastUpdateAt: createdAt });
  });

  describe.each(['editPrayerRequest', 'setRequestAnswered', 'addRequestUpdate', 'addComment'])(
    'calling %s',
    (name) => {
      const buildInput = (requestId) => buildRequestInput({ requestId, isAnswered: true });

      it('is refused while the request is hidden', async () => {
        const requestId = await insertRequest(author);
        await database.doc(`prayerRequests/${requestId}`).update({ status: 'hidden' });

        await expectRefusal(author.callFunction(name, buildInput(requestId)), 'notFound');
      });

      it('is refused after leaving the private circle', async () => {
        const requestId = await insertRequest(author, { circle: await insertCircle([reader]) });

        await expectRefusal(author.callFunction(name, buildInput(requestId)), 'notFound');
      });
    },
  );

  it('deletes the request after leaving its private circle', async () => {
    const requestId = await insertRequest(author, { circle: await insertCircle([reader]) });
    await author.callFunction('deletePrayerRequest', { requestId });

    expect(await readRequest(requestId)).toBeUndefined();
  });
});

it('counts added and deleted comments', async () => {
  const requestId = await insertRequest(author);
  const { commentId } = await reader.callFunction('addComment', buildReplyInput(requestId));
  await reader.callFunction('addComment', buildReplyInput(requestId));
  await reader.callFunction('deleteComment', { requestId, commentId });

  expect(await readRequest(requestId)).toMatchObject({ commentCount: 1 });
});

describe('a counted reaction', () => {
  let requestId;

  function waitUntilCounted(reactionCounts) {
    return waitUntil(async () => expect(await readRequest(requestId)).toMatchObject({ reactionCounts }));
  }

  beforeEach(async () => {
    requestId = await insertRequest(author);
    await setReaction(reader, requestId, '🙏');
    await waitUntilCounted({ '🙏': 1 });
  });

  it('moves to the emoji that replaces it', async () => {
    await setReaction(reader, requestId, '🕊️');

    await waitUntilCounted({ '🙏': 0, '🕊️': 1 });
  });

  it('leaves the count when it is deleted', async () => {
    await deleteDoc(doc(reader.firestore, `prayerRequests/${requestId}/reactions/${reader.uid}`));

    await waitUntilCounted({ '🙏': 0 });
  });
});

it('leaves nothing of a deleted request with 1,200 comments', async () => {
  const comments = Array(1200).fill([reader, 'تعليق']);
  const requestId = await insertRequest(author, {
    comments,
    update: 'تحديث',
    reactions: [[reader, '🙏']],
    reporters: [reader],
  });
  await followRequest(reader, requestId);
  expect((await findDocuments(`prayerRequests/${requestId}/comments`)).length).toBe(1200);

  await author.callFunction('deletePrayerRequest', { requestId });

  const requestRef = database.doc(`prayerRequests/${requestId}`);
  await waitUntil(async () => expect((await requestRef.listCollections()).map(({ id }) => id)).toEqual([]));
  await waitUntilEmpty('prayerRequests', { authorUid: author.uid });
  await waitUntilEmpty('prayerRequestAuthors', { authorUid: author.uid });
  await waitUntilEmpty('reports', { requestId });
  await waitUntilEmpty(`users/${reader.uid}/follows`);
});
