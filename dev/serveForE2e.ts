import { once } from 'node:events';
import { runCommand } from '../content/runCommand';
import { SEEDED_BACKEND_STARTERS } from './backend';
import { E2E_ADDRESS } from './environment';
import { startAssetServer } from './servers/assetServer';
import { startExportedPreview } from './servers/exportedPreview';
import { runWithServers } from './servers/runWithServers';

// Tests of offline features start sooner without the emulators.
const backendStarters = process.env.E2E_SKIP_BACKEND ? [] : SEEDED_BACKEND_STARTERS;

// The preview starts last, because Playwright begins when its port answers.
runCommand(() =>
  runWithServers(E2E_ADDRESS, [startAssetServer, ...backendStarters, startExportedPreview], (signal) =>
    once(signal, 'abort'),
  ),
);
