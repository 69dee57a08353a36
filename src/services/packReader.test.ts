import { createFakePackSource } from '../../dev/fakes/fakePackSource';
import { MissingPackError, MissingPackFileError } from '@/lib/packs/manifest';
import { createPackReader } from './packReader';

const bundledSource = createFakePackSource({ hymns: { index: 'bundled' } });

it('reads from the source with the newest version', async () => {
  const newerSource = createFakePackSource({ hymns: { index: 'newer' } }, { version: 2 });

  expect(await createPackReader([bundledSource, newerSource]).readJson('hymns', 'index')).toBe('newer');
});

it('ignores a newer version with an unknown schema', async () => {
  const newerSource = createFakePackSource({ hymns: { index: 'newer' } }, { version: 2, schemaVersion: 99 });

  expect(await createPackReader([bundledSource, newerSource]).readJson('hymns', 'index')).toBe('bundled');
});

it('rejects a pack that no source has', async () => {
  await expect(createPackReader([bundledSource]).readJson('bible', 'search')).rejects.toThrow(
    MissingPackError,
  );
});

it('rejects a file that is not in the manifest', async () => {
  await expect(createPackReader([bundledSource]).readJson('hymns', '../other')).rejects.toThrow(
    MissingPackFileError,
  );
});
