import { randomUUID } from 'node:crypto';
import { getAuth as getAdminAuth } from 'firebase-admin/auth';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { type CallableName, type CallableOutput, FUNCTIONS_REGION } from '@/lib/backend/callables';
import type { ErrorReason } from '@/lib/backend/errorReasons';
import { DEV_PROJECT_ID } from '../../../dev/backend/project';
import { UNIT_TEST_ADDRESS } from '../../../dev/environment';
import { adminApp, database, insertAccount } from './database';

const { host, ports } = UNIT_TEST_ADDRESS;

// The SDK logs every refusal, and these tests cause many on purpose.
setLogLevel('silent');

/** A client with only what the app has: the public settings and the client SDK. */
export function createGuest() {
  const app = initializeApp({ projectId: DEV_PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);

  async function callFunction<Name extends CallableName>(name: Name, input: object) {
    return (await httpsCallable<object, CallableOutput<Name>>(functions, name)(input)).data;
  }
  return { auth, firestore, callFunction };
}

export async function createUser(displayName?: string) {
  const account = await insertAccount(displayName);
  const client = createGuest();
  await signInWithCustomToken(client.auth, await getAdminAuth(adminApp).createCustomToken(account.uid));
  return { ...account, ...client };
}

export type TestUser = Awaited<ReturnType<typeof createUser>>;

export function createUsers(userCount: number) {
  return Promise.all(Array.from({ length: userCount }, () => createUser()));
}

export async function createEditor() {
  const editor = await createUser();
  await database.doc(`editors/${editor.uid}`).set({});
  return editor;
}

export function buildRequestInput(overrides = {}) {
  return {
    title: 'عنوان',
    body: 'صلّوا لأجلي',
    anonymous: false,
    circleId: null,
    idempotencyKey: randomUUID(),
    ...overrides,
  };
}

export function buildCircleInput(overrides = {}) {
  return {
    name: 'عائلتنا',
    description: '',
    visibility: 'private',
    idempotencyKey: randomUUID(),
    ...overrides,
  };
}

/** The input of `addComment` and of `addRequestUpdate`. */
export function buildReplyInput(requestId: string, body = 'ربنا معك') {
  return { requestId, body, idempotencyKey: randomUUID() };
}

export function setReaction({ firestore, uid }: TestUser, requestId: string, emoji: string) {
  return setDoc(doc(firestore, `prayerRequests/${requestId}/reactions/${uid}`), { requestId, uid, emoji });
}

export function followRequest({ firestore, uid }: TestUser, requestId: string) {
  const follow = { requestId, createdAt: serverTimestamp(), seenAt: serverTimestamp() };
  return setDoc(doc(firestore, `users/${uid}/follows/${requestId}`), follow);
}

export function expectRefusal(call: Promise<unknown>, reason: ErrorReason) {
  return expect(call).rejects.toMatchObject({ details: { reason } });
}
