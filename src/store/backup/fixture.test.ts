import { createDecipheriv, pbkdf2Sync } from 'node:crypto';
import { createSnapshot, parseSnapshot, serializeSnapshot } from '@/store/backup/snapshot';
import { countSnapshotItems } from '@/store/backup/snapshotCounts';
import { PERSISTED_STORES } from '@/store/persistedStores';
import { loadStores, replaceStoreEntries } from '@/store/persistence/database';
import { createFakeKeyValueStorage } from '../../../dev/fakes/fakeKeyValueStorage';
import { FIXTURE_BYTES, FIXTURE_PASSPHRASE } from '../../../e2e/fixtures/backupFixture';

/** Follows docs/backup.md and uses no code of the app. */
function decryptFixture() {
  const file = JSON.parse(FIXTURE_BYTES.toString());
  const [salt, iv, ciphertext] = [file.salt, file.iv, file.ciphertext].map((text) =>
    Buffer.from(text, 'base64'),
  );
  const key = pbkdf2Sync(FIXTURE_PASSPHRASE, salt, 100_000, 32, 'sha256');
  const decipher = createDecipheriv('aes-256-gcm', key, iv).setAuthTag(ciphertext.subarray(-16));
  return Buffer.concat([decipher.update(ciphertext.subarray(0, -16)), decipher.final()]).toString();
}

it('decrypts with node:crypto alone', () => {
  const { stores } = JSON.parse(decryptFixture());

  expect(stores.annotations['43.3'].data.notes).toMatchObject([
    { body: 'درس الأحد القادم', createdAt: '2026-12-20T08:00:00.000Z' },
  ]);
});

it('restores every entry unchanged, with its original dates', async () => {
  const plaintext = decryptFixture();
  const snapshot = parseSnapshot(plaintext);
  const storage = createFakeKeyValueStorage();
  await loadStores(storage, PERSISTED_STORES);

  await replaceStoreEntries(snapshot.entriesByStore);
  await loadStores(storage, PERSISTED_STORES);

  expect(JSON.parse(serializeSnapshot(createSnapshot(snapshot.createdAt)))).toMatchObject(
    JSON.parse(plaintext),
  );
});

it('counts the items that the confirmation shows', () => {
  expect(countSnapshotItems(parseSnapshot(decryptFixture()))).toEqual({
    notes: 2,
    bookmarks: 1,
    highlights: 1,
    planDays: 3,
    reminders: 3,
    favoriteHymns: 1,
    savedMessages: 1,
    gameLevels: 2,
  });
});
