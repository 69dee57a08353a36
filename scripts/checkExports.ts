import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { CACHE_DIRECTORY } from '../content/paths';
import { runCommand } from '../content/runCommand';

const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'export');
const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|benchmarks|functions)\//;
const MAX_BYTECODE_BYTES = 8_000_000;

type ExportMetadata = { fileMetadata: Record<string, { bundle: string; assets: { ext: string }[] }> };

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

  const packAssetCount = assets.filter(({ ext }) => ext === 'pack').length;
  if (packAssetCount === 0) throw new Error(`${platform} export must contain packs as assets, found none`);

  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundle));
  if (size > MAX_BYTECODE_BYTES)
    throw new Error(`${platform} bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, received ${size}`);
  console.log(`${platform}: ${size} bytes of bytecode, ${packAssetCount} pack assets`);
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
