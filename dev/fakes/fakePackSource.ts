import {
  getPackFilePath,
  PACK_NAMES,
  PACK_SCHEMA_VERSIONS,
  type PackEntry,
  type PackManifest,
  type PackName,
} from '@/lib/packs/manifest';
import { createPackReader, type PackReader, type PackSource } from '@/services/packReader';

/** The JSON value of each file, by pack name and file name. */
export type FakePacks = Partial<Record<PackName, Record<string, unknown>>>;

export function createFakePackSource(packs: FakePacks, entryOverrides: Partial<PackEntry> = {}): PackSource {
  const manifest: PackManifest = { packs: {} };
  const valuesByPath = new Map<string, unknown>();

  for (const packName of PACK_NAMES.filter((name) => name in packs)) {
    const files = Object.entries(packs[packName] ?? {}).map(([fileName, value]) => {
      const path = getPackFilePath(packName, fileName);
      valuesByPath.set(path, value);
      return { path, sizeBytes: 0, sha256: '' };
    });
    const schemaVersion = PACK_SCHEMA_VERSIONS[packName];
    manifest.packs[packName] = { version: 1, schemaVersion, recordCount: 0, files, ...entryOverrides };
  }

  return {
    readManifest: async () => manifest,
    readText: async (path) => JSON.stringify(valuesByPath.get(path)),
  };
}

export function createFakePackReader(packs: FakePacks): PackReader {
  return createPackReader([createFakePackSource(packs)]);
}
