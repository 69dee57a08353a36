import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import {
  type ContentVersions,
  contentVersionSchema,
  getPackFileKey,
  PACK_FILES_DIRECTORY,
} from '@/lib/sync/contentVersion';
import { readPackManifest } from '../../content/packDirectory';
import { computeDigest, writeNestedFile } from './uploadDirectory';

const VERSIONS_FILE_NAME = 'contentVersions.json';

/** Copies every built pack to `uploadDirectory`, and writes the versions that `content:publish` records. */
export function stagePacks(packsDirectory: string, uploadDirectory: string): ContentVersions {
  // An earlier run can have left the files of a pack that is now excluded.
  rmSync(path.join(uploadDirectory, PACK_FILES_DIRECTORY), { recursive: true, force: true });

  const versions: ContentVersions = {};
  for (const [packName, entry] of Object.entries(readPackManifest(packsDirectory).packs)) {
    for (const file of entry.files) {
      writeNestedFile(
        uploadDirectory,
        getPackFileKey(file),
        readFileSync(path.join(packsDirectory, file.path)),
      );
    }
    const entryBytes = Buffer.from(JSON.stringify(entry));
    const entryFile = computeDigest(entryBytes);
    writeNestedFile(uploadDirectory, getPackFileKey(entryFile), entryBytes);
    versions[packName] = { version: entry.version, schemaVersion: entry.schemaVersion, entryFile };
  }
  writeNestedFile(uploadDirectory, VERSIONS_FILE_NAME, JSON.stringify(versions));
  return versions;
}

export function readStagedVersions(uploadDirectory: string): ContentVersions {
  const versionsPath = path.join(uploadDirectory, VERSIONS_FILE_NAME);
  if (!existsSync(versionsPath))
    throw new Error(`${versionsPath} does not exist. Run "npm run content:stage" first.`);
  return z.record(z.string(), contentVersionSchema).parse(JSON.parse(readFileSync(versionsPath, 'utf8')));
}
