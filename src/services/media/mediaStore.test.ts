import { createFakeFileStorage } from '../../../dev/fakes/media/fakeFileStorage';
import { nodeCryptography } from '../../../dev/fakes/media/nodeCryptography';
import { setUpMediaHost } from '../../../dev/testing/mediaHost';
import { createMediaStore } from './mediaStore';

const KEY = 'audio/43.3.mp3';
const PARTIAL_PATH = 'audio/43.3.mp3.partial';
const CONTENT = Buffer.from(Array.from({ length: 1000 }, (_, index) => index % 251));
const FIFTY_MEGABYTES = 52_428_800;

const host = setUpMediaHost();
let fileStorage;
let digest;

function createStore(baseUrl, idleTimeoutMs) {
  return createMediaStore(baseUrl, { fetch, fileStorage, cryptography: nodeCryptography, idleTimeoutMs });
}

function downloadContent({ onProgress = () => {}, signal, idleTimeoutMs } = {}) {
  return createStore(host.url, idleTimeoutMs).download(KEY, KEY, onProgress, { ...digest, signal });
}

/** Returns a progress listener that drops the connection once the first bytes are stored. */
function dropConnectionAfter(byteCount) {
  const stalledResponse = host.stallNextResponse(byteCount);
  return async (receivedBytes) => receivedBytes === byteCount && (await stalledResponse).destroy();
}

function getStoredFiles() {
  return Object.fromEntries(fileStorage.files);
}

beforeEach(() => {
  fileStorage = createFakeFileStorage();
  digest = host.addFile(KEY, CONTENT);
});

describe('download', () => {
  it('stores the file and leaves no partial file', async () => {
    await downloadContent();

    expect(getStoredFiles()).toEqual({ [KEY]: CONTENT });
  });

  it('resumes from the last byte after a dropped connection', async () => {
    await downloadContent({ onProgress: dropConnectionAfter(400) });

    expect(host.requests.map(({ range }) => range)).toEqual([undefined, 'bytes=400-']);
    expect(getStoredFiles()).toEqual({ [KEY]: CONTENT });
  });

  it('keeps the received bytes when the connection does not return', async () => {
    const onProgress = dropConnectionAfter(400);
    host.overrides.push((request) => request.socket.destroy());

    await expect(downloadContent({ onProgress })).rejects.toMatchObject({ failure: 'network' });
    expect(getStoredFiles()).toEqual({ [PARTIAL_PATH]: CONTENT.subarray(0, 400) });
  });

  it('counts the bytes of an earlier run in its progress', async () => {
    const onProgress = jest.fn();
    fileStorage.files.set(PARTIAL_PATH, CONTENT.subarray(0, 900));

    await downloadContent({ onProgress });

    expect(host.requests).toEqual([{ path: `/${KEY}`, range: 'bytes=900-' }]);
    expect(onProgress).toHaveBeenLastCalledWith(1000);
  });

  it('verifies a complete partial file without a request', async () => {
    fileStorage.files.set(PARTIAL_PATH, CONTENT);

    await downloadContent();

    expect([host.requests, getStoredFiles()]).toEqual([[], { [KEY]: CONTENT }]);
  });

  it('times out when the host sends nothing', async () => {
    host.overrides.push(() => {});

    await expect(downloadContent({ idleTimeoutMs: 50 })).rejects.toMatchObject({ failure: 'network' });
  });

  it('starts from the first byte when the host ignores Range', async () => {
    fileStorage.files.set(PARTIAL_PATH, CONTENT.subarray(0, 400));
    host.overrides.push((_, response) => response.end(CONTENT));

    await downloadContent();

    expect([host.requests.length, getStoredFiles()]).toEqual([1, { [KEY]: CONTENT }]);
  });

  it('stops retrying a host that ignores Range and always ends early', async () => {
    host.overrides.push(...Array(5).fill((_, response) => response.end(CONTENT.subarray(0, 400))));

    await expect(downloadContent()).rejects.toMatchObject({ failure: 'network' });
    expect(host.requests).toHaveLength(2);
  });

  it('keeps the partial file when a login page answers with status 200', async () => {
    fileStorage.files.set(PARTIAL_PATH, CONTENT.subarray(0, 400));
    host.overrides.push((_, response) => response.send('<html>Sign in to the Wi-Fi</html>'));

    await expect(downloadContent()).rejects.toMatchObject({ failure: 'network' });
    expect(getStoredFiles()).toEqual({ [PARTIAL_PATH]: CONTENT.subarray(0, 400) });
  });

  it('reports a 404', async () => {
    host.overrides.push((_, response) => response.sendStatus(404));

    await expect(downloadContent()).rejects.toMatchObject({ failure: 'notFound' });
  });

  it.each([
    ['a wrong checksum', Buffer.alloc(1000)],
    ['too many bytes', Buffer.alloc(1001)],
    ['too few bytes', CONTENT.subarray(0, 999)],
  ])('never stores a file with %s', async (_, bytes) => {
    host.addFile(KEY, bytes);

    await expect(downloadContent()).rejects.toMatchObject({ failure: 'checksum' });
    expect(fileStorage.files.has(KEY)).toBe(false);
  });

  it('downloads again when the bytes of an earlier run are corrupt', async () => {
    fileStorage.files.set(PARTIAL_PATH, Buffer.alloc(400));

    await downloadContent();

    expect(getStoredFiles()).toEqual({ [KEY]: CONTENT });
  });

  it('sends no request with less free space than the size plus 50 MB', async () => {
    fileStorage.capacityBytes = FIFTY_MEGABYTES + 999;

    await expect(downloadContent()).rejects.toMatchObject({ failure: 'storage' });
    expect(host.requests).toEqual([]);
  });

  it('accepts exactly the size plus 50 MB of free space', async () => {
    fileStorage.capacityBytes = FIFTY_MEGABYTES + 1000;

    await downloadContent();

    expect(fileStorage.files.has(KEY)).toBe(true);
  });

  it('reports a disk that fills during the transfer', async () => {
    host.overrides.push((_, response) => {
      fileStorage.capacityBytes = 10;
      response.end(CONTENT);
    });

    await expect(downloadContent()).rejects.toMatchObject({ failure: 'storage' });
    expect(fileStorage.files.has(KEY)).toBe(false);
  });

  it('does not reconnect after a cancellation', async () => {
    const controller = new AbortController();
    void host.stallNextResponse(400);

    const download = downloadContent({ signal: controller.signal, onProgress: () => controller.abort() });

    await expect(download).rejects.toMatchObject({ name: 'AbortError' });
    expect(host.requests).toHaveLength(1);
  });
});

it('reads text whose characters span chunks', async () => {
  const text = `.${'ترنيمة'.repeat(50_000)}`;
  host.addFile('long.txt', Buffer.from(text));

  expect((await createStore(host.url).readText('long.txt')) === text).toBe(true);
});

it('encodes the key in a URL', () => {
  expect(createStore('https://media.test/v1/').getUrl('maps/a b#1.png')).toBe(
    'https://media.test/v1/maps/a%20b%231.png',
  );
});

it.each([undefined, ''])('has no URL when baseUrl is %p', (baseUrl) => {
  expect(createStore(baseUrl).getUrl(KEY)).toBeNull();
});
