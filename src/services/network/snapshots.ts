import {
  disableNetwork,
  enableNetwork,
  type Firestore,
  type DocumentReference,
  type DocumentSnapshot,
  onSnapshot,
  type Query,
  Timestamp,
} from 'firebase/firestore';
import type { LiveSource } from '@/lib/network/liveSource';
import type { DocumentRecord } from '@/lib/network/records';

// Offline, the SDK answers from its memory, which may be empty or hold another account's documents.
// Metadata changes tell those snapshots apart from the server's.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function convertToRecord<Document>(snapshot: DocumentSnapshot): DocumentRecord<Document> {
  const entries = Object.entries(snapshot.data() ?? {}).map(([field, value]) => [
    field,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(entries), id: snapshot.id };
}

export function watchQuery<Document>(query: Query): LiveSource<DocumentRecord<Document>[]> {
  return ({ onData, onStale, onError }) =>
    onSnapshot(
      query,
      LISTEN_OPTIONS,
      ({ metadata, docs }) => (metadata.fromCache ? onStale() : onData(docs.map(convertToRecord<Document>))),
      onError,
    );
}

/** Delivers null while the document does not exist. */
export function watchDocument<Document>(
  reference: DocumentReference,
): LiveSource<DocumentRecord<Document> | null> {
  return ({ onData, onStale, onError }) =>
    onSnapshot(
      reference,
      LISTEN_OPTIONS,
      (snapshot) => {
        if (snapshot.metadata.fromCache) onStale();
        else onData(snapshot.exists() ? convertToRecord<Document>(snapshot) : null);
      },
      onError,
    );
}

/** Also delivers null when the rules refuse the read, which is how they answer for a missing document too. */
export function watchRestrictedDocument<Document>(
  reference: DocumentReference,
): LiveSource<DocumentRecord<Document> | null> {
  return (observer) =>
    watchDocument<Document>(reference)({
      ...observer,
      onError(error) {
        if ('code' in error && error.code === 'permission-denied') observer.onData(null);
        else observer.onError(error);
      },
    });
}

/** Connects now. After repeated failures the SDK would wait up to a minute. */
export async function restartConnection(firestore: Firestore): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
