import type { CircleDocument, CircleInviteDocument, MemberDocument } from '@/lib/circles/documents';
import type { CircleForm } from '@/lib/circles/inputs';
import type { DocumentEntry } from '../writeDocuments';
import { SEED_ACCOUNTS, type SeedAccount } from './accounts';
import { getPastTimestamp } from './timestamps';

/** The first of `members` is the owner. */
export type SeedCircle = CircleForm & { id: string; inviteCode: string; members: SeedAccount[] };

const CIRCLE_AGE_HOURS = 720;

const { mina, mariam, kirollos, demiana } = SEED_ACCOUNTS;

export const SEED_CIRCLES = {
  family: {
    id: 'seed-family',
    name: 'عائلتنا',
    description: 'نصلّي بعضنا لأجل بعض كل مساء.',
    visibility: 'private',
    inviteCode: 'FAM234',
    members: [mina, mariam],
  },
  youth: {
    id: 'seed-youth',
    name: 'اجتماع الشباب',
    description: 'لأجل الدراسة والعمل والخدمة. الباب مفتوح للجميع.',
    visibility: 'public',
    inviteCode: 'YTH567',
    members: [kirollos, mina, demiana],
  },
  patients: {
    id: 'seed-patients',
    name: 'صلاة لأجل المرضى',
    description: 'نذكر المرضى ومن يخدمونهم في صلاة الغروب.',
    visibility: 'public',
    inviteCode: 'HEAL89',
    members: [demiana, mariam],
  },
} satisfies Record<string, SeedCircle>;

export function buildCircleDocuments(
  { id, inviteCode, members, ...form }: SeedCircle,
  lastRequestAgeHours: number,
): DocumentEntry[] {
  const circle: CircleDocument = {
    ...form,
    ownerUid: members[0].uid,
    memberCount: members.length,
    createdAt: getPastTimestamp(CIRCLE_AGE_HOURS),
    lastRequestAt: getPastTimestamp(lastRequestAgeHours),
  };
  const memberships = members.map(({ uid, displayName }, index): DocumentEntry<MemberDocument> => [
    `circles/${id}/members/${uid}`,
    {
      circleId: id,
      uid,
      displayName,
      role: index === 0 ? 'owner' : 'member',
      joinedAt: getPastTimestamp(CIRCLE_AGE_HOURS - index),
    },
  ]);
  const invite: CircleInviteDocument = { circleId: id };
  return [[`circles/${id}`, circle], [`circleInvites/${inviteCode}`, invite], ...memberships];
}
