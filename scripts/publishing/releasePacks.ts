import { buildPacks } from '../../content/packBuilder';

/** Applies the rights decisions of `content/sources.json`. Rejects unless every included pack is built. */
export async function buildReleasePacks(outputDirectory: string): Promise<void> {
  const unavailablePackNames = await buildPacks({ outputDirectory, isRelease: true });
  if (unavailablePackNames.length > 0) throw new Error(`Packs not built: ${unavailablePackNames.join(', ')}`);
}
