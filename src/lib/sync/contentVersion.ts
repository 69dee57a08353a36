import { z } from 'zod';
import { type FileDigest, fileDigestSchema } from '../media/fileDigest';

export const CONTENT_VERSIONS_COLLECTION = 'contentVersions';
export const PACK_FILES_DIRECTORY = 'packs';

/** The document `contentVersions/{pack}`. `entryFile` holds the pack's manifest entry. */
export const contentVersionSchema = z.object({
  version: z.int().positive(),
  schemaVersion: z.int().positive(),
  entryFile: fileDigestSchema,
});

export type ContentVersion = z.infer<typeof contentVersionSchema>;

/** By pack name. It can include packs that only a newer app knows. */
export type ContentVersions = Record<string, ContentVersion>;

/** The path on the media host and on the phone. Versions of a pack share the files that did not change. */
export function getPackFileKey({ sha256 }: FileDigest): string {
  return `${PACK_FILES_DIRECTORY}/${sha256}.json`;
}
