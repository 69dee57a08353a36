import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { buildPacks } from '../content/packBuilder';
import { PACKS_DIRECTORY } from '../content/paths';
import { runCommand } from '../content/runCommand';
import { getDevAddress, LOOPBACK_HOST } from './address';
import { SEEDED_BACKEND_STARTERS } from './backend';
import { BASE_PORT } from './environment';
import { runNodeProgram } from './runNodeProgram';
import { startAssetServer } from './servers/assetServer';
import { runWithServers } from './servers/runWithServers';

const EXPO_ARGUMENTS = {
  preview: ['--localhost'],
  phone: ['--lan', '--dev-client', '--scheme', 'mangaleya'],
};

function findLocalNetworkHost(): string {
  const interfaces = Object.values(networkInterfaces()).flat();
  const host =
    process.env.DEV_HOST ?? interfaces.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!host)
    throw new Error('No local network address was found. Set DEV_HOST to the IPv4 address of this computer.');
  return host;
}

runCommand(async () => {
  const target = process.argv[2] === 'phone' ? 'phone' : 'preview';
  const address = getDevAddress(target === 'phone' ? findLocalNetworkHost() : LOOPBACK_HOST, BASE_PORT);
  await buildPacks({ outputDirectory: PACKS_DIRECTORY });

  await runWithServers(address, [startAssetServer, ...SEEDED_BACKEND_STARTERS], (signal) => {
    if (target === 'preview') console.log(`Preview: http://${address.host}:${address.ports.app}`);
    return runNodeProgram(
      'expo/bin/cli',
      ['start', '--port', String(address.ports.app), ...EXPO_ARGUMENTS[target]],
      {
        cwd: path.join(__dirname, target),
        signal,
        env: {
          ...process.env,
          EXPO_OFFLINE: '1',
          EXPO_UNSTABLE_HEADLESS: '1',
          REACT_NATIVE_PACKAGER_HOSTNAME: address.host,
          EXPO_PUBLIC_DEV_HOST: address.host,
          EXPO_PUBLIC_DEV_BASE_PORT: String(BASE_PORT),
          // Expo listens on "localhost", which must resolve to the same address as the other servers.
          NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
        },
      },
    );
  });
});
