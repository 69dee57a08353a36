import type { DevAddress } from '../address';
import type { RunningServer } from './httpServer';

export type ServerStarter = (address: DevAddress) => Promise<RunningServer>;

/** Starts the servers in order, runs `task` and stops them. Ctrl+C aborts the signal given to `task`. */
export async function runWithServers(
  address: DevAddress,
  starters: ServerStarter[],
  task: (signal: AbortSignal) => Promise<unknown>,
): Promise<void> {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM']) process.on(signalName, () => controller.abort());

  const servers: RunningServer[] = [];
  try {
    for (const startServer of starters) {
      servers.push(await startServer(address));
      if (controller.signal.aborted) return;
    }
    await task(controller.signal);
  } finally {
    await Promise.all(servers.map((server) => server.stop()));
  }
}
