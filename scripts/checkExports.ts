import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { deflateSync } from 'node:zlib';
import { CACHE_DIRECTORY } from '../content/paths';
import { runCommand } from '../content/runCommand';

const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'export');
const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|benchmarks|functions)\//;
const MAX_BYTECODE_BYTES = 8_000_000;
const MAX_COMPRESSED_PACK_BYTES = 25_000_000;

type ExportMetadata = {
  fileMetadata: Record<string, { bundle: string; assets: { path: string; ext: string }[] }>;
};

function readExportedJson<T>(relativePath: string): T {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkExport(platform: string): void {
  const { bundle, assets } = readExportedJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/src/App.tsx')) throw new Error(`${platform} source map must list /src/App.tsx`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`${platform} bundle contains ${forbiddenSources.join(', ')}`);

  // With a second copy, Auth and Firestore register in an app that the code does not use, and fail at run time.
  const firebaseAppSources = sources.filter((source) => source.includes('/@firebase/app/'));
  if (firebaseAppSources.length !== 1)
    throw new Error(`${platform} bundle must have one @firebase/app, found ${firebaseAppSources.join(', ')}`);

  const packPaths = assets
    .filter(({ ext }) => ext === 'pack')
    .map((asset) => path.join(OUTPUT_DIRECTORY, asset.path));
  const packBytes = packPaths.reduce((sum, packPath) => sum + deflateSync(readFileSync(packPath)).length, 0);
  checkSize(`${platform} compressed pack assets`, packBytes, MAX_COMPRESSED_PACK_BYTES);
  checkSize(`${platform} bytecode`, statSync(path.join(OUTPUT_DIRECTORY, bundle)).size, MAX_BYTECODE_BYTES);
}

function checkSize(name: string, sizeBytes: number, maxBytes: number): void {
  if (sizeBytes === 0 || sizeBytes > maxBytes)
    throw new Error(`${name} must be 1 to ${maxBytes} bytes, received ${sizeBytes}`);
  console.log(`${name}: ${sizeBytes} bytes`);
}

runCommand(async () => {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  PLATFORMS.forEach(checkExport);
});
