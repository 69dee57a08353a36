import { TransferError, type TransferFailure } from '@/lib/media/transferError';

export type FetchFunction = (
  url: string,
  init: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<Pick<Response, 'ok' | 'status' | 'headers' | 'body'>>;

export type HttpClient = { fetch: FetchFunction; idleTimeoutMs?: number };

export type HttpRequest = { url: string; offsetBytes?: number; signal?: AbortSignal };

export type HttpResponse = {
  /** False when the body starts at the first byte of the file, whatever `offsetBytes` was. */
  isPartial: boolean;
  /** Resolves to undefined at the end of the body. */
  readChunk(): Promise<Uint8Array<ArrayBuffer> | undefined>;
};

const DEFAULT_IDLE_TIMEOUT_MS = 30_000;

/** Object stores answer 403 for a missing key. 416 means that the file is shorter than its published size. */
const FAILURES_BY_STATUS: Record<number, TransferFailure> = {
  403: 'notFound',
  404: 'notFound',
  416: 'checksum',
};

/**
 * Sends a GET request and passes a successful response to `readResponse`.
 * Expo's `fetch` has no timeout, and on iOS its `text()` never settles after a dropped connection.
 * The body is therefore always streamed, and the request is aborted when no data arrives.
 */
export async function sendRequest<T>(
  { fetch, idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS }: HttpClient,
  { url, offsetBytes = 0, signal }: HttpRequest,
  readResponse: (response: HttpResponse) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let idleTimer = setTimeout(abortRequest, idleTimeoutMs);
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);

  try {
    const response = await fetch(url, {
      headers: createRangeHeaders(offsetBytes),
      signal: controller.signal,
    });
    assertFileResponse(url, response);
    const reader = response.body?.getReader();
    return await readResponse({
      isPartial: response.status === 206,
      async readChunk() {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(abortRequest, idleTimeoutMs);
        return (await reader?.read())?.value;
      },
    });
  } catch (error) {
    abortRequest();
    throw error;
  } finally {
    clearTimeout(idleTimer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** A range counts encoded bytes, and Android asks for compression unless `Accept-Encoding` is set. */
function createRangeHeaders(offsetBytes: number): Record<string, string> {
  return offsetBytes > 0 ? { Range: `bytes=${offsetBytes}-`, 'Accept-Encoding': 'identity' } : {};
}

function assertFileResponse(url: string, { ok, status, headers }: Awaited<ReturnType<FetchFunction>>): void {
  if (!ok) {
    throw new TransferError(FAILURES_BY_STATUS[status] ?? 'network', `GET ${url} returned status ${status}`);
  }
  // No published file is HTML, so this is the login page of a captive portal.
  if (headers.get('Content-Type')?.startsWith('text/html')) {
    throw new TransferError('network', `GET ${url} returned an HTML page`);
  }
}
