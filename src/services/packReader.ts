import { createJsonCache } from '@/lib/packs/jsonCache';
import {
  getPackFilePath,
  MissingPackError,
  MissingPackFileError,
  PACK_SCHEMA_VERSIONS,
  type PackEntry,
  type PackManifest,
  type PackName,
} from '@/lib/packs/manifest';

/** A location of packs, such as the app's assets or the download directory. */
export type PackSource = {
  readManifest(): Promise<PackManifest>;
  /** `path` is a file path from the manifest. */
  readText(path: string): Promise<string>;
};

export type PackReader = {
  /**
   * Rejects with `MissingPackError` or `MissingPackFileError`. The value is cached and must not be mutated.
   * It is not validated: the builder writes it from the same types, and downloads are verified by checksum.
   */
  readJson<T>(packName: PackName, fileName: string): Promise<T>;
  findPackEntry(packName: PackName): Promise<PackEntry | undefined>;
  /** Makes the next read see changed manifests. */
  clearCache(): void;
};

type InstalledPack = { source: PackSource; entry: PackEntry };

const MAX_CACHED_CHARACTER_COUNT = 8_000_000;

/** Reads the newest version of each pack whose schema this app knows. The first source wins a tie. */
export function createPackReader(sources: PackSource[]): PackReader {
  let cache = createJsonCache(MAX_CACHED_CHARACTER_COUNT);
  let manifests: PackManifest[] | undefined;

  async function findInstalledPack(packName: PackName): Promise<InstalledPack | undefined> {
    manifests ??= await Promise.all(sources.map((source) => source.readManifest()));
    const candidates = manifests.flatMap((manifest, index) => {
      const entry = manifest.packs[packName];
      return entry?.schemaVersion === PACK_SCHEMA_VERSIONS[packName]
        ? [{ source: sources[index], entry }]
        : [];
    });
    return candidates.sort((first, second) => second.entry.version - first.entry.version)[0];
  }

  async function readPackText(packName: PackName, path: string): Promise<string> {
    const pack = await findInstalledPack(packName);
    if (!pack) throw new MissingPackError(packName);
    if (!pack.entry.files.some((file) => file.path === path)) throw new MissingPackFileError(path);
    return pack.source.readText(path);
  }

  return {
    readJson<T>(packName: PackName, fileName: string) {
      const path = getPackFilePath(packName, fileName);
      return cache.readJson(path, () => readPackText(packName, path)) as Promise<T>;
    },
    async findPackEntry(packName) {
      return (await findInstalledPack(packName))?.entry;
    },
    clearCache() {
      cache = createJsonCache(MAX_CACHED_CHARACTER_COUNT);
      manifests = undefined;
    },
  };
}
