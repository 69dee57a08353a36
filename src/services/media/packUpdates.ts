import { PACK_NAMES, PACK_SCHEMA_VERSIONS, packEntrySchema, type PackName } from '@/lib/packs/manifest';
import { type ContentVersion, type ContentVersions, getPackFileKey } from '@/lib/sync/contentVersion';
import type { ContentServices } from './contentServices';

export type PackUpdateListener = {
  onProgress(packName: PackName, fraction: number): void;
  onPackUpdated(packName: PackName, version: number): void;
};

/**
 * Installs each published pack that is newer than the installed one and has a schema that this app knows.
 * One failed pack does not stop the others: the first error is thrown after all were tried.
 */
export async function updatePacks(
  services: ContentServices,
  publishedVersions: ContentVersions,
  listener: PackUpdateListener,
): Promise<void> {
  const errors: unknown[] = [];
  for (const packName of PACK_NAMES.filter((name) => name in publishedVersions)) {
    const published = publishedVersions[packName];
    const installedVersion = (await services.packReader.findPackEntry(packName))?.version ?? 0;
    const isSupported = published.schemaVersion === PACK_SCHEMA_VERSIONS[packName];
    if (!isSupported || published.version <= installedVersion) continue;
    try {
      await installPack(services, packName, published, (fraction) => listener.onProgress(packName, fraction));
      listener.onPackUpdated(packName, published.version);
    } catch (error) {
      errors.push(error);
    }
  }

  // After a failure the files stay, so that the next attempt resumes from them.
  if (errors.length > 0) throw errors[0];
  await services.downloadedPacks.removeUnusedFiles();
}

async function installPack(
  { mediaStore, fileStorage, downloadedPacks, packReader }: ContentServices,
  packName: PackName,
  { entryFile }: ContentVersion,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const entryKey = getPackFileKey(entryFile);
  await mediaStore.download(entryKey, entryKey, () => onProgress(0), entryFile);
  const entry = packEntrySchema.parse(JSON.parse(await fileStorage.readText(entryKey)));

  const changedFiles = await downloadedPacks.listChangedFiles(packName, entry);
  const totalBytes = changedFiles.reduce((sum, file) => sum + file.sizeBytes, 0);
  let completedBytes = 0;
  for (const file of changedFiles) {
    const key = getPackFileKey(file);
    await mediaStore.download(key, key, (bytes) => onProgress((completedBytes + bytes) / totalBytes), file);
    completedBytes += file.sizeBytes;
  }

  await downloadedPacks.activatePack(packName, entry);
  packReader.clearCache();
}
