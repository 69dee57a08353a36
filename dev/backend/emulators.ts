import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { DevAddress } from '../address';
import type { RunningServer } from '../servers/httpServer';
import { createEmulatorDirectory } from './emulatorDirectory';
import { DEV_PROJECT_ID } from './project';

const CLI_ARGUMENTS = ['emulators:start', '--only', 'auth,firestore,functions', '--project', DEV_PROJECT_ID];
const READY_LINE = /All emulators ready/;

/** The CLI logs these for every call and at shutdown. They stay in its firebase-debug.log. */
const ROUTINE_LINE = /^(i |✔|Serving at port|\s*$)|Callable request verification passed/;

const CLI_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_COLOR: '1',
  FORCE_COLOR: undefined,
  // The emulator starts a Node process for each simultaneous call of each function, up to 50 by default.
  FUNCTIONS_EMULATOR_PARALLEL: '2',
  // In seconds. Loading the functions can take longer than the default of 10 on a busy computer.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
};

export async function startEmulators(address: DevAddress): Promise<RunningServer> {
  console.log('Starting the Firebase emulators');
  const cli = spawn('firebase', CLI_ARGUMENTS, {
    cwd: await createEmulatorDirectory(address),
    env: { ...process.env, ...CLI_ENVIRONMENT },
    stdio: ['ignore', 'pipe', 'inherit'],
    // Ctrl+C must reach the CLI only through `stop`. On a second signal it exits and leaves Firestore running.
    detached: true,
  });
  await once(cli, 'spawn').catch((cause: unknown) => {
    throw new Error('The command "firebase" did not start. Install the Firebase CLI and Java.', { cause });
  });
  const closing = once(cli, 'close');

  const startupLines: string[] = [];
  let isReady = false;
  await new Promise<void>((resolve, reject) => {
    createInterface(cli.stdout).on('line', (line) => {
      if (!isReady) startupLines.push(line);
      else if (!ROUTINE_LINE.test(line)) console.log(line);
      if (READY_LINE.test(line)) resolve();
    });
    cli.on('close', () => reject(new Error(`The emulators did not start:\n${startupLines.join('\n')}`)));
  });
  isReady = true;

  return {
    async stop() {
      cli.kill('SIGINT');
      await closing;
    },
  };
}
