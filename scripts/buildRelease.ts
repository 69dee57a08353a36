import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { markReleaseDirectory } from '../content/packDirectory';
import { PACKS_DIRECTORY } from '../content/paths';
import { runCommand } from '../content/runCommand';
import { buildReleasePacks } from './publishing/releasePacks';

const SETTING_NAMES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_MEDIA_URL',
];

runCommand(async () => {
  await buildReleasePacks(PACKS_DIRECTORY);
  markReleaseDirectory(PACKS_DIRECTORY);
  execFileSync('npx', ['expo', 'prebuild', '--clean', '--no-install'], { stdio: 'inherit' });

  if (existsSync('.env')) process.loadEnvFile();
  const missingNames = SETTING_NAMES.filter((name) => !(name in process.env));
  if (missingNames.length > 0)
    console.warn(`Set ${missingNames.join(', ')} before compiling, or the app has no online features.`);
});
