import { decode as decodeBase64, encode as encodeBase64 } from 'base64-arraybuffer';
import { BackupError } from '@/lib/backup/backupError';
import { assertBackupSize, BACKUP_HEADER, type BackupFile, parseBackupFile } from '@/lib/backup/backupFile';
import { normalizePassphrase } from '@/lib/backup/passphrase';
import type { Cryptography } from './cryptography';
import type { PickedDocument } from './documentExchange';

const SALT_SIZE_BYTES = 16;

/** Returns the text of the backup file. */
export async function encryptBackup(
  cryptography: Cryptography,
  plaintext: string,
  { passphrase, hint }: { passphrase: string; hint?: string },
): Promise<string> {
  const salt = cryptography.createRandomBytes(SALT_SIZE_BYTES);
  const key = await cryptography.deriveKey(normalizePassphrase(passphrase), salt, BACKUP_HEADER.iterations);
  const file: BackupFile = {
    ...BACKUP_HEADER,
    hint: hint || undefined,
    salt: encodeBase64(salt.buffer),
    ...(await cryptography.encryptText(plaintext, key)),
  };

  const text = JSON.stringify(file);
  assertBackupSize(text.length);
  return text;
}

export async function readBackupFile(document: PickedDocument): Promise<BackupFile> {
  assertBackupSize(document.sizeBytes);

  // iOS rejects a file that is not UTF-8, such as a photo.
  const text = await document.readText().catch((cause: unknown) => {
    throw new BackupError('unreadable', 'the document cannot be read as text', { cause });
  });
  return parseBackupFile(text);
}

export async function decryptBackup(
  cryptography: Cryptography,
  file: BackupFile,
  passphrase: string,
): Promise<string> {
  const salt = new Uint8Array(decodeBase64(file.salt));
  const key = await cryptography.deriveKey(normalizePassphrase(passphrase), salt, file.iterations);
  return cryptography.decryptText(file, key).catch((cause: unknown) => {
    throw new BackupError('decryption', 'passphrase is wrong or the file was altered', { cause });
  });
}
