import type { FileStorage } from '@/services/media/fileStorage';

function openCache(): Promise<Cache> {
  return caches.open('documents');
}

/** A missing file reads as an empty one. */
async function readBlob(path: string): Promise<Blob> {
  const response = await (await openCache()).match(`/${path}`);
  return response?.blob() ?? new Blob();
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  await (await openCache()).put(`/${path}`, new Response(blob));
}

/** The browser's cache storage stands in for the document directory. */
export const fileStorage: FileStorage = {
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  getSizeBytes: async (path) => (await readBlob(path)).size,
  getUri: async (path) => URL.createObjectURL(await readBlob(path)),
  async listPaths(directory) {
    const paths = (await (await openCache()).keys()).map(({ url }) => new URL(url).pathname.slice(1));
    return paths.filter((path) => path.startsWith(`${directory}/`));
  },
  readBytes: async (path) => new Uint8Array(await (await readBlob(path)).arrayBuffer()),
  readText: async (path) => (await readBlob(path)).text(),
  async openAppender(path) {
    const parts: BlobPart[] = [await readBlob(path)];
    return {
      appendBytes: async (bytes) => void parts.push(bytes),
      close: () => writeBlob(path, new Blob(parts)),
    };
  },
  async moveFile(sourcePath, destinationPath) {
    await writeBlob(destinationPath, await readBlob(sourcePath));
    await fileStorage.removeFile(sourcePath);
  },
  async removeFile(path) {
    await (await openCache()).delete(`/${path}`);
  },
};
