import { createHash } from 'node:crypto';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { build } from 'esbuild';
import { PACK_NAMES, type PackName } from '@/lib/packs/manifest';
import { createPackReader } from '@/services/packReader';
import { createDirectoryPackSource, isPackUpToDate, writePack } from './packDirectory';
import type { PackImporter } from './packImporter';
import { ROOT_DIRECTORY } from './paths';
import { listReleaseExclusions, SOURCE_CATALOG, type SourceId } from './sourceCatalog';
import { UnavailableSourceError } from './sourceCheckout';
import { getSourceDirectory } from './sourceDirectory';

export type BuildOptions = {
  outputDirectory: string;
  /** Defaults to every pack. Dependencies are built too. */
  packNames?: PackName[];
  /** Enforces the rights decisions of `sources.json` and empties `outputDirectory` first. */
  isRelease?: boolean;
};

/** Builds the packs that are out of date. Returns the names of those whose source is unavailable. */
export async function buildPacks(options: BuildOptions): Promise<PackName[]> {
  const { outputDirectory, packNames = PACK_NAMES, isRelease } = options;
  const excludedSourceIds = isRelease ? listReleaseExclusions(SOURCE_CATALOG) : [];
  if (isRelease) rmSync(outputDirectory, { recursive: true, force: true });

  const unavailablePackNames: PackName[] = [];
  for (const packName of packNames) {
    const sourceIds = await listSourceIds(packName);
    if (sourceIds.some((sourceId) => excludedSourceIds.includes(sourceId))) {
      console.log(`${packName}: excluded from the release`);
      continue;
    }
    try {
      await updatePack(packName, outputDirectory);
    } catch (error) {
      if (!(error instanceof UnavailableSourceError)) throw error;
      console.error(`${packName}: ${error.message}`);
      unavailablePackNames.push(packName);
    }
  }
  return unavailablePackNames;
}

function getImporterPath(packName: PackName): string {
  return path.join(ROOT_DIRECTORY, 'content', 'importers', packName, 'index.ts');
}

async function loadImporter(packName: PackName): Promise<PackImporter> {
  const importerModule: { importer: PackImporter } = await import(
    pathToFileURL(getImporterPath(packName)).href
  );
  return importerModule.importer;
}

/** Includes the sources of the pack's dependencies. */
async function listSourceIds(packName: PackName): Promise<SourceId[]> {
  const { sourceIds, packDependencies = [] } = await loadImporter(packName);
  return [sourceIds, ...(await Promise.all(packDependencies.map(listSourceIds)))].flat();
}

/** Returns the pack's fingerprint: a hash of the importer's code and data, its sources and its dependencies. */
async function updatePack(packName: PackName, outputDirectory: string): Promise<string> {
  const importer = await loadImporter(packName);
  const hash = createHash('sha256').update(await bundleImporter(packName));
  for (const sourceId of importer.sourceIds) hash.update(SOURCE_CATALOG[sourceId].commit);
  for (const dependency of importer.packDependencies ?? []) {
    hash.update(await updatePack(dependency, outputDirectory));
  }
  const fingerprint = hash.digest('hex');
  if (isPackUpToDate(outputDirectory, packName, fingerprint)) return fingerprint;

  const content = await importer.buildPack({
    packReader: createPackReader([createDirectoryPackSource(outputDirectory)]),
    getSourceDirectory(sourceId) {
      if (!importer.sourceIds.includes(sourceId)) {
        throw new Error(`sourceIds of pack "${packName}" must include "${sourceId}"`);
      }
      return getSourceDirectory(sourceId);
    },
  });
  writePack(outputDirectory, packName, content, fingerprint);
  console.log(
    `${packName}: built ${content.recordCount} records in ${Object.keys(content.files).length} files`,
  );
  return fingerprint;
}

/** The bundle contains every project file that the importer imports, so it changes exactly when they do. */
async function bundleImporter(packName: PackName): Promise<Uint8Array> {
  const { outputFiles } = await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [getImporterPath(packName)],
    bundle: true,
    packages: 'external',
    platform: 'node',
    write: false,
  });
  return outputFiles[0].contents;
}
