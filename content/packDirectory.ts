import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  getPackFilePath,
  PACK_SCHEMA_VERSIONS,
  type PackEntry,
  packEntrySchema,
  type PackManifest,
  type PackName,
} from '@/lib/packs/manifest';
import type { PackSource } from '@/services/packReader';
import type { PackContent } from './packImporter';
import packVersions from './packVersions.json';

const MANIFEST_FILE_NAME = 'manifest.json';
const FINGERPRINT_FILE_NAME = '.fingerprint';
const RELEASE_MARK_FILE_NAME = '.release';

export function readPackManifest(directory: string): PackManifest {
  const manifestPath = path.join(directory, MANIFEST_FILE_NAME);
  return existsSync(manifestPath) ? JSON.parse(readFileSync(manifestPath, 'utf8')) : { packs: {} };
}

export function createDirectoryPackSource(directory: string): PackSource {
  return {
    readManifest: async () => readPackManifest(directory),
    readText: async (filePath) => readFileSync(path.join(directory, filePath)).toString(),
  };
}

export function isPackUpToDate(directory: string, packName: PackName, fingerprint: string): boolean {
  const fingerprintPath = path.join(directory, packName, FINGERPRINT_FILE_NAME);
  const entry = readPackManifest(directory).packs[packName];
  if (entry?.version !== packVersions[packName] || !existsSync(fingerprintPath)) return false;

  const hasAllFiles = entry.files.every((file) => existsSync(path.join(directory, file.path)));
  return hasAllFiles && readFileSync(fingerprintPath, 'utf8') === fingerprint;
}

/** `metro.config.js` refuses a native release without this mark, and `writePack` removes it. */
export function markReleaseDirectory(directory: string): void {
  writeFileSync(path.join(directory, RELEASE_MARK_FILE_NAME), '');
}

export function writePack(
  directory: string,
  packName: PackName,
  content: PackContent,
  fingerprint: string,
): void {
  const packDirectory = path.join(directory, packName);
  rmSync(path.join(directory, RELEASE_MARK_FILE_NAME), { force: true });
  rmSync(packDirectory, { recursive: true, force: true });
  mkdirSync(packDirectory, { recursive: true });

  const files = Object.entries(content.files).map(([fileName, value]) => {
    const filePath = getPackFilePath(packName, fileName);
    const bytes = Buffer.from(JSON.stringify(value));
    writeFileSync(path.join(directory, filePath), bytes);
    return {
      path: filePath,
      sizeBytes: bytes.length,
      sha256: createHash('sha256').update(bytes).digest('hex'),
    };
  });
  const entry: PackEntry = packEntrySchema.parse({
    version: packVersions[packName],
    schemaVersion: PACK_SCHEMA_VERSIONS[packName],
    recordCount: content.recordCount,
    files,
  });

  const manifest: PackManifest = { packs: { ...readPackManifest(directory).packs, [packName]: entry } };
  writeFileSync(path.join(directory, MANIFEST_FILE_NAME), JSON.stringify(manifest));
  writeFileSync(path.join(packDirectory, FINGERPRINT_FILE_NAME), fingerprint);
}
