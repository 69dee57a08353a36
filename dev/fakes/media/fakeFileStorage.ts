import type { FileStorage } from '@/services/media/fileStorage';

export type FakeFileStorage = FileStorage & {
  files: Map<string, Buffer<ArrayBuffer>>;
  capacityBytes: number;
};

/** An in-memory disk. A write past `capacityBytes` fails. */
export function createFakeFileStorage(): FakeFileStorage {
  const files: FakeFileStorage['files'] = new Map();

  function getFile(path: string): Buffer<ArrayBuffer> {
    const file = files.get(path);
    if (!file) throw new Error(`file "${path}" does not exist`);
    return file;
  }

  const storage: FakeFileStorage = {
    files,
    capacityBytes: 1e9,
    getFreeBytes: async () =>
      [...files.values()].reduce((free, file) => free - file.length, storage.capacityBytes),
    getSizeBytes: async (path) => files.get(path)?.length ?? 0,
    getUri: async (path) => `file:///documents/${path}`,
    listPaths: async (directory) => [...files.keys()].filter((path) => path.startsWith(`${directory}/`)),
    readBytes: async (path) => getFile(path),
    readText: async (path) => getFile(path).toString(),
    async openAppender(path) {
      if (!files.has(path)) files.set(path, Buffer.alloc(0));
      return {
        async appendBytes(bytes) {
          if (bytes.length > (await storage.getFreeBytes())) throw new Error('no space left on device');
          files.set(path, Buffer.concat([getFile(path), bytes]));
        },
        close: async () => {},
      };
    },
    async moveFile(sourcePath, destinationPath) {
      files.set(destinationPath, getFile(sourcePath));
      files.delete(sourcePath);
    },
    removeFile: async (path) => void files.delete(path),
  };
  return storage;
}
