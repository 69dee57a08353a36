import { execFile } from 'node:child_process';
import { copyFile, mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { SIGN_IN_REDIRECT_PATH, SIGN_IN_REDIRECT_URI } from '@/lib/account/signInProtocol';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '../../content/paths';
import functionsPackage from '../../functions/package.json';
import type { DevAddress } from '../address';

const FUNCTIONS_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions');

function buildFirebaseConfig({ host, ports }: DevAddress): object {
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
      ui: { enabled: false },
      // The rules tests use projects of their own, in which no trigger runs.
      singleProjectMode: false,
    },
  };
}

function buildFileContents(address: DevAddress): Record<string, string> {
  const { host, ports } = address;
  const { main, engines, dependencies } = functionsPackage;
  const previewRedirectUri = `http://${host}:${ports.app}/${SIGN_IN_REDIRECT_PATH}`;
  return {
    'firebase.json': JSON.stringify(buildFirebaseConfig(address)),
    'functions/package.json': JSON.stringify({ main, engines, dependencies }),
    'functions/.secret.local': `SMTP_URL=smtp://${host}:${ports.smtp}`,
    'functions/.env.local': [
      'MAIL_FROM_ADDRESS=sign-in@mangaleya.test',
      `ALLOWED_REDIRECT_URIS=${SIGN_IN_REDIRECT_URI},${previewRedirectUri}`,
    ].join('\n'),
  };
}

/**
 * Writes a Firebase project directory with the rules, the bundled functions and their settings, and returns
 * its path. The settings name ports, so each address has its own directory and several can run at once.
 */
export async function createEmulatorDirectory(address: DevAddress): Promise<string> {
  const directory = path.join(CACHE_DIRECTORY, `emulators-${address.ports.app}`);
  await rm(directory, { recursive: true, force: true });
  await mkdir(path.join(directory, 'functions'), { recursive: true });

  for (const [relativePath, content] of Object.entries(buildFileContents(address))) {
    await writeFile(path.join(directory, relativePath), content);
  }
  await copyFile(path.join(ROOT_DIRECTORY, 'firestore.rules'), path.join(directory, 'firestore.rules'));
  await symlink(
    path.join(FUNCTIONS_DIRECTORY, 'node_modules'),
    path.join(directory, 'functions', 'node_modules'),
  );

  const bundlePath = path.join(directory, 'functions', functionsPackage.main);
  await promisify(execFile)('npm', ['run', 'build', '--', `--outfile=${bundlePath}`], {
    cwd: FUNCTIONS_DIRECTORY,
  });
  return directory;
}
