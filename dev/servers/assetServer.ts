import path from 'node:path';
import express from 'express';
import { CACHE_DIRECTORY, PACKS_DIRECTORY } from '../../content/paths';
import type { DevAddress } from '../address';
import { MEDIA_ROUTE } from '../fakes/media/mediaUrl';
import { stageSampleRecordings } from '../fakes/media/sampleRecordings';
import { type RunningServer, startHttpServer } from './httpServer';

/** Serves the bundled packs to the preview, and `MEDIA_DIRECTORY` or sample recordings as the media host. */
export async function startAssetServer({ host, ports }: DevAddress): Promise<RunningServer> {
  const mediaDirectory =
    process.env.MEDIA_DIRECTORY ??
    (await stageSampleRecordings(path.join(CACHE_DIRECTORY, `media-${ports.assets}`)));

  const app = express();
  app.use((_, response, next) => {
    response.set('Access-Control-Allow-Origin', '*');
    next();
  });
  app.use('/packs', express.static(PACKS_DIRECTORY));
  app.use(MEDIA_ROUTE, express.static(mediaDirectory));
  return startHttpServer(app, host, ports.assets);
}
