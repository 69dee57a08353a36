// The functions connect to Firestore when they are imported, so the environment comes first.
import './environment';

import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { COLLECTIONS } from '@/lib/backend/collections';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@/lib/circles/inviteCode';
import type { SeedAccount } from '../../../dev/backend/seed/accounts';
import { buildCircleDocuments, type SeedCircle } from '../../../dev/backend/seed/circles';
import { buildRequestDocuments } from '../../../dev/backend/seed/requestDocuments';
import type { SeedRequest } from '../../../dev/backend/seed/requests';
import { writeDocuments } from '../../../dev/backend/writeDocuments';
import { adminApp, database } from '../../src/shared/database';
import { getRateLimitRef, type RateLimitName } from '../../src/shared/rateLimits';
import { generateCode } from '../../src/shared/tokens';

export { adminApp, database };

const TRIGGER_TIMEOUT_MS = 50_000;
const POLL_INTERVAL_MS = 150;

afterAll(() => database.terminate());

/** Inserts only the user's document. `createUser` also signs the user in. */
export async function insertAccount(displayName = 'مينا') {
  const uid = randomUUID();
  await database.doc(`users/${uid}`).set({ displayName, createdAt: new Date() });
  return { uid, displayName, email: `${uid}@mangaleya.test` };
}

/** The first of `members` is the owner. */
export async function insertCircle(members: SeedAccount[], visibility: SeedCircle['visibility'] = 'private') {
  const inviteCode = generateCode(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);
  const circle = { id: randomUUID(), name: 'عائلتنا', description: '', visibility, inviteCode, members };
  await writeDocuments(database, buildCircleDocuments(circle, 1));
  return circle;
}

/** Returns the request's id. Its comments have the ids `comment-0`, `comment-1` and so on. */
export async function insertRequest(author: SeedAccount, options: Partial<SeedRequest> = {}) {
  const request = { id: randomUUID(), author, ageHours: 1, title: 'عنوان', body: 'صلّوا لأجلي', ...options };
  await writeDocuments(database, buildRequestDocuments(request));
  return request.id;
}

export async function readDocument(path: string) {
  return (await database.doc(path).get()).data();
}

export function readRequest(requestId: string) {
  return readDocument(`prayerRequests/${requestId}`);
}

/** Returns the documents of a collection whose fields equal those of `filters`. */
export async function findDocuments(collectionPath: string, filters = {}) {
  let query: FirebaseFirestore.Query = database.collection(collectionPath);
  for (const [field, value] of Object.entries(filters)) query = query.where(field, '==', value);
  return (await query.get()).docs.map((document) => ({ id: document.id, ...document.data() }));
}

export async function readAllDocuments() {
  const groups = await Promise.all(
    Object.values(COLLECTIONS).map((id) => database.collectionGroup(id).get()),
  );
  return groups.flatMap(({ docs }) => docs);
}

/** Records `useCount` uses of a rate limit, each `ageMs` old. */
export function setRateLimitUses(name: RateLimitName, subject: string, useCount: number, ageMs = 0) {
  const useTimesMs = Array(useCount).fill(Date.now() - ageMs);
  return getRateLimitRef(name, subject).set({ useTimesMs }, { merge: true });
}

/** Repeats `assertion` until it passes, for the effects of a trigger. */
export async function waitUntil(assertion: () => Promise<void>) {
  const deadlineMs = Date.now() + TRIGGER_TIMEOUT_MS;
  while (true) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}

export function waitUntilEmpty(collectionPath: string, filters = {}) {
  return waitUntil(async () => expect((await findDocuments(collectionPath, filters)).length).toBe(0));
}
