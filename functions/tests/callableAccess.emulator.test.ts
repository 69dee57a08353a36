import { CALLABLE_INPUT_SCHEMAS } from '@/lib/backend/callables';
import {
  buildCircleInput,
  buildReplyInput,
  buildRequestInput,
  createEditor,
  createGuest,
  createUsers,
  expectRefusal,
} from './support/clients';
import { insertAccount, insertCircle, insertRequest } from './support/database';

const SIGNED_IN_ROLES = ['nonMember', 'member', 'author', 'owner', 'editor'];
const CIRCLE_ROLES = ['member', 'author', 'owner'];

// The roles that may call each function on a private circle's reported request, which `member` commented on.
const ALLOWED_ROLES = {
  createPrayerRequest: CIRCLE_ROLES,
  editPrayerRequest: ['author'],
  setRequestAnswered: ['author'],
  addRequestUpdate: ['author'],
  deletePrayerRequest: ['author', 'owner'],
  addComment: CIRCLE_ROLES,
  deleteComment: ['member', 'owner'],
  reportContent: CIRCLE_ROLES,
  resolveReports: ['editor'],
  createCircle: SIGNED_IN_ROLES,
  joinPublicCircle: [],
  joinCircleByCode: SIGNED_IN_ROLES,
  regenerateInviteCode: ['owner'],
  removeCircleMember: ['owner'],
  transferCircleOwnership: ['owner'],
  deleteCircle: ['owner'],
  leaveCircle: ['nonMember', 'member', 'author', 'editor'],
  deleteAccount: SIGNED_IN_ROLES,
};

const COMMENT_IDS = { deleteComment: 'comment-0', reportContent: 'comment-1' };

async function createRoles() {
  const [nonMember, member, author, owner] = await createUsers(4);
  return { nonMember, member, author, owner, editor: await createEditor() };
}

/** One input serves every callable, because each schema drops the keys that it does not declare. */
async function insertTargets({ member, author, owner }, name) {
  const otherMember = await insertAccount();
  const circle = await insertCircle([owner, member, author, otherMember]);
  const comments = [member, otherMember].map((account) => [account, 'تعليق']);
  const requestId = await insertRequest(author, { circle, comments, reporters: [otherMember] });
  return {
    ...buildCircleInput(),
    ...buildRequestInput({ circleId: circle.id }),
    ...buildReplyInput(requestId),
    commentId: COMMENT_IDS[name] ?? null,
    inviteCode: circle.inviteCode,
    memberUid: otherMember.uid,
    isAnswered: true,
    reason: 'spam',
    decision: 'restore',
  };
}

it('covers every callable that needs an account', () => {
  const coveredNames = [...Object.keys(ALLOWED_ROLES), 'exchangeAuthorizationCode'];

  expect(coveredNames.sort()).toEqual(Object.keys(CALLABLE_INPUT_SCHEMAS).sort());
});

describe.each(Object.entries(ALLOWED_ROLES))('%s', (name, allowedRoles) => {
  const refusalReason = name === 'leaveCircle' ? 'ownerCannotLeave' : 'notFound';
  let users;

  beforeAll(async () => {
    users = await createRoles();
  });

  it('refuses a guest', async () => {
    await expectRefusal(createGuest().callFunction(name, await insertTargets(users, name)), 'signInRequired');
  });

  it.each(SIGNED_IN_ROLES.map((role) => [role, allowedRoles.includes(role) ? 'success' : refusalReason]))(
    'answers the %s with %s',
    async (role, expectedOutcome) => {
      const outcome = await users[role].callFunction(name, await insertTargets(users, name)).then(
        () => 'success',
        (error) => error.details?.reason ?? error,
      );

      expect(outcome).toBe(expectedOutcome);
    },
  );
});

it.each([
  ['addComment', 'requestId'],
  ['editPrayerRequest', 'requestId'],
  ['deletePrayerRequest', 'requestId'],
  ['reportContent', 'requestId'],
  ['createPrayerRequest', 'circleId'],
  ['joinPublicCircle', 'circleId'],
  ['deleteCircle', 'circleId'],
])('%s gives the same error for a forbidden and a missing %s', async (name, parameterName) => {
  const users = await createRoles();
  const input = await insertTargets(users, name);

  for (const id of [input[parameterName], 'missing']) {
    await expect(users.nonMember.callFunction(name, { ...input, [parameterName]: id })).rejects.toMatchObject(
      {
        code: 'functions/not-found',
        message: expect.stringContaining(`${parameterName} "${id}" does not exist or is not accessible`),
      },
    );
  }
});
