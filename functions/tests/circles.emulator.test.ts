import { doc, getDoc } from 'firebase/firestore/lite';
import { buildInviteLink } from '@/lib/circles/inviteCode';
import { buildCircleInput, createUsers, expectRefusal } from './support/clients';
import {
  findDocuments,
  insertCircle,
  insertRequest,
  readDocument,
  setRateLimitUses,
  waitUntilEmpty,
} from './support/database';

let owner;
let member;
let nonMember;

beforeEach(async () => {
  [owner, member, nonMember] = await createUsers(3);
});

async function readRoles(circleId) {
  const members = await findDocuments(`circles/${circleId}/members`);
  return Object.fromEntries(members.map(({ uid, role }) => [uid, role]));
}

it('makes the creator the owner and only member', async () => {
  const { circleId } = await owner.callFunction('createCircle', buildCircleInput());

  expect(await readDocument(`circles/${circleId}`)).toMatchObject({ ownerUid: owner.uid, memberCount: 1 });
  expect(await readRoles(circleId)).toEqual({ [owner.uid]: 'owner' });
});

it('gives a new circle a code of six characters from A-Z and 2-9', async () => {
  const { inviteCode } = await owner.callFunction('createCircle', buildCircleInput());

  expect(inviteCode).toMatch(/^[A-Z2-9]{6}$/);
});

it('acceptance 8: a code admits until the owner regenerates it', async () => {
  const { circleId, inviteCode } = await owner.callFunction('createCircle', buildCircleInput());
  await member.callFunction('joinCircleByCode', { inviteCode });
  await owner.callFunction('regenerateInviteCode', { circleId });

  await expectRefusal(nonMember.callFunction('joinCircleByCode', { inviteCode }), 'unknownInviteCode');
  expect(await readRoles(circleId)).toEqual({ [owner.uid]: 'owner', [member.uid]: 'member' });
});

it('acceptance 9: a public circle admits without a code', async () => {
  const circle = await insertCircle([owner], 'public');
  await nonMember.callFunction('joinPublicCircle', { circleId: circle.id });

  expect(await readRoles(circle.id)).toEqual({ [owner.uid]: 'owner', [nonMember.uid]: 'member' });
});

it('admits with a pasted invitation', async () => {
  const circle = await insertCircle([owner]);
  const inviteCode = `انضم إلينا: ${buildInviteLink(circle.inviteCode)}`;

  expect(await nonMember.callFunction('joinCircleByCode', { inviteCode })).toEqual({ circleId: circle.id });
});

it('keeps the role and the count when the owner enters their own code', async () => {
  const { id, inviteCode } = await insertCircle([owner]);
  await owner.callFunction('joinCircleByCode', { inviteCode });

  expect(await readRoles(id)).toEqual({ [owner.uid]: 'owner' });
  expect(await readDocument(`circles/${id}`)).toMatchObject({ memberCount: 1 });
});

it('refuses even the right code after the tenth wrong guess', async () => {
  const { inviteCode } = await insertCircle([owner]);
  await setRateLimitUses('inviteGuessesPerUser', nonMember.uid, 9);
  await expectRefusal(
    nonMember.callFunction('joinCircleByCode', { inviteCode: 'ZZZZZZ' }),
    'unknownInviteCode',
  );

  await expectRefusal(nonMember.callFunction('joinCircleByCode', { inviteCode }), 'rateLimited');
});

it('counts a repeated leave once', async () => {
  const circle = await insertCircle([owner, member]);
  await member.callFunction('leaveCircle', { circleId: circle.id });
  await member.callFunction('leaveCircle', { circleId: circle.id });

  expect(await readDocument(`circles/${circle.id}`)).toMatchObject({ memberCount: 1 });
});

it('lets the owner leave after a transfer', async () => {
  const circle = await insertCircle([owner, member]);
  await owner.callFunction('transferCircleOwnership', { circleId: circle.id, memberUid: member.uid });
  await owner.callFunction('leaveCircle', { circleId: circle.id });

  expect(await readDocument(`circles/${circle.id}`)).toMatchObject({ ownerUid: member.uid, memberCount: 1 });
  expect(await readRoles(circle.id)).toEqual({ [member.uid]: 'owner' });
});

it('refuses a transfer to a non-member', async () => {
  const input = { circleId: (await insertCircle([owner])).id, memberUid: nonMember.uid };

  await expectRefusal(owner.callFunction('transferCircleOwnership', input), 'notFound');
});

it('refuses to remove the owner', async () => {
  const input = { circleId: (await insertCircle([owner])).id, memberUid: owner.uid };

  await expectRefusal(owner.callFunction('removeCircleMember', input), 'ownerCannotLeave');
});

describe('a removed member', () => {
  async function removeMemberFromNewCircle(visibility) {
    const circle = await insertCircle([owner, member], visibility);
    await owner.callFunction('removeCircleMember', { circleId: circle.id, memberUid: member.uid });
    return circle;
  }

  it("cannot read a private circle's requests", async () => {
    const requestId = await insertRequest(owner, { circle: await removeMemberFromNewCircle('private') });

    await expect(getDoc(doc(member.firestore, 'prayerRequests', requestId))).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('cannot return with the code that they know', async () => {
    const { inviteCode } = await removeMemberFromNewCircle('private');

    await expectRefusal(member.callFunction('joinCircleByCode', { inviteCode }), 'removedFromCircle');
  });

  it('cannot rejoin a public circle directly', async () => {
    const circle = await removeMemberFromNewCircle('public');

    await expectRefusal(
      member.callFunction('joinPublicCircle', { circleId: circle.id }),
      'removedFromCircle',
    );
  });

  it('returns with a newer code', async () => {
    const circle = await removeMemberFromNewCircle('private');
    const { inviteCode } = await owner.callFunction('regenerateInviteCode', { circleId: circle.id });
    await member.callFunction('joinCircleByCode', { inviteCode });

    expect(await readDocument(`circles/${circle.id}`)).toMatchObject({ memberCount: 2 });
  });
});

it('leaves nothing of a deleted circle', async () => {
  const circle = await insertCircle([owner, member]);
  const requestId = await insertRequest(member, { circle, comments: [[owner, 'تعليق']] });
  await owner.callFunction('deleteCircle', { circleId: circle.id });

  await waitUntilEmpty('circles', { ownerUid: owner.uid });
  await waitUntilEmpty(`circles/${circle.id}/members`);
  await waitUntilEmpty('circleInvites', { circleId: circle.id });
  await waitUntilEmpty('prayerRequests', { circleId: circle.id });
  await waitUntilEmpty(`prayerRequests/${requestId}/comments`);
});
