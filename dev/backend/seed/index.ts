import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import type { UserDocument } from '@/lib/account/documents';
import type { DevAddress } from '../../address';
import { setAdminEnvironment } from '../adminEnvironment';
import { type DocumentEntry, writeDocuments } from '../writeDocuments';
import { SEED_ACCOUNTS } from './accounts';
import { buildCircleDocuments, SEED_CIRCLES, type SeedCircle } from './circles';
import { buildEditorialDocuments } from './editorial';
import { buildRequestDocuments } from './requestDocuments';
import { SEED_REQUESTS } from './requests';

const accounts = Object.values(SEED_ACCOUNTS);

function getLastRequestAgeHours(circle: SeedCircle): number {
  return Math.min(
    ...SEED_REQUESTS.filter((request) => request.circle === circle).map(({ ageHours }) => ageHours),
  );
}

/** Returns each document as its path and its data. */
function buildDocuments(): DocumentEntry[] {
  return [
    ...accounts.map(({ uid, displayName }): DocumentEntry<UserDocument> => [
      `users/${uid}`,
      { displayName, createdAt: Timestamp.now() },
    ]),
    [`editors/${SEED_ACCOUNTS.editor.uid}`, { email: SEED_ACCOUNTS.editor.email }],
    ...Object.values(SEED_CIRCLES).flatMap((circle) =>
      buildCircleDocuments(circle, getLastRequestAgeHours(circle)),
    ),
    ...SEED_REQUESTS.flatMap(buildRequestDocuments),
    ...buildEditorialDocuments(),
  ];
}

export async function seedBackend(address: DevAddress): Promise<void> {
  setAdminEnvironment(address);
  const app = initializeApp();

  await Promise.all(
    accounts.map(({ uid, email }) => getAuth(app).createUser({ uid, email, emailVerified: true })),
  );
  await writeDocuments(getFirestore(app), buildDocuments());
  await deleteApp(app);

  console.log(`Sample accounts: ${accounts.map(({ email }) => email).join(', ')}`);
}
