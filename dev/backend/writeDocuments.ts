import type { Firestore } from 'firebase-admin/firestore';

export type DocumentEntry<Data = object> = [path: string, data: Data];

/** Keeps a commit far below the emulator's limit of 4 MB a message. */
const BATCH_SIZE = 500;

export async function writeDocuments(database: Firestore, entries: DocumentEntry[]): Promise<void> {
  for (let startIndex = 0; startIndex < entries.length; startIndex += BATCH_SIZE) {
    const batch = database.batch();
    for (const [path, data] of entries.slice(startIndex, startIndex + BATCH_SIZE)) {
      batch.set(database.doc(path), data);
    }
    await batch.commit();
  }
}
