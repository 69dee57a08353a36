import express from 'express';
import { PACKS_DIRECTORY } from '../../content/paths';
import type { DevAddress } from '../address';
import { type RunningServer, startHttpServer } from './httpServer';

export async function startAssetServer({ host, ports }: DevAddress): Promise<RunningServer> {
  const app = express();
  app.use((_, response, next) => {
    response.set('Access-Control-Allow-Origin', '*');
    next();
  });
  app.use('/packs', express.static(PACKS_DIRECTORY));
  return startHttpServer(app, host, ports.assets);
}
