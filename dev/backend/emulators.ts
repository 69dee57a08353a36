import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { type DevAddress, LOOPBACK_HOST } from '../address';
import type { RunningServer } from '../servers/httpServer';
import { createEmulatorDirectory } from './emulatorDirectory';
import { DEV_PROJECT_ID } from './project';

const READY_LINE = 'ready';
const POLL_INTERVAL_MS = 200;

/** The emulators run until this script's stdin closes, so they stop even if this process is killed. */
const KEEP_ALIVE_SCRIPT = `node -e "console.log('${READY_LINE}'); process.stdin.resume()"`;

const CLI_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  // Without `--inspect-functions`, each simultaneous call starts a Node process, up to 50 by default.
  FUNCTIONS_EMULATOR_PARALLEL: '2',
  // In seconds. Loading the functions can take longer than the default of 10 on a busy computer.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // Firestore runs for minutes, so the JVM's optimizing compiler costs more CPU time than it saves.
  JDK_JAVA_OPTIONS: '-XX:TieredStopAtLevel=1',
};

/**
 * `--inspect-functions` runs all functions in one process, in sequence, which saves a cold start for each.
 * It also opens a debugger port on `host`, so it is never used on a network address.
 */
function getCliOptions({ host }: DevAddress): string[] {
  const options = ['--only', 'auth,firestore,functions', '--project', DEV_PROJECT_ID];
  return host === LOOPBACK_HOST ? ['--inspect-functions', ...options] : options;
}

async function waitUntilReady(cli: ChildProcess, logPath: string): Promise<void> {
  while (cli.exitCode === null && cli.signalCode === null) {
    if ((await readFile(logPath, 'utf8')).split('\n').includes(READY_LINE)) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`The emulators did not start:\n${await readFile(logPath, 'utf8')}`);
}

export async function startEmulators(address: DevAddress): Promise<RunningServer> {
  const directory = await createEmulatorDirectory(address);
  const logPath = path.join(directory, 'emulators.log');
  console.log(`Starting the Firebase emulators. Their log is ${path.relative('.', logPath)}`);

  // A broken output pipe or a second Ctrl+C would make the CLI exit and leave Firestore running.
  const logDescriptor = openSync(logPath, 'a');
  const cli = spawn('firebase', ['emulators:exec', ...getCliOptions(address), KEEP_ALIVE_SCRIPT], {
    cwd: directory,
    env: { ...process.env, ...CLI_ENVIRONMENT },
    stdio: ['pipe', logDescriptor, logDescriptor],
    detached: true,
  });
  await once(cli, 'spawn').catch((cause: unknown) => {
    throw new Error('The command "firebase" did not start. Install the Firebase CLI and Java.', { cause });
  });
  const exiting = once(cli, 'exit');
  await waitUntilReady(cli, logPath);

  return {
    async stop() {
      cli.stdin?.end();
      await exiting;
    },
  };
}
