import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import type { ContentSource } from './sourceCatalog';

export type SourceLocations = {
  mirrorDirectory: string;
  checkoutDirectory: string;
  /** The URL to which `owner/repository` is appended. */
  remoteBaseUrl: string;
  /** Where git writes its progress. */
  gitOutput: 'inherit' | 'ignore';
};

export class UnavailableSourceError extends Error {}

/** Returns the directory with the source's files: the mirror, or else a sparse checkout of the pinned commit. */
export function resolveSourceDirectory(source: ContentSource, locations: SourceLocations): string {
  const directoryName = source.repository.replace('/', '+');
  const mirrorDirectory = path.join(locations.mirrorDirectory, directoryName);
  if (source.paths.every((sourcePath) => existsSync(path.join(mirrorDirectory, sourcePath)))) {
    return mirrorDirectory;
  }

  const checkoutDirectory = path.join(locations.checkoutDirectory, `${directoryName}@${source.commit}`);
  try {
    if (!existsSync(checkoutDirectory)) checkOutSource(source, checkoutDirectory, locations);
    return checkoutDirectory;
  } catch (error) {
    throw new UnavailableSourceError(
      `Cannot fetch ${source.repository} at ${source.commit}. Connect to the internet and build again, ` +
        `or copy ${source.paths.join(', ')} into ${mirrorDirectory}.`,
      { cause: error },
    );
  }
}

/** The directory gets its final name last, so an interrupted checkout is never taken for a complete one. */
function checkOutSource(source: ContentSource, outputDirectory: string, locations: SourceLocations): void {
  const partialDirectory = `${outputDirectory}.partial`;
  rmSync(partialDirectory, { recursive: true, force: true });
  mkdirSync(partialDirectory, { recursive: true });

  const gitCommands = [
    ['init', '--quiet'],
    ['remote', 'add', 'origin', `${locations.remoteBaseUrl}/${source.repository}`],
    ['sparse-checkout', 'set', '--no-cone', ...source.paths.map((sourcePath) => `/${sourcePath}`)],
    ['fetch', '--progress', '--depth=1', '--filter=blob:none', 'origin', source.commit],
    ['-c', 'advice.detachedHead=false', '-c', 'core.autocrlf=false', 'checkout', '--progress', source.commit],
  ];
  for (const gitArguments of gitCommands) {
    execFileSync('git', gitArguments, {
      cwd: partialDirectory,
      stdio: locations.gitOutput,
      env: { ...process.env, GIT_TERMINAL_PROMPT: '0' },
    });
  }
  renameSync(partialDirectory, outputDirectory);
}
