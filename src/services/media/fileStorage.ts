export type FileAppender = {
  appendBytes(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  close(): Promise<void>;
};

/** Paths are relative to the document directory, whose absolute path changes when iOS updates the app. */
export type FileStorage = {
  getFreeBytes(): Promise<number>;
  /** Resolves to 0 for a missing file. */
  getSizeBytes(path: string): Promise<number>;
  getUri(path: string): Promise<string>;
  /** Resolves to an empty list for a missing directory. */
  listPaths(directory: string): Promise<string[]>;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  readText(path: string): Promise<string>;
  /** Creates the file and its directory when they are missing. */
  openAppender(path: string): Promise<FileAppender>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing for a missing file. */
  removeFile(path: string): Promise<void>;
};

export async function removeFilesExcept(
  fileStorage: FileStorage,
  directory: string,
  retainedPaths: Set<string>,
): Promise<void> {
  for (const path of await fileStorage.listPaths(directory)) {
    if (!retainedPaths.has(path)) await fileStorage.removeFile(path);
  }
}
