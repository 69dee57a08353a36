import path from 'node:path';
import { CACHE_DIRECTORY, MIRROR_DIRECTORY } from './paths';
import { SOURCE_CATALOG, type SourceId } from './sourceCatalog';
import { resolveSourceDirectory } from './sourceCheckout';

export function getSourceDirectory(sourceId: SourceId): string {
  return resolveSourceDirectory(SOURCE_CATALOG[sourceId], {
    mirrorDirectory: MIRROR_DIRECTORY,
    checkoutDirectory: path.join(CACHE_DIRECTORY, 'sources'),
    remoteBaseUrl: 'https://github.com',
    gitOutput: 'inherit',
  });
}
