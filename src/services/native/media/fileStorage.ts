import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStorage } from '../../media/fileStorage';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

export const fileStorage: FileStorage = {
  getFreeBytes: async () => Paths.availableDiskSpace,
  async getSizeBytes(path) {
    const file = getFile(path);
    return file.exists ? file.size : 0;
  },
  getUri: async (path) => getFile(path).uri,
  async listPaths(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    // `list()` would create a native object for each file.
    const fileNames = directory.info().files ?? [];
    return fileNames.map((fileName) => `${directoryPath}/${fileName}`);
  },
  readBytes: (path) => getFile(path).bytes(),
  readText: (path) => getFile(path).text(),
  async openAppender(path) {
    const file = getFile(path);
    if (!file.exists) file.create({ intermediates: true });

    // On iOS `File.write` with `append` raises an Objective-C exception on a full disk. A handle throws an error.
    const handle = file.open(FileMode.Append);
    return { appendBytes: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },
  moveFile: (sourcePath, destinationPath) =>
    getFile(sourcePath).move(getFile(destinationPath), { overwrite: true }),
  async removeFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
};
