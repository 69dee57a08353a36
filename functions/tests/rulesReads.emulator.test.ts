import {
  collection,
  collectionGroup,
  doc,
  documentId,
  getDoc,
  getDocs,
  query,
  where,
} from 'firebase/firestore';
import { MAX_CIRCLES_PER_QUERY } from '@/lib/circles/inputs';
import { writeDocuments } from '../../dev/backend/writeDocuments';
import {
  ALL_ROLES,
  CIRCLE_ROLES,
  findAllowedRoles,
  FIXTURE_DOCUMENTS,
  rulesDatabase,
} from './support/rulesProject';

const isVisible = where('status', 'in', ['open', 'answered']);
const isPublic = where('isPublic', '==', true);

function findQueryRoles(collectionPath, ...filters) {
  return findAllowedRoles((firestore) => getDocs(query(collection(firestore, collectionPath), ...filters)));
}

describe.each([
  // Path, the roles that get it, the roles that list its whole collection.
  ['users/member', ['member'], []],
  ['users/member/follows/public', ['member'], ['member']],
  ['users/member/blockedUsers/owner', ['member'], ['member']],
  ['users/member/circleVisits/private', ['member'], ['member']],
  ['users/member/idempotencyKeys/key', [], []],
  ['editors/editor', ['editor'], []],
  ['prayerRequests/public', ALL_ROLES, []],
  ['prayerRequests/inPublicCircle', ALL_ROLES, []],
  ['prayerRequests/private', CIRCLE_ROLES, []],
  ['prayerRequests/hidden', ['author'], []],
  ['prayerRequests/public/comments/comment-0', ALL_ROLES, ALL_ROLES],
  ['prayerRequests/private/comments/comment-0', CIRCLE_ROLES, CIRCLE_ROLES],
  ['prayerRequests/hidden/comments/comment-0', ['author'], ['author']],
  ['prayerRequests/public/updates/update-0', ALL_ROLES, ALL_ROLES],
  ['prayerRequests/private/updates/update-0', CIRCLE_ROLES, CIRCLE_ROLES],
  ['prayerRequests/hidden/updates/update-0', ['author'], ['author']],
  ['prayerRequests/public/reactions/member', ['member'], []],
  ['prayerRequests/public/countedReactions/member', [], []],
  ['prayerRequestAuthors/private', ['author'], []],
  ['circles/public', ALL_ROLES, []],
  ['circles/private', CIRCLE_ROLES, []],
  ['circles/public/members/member', CIRCLE_ROLES, CIRCLE_ROLES],
  ['circles/private/members/member', CIRCLE_ROLES, CIRCLE_ROLES],
  ['circles/private/removedMembers/nonMember', [], []],
  ['circleInvites/PRIVATE', ['owner'], []],
  ['reports/hidden-0', ['editor'], ['editor']],
  ['messages/broadcast', ALL_ROLES, []],
  ['messages/personal', ['member'], []],
  ['feastNews/news', ALL_ROLES, ALL_ROLES],
  ['contentVersions/bible', ALL_ROLES, ALL_ROLES],
  ['signInAttempts/attempt', [], []],
  ['authorizationCodes/code', [], []],
  ['rateLimits/limit', [], []],
  ['undeclared/document', [], []],
])('%s', (path, getRoles, listRoles) => {
  it(`allows get to [${getRoles}]`, async () => {
    expect(FIXTURE_DOCUMENTS[path]).toBeDefined();
    expect(await findAllowedRoles((firestore) => getDoc(doc(firestore, path)))).toEqual(getRoles);
  });

  it(`allows an unfiltered list to [${listRoles}]`, async () => {
    expect(await findAllowedRoles((firestore) => getDocs(doc(firestore, path).parent))).toEqual(listRoles);
  });
});

it.each([
  ['the public feed', ALL_ROLES, 'prayerRequests', [isPublic, isVisible]],
  ['public requests of any status', [], 'prayerRequests', [isPublic]],
  ['visible requests of any circle', [], 'prayerRequests', [isVisible]],
  ['a private feed', CIRCLE_ROLES, 'prayerRequests', [where('circleId', '==', 'private'), isVisible]],
  ['a private feed of any status', [], 'prayerRequests', [where('circleId', '==', 'private')]],
  ["a public circle's feed", ALL_ROLES, 'prayerRequests', [where('circleId', '==', 'public'), isVisible]],
  ['a hidden request by id', [], 'prayerRequests', [where(documentId(), 'in', ['hidden'])]],
  ["a user's authorships", ['author'], 'prayerRequestAuthors', [where('authorUid', '==', 'author')]],
  ['public circles', ALL_ROLES, 'circles', [where('visibility', '==', 'public')]],
  ['private circles', [], 'circles', [where('visibility', '==', 'private')]],
  ["a circle's invite", ['owner'], 'circleInvites', [where('circleId', '==', 'private')]],
  ['broadcasts', ALL_ROLES, 'messages', [where('recipientUid', 'in', ['all'])]],
  ["a user's inbox", ['member'], 'messages', [where('recipientUid', 'in', ['all', 'member'])]],
])('allows a query of %s to %j', async (_, expectedRoles, collectionPath, filters) => {
  expect(await findQueryRoles(collectionPath, ...filters)).toEqual(expectedRoles);
});

it.each([
  ['members', ['member'], where('uid', '==', 'member')],
  ['members', [], where('circleId', '==', 'private')],
  ['reactions', [], where('uid', '==', 'member')],
  ['comments', [], where('authorUid', '==', 'member')],
  ['follows', [], where('requestId', '==', 'public')],
])('allows a query of the collection group %s to %j', async (groupId, expectedRoles, filter) => {
  const roles = await findAllowedRoles((firestore) =>
    getDocs(query(collectionGroup(firestore, groupId), filter)),
  );

  expect(roles).toEqual(expectedRoles);
});

it.each(['prayerRequests', 'prayerRequestAuthors', 'circles', 'circleInvites', 'messages'])(
  'refuses a missing document of %s as it refuses a forbidden one',
  async (collectionId) => {
    expect(await findAllowedRoles((firestore) => getDoc(doc(firestore, collectionId, 'missing')))).toEqual(
      [],
    );
  },
);

describe('a feed of several circles', () => {
  const circleIds = Array.from({ length: MAX_CIRCLES_PER_QUERY }, (_, index) => `circle-${index}`);

  beforeAll(() =>
    writeDocuments(
      rulesDatabase,
      circleIds.map((circleId) => [`circles/${circleId}/members/member`, {}]),
    ),
  );

  it('opens to a member of them all', async () => {
    expect(await findQueryRoles('prayerRequests', where('circleId', 'in', circleIds), isVisible)).toEqual([
      'member',
    ]);
  });

  it('is refused if one circle is foreign', async () => {
    const filter = where('circleId', 'in', [circleIds[0], 'foreign']);

    expect(await findQueryRoles('prayerRequests', filter, isVisible)).toEqual([]);
  });
});
