import { deleteDoc, deleteField, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { DISPLAY_NAME_MAX_LENGTH } from '@/lib/account/inputs';
import { COLLECTIONS } from '@/lib/backend/collections';
import { CIRCLE_DESCRIPTION_MAX_LENGTH, CIRCLE_NAME_MAX_LENGTH } from '@/lib/circles/inputs';
import { REACTION_EMOJIS } from '@/lib/prayer/inputs';
import {
  CIRCLE_ROLES,
  findAllowedRoles,
  FIXTURE_DOCUMENTS,
  getClient,
  isAllowed,
  rulesDatabase,
  SIGNED_IN_ROLES,
} from './support/rulesProject';

const now = serverTimestamp();
const follow = { requestId: 'public', createdAt: now, seenAt: now };
const block = { blockedUid: 'owner', displayName: 'مينا', createdAt: now };
const reaction = { requestId: 'public', uid: 'member', emoji: '✨' };
const MEMBER_ONLY = { create: ['member'], update: ['member'], delete: ['member'] };

// Path, well-formed data, the roles that each operation allows.
const WRITE_CASES = [
  ['users/member', { displayName: 'مينا' }, { update: ['member'] }],
  ['users/member/follows/public', follow, MEMBER_ONLY],
  ['users/member/blockedUsers/owner', block, MEMBER_ONLY],
  ['users/member/circleVisits/private', { seenAt: now }, MEMBER_ONLY],
  ['users/member/idempotencyKeys/key', { output: {} }, {}],
  ['editors/editor', { createdAt: now }, {}],
  ['prayerRequests/private', { title: 'عنوان' }, {}],
  ['prayerRequests/private/comments/comment-0', { body: 'نص', authorUid: 'member' }, {}],
  ['prayerRequests/private/updates/update-0', { body: 'نص', createdAt: now }, {}],
  ['prayerRequests/public/reactions/member', reaction, MEMBER_ONLY],
  ['prayerRequests/public/countedReactions/member', { emoji: '✨' }, {}],
  ['prayerRequestAuthors/private', { authorUid: 'member' }, {}],
  ['circles/private', { name: 'اسم', description: 'وصف' }, { update: ['owner'] }],
  ['circles/public/members/member', { uid: 'member', role: 'owner' }, {}],
  ['circles/private/removedMembers/nonMember', { inviteCode: 'ABC234' }, {}],
  ['circleInvites/PRIVATE', { circleId: 'private' }, {}],
  ['reports/hidden-0', { state: 'resolved' }, {}],
  ['messages/personal', { recipientUid: 'member' }, {}],
  ['feastNews/news', { title: 'عنوان' }, {}],
  ['contentVersions/bible', { version: 2 }, {}],
  ['signInAttempts/attempt', { remainingAttemptCount: 5 }, {}],
  ['authorizationCodes/code', { email: 'mina@mangaleya.test' }, {}],
  ['rateLimits/limit', { useTimesMs: [] }, {}],
  ['undeclared/document', { uid: 'member' }, {}],
];

function restoreDocument(path) {
  return rulesDatabase.doc(path).set(FIXTURE_DOCUMENTS[path]);
}

it('has a write case for every collection', () => {
  const coveredIds = WRITE_CASES.map(([path]) => path.split('/').at(-2));

  expect(coveredIds).toEqual(expect.arrayContaining(Object.values(COLLECTIONS)));
});

describe.each(WRITE_CASES)('%s', (path, data, allowedRoles) => {
  const expectedRoles = { create: [], update: [], delete: [], ...allowedRoles };

  afterEach(() => restoreDocument(path));

  it(`allows create to [${expectedRoles.create}]`, async () => {
    await rulesDatabase.doc(path).delete();
    const roles = await findAllowedRoles(async (firestore) => {
      await setDoc(doc(firestore, path), data);
      await rulesDatabase.doc(path).delete();
    });

    expect(roles).toEqual(expectedRoles.create);
  });

  it(`allows update to [${expectedRoles.update}]`, async () => {
    const roles = await findAllowedRoles((firestore) => updateDoc(doc(firestore, path), data));

    expect(roles).toEqual(expectedRoles.update);
  });

  it(`allows delete to [${expectedRoles.delete}]`, async () => {
    const roles = await findAllowedRoles(async (firestore) => {
      await deleteDoc(doc(firestore, path));
      await restoreDocument(path);
    });

    expect(roles).toEqual(expectedRoles.delete);
  });
});

describe.each([
  ['inPublicCircle', SIGNED_IN_ROLES],
  ['private', CIRCLE_ROLES],
  ['hidden', []],
  ['missing', []],
])('the request "%s"', (requestId, expectedRoles) => {
  it(`takes reactions from [${expectedRoles}]`, async () => {
    const roles = await findAllowedRoles((firestore, uid) =>
      setDoc(doc(firestore, `prayerRequests/${requestId}/reactions/${uid}`), { ...reaction, requestId, uid }),
    );

    expect(roles).toEqual(expectedRoles);
  });

  it(`takes follows from [${expectedRoles}]`, async () => {
    const roles = await findAllowedRoles((firestore, uid) =>
      setDoc(doc(firestore, `users/${uid}/follows/${requestId}`), { ...follow, requestId }),
    );

    expect(roles).toEqual(expectedRoles);
  });
});

it.each([
  ['the longest name', true, { displayName: 'م'.repeat(DISPLAY_NAME_MAX_LENGTH) }],
  ['a name with a joined emoji', true, { displayName: 'مريم 👩‍⚕️' }],
  ['a longer name', false, { displayName: 'م'.repeat(DISPLAY_NAME_MAX_LENGTH + 1) }],
  ['a blank name', false, { displayName: ' \u200F ' }],
  ['a name of two lines', false, { displayName: 'مينا\nمريم' }],
  ['a name with a direction override', false, { displayName: 'مينا\u202E' }],
  ['the anonymous label', false, { displayName: ' مَجـهول' }],
  ['a number', false, { displayName: 7 }],
  ['no name', false, { displayName: deleteField() }],
  ['a role', false, { role: 'editor' }],
  ['a creation time', false, { createdAt: now }],
])('a user writes %s to their profile: %s', async (_, expected, data) => {
  expect(await isAllowed(updateDoc(doc(getClient('member'), 'users/member'), data))).toBe(expected);
});

it.each([
  ['the longest name', true, { name: 'م'.repeat(CIRCLE_NAME_MAX_LENGTH) }],
  ['the longest description', true, { description: 'م'.repeat(CIRCLE_DESCRIPTION_MAX_LENGTH) }],
  ['a longer name', false, { name: 'م'.repeat(CIRCLE_NAME_MAX_LENGTH + 1) }],
  ['the longest description in emoji', true, { description: '🙏'.repeat(CIRCLE_DESCRIPTION_MAX_LENGTH) }],
  ['a description of two lines', true, { description: 'سطر\nسطر' }],
  ['a longer description', false, { description: 'م'.repeat(CIRCLE_DESCRIPTION_MAX_LENGTH + 1) }],
  ['an empty name', false, { name: '' }],
  ['the visibility', false, { visibility: 'public' }],
  ['the member count', false, { memberCount: 100 }],
  ['the owner', false, { ownerUid: 'member' }],
])('an owner writes %s to their circle: %s', async (_, expected, data) => {
  expect(await isAllowed(updateDoc(doc(getClient('owner'), 'circles/private'), data))).toBe(expected);
});

it.each(REACTION_EMOJIS)('accepts the reaction %s', async (emoji) => {
  const reference = doc(getClient('member'), 'prayerRequests/public/reactions/member');

  expect(await isAllowed(setDoc(reference, { ...reaction, emoji }))).toBe(true);
});

it.each([
  ['prayerRequests/public/reactions/member', { emoji: '👎' }, reaction],
  ['prayerRequests/public/reactions/member', { uid: 'owner' }, reaction],
  ['prayerRequests/public/reactions/member', { requestId: 'private' }, reaction],
  ['prayerRequests/public/reactions/member', { extra: 1 }, reaction],
  ['users/member/follows/public', { requestId: 'private' }, follow],
  ['users/member/follows/public', { seenAt: 'text' }, follow],
  ['users/member/follows/public', { extra: 1 }, follow],
  ['users/member/blockedUsers/member', { blockedUid: 'member' }, block],
  ['users/member/blockedUsers/owner', { displayName: 7 }, block],
  ['users/member/blockedUsers/owner', { extra: 1 }, block],
  ['users/member/circleVisits/private', { extra: 1 }, { seenAt: now }],
])('refuses to create %s with %j', async (path, overrides, data) => {
  await rulesDatabase.doc(path).delete();

  expect(await isAllowed(setDoc(doc(getClient('member'), path), { ...data, ...overrides }))).toBe(false);
});

it.each([
  ['users/deleted', { displayName: 'مينا' }],
  ['users/deleted/follows/public', follow],
  ['prayerRequests/public/reactions/deleted', { ...reaction, uid: 'deleted' }],
])('refuses %s to the token of a deleted account', async (path, data) => {
  expect(await isAllowed(setDoc(doc(getClient('deleted'), path), data))).toBe(false);
});
