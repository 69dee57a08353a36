import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { computeDigest, writeNestedFile } from '../../scripts/publishing/uploadDirectory';
import { LOOPBACK_HOST } from '../address';

export async function listenOnFreePort(app) {
  const server = app.listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

/** Gives each test of the calling file a static HTTP server over an empty directory. */
export function setUpMediaHost() {
  const host = {
    url: '',
    directory: '',
    requests: [],
    /** Each handler answers one request in place of the static server, in order. */
    overrides: [],
    addFile(key, bytes) {
      writeNestedFile(host.directory, key, bytes);
      return computeDigest(bytes);
    },
    /** Sends the first bytes of the next requested file. Resolves to the response, which stays open. */
    stallNextResponse: (byteCount) =>
      new Promise((resolve) =>
        host.overrides.push((request, response) => {
          const bytes = readFileSync(path.join(host.directory, request.path));
          response.writeHead(200, { 'Content-Length': bytes.length }).write(bytes.subarray(0, byteCount));
          resolve(response);
        }),
      ),
  };
  let server;

  beforeEach(async () => {
    Object.assign(host, {
      directory: mkdtempSync(path.join(tmpdir(), 'media-')),
      requests: [],
      overrides: [],
    });
    const serveFile = express.static(host.directory);
    const app = express().use((request, response, next) => {
      host.requests.push({ path: request.path, range: request.headers.range });
      (host.overrides.shift() ?? serveFile)(request, response, next);
    });
    server = await listenOnFreePort(app);
    host.url = server.url;
  });

  afterEach(() => {
    server.stop();
    rmSync(host.directory, { recursive: true });
  });

  return host;
}
