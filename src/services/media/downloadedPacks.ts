import {
  PACK_NAMES,
  type PackEntry,
  packEntrySchema,
  type PackManifest,
  type PackName,
} from '@/lib/packs/manifest';
import { getPackFileKey, PACK_FILES_DIRECTORY } from '@/lib/sync/contentVersion';
import type { KeyValueStorage } from '../keyValueStorage';
import type { PackSource } from '../packReader';
import { type FileStorage, removeFilesExcept } from './fileStorage';

/** Pack updates. A file that equals its bundled copy is read from the app and never downloaded. */
export type DownloadedPacks = PackSource & {
  listMissingFiles(packName: PackName, entry: PackEntry): Promise<PackEntry['files']>;
  /** Switches the pack to `entry` with a single write. */
  activatePack(packName: PackName, entry: PackEntry): Promise<void>;
  removeUnusedFiles(): Promise<void>;
};

type Dependencies = { keyValueStorage: KeyValueStorage; fileStorage: FileStorage; bundledSource: PackSource };

function getRowKey(packName: PackName): string {
  return `downloadedPacks/${packName}`;
}

export function createDownloadedPacks({
  keyValueStorage,
  fileStorage,
  bundledSource,
}: Dependencies): DownloadedPacks {
  /** The downloaded files of the manifest that was read last. */
  let keysByPath = new Map<string, string>();

  async function listChangedFiles(packName: PackName, entry: PackEntry): Promise<PackEntry['files']> {
    const bundledFiles = (await bundledSource.readManifest()).packs[packName]?.files ?? [];
    const bundledHashes = new Map(bundledFiles.map(({ path, sha256 }) => [path, sha256]));
    return entry.files.filter(({ path, sha256 }) => bundledHashes.get(path) !== sha256);
  }

  async function listMissingFiles(packName: PackName, entry: PackEntry): Promise<PackEntry['files']> {
    const storedKeys = new Set(await fileStorage.listPaths(PACK_FILES_DIRECTORY));
    return (await listChangedFiles(packName, entry)).filter((file) => !storedKeys.has(getPackFileKey(file)));
  }

  /** An app update can supersede the entry, and a system restore can bring the row without its files. */
  async function parseUsableEntry(packName: PackName, rowText: string): Promise<PackEntry | undefined> {
    try {
      const entry = packEntrySchema.parse(JSON.parse(rowText));
      const bundledVersion = (await bundledSource.readManifest()).packs[packName]?.version ?? 0;
      if (entry.version <= bundledVersion) return undefined;
      return (await listMissingFiles(packName, entry)).length === 0 ? entry : undefined;
    } catch (error) {
      console.warn(`downloaded pack "${packName}" cannot be read`, error);
      return undefined;
    }
  }

  async function readManifest(): Promise<PackManifest> {
    const rows = new Map(await keyValueStorage.multiGet(PACK_NAMES.map(getRowKey)));
    const manifest: PackManifest = { packs: {} };
    const downloadedFiles: PackEntry['files'] = [];
    for (const packName of PACK_NAMES) {
      const rowText = rows.get(getRowKey(packName));
      const entry = rowText && (await parseUsableEntry(packName, rowText));
      if (!entry) continue;
      manifest.packs[packName] = entry;
      downloadedFiles.push(...(await listChangedFiles(packName, entry)));
    }
    keysByPath = new Map(downloadedFiles.map((file) => [file.path, getPackFileKey(file)]));
    return manifest;
  }

  return {
    readManifest,
    listMissingFiles,
    readText(path) {
      const key = keysByPath.get(path);
      return key ? fileStorage.readText(key) : bundledSource.readText(path);
    },
    activatePack: (packName, entry) => keyValueStorage.setItem(getRowKey(packName), JSON.stringify(entry)),
    async removeUnusedFiles() {
      await readManifest();
      await removeFilesExcept(fileStorage, PACK_FILES_DIRECTORY, new Set(keysByPath.values()));
    },
  };
}
