import type { FileDigest } from '@/lib/media/fileDigest';
import { getTransferFailure, TransferError } from '@/lib/media/transferError';
import type { Cryptography } from './cryptography';
import type { FileStorage } from './fileStorage';
import { type HttpClient, type HttpResponse, sendRequest } from './httpRequest';

export type DownloadDependencies = HttpClient & {
  fileStorage: FileStorage;
  cryptography: Pick<Cryptography, 'computeSha256'>;
};

type Download = FileDigest & {
  url: string;
  destinationPath: string;
  onProgress(receivedBytes: number): void;
  signal?: AbortSignal;
};

const RESERVED_FREE_BYTES = 50 * 1024 * 1024;

export function getPartialPath(destinationPath: string): string {
  return `${destinationPath}.partial`;
}

/**
 * Appends to a partial file, verifies it, and only then moves it to `destinationPath`.
 * expo-file-system's `DownloadTask` is not used, because on iOS it discards the data of an interrupted download.
 */
export async function downloadFile(dependencies: DownloadDependencies, download: Download): Promise<void> {
  const { fileStorage, cryptography } = dependencies;
  const { url, destinationPath, sizeBytes, sha256 } = download;
  if ((await fileStorage.getSizeBytes(destinationPath)) === sizeBytes) return;
  await assertFreeSpace(fileStorage, sizeBytes);

  const partialPath = getPartialPath(destinationPath);
  const isResumed = (await fileStorage.getSizeBytes(partialPath)) > 0;
  await completePartialFile(dependencies, download);

  const actualSha256 = await cryptography.computeSha256(await fileStorage.readBytes(partialPath));
  if (actualSha256 === sha256)
    return fileStorage.moveFile(partialPath, destinationPath).catch(throwWriteError);

  await fileStorage.removeFile(partialPath);
  // The bytes of an earlier attempt may be the corrupt ones.
  if (isResumed) return downloadFile(dependencies, download);
  throw new TransferError('checksum', `sha256 of ${url} must be ${sha256}, received ${actualSha256}`);
}

async function assertFreeSpace(fileStorage: FileStorage, sizeBytes: number): Promise<void> {
  const requiredBytes = sizeBytes + RESERVED_FREE_BYTES;
  const freeBytes = await fileStorage.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new TransferError('storage', `freeBytes must be at least ${requiredBytes}, received ${freeBytes}`);
  }
}

/** Reconnects after a dropped connection, for as long as each request makes the partial file longer. */
async function completePartialFile(dependencies: DownloadDependencies, download: Download): Promise<void> {
  const { fileStorage } = dependencies;
  const { url, sizeBytes, signal } = download;
  const partialPath = getPartialPath(download.destinationPath);
  let offsetBytes = await fileStorage.getSizeBytes(partialPath);

  while (offsetBytes < sizeBytes) {
    let networkError: unknown;
    try {
      await sendRequest(dependencies, { url, offsetBytes, signal }, (response) =>
        writeResponse(fileStorage, response, download),
      );
    } catch (error) {
      if (signal?.aborted || getTransferFailure(error) !== 'network') throw error;
      networkError = error;
    }

    const receivedBytes = await fileStorage.getSizeBytes(partialPath);
    if (receivedBytes <= offsetBytes) {
      const message = `GET ${url} stopped at byte ${receivedBytes} of ${sizeBytes}`;
      throw new TransferError('network', message, { cause: networkError });
    }
    offsetBytes = receivedBytes;
  }
}

async function writeResponse(
  fileStorage: FileStorage,
  response: HttpResponse,
  { url, destinationPath, sizeBytes, onProgress }: Download,
): Promise<void> {
  const partialPath = getPartialPath(destinationPath);
  if (!response.isPartial) await fileStorage.removeFile(partialPath);
  let receivedBytes = await fileStorage.getSizeBytes(partialPath);

  const appender = await fileStorage.openAppender(partialPath).catch(throwWriteError);
  try {
    for (let chunk = await response.readChunk(); chunk; chunk = await response.readChunk()) {
      receivedBytes += chunk.length;
      if (receivedBytes > sizeBytes) {
        throw new TransferError('checksum', `GET ${url} returned more than ${sizeBytes} bytes`);
      }
      await appender.appendBytes(chunk).catch(throwWriteError);
      onProgress(receivedBytes);
    }
  } finally {
    await appender.close();
  }
}

function throwWriteError(cause: unknown): never {
  throw new TransferError('storage', 'writing the downloaded file failed', { cause });
}
