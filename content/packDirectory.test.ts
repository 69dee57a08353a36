import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isPackUpToDate, markReleaseDirectory, writePack } from './packDirectory';

const content = { recordCount: 1, files: { days: [] } };
let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'packs-'));
  writePack(directory, 'plan', content, 'first');
});

afterEach(() => rmSync(directory, { recursive: true }));

it('is up to date only for the fingerprint that it was built from', () => {
  expect(['first', 'second'].map((fingerprint) => isPackUpToDate(directory, 'plan', fingerprint))).toEqual([
    true,
    false,
  ]);
});

it('marks a release directory with the file that Metro checks', () => {
  markReleaseDirectory(directory);

  expect(existsSync(path.join(directory, '.release'))).toBe(true);
});

it('removes the release mark when a pack is written afterwards', () => {
  markReleaseDirectory(directory);

  writePack(directory, 'hymns', content, 'first');

  expect(existsSync(path.join(directory, '.release'))).toBe(false);
});
