import { PACK_NAMES, type PackName } from '@/lib/packs/manifest';
import { buildPacks } from './packBuilder';
import { PACKS_DIRECTORY } from './paths';
import { runCommand } from './runCommand';

function parsePackName(text: string): PackName {
  const packName = PACK_NAMES.find((name) => name === text);
  if (!packName) throw new Error(`pack name must be one of ${PACK_NAMES.join(', ')}, received "${text}"`);
  return packName;
}

runCommand(async () => {
  const requestedNames = process.argv.slice(2);
  const unavailablePackNames = await buildPacks({
    outputDirectory: PACKS_DIRECTORY,
    packNames: requestedNames.length > 0 ? requestedNames.map(parsePackName) : undefined,
  });
  if (unavailablePackNames.length > 0) throw new Error(`Packs not built: ${unavailablePackNames.join(', ')}`);
});
