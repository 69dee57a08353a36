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
  /** Lists the files of `entry` that differ from their bundled copies. */
  listChangedFiles(packName: PackName, entry: PackEntry): Promise<PackEntry['files']>;
  /** Switches the pack to `entry` with a single write. */
  activatePack(packName: PackName, entry: PackEntry): Promise<void>;
  removeUnusedFiles(): Promise<void>;
};

type Dependencies = { keyValueStorage: KeyValueStorage; fileStorage: FileStorage; bundledSource: PackSource };

function getRowKey(packName: PackName): string {
  return `downloadedPacks/${packName}`;
}

/** An unreadable row counts as absent, so the next sync downloads the pack again. */
function parseRow(packName: PackName, rowText: string): PackEntry | undefined {
  try {
    return packEntrySchema.parse(JSON.parse(rowText));
  } catch (error) {
    console.warn(`downloaded pack "${packName}" cannot be read`, error);
    return undefined;
  }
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

  /** Leaves out the entries that an app update has superseded. */
  async function readActiveEntries(): Promise<[PackName, PackEntry][]> {
    const rows = new Map(await keyValueStorage.multiGet(PACK_NAMES.map(getRowKey)));
    const bundledPacks = (await bundledSource.readManifest()).packs;
    return PACK_NAMES.flatMap((packName) => {
      const rowText = rows.get(getRowKey(packName));
      const entry = rowText && parseRow(packName, rowText);
      return entry && entry.version > (bundledPacks[packName]?.version ?? 0) ? [[packName, entry]] : [];
    });
  }

  /** Leaves out a pack that lacks a file, as after a system restore or a change of its bundled files. */
  async function readManifest(): Promise<PackManifest> {
    const activeEntries = await readActiveEntries();
    const storedKeys = new Set(
      activeEntries.length > 0 ? await fileStorage.listPaths(PACK_FILES_DIRECTORY) : [],
    );
    const manifest: PackManifest = { packs: {} };
    const downloadedFiles: PackEntry['files'] = [];
    for (const [packName, entry] of activeEntries) {
      const changedFiles = await listChangedFiles(packName, entry);
      if (!changedFiles.every((file) => storedKeys.has(getPackFileKey(file)))) continue;
      manifest.packs[packName] = entry;
      downloadedFiles.push(...changedFiles);
    }
    keysByPath = new Map(downloadedFiles.map((file) => [file.path, getPackFileKey(file)]));
    return manifest;
  }

  return {
    readManifest,
    listChangedFiles,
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
