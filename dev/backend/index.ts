import type { DevAddress } from '../address';
import type { RunningServer } from '../servers/httpServer';
import type { ServerStarter } from '../servers/runWithServers';
import { startEmulators } from './emulators';
import { startMailServer } from './mailServer';
import { seedBackend } from './seed';

async function startSeededEmulators(address: DevAddress): Promise<RunningServer> {
  const emulators = await startEmulators(address);
  try {
    await seedBackend(address);
    return emulators;
  } catch (error) {
    await emulators.stop();
    throw error;
  }
}

/** The servers that stand in for the Firebase project and its mail server, with an empty database. */
export const BACKEND_STARTERS: ServerStarter[] = [startMailServer, startEmulators];

/** The same servers, with sample accounts and content. */
export const SEEDED_BACKEND_STARTERS: ServerStarter[] = [startMailServer, startSeededEmulators];
