import type { FileDigest } from '@/lib/media/fileDigest';
import { TransferError } from '@/lib/media/transferError';
import { type DownloadDependencies, downloadFile } from './fileDownload';
import { type HttpResponse, sendRequest } from './httpRequest';

/** The published files: recordings, catalogs, pack updates and images. A key is a path on the media host. */
export type MediaStore = {
  /** Returns null when the app was built without a media host. */
  getUrl(key: string): string | null;
  readText(key: string): Promise<string>;
  /** Resumes an earlier attempt. A file exists at `destinationPath` only after it matched the digest. */
  download(
    key: string,
    destinationPath: string,
    onProgress: (receivedBytes: number) => void,
    options: FileDigest & { signal?: AbortSignal },
  ): Promise<void>;
};

export function createMediaUrl(baseUrl: string, key: string): string {
  return [baseUrl.replace(/\/+$/, ''), ...key.split('/').map(encodeURIComponent)].join('/');
}

/** Works with any static file host. Without `baseUrl` it behaves as a host with no files. */
export function createMediaStore(
  baseUrl: string | undefined,
  dependencies: DownloadDependencies,
): MediaStore {
  function getUrl(key: string): string | null {
    return baseUrl ? createMediaUrl(baseUrl, key) : null;
  }

  function getUrlOrThrow(key: string): string {
    const url = getUrl(key);
    if (!url) throw new TransferError('notFound', `key "${key}" has no URL, because baseUrl is not set`);
    return url;
  }

  return {
    getUrl,
    readText: async (key) => sendRequest(dependencies, { url: getUrlOrThrow(key) }, readResponseText),
    download: async (key, destinationPath, onProgress, options) =>
      downloadFile(dependencies, { ...options, url: getUrlOrThrow(key), destinationPath, onProgress }),
  };
}

async function readResponseText(response: HttpResponse): Promise<string> {
  const decoder = new TextDecoder();
  let text = '';
  for (let chunk = await response.readChunk(); chunk; chunk = await response.readChunk()) {
    text += decoder.decode(chunk, { stream: true });
  }
  return text;
}
