import type { Firestore } from 'firebase-admin/firestore';

export type DocumentEntry<Data = object> = [path: string, data: Data];

export async function writeDocuments(database: Firestore, entries: DocumentEntry[]): Promise<void> {
  const batch = database.batch();
  for (const [path, data] of entries) batch.set(database.doc(path), data);
  await batch.commit();
}
