import path from 'node:path';
import express from 'express';
import { ROOT_DIRECTORY } from '../../content/paths';
import type { DevAddress } from '../address';
import { type RunningServer, startHttpServer } from './httpServer';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'preview', 'dist');

/** Serves the output of `npm run preview:export`. Every other path is a deep link into the app. */
export function startExportedPreview({ host, ports }: DevAddress): Promise<RunningServer> {
  const app = express();
  app.use(express.static(EXPORT_DIRECTORY));
  app.use((_, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }));
  return startHttpServer(app, host, ports.app);
}
