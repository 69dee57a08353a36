import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import type { FileDigest } from '@/lib/media/fileDigest';
import { packEntrySchema } from '@/lib/packs/manifest';
import {
  CONTENT_VERSIONS_COLLECTION,
  type ContentVersion,
  type ContentVersions,
  contentVersionSchema,
  getPackFileKey,
} from '@/lib/sync/contentVersion';
import { createMediaUrl } from '@/services/media/mediaStore';
import { computeDigest } from './uploadDirectory';

/**
 * Records the versions that are newer than the published ones, and returns their pack names.
 * Nothing is written unless the media host already serves every file of those packs.
 */
export async function publishVersions(
  firestore: Firestore,
  mediaUrl: string,
  stagedVersions: ContentVersions,
): Promise<string[]> {
  const batch = firestore.batch();
  const packNames: string[] = [];
  for (const [packName, staged] of Object.entries(stagedVersions)) {
    const document = await firestore.collection(CONTENT_VERSIONS_COLLECTION).doc(packName).get();
    const published = contentVersionSchema.optional().parse(document.data());
    if (published?.entryFile.sha256 === staged.entryFile.sha256) continue;
    if (published && staged.version <= published.version) {
      throw new Error(
        `version of changed pack "${packName}" must be greater than ${published.version}, received ${staged.version}. ` +
          'Raise it in content/packVersions.json.',
      );
    }

    await assertPackUploaded(mediaUrl, staged);
    batch.set(document.ref, { ...staged, publishedAt: FieldValue.serverTimestamp() });
    packNames.push(packName);
  }
  await batch.commit();
  return packNames;
}

async function assertPackUploaded(mediaUrl: string, { entryFile }: ContentVersion): Promise<void> {
  const entryBytes = await fetchVerifiedFile(mediaUrl, entryFile);
  const entry = packEntrySchema.parse(JSON.parse(entryBytes.toString()));
  for (const file of entry.files) await fetchVerifiedFile(mediaUrl, file);
}

async function fetchVerifiedFile(mediaUrl: string, file: FileDigest): Promise<Buffer> {
  const url = createMediaUrl(mediaUrl, getPackFileKey(file));
  const response = await fetch(url);
  if (!response.ok)
    throw new Error(`GET ${url} returned status ${response.status}. Upload the staged directory first.`);

  const bytes = Buffer.from(await response.arrayBuffer());
  const { sha256 } = computeDigest(bytes);
  if (sha256 !== file.sha256) throw new Error(`sha256 of ${url} must be ${file.sha256}, received ${sha256}`);
  return bytes;
}
