import { collection, type Firestore, getDocsFromServer, limit, query } from 'firebase/firestore';
import {
  CONTENT_VERSIONS_COLLECTION,
  type ContentVersions,
  contentVersionSchema,
} from '@/lib/sync/contentVersion';

const MAX_PACK_COUNT = 50;

/** Rejects when offline, where `getDocs` would resolve empty. A document in an unknown format is skipped. */
export async function readContentVersions(firestore: Firestore): Promise<ContentVersions> {
  const snapshot = await getDocsFromServer(
    query(collection(firestore, CONTENT_VERSIONS_COLLECTION), limit(MAX_PACK_COUNT)),
  );
  const versions: ContentVersions = {};
  for (const document of snapshot.docs) {
    const { data, error } = contentVersionSchema.safeParse(document.data());
    if (data) versions[document.id] = data;
    else console.warn(`document "${document.ref.path}" cannot be read`, error);
  }
  return versions;
}
