import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { readPackManifest, writePack } from '../../content/packDirectory';

/** Builds a directory with one pack, at a version other than that in `packVersions.json`. Returns its entry. */
export function writePackVersion(directory, packName, files, entryOverrides) {
  writePack(directory, packName, { files, recordCount: 0 }, '');
  const entry = { ...readPackManifest(directory).packs[packName], ...entryOverrides };
  writeFileSync(path.join(directory, 'manifest.json'), JSON.stringify({ packs: { [packName]: entry } }));
  return entry;
}
