import type { MediaServices } from '.';
import type { KeyValueStorage } from '../keyValueStorage';
import { createPackReader, type PackSource } from '../packReader';
import { createDownloadedPacks } from './downloadedPacks';
import type { DownloadDependencies } from './fileDownload';
import { createMediaStore } from './mediaStore';

export type ContentServices = Pick<
  MediaServices,
  'packReader' | 'downloadedPacks' | 'mediaStore' | 'fileStorage'
>;

type ContentDependencies = DownloadDependencies & {
  mediaUrl: string | undefined;
  keyValueStorage: KeyValueStorage;
  bundledSource: PackSource;
};

/** Builds the services that are the same on every platform from those that are not. */
export function createContentServices(dependencies: ContentDependencies): ContentServices {
  const downloadedPacks = createDownloadedPacks(dependencies);
  return {
    downloadedPacks,
    packReader: createPackReader([dependencies.bundledSource, downloadedPacks]),
    mediaStore: createMediaStore(dependencies.mediaUrl, dependencies),
    fileStorage: dependencies.fileStorage,
  };
}
