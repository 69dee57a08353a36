import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getPackFileKey } from '@/lib/sync/contentVersion';
import { readPackManifest, writePack } from '../../content/packDirectory';
import { stagePacks } from './packStaging';

let workDirectory;

beforeEach(() => {
  workDirectory = mkdtempSync(path.join(tmpdir(), 'mangaleya-staging-'));
});

afterEach(() => rmSync(workDirectory, { recursive: true }));

/** Returns the staged path of the pack's only file. */
function stageSinglePack(packName) {
  const packsDirectory = path.join(workDirectory, packName);
  const uploadDirectory = path.join(workDirectory, 'upload');
  writePack(packsDirectory, packName, { recordCount: 1, files: { data: packName } }, 'fingerprint');
  stagePacks(packsDirectory, uploadDirectory);
  const [file] = readPackManifest(packsDirectory).packs[packName].files;
  return path.join(uploadDirectory, getPackFileKey(file));
}

it('stages a pack file under its sha256', () => {
  expect(existsSync(stageSinglePack('hymns'))).toBe(true);
});

it('removes the files of a pack that a later run excludes', () => {
  const hymnsPath = stageSinglePack('hymns');

  stageSinglePack('bible');

  expect(existsSync(hymnsPath)).toBe(false);
});
