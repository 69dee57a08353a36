import { randomUUID } from 'node:crypto';
import { initializeApp as initializeAdminApp } from 'firebase-admin/app';
import { getAuth as getAdminAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { setAdminEnvironment } from '../../dev/backend/adminEnvironment';
import { buildCircleDocuments } from '../../dev/backend/seed/circles';
import { buildRequestDocuments } from '../../dev/backend/seed/requestDocuments';
import { writeDocuments } from '../../dev/backend/writeDocuments';
import { E2E_ADDRESS } from '../../dev/environment';
import { EMULATOR_APP_OPTIONS } from '../../dev/fakes/network/emulatorConnection';

setAdminEnvironment(E2E_ADDRESS);
const adminApp = initializeAdminApp(undefined, 'prayer');

export const database = getFirestore(adminApp);

/** Tests share one database, so each one names its data uniquely. */
export function createUniqueText(text) {
  return `${text} ${randomUUID().slice(0, 8)}`;
}

export async function insertAccount(displayName) {
  const uid = randomUUID();
  const email = `${uid}@mangaleya.test`;
  await getAdminAuth(adminApp).createUser({ uid, email, emailVerified: true });
  await database.doc(`users/${uid}`).set({ displayName, createdAt: new Date() });
  return { uid, email, displayName };
}

/** The first of `members` is the owner. */
export async function insertCircle(members, visibility = 'private') {
  const id = randomUUID();
  const circle = {
    id,
    name: createUniqueText('مجموعة'),
    description: '',
    visibility,
    inviteCode: id.slice(0, 6),
    members,
  };
  await writeDocuments(database, buildCircleDocuments(circle, 1));
  return circle;
}

export async function insertRequest(author, options = {}) {
  const request = {
    id: randomUUID(),
    author,
    ageHours: 200,
    title: createUniqueText('طلب'),
    body: 'صلّوا لأجلي',
    ...options,
  };
  await writeDocuments(database, buildRequestDocuments(request));
  return request;
}

export async function countRequests(author) {
  return (await database.collection('prayerRequestAuthors').where('authorUid', '==', author.uid).get()).size;
}

/** Returns the storage row in which the Auth SDK keeps a signed-in user. */
export async function createAuthRow({ uid }) {
  const app = initializeApp(EMULATOR_APP_OPTIONS, randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${E2E_ADDRESS.host}:${E2E_ADDRESS.ports.auth}`, {
    disableWarnings: true,
  });
  const { user } = await signInWithCustomToken(auth, await getAdminAuth(adminApp).createCustomToken(uid));
  await deleteApp(app);
  return [`firebase:authUser:${EMULATOR_APP_OPTIONS.apiKey}:[DEFAULT]`, JSON.stringify(user)];
}
