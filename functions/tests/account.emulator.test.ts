import { getAuth } from 'firebase-admin/auth';
import { doc, updateDoc } from 'firebase/firestore/lite';
import { writeDocuments } from '../../dev/backend/writeDocuments';
import { buildRequestInput, createEditor, createUser, expectRefusal, followRequest } from './support/clients';
import {
  adminApp,
  database,
  findDocuments,
  insertAccount,
  insertCircle,
  insertRequest,
  readAllDocuments,
  readDocument,
  readRequest,
  waitUntil,
  waitUntilEmpty,
} from './support/database';

it('copies a new display name to named requests, comments and memberships', async () => {
  const user = await createUser();
  const circle = await insertCircle([user]);
  const requestId = await insertRequest(user, { comments: Array(250).fill([user, 'تعليق']) });
  await updateDoc(doc(user.firestore, 'users', user.uid), { displayName: 'بيشوي' });

  await waitUntil(async () => {
    expect((await readRequest(requestId)).authorDisplayName).toBe('بيشوي');
    const renamedComments = await findDocuments(`prayerRequests/${requestId}/comments`, {
      authorDisplayName: 'بيشوي',
    });
    expect(renamedComments.length).toBe(250);
    expect((await readDocument(`circles/${circle.id}/members/${user.uid}`)).displayName).toBe('بيشوي');
  });
});

describe('deleting an account', () => {
  let user;
  let friend;
  let circles;
  let ownRequestId;
  let friendRequestId;

  beforeAll(async () => {
    user = await createEditor();
    friend = await insertAccount();
    circles = {
      joined: await insertCircle([friend, user]),
      ownedWithMembers: await insertCircle([user, friend, await insertAccount()]),
      ownedAlone: await insertCircle([user]),
    };
    ownRequestId = await insertRequest(user);
    friendRequestId = await insertRequest(friend, {
      comments: [[user, 'تعليق']],
      reactions: [[user, '🙏']],
      reporters: [user],
    });
    await followRequest(user, friendRequestId);
    await writeDocuments(database, [
      [`messages/${user.uid}`, { recipientUid: user.uid }],
      [`users/${friend.uid}/blockedUsers/${user.uid}`, { blockedUid: user.uid }],
      [`circles/${circles.joined.id}/removedMembers/${user.uid}`, { uid: user.uid }],
    ]);
    await waitUntil(async () => expect((await readRequest(friendRequestId)).reactionCounts['🙏']).toBe(1));

    await user.callFunction('deleteAccount', {});
    // Follows go in the cascade's last step.
    await waitUntilEmpty(`users/${user.uid}/follows`);
  });

  it('deletes the sign-in identity', async () => {
    await expect(getAuth(adminApp).getUser(user.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it('leaves the uid in no path or field of the database', () =>
    waitUntil(async () => {
      const mentions = (await readAllDocuments()).filter((snapshot) =>
        JSON.stringify([snapshot.ref.path, snapshot.data()]).includes(user.uid),
      );

      expect(mentions.map(({ ref }) => ref.path)).toEqual([]);
    }));

  it('makes its requests anonymous and hidden', async () => {
    const request = await readRequest(ownRequestId);

    expect(request).toMatchObject({ anonymous: true, status: 'hidden' });
    expect(request).not.toHaveProperty('authorDisplayName');
  });

  it('takes its comments and reactions out of the counts', () =>
    waitUntil(async () => {
      expect(await readRequest(friendRequestId)).toMatchObject({
        commentCount: 0,
        reactionCounts: { '🙏': 0 },
      });
    }));

  it('keeps its reports open for an editor', async () => {
    expect(await findDocuments('reports', { requestId: friendRequestId })).toMatchObject([{ state: 'open' }]);
  });

  it('leaves the circles that it joined', async () => {
    expect(await readDocument(`circles/${circles.joined.id}`)).toMatchObject({ memberCount: 1 });
  });

  it('passes an owned circle to its longest-standing member', async () => {
    const circlePath = `circles/${circles.ownedWithMembers.id}`;

    expect(await readDocument(circlePath)).toMatchObject({ ownerUid: friend.uid, memberCount: 2 });
    expect(await readDocument(`${circlePath}/members/${friend.uid}`)).toMatchObject({ role: 'owner' });
  });

  it('deletes an owned circle that has no other member', async () => {
    expect(await readDocument(`circles/${circles.ownedAlone.id}`)).toBeUndefined();
  });

  it('refuses a post with its unexpired token', () =>
    expectRefusal(user.callFunction('createPrayerRequest', buildRequestInput()), 'signInRequired'));

  it('accepts a retry', async () => {
    await expect(user.callFunction('deleteAccount', {})).resolves.toBeNull();
  });
});
