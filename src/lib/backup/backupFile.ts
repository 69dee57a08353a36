import { z } from 'zod';
import { getLocalIsoDate } from '../dates/isoDate';
import { BackupError } from './backupError';
import { MAX_HINT_LENGTH } from './passphrase';

export const BACKUP_HEADER = { format: 'mangaleya-backup', version: 1, iterations: 100_000 } as const;

const MAX_BACKUP_SIZE_BYTES = 100 * 1024 * 1024;

/** The fields that every version of the format has. */
const identitySchema = z.looseObject({ format: z.literal(BACKUP_HEADER.format), version: z.int() });

const backupFileSchema = z.object({
  format: z.literal(BACKUP_HEADER.format),
  version: z.literal(BACKUP_HEADER.version),
  iterations: z.number(),
  salt: z.base64().nonempty(),
  iv: z.base64().nonempty(),
  ciphertext: z.string().nonempty(),
  hint: z.string().max(MAX_HINT_LENGTH).optional(),
});

export type BackupFile = z.infer<typeof backupFileSchema>;

export function getBackupFileName(createdAt: Date): string {
  return `${BACKUP_HEADER.format}-${getLocalIsoDate(createdAt)}.json`;
}

export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_SIZE_BYTES) {
    throw new BackupError(
      'tooLarge',
      `sizeBytes must be at most ${MAX_BACKUP_SIZE_BYTES}, received ${sizeBytes}`,
    );
  }
}

/** Checks everything that can be checked without the passphrase. */
export function parseBackupFile(text: string): BackupFile {
  const trimmedText = text.trim();
  if (trimmedText === '') throw new BackupError('empty', 'text is empty');
  if (!trimmedText.includes(`"${BACKUP_HEADER.format}"`)) {
    throw new BackupError('notBackup', `text does not contain "${BACKUP_HEADER.format}"`);
  }

  const identity = parseOrThrowCorrupt(() => identitySchema.parse(JSON.parse(trimmedText)));
  if (identity.version > BACKUP_HEADER.version) {
    throw new BackupError(
      'newerVersion',
      `version must be ${BACKUP_HEADER.version}, received ${identity.version}`,
    );
  }

  const file = parseOrThrowCorrupt(() => backupFileSchema.parse(identity));
  if (file.iterations !== BACKUP_HEADER.iterations) {
    const message = `iterations must be ${BACKUP_HEADER.iterations}, received ${file.iterations}`;
    throw new BackupError('unsupportedIterations', message);
  }
  return file;
}

/** Converts a syntax or schema error of `parse` to a `BackupError`. */
export function parseOrThrowCorrupt<T>(parse: () => T): T {
  try {
    return parse();
  } catch (cause) {
    throw new BackupError('corrupt', 'the backup does not match its format', { cause });
  }
}
